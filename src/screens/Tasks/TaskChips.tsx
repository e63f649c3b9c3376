import type { ReactElement } from 'react';
import { Chip, StatusChip } from '../../components/Chip';
import { useNow } from '../../hooks/useAppStores';
import { getEnumLabel } from '../../i18n/enumLabels';
import { isTaskOverdue } from '../../rules/tasks';
import type { Task } from '../../types/tasks';

export function TaskChips({ task }: { task: Task }): ReactElement {
  const now = useNow();
  return (
    <>
      <StatusChip of="taskStatus" value={task.status} />
      {isTaskOverdue(task, now) && (
        <StatusChip of="occurrenceStatus" value="overdue" />
      )}
      {task.priority === 'high' && <StatusChip of="severity" value="high" />}
      {task.repeat !== 'never' && (
        <Chip
          tone="stone"
          icon="repeat"
          label={getEnumLabel('repeat', task.repeat)}
        />
      )}
    </>
  );
}
