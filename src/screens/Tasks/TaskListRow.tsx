import { memo } from 'react';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { formatDateTime } from '../../i18n/format';
import { canAdvanceTask } from '../../rules/tasks';
import type { TaskRow } from '../../types/tasks';
import { joinDetails } from '../../utils/text';
import { AdvanceTaskButton } from './AdvanceTaskButton';
import { TaskChips } from './TaskChips';

export const TaskListRow = memo(function Row({
  task,
}: {
  task: TaskRow;
}): ReactElement {
  const navigation = useAppNavigation();
  const actor = useActor();
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(
        formatDateTime(task.dueAt, useNow()),
        task.assigneeName,
        task.elephantName,
        task.fenceName,
      )}
      action={
        canAdvanceTask(actor, task) && (
          <AdvanceTaskButton key={task.id} task={task} />
        )
      }
      onPress={() => navigation.navigate('Task', { id: task.id })}
    >
      <TaskChips task={task} />
    </ListRow>
  );
});
