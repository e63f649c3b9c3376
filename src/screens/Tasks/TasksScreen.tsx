import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { CommandButton } from '../../components/CommandButton';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActor, useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { canSeeAllTasks } from '../../rules/permissions';
import { saveTask } from '../../services/tasks/commands';
import { listTasks } from '../../services/tasks/queries';
import { BUILT_IN_MANAGER_ID } from '../../types/staff';
import { TaskListRow } from './TaskListRow';

const SCOPE_OPTIONS = [
  { value: false, label: t('tasks.mine') },
  { value: true, label: t('tasks.all') },
];

export function TasksScreen({
  navigation,
}: ScreenProps<'Tasks'>): ReactElement {
  const { commands } = useAppStores();
  const actor = useActor();
  // The built-in manager takes no tasks, so "My tasks" would always be empty.
  const [isAllRequested, setIsAllRequested] = useState(
    actor.id === BUILT_IN_MANAGER_ID,
  );
  const [isOpen, setIsOpen] = useState(true);
  const showsAll = isAllRequested && canSeeAllTasks(actor);
  const tasks = usePagedQuery(listTasks, {
    isOpen,
    assigneeId: showsAll ? undefined : actor.id,
  });
  const emptyMessage = showsAll ? t('tasks.empty') : t('tasks.noneAssigned');
  const openForm = (): void => navigation.navigate('TaskForm', {});

  async function changeScope(isAll: boolean): Promise<void> {
    setIsAllRequested(isAll && (await commands.authorize('manager')) !== null);
  }

  return (
    <Page title={t('tasks.title')}>
      <PagedList
        state={tasks}
        header={
          <>
            <Segments
              role="tab"
              label={t('tasks.title')}
              options={
                actor.role === 'manager'
                  ? SCOPE_OPTIONS
                  : SCOPE_OPTIONS.slice(0, 1)
              }
              value={showsAll}
              onChange={changeScope}
            />
            <Inline>
              <Inline style={layoutStyles.fill}>
                <Pill
                  role="checkbox"
                  label={t('tasks.closed')}
                  isSelected={!isOpen}
                  onPress={() => setIsOpen(!isOpen)}
                />
              </Inline>
              <AddButton
                command={saveTask}
                accessibleName={t('tasks.add')}
                onPress={openForm}
              />
            </Inline>
          </>
        }
        empty={
          <EmptyPrompt
            icon="clipboard-check-outline"
            message={isOpen ? emptyMessage : t('common.noMatches')}
          >
            <CommandButton
              command={saveTask}
              icon="plus"
              label={t('tasks.new')}
              onPress={openForm}
            />
          </EmptyPrompt>
        }
        renderRow={(task) => <TaskListRow task={task} />}
      />
    </Page>
  );
}
