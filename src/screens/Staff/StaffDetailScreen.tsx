import type { ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { DeletedBanner } from '../../components/DeletedBanner';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { RecordActions } from '../../components/RecordActions';
import { Text } from '../../components/Text';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatInterval } from '../../i18n/format';
import { isOwnerOrManager, isRoleAllowed } from '../../rules/permissions';
import { saveShift } from '../../services/shifts/commands';
import { listUpcomingShifts } from '../../services/shifts/queries';
import { deleteStaff } from '../../services/staff/commands';
import { findStaff } from '../../services/staff/queries';
import { saveTask } from '../../services/tasks/commands';
import { listTasks } from '../../services/tasks/queries';
import type { Staff } from '../../types/staff';
import { TaskListRow } from '../Tasks/TaskListRow';
import { StaffListRow } from './StaffListRow';

function Workload({ staff: { id, active } }: { staff: Staff }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const canEditShifts = isRoleAllowed(useActor(), saveShift.access);
  return (
    <>
      <ListSection
        title={t('staff.shifts')}
        query={listUpcomingShifts}
        args={[id]}
        emptyMessage={t('staff.noShifts')}
        renderRow={(shift) => (
          <ListRow
            title={formatInterval(shift, now)}
            subtitle={shift.area}
            onPress={
              canEditShifts
                ? () => navigation.navigate('ShiftForm', { id: shift.id })
                : undefined
            }
          />
        )}
      >
        {active && (
          <AddButton
            command={saveShift}
            accessibleName={t('schedule.add')}
            onPress={() => navigation.navigate('ShiftForm', { staffId: id })}
          />
        )}
      </ListSection>
      <ListSection
        title={t('staff.openTasks')}
        query={listTasks}
        args={[{ assigneeId: id, isOpen: true }]}
        emptyMessage={t('tasks.noneOpen')}
        renderRow={(task) => <TaskListRow task={task} />}
      >
        {active && (
          <AddButton
            command={saveTask}
            accessibleName={t('tasks.add')}
            onPress={() => navigation.navigate('TaskForm', { assigneeId: id })}
          />
        )}
      </ListSection>
      <ListSection
        title={t('tasks.closed')}
        query={listTasks}
        args={[{ assigneeId: id, isOpen: false }]}
        renderRow={(task) => <TaskListRow task={task} />}
      />
    </>
  );
}

export function StaffDetailScreen({
  route,
  navigation,
}: ScreenProps<'StaffDetail'>): ReactElement {
  const { id } = route.params;
  const actor = useActor();
  return (
    <RecordLoader query={findStaff} id={id}>
      {(staff) => (
        <Page title={staff.name}>
          <ScrollBody>
            <StaffListRow staff={staff} />
            {staff.deleted ? (
              <DeletedBanner />
            ) : (
              <RecordActions
                id={id}
                deleteCommand={deleteStaff}
                onEdit={() => navigation.navigate('StaffForm', { id })}
              />
            )}
            {isOwnerOrManager(actor, id) ? (
              <Workload staff={staff} />
            ) : (
              <Text isMuted>{t('staff.private')}</Text>
            )}
          </ScrollBody>
        </Page>
      )}
    </RecordLoader>
  );
}
