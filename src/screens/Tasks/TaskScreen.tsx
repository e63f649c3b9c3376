import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/CommandButton';
import { LabeledValue } from '../../components/LabeledValue';
import { Columns, Inline } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { RecordActions } from '../../components/RecordActions';
import { RecordLinks } from '../../components/RecordLinks';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useActor, useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDateTime } from '../../i18n/format';
import { canAdvanceTask, isTaskOpen } from '../../rules/tasks';
import {
  cancelTask,
  deleteTask,
  reopenTask,
} from '../../services/tasks/commands';
import { findTask } from '../../services/tasks/queries';
import type { TaskRow } from '../../types/tasks';
import { AdvanceTaskButton } from './AdvanceTaskButton';
import { TaskChips } from './TaskChips';

function TaskPage({ task }: { task: TaskRow }): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const actor = useActor();
  const now = useNow();
  const { id, completedAt } = task;
  return (
    <Page title={t('tasks.task')}>
      <ScrollBody>
        <Card title={task.title}>
          <Inline gap="xs" isWrapping>
            <TaskChips task={task} />
          </Inline>
          <LabeledValue
            label={t('common.description')}
            value={task.description}
          />
          <LabeledValue label={t('tasks.assignee')} value={task.assigneeName} />
          <Columns>
            <LabeledValue
              label={t('tasks.due')}
              value={formatDateTime(task.dueAt, now)}
            />
            <LabeledValue
              label={t('tasks.priority')}
              value={getEnumLabel('priority', task.priority)}
            />
          </Columns>
          <LabeledValue
            label={t('tasks.completedAt')}
            value={completedAt && formatDateTime(completedAt, now)}
          />
          <RecordLinks record={task} />
        </Card>
        {canAdvanceTask(actor, task) && <AdvanceTaskButton task={task} />}
        {isTaskOpen(task) ? (
          <CommandButton
            command={cancelTask}
            icon="cancel"
            label={t('tasks.cancel')}
            onPress={() => commands.run(cancelTask, { id })}
          />
        ) : (
          <CommandButton
            command={reopenTask}
            icon="restore"
            label={t('common.reopen')}
            onPress={() => commands.run(reopenTask, { id })}
          />
        )}
        <RecordActions
          id={id}
          deleteCommand={deleteTask}
          onEdit={() => navigation.navigate('TaskForm', { id })}
        />
      </ScrollBody>
    </Page>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  return (
    <RecordLoader query={findTask} id={route.params.id}>
      {(task) => <TaskPage task={task} />}
    </RecordLoader>
  );
}
