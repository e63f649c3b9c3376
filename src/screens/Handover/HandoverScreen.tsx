import { type ReactElement, useState } from 'react';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatDateTime, formatInterval } from '../../i18n/format';
import { getRoundStatus } from '../../rules/occurrences';
import { listRounds } from '../../services/care/queries';
import { listFences } from '../../services/fences/queries';
import {
  listElephantsToWatch,
  listOlderOpenIncidents,
  listPressingTasks,
  listRecentFeedingConcerns,
  listRecentFenceFaults,
  listRecentIncidents,
  listRecentMedicalRecords,
  listStaffOnDuty,
} from '../../services/handover/queries';
import { listItems } from '../../services/inventory/queries';
import type { CareKind } from '../../types/care';
import { toLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeObservation } from '../Care/OccurrenceListRow';
import { RoundListRow } from '../Care/RoundListRow';
import { ElephantListRow } from '../Elephants/ElephantListRow';
import { FenceListRow } from '../Fences/FenceListRow';
import { InspectionListRow } from '../Fences/InspectionListRow';
import { IncidentListRow } from '../Incidents/IncidentListRow';
import { ItemListRow } from '../Inventory/ItemListRow';
import { MedicalRecordListRow } from '../Medical/MedicalRecordListRow';
import { TaskListRow } from '../Tasks/TaskListRow';

const HOUR_OPTIONS = [12, 24].map((count) => ({
  value: count,
  label: t('handover.hours', { count }),
}));

/** The overdue rounds, and the next one. */
function PendingRounds({ kind }: { kind: CareKind }): ReactElement | null {
  const now = useNow();
  const { data: rounds = [] } = useLiveQuery(
    listRounds,
    kind,
    toLocalDate(now),
  );
  const pending = rounds.filter(({ pendingCount }) => pendingCount > 0);
  const overdueCount = pending.filter(
    (round) => getRoundStatus(round, now) === 'overdue',
  ).length;
  if (pending.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <Heading title={t(`care.${kind}.title`)} />
      {pending.slice(0, overdueCount + 1).map((round) => (
        <RoundListRow key={round.id} kind={kind} round={round} />
      ))}
    </Stack>
  );
}

export function HandoverScreen({
  navigation,
}: ScreenProps<'Handover'>): ReactElement {
  const now = useNow();
  const [hourCount, setHourCount] = useState(12);
  return (
    <Page title={t('handover.title')}>
      <ScrollBody>
        <Segments
          label={t('reports.period')}
          options={HOUR_OPTIONS}
          value={hourCount}
          onChange={setHourCount}
        />
        <ListSection
          title={t('handover.onDuty')}
          query={listStaffOnDuty}
          args={[]}
          emptyMessage={t('handover.nobodyOn')}
          renderRow={(shift) => (
            <ListRow
              title={shift.staffName}
              subtitle={joinDetails(formatInterval(shift, now), shift.area)}
              onPress={() =>
                navigation.navigate('StaffDetail', { id: shift.staffId })
              }
            />
          )}
        />
        <ListSection
          title={t('handover.watch')}
          query={listElephantsToWatch}
          args={[]}
          emptyMessage={t('handover.allHealthy')}
          renderRow={(elephant) => <ElephantListRow elephant={elephant} />}
        />
        <ListSection
          title={t('handover.concerns')}
          query={listRecentFeedingConcerns}
          args={[hourCount]}
          renderRow={(log) => (
            <ListRow
              title={log.elephantName}
              subtitle={joinDetails(
                formatDateTime(log.dueAt, now),
                describeObservation(log),
              )}
              onPress={() =>
                navigation.navigate('Occurrence', {
                  kind: 'feeding',
                  id: log.id,
                })
              }
            />
          )}
        />
        <ListSection
          title={t('handover.newIncidents')}
          query={listRecentIncidents}
          args={[hourCount]}
          emptyMessage={t('handover.noneInPeriod')}
          renderRow={(incident) => <IncidentListRow incident={incident} />}
        />
        <ListSection
          title={t('handover.newRecords')}
          query={listRecentMedicalRecords}
          args={[hourCount]}
          emptyMessage={t('handover.noneInPeriod')}
          renderRow={(record) => (
            <MedicalRecordListRow record={record} showsElephant />
          )}
        />
        <ListSection
          title={t('handover.faults')}
          query={listRecentFenceFaults}
          args={[hourCount]}
          renderRow={(inspection) => (
            <InspectionListRow
              inspection={inspection}
              showsFence
              onPress={() =>
                navigation.navigate('Fence', { id: inspection.fenceId })
              }
            />
          )}
        />
        <PendingRounds kind="dose" />
        <PendingRounds kind="feeding" />
        <ListSection
          title={t('handover.tasks')}
          query={listPressingTasks}
          args={[hourCount]}
          emptyMessage={t('handover.noTasks')}
          renderRow={(task) => <TaskListRow task={task} />}
        />
        <ListSection
          title={t('handover.olderIncidents')}
          query={listOlderOpenIncidents}
          args={[hourCount]}
          renderRow={(incident) => <IncidentListRow incident={incident} />}
        />
        <ListSection
          title={t('dashboard.fencesNotOk')}
          query={listFences}
          args={[{ isNotOk: true }]}
          renderRow={(fence) => <FenceListRow fence={fence} />}
        />
        <ListSection
          title={t('enums.stockWarning.low')}
          query={listItems}
          args={[{ isLow: true }]}
          renderRow={(item) => <ItemListRow item={item} />}
        />
      </ScrollBody>
    </Page>
  );
}
