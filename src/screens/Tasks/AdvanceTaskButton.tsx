import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAppStores } from '../../hooks/useAppStores';
import { useTapDebounce } from '../../hooks/useTapDebounce';
import { t } from '../../i18n';
import { advanceTask } from '../../services/tasks/commands';
import type { Task } from '../../types/tasks';

/** Moves the task to its next state. It stops at done. */
export function AdvanceTaskButton({
  task: { id, title, status },
}: {
  task: Task;
}): ReactElement {
  const { commands } = useAppStores();
  const acceptsTaps = useTapDebounce(status, status);
  const isStarted = status === 'in_progress';
  return (
    <Button
      variant={isStarted ? 'primary' : 'plain'}
      label={isStarted ? t('common.done') : t('tasks.start')}
      accessibleName={
        isStarted
          ? t('common.markDoneNamed', { title })
          : t('tasks.startNamed', { title })
      }
      isDisabled={!acceptsTaps}
      onPress={() => commands.run(advanceTask, { id, fromStatus: status })}
    />
  );
}
