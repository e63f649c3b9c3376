import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Tile } from '../../components/Tile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { STATUS_STYLES } from '../../theme/statusStyles';
import type { Instant } from '../../types/common';
import type { DashboardCounts } from '../../types/dashboard';
import { toLocalTime } from '../../utils/dates';

function OverdueChip({ count }: { count: number }): ReactElement | null {
  return count > 0 ? (
    <Chip
      {...STATUS_STYLES.occurrenceStatus.overdue}
      label={t('dashboard.overdue', { count })}
    />
  ) : null;
}

function describeNext(nextAt: Instant | null): string {
  return nextAt
    ? t('dashboard.next', { time: toLocalTime(nextAt) })
    : t('dashboard.noneLeft');
}

export function CareTiles({
  counts,
}: {
  counts: DashboardCounts;
}): ReactElement {
  const navigation = useAppNavigation();
  const { pendingFeedingCount, pendingDoseCount } = counts;
  return (
    <>
      <Tile
        icon="barley"
        title={t('dashboard.feedingsDue', { count: pendingFeedingCount })}
        hint={
          counts.hasSchedules || pendingFeedingCount > 0
            ? describeNext(counts.nextFeedingAt)
            : t('dashboard.noSchedules')
        }
        onPress={() => navigation.navigate('Rounds', { kind: 'feeding' })}
      >
        <OverdueChip count={counts.overdueFeedingCount} />
      </Tile>
      {pendingDoseCount > 0 && (
        <Tile
          icon="pill"
          title={t('dashboard.dosesDue', { count: pendingDoseCount })}
          hint={describeNext(counts.nextDoseAt)}
          onPress={() => navigation.navigate('Rounds', { kind: 'dose' })}
        >
          <OverdueChip count={counts.overdueDoseCount} />
        </Tile>
      )}
    </>
  );
}
