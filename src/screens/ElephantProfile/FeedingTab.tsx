import type { ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { StatusChip } from '../../components/Chip';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import {
  formatDateTime,
  formatQuantity,
  formatWeekday,
} from '../../i18n/format';
import { isRoleAllowed } from '../../rules/permissions';
import { saveFeedingSchedule } from '../../services/care/planCommands';
import {
  listFeedingLog,
  listFeedingSchedules,
} from '../../services/care/queries';
import type { FeedingScheduleRow } from '../../types/care';
import { WEEKDAYS } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { OccurrenceListRow } from '../Care/OccurrenceListRow';
import { IntakeChart } from './IntakeChart';
import type { ProfileTabProps } from './ProfileSummary';

function describeDays(days: readonly number[]): string {
  return days.length === WEEKDAYS.length
    ? t('care.everyDay')
    : WEEKDAYS.filter((day) => days.includes(day))
        .map(formatWeekday)
        .join(', ');
}

export function FeedingTab({
  elephant,
  header,
}: ProfileTabProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const canEdit = isRoleAllowed(useActor(), saveFeedingSchedule.access);
  const { data: schedules } = useLiveQuery(listFeedingSchedules, elephant.id);
  const log = usePagedQuery(listFeedingLog, elephant.id);

  function renderSchedule({
    id,
    itemName,
    qty,
    unit,
    days,
    times,
    active,
  }: FeedingScheduleRow): ReactElement {
    return (
      <ListRow
        key={id}
        title={itemName}
        subtitle={joinDetails(
          formatQuantity(qty, unit),
          describeDays(days),
          times.join(', '),
        )}
        badge={
          <StatusChip
            of="planStatus"
            value={
              active && elephant.lifeStatus === 'active' ? 'running' : 'paused'
            }
          />
        }
        onPress={
          canEdit
            ? () => navigation.navigate('FeedingScheduleForm', { id })
            : undefined
        }
      />
    );
  }

  return (
    <PagedList
      state={log}
      header={
        <>
          {header}
          <Heading title={t('care.schedules')}>
            <AddButton
              command={saveFeedingSchedule}
              accessibleName={t('care.addSchedule')}
              onPress={() =>
                navigation.navigate('FeedingScheduleForm', {
                  elephantId: elephant.id,
                })
              }
            />
          </Heading>
          {schedules?.map(renderSchedule)}
          {schedules?.length === 0 && (
            <Text isMuted>{t('dashboard.noSchedules')}</Text>
          )}
          <IntakeChart elephantId={elephant.id} />
          <Heading title={t('care.log')} />
        </>
      }
      empty={<EmptyPrompt icon="barley" message={t('care.emptyLog')} />}
      renderRow={(feeding) => (
        <OccurrenceListRow
          kind="feeding"
          occurrence={feeding}
          title={formatDateTime(feeding.dueAt, now)}
        />
      )}
    />
  );
}
