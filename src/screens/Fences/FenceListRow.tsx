import { memo } from 'react';
import type { ReactElement } from 'react';
import { Chip, StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDateTime, formatQuantity } from '../../i18n/format';
import type { Instant } from '../../types/common';
import type { FenceSection } from '../../types/fences';
import { joinDetails } from '../../utils/text';

export function formatVoltage(voltageKv: number | null): string {
  return voltageKv === null ? '' : `${voltageKv} ${t('units.kv')}`;
}

export function formatLength(lengthKm: number): string {
  return formatQuantity(lengthKm * 1000, t('units.km'));
}

export function describeLastInspection(
  { lastInspectedAt, lastVoltageKv }: FenceSection,
  now: Instant,
): string {
  return lastInspectedAt
    ? joinDetails(
        formatDateTime(lastInspectedAt, now),
        formatVoltage(lastVoltageKv),
      )
    : t('fences.neverInspected');
}

export const FenceListRow = memo(function Row({
  fence,
}: {
  fence: FenceSection;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const isInspectionDue =
    fence.inspectionDueAt !== null && fence.inspectionDueAt <= now;
  const isVoltageLow =
    fence.lastVoltageKv !== null && fence.lastVoltageKv < fence.minVoltageKv;
  return (
    <ListRow
      title={fence.name}
      subtitle={joinDetails(
        formatLength(fence.lengthKm),
        describeLastInspection(fence, now),
      )}
      badge={<StatusChip of="fenceStatus" value={fence.currentStatus} />}
      onPress={() => navigation.navigate('Fence', { id: fence.id })}
    >
      {(isVoltageLow || isInspectionDue) && (
        <>
          {isVoltageLow && (
            <Chip
              tone="amber"
              icon="flash-alert-outline"
              label={t('fences.lowVoltage')}
            />
          )}
          {isInspectionDue && (
            <Chip
              tone="stone"
              icon="calendar-alert-outline"
              label={t('alerts.messages.overdue_inspection.default')}
            />
          )}
        </>
      )}
    </ListRow>
  );
});
