import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import type { PressHandler } from '../../components/Touchable';
import { useNow } from '../../hooks/useAppStores';
import { formatDateTime } from '../../i18n/format';
import type { FenceInspectionRow } from '../../types/fences';
import { joinDetails } from '../../utils/text';
import { formatVoltage } from './FenceListRow';

export function InspectionListRow({
  inspection,
  showsFence,
  onPress,
}: {
  inspection: FenceInspectionRow;
  showsFence?: boolean;
  onPress?: PressHandler;
}): ReactElement {
  const time = formatDateTime(inspection.at, useNow());
  return (
    <ListRow
      title={showsFence ? inspection.fenceName : time}
      subtitle={joinDetails(
        showsFence && time,
        formatVoltage(inspection.voltageKv),
        inspection.byName,
      )}
      note={inspection.note}
      badge={<StatusChip of="fenceStatus" value={inspection.status} />}
      onPress={onPress}
    />
  );
}
