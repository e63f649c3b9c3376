import type { ReactElement } from 'react';
import { Columns } from '../../components/layout';
import { Tile } from '../../components/Tile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import type { Instant } from '../../types/common';
import type { DashboardCounts } from '../../types/dashboard';

function describeIncidents({
  openIncidentCount,
  severeIncidentCount: count,
}: DashboardCounts): string {
  if (openIncidentCount === 0) {
    return t('dashboard.noIncidents');
  }
  return count > 0
    ? t('dashboard.severe', { count })
    : t('dashboard.noneSevere');
}

function describeFences({
  hasFences,
  notOkFenceCount,
  breachedFenceCount: count,
}: DashboardCounts): string {
  if (notOkFenceCount === 0) {
    return hasFences ? t('fences.allOk') : t('fences.empty');
  }
  return count > 0
    ? t('dashboard.breached', { count })
    : t('dashboard.noneBreached');
}

function describeStock({
  hasItems,
  lowStockCount,
  firstLowStockName,
}: DashboardCounts): string {
  if (firstLowStockName === null) {
    return hasItems ? t('inventory.noneLow') : t('inventory.empty');
  }
  return lowStockCount > 1
    ? t('common.namesAndMore', {
        names: firstLowStockName,
        count: lowStockCount - 1,
      })
    : firstLowStockName;
}

function describeTasks(
  { nextTaskDueAt }: DashboardCounts,
  now: Instant,
): string {
  return nextTaskDueAt
    ? t('dashboard.nextTask', { time: formatDateTime(nextTaskDueAt, now) })
    : t('dashboard.noTasks');
}

export function CountTiles({
  counts,
}: {
  counts: DashboardCounts;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { openIncidentCount, notOkFenceCount, lowStockCount } = counts;
  return (
    <>
      <Columns>
        <Tile
          icon="alert-outline"
          count={openIncidentCount}
          title={t('dashboard.openIncidents')}
          hint={describeIncidents(counts)}
          onPress={() =>
            navigation.navigate('Incidents', { isOpen: openIncidentCount > 0 })
          }
        />
        <Tile
          icon="fence"
          count={notOkFenceCount}
          title={t('dashboard.fencesNotOk')}
          hint={describeFences(counts)}
          onPress={() =>
            navigation.navigate('Fences', { isNotOk: notOkFenceCount > 0 })
          }
        />
      </Columns>
      <Columns>
        <Tile
          icon="package-variant-closed"
          count={lowStockCount}
          title={t('enums.stockWarning.low')}
          hint={describeStock(counts)}
          onPress={() =>
            navigation.navigate('Inventory', { isLow: lowStockCount > 0 })
          }
        />
        <Tile
          icon="clipboard-check-outline"
          count={counts.openTaskCount}
          title={t('dashboard.myTasks')}
          hint={describeTasks(counts, now)}
          onPress={() => navigation.navigate('Tasks')}
        />
      </Columns>
    </>
  );
}
