import type { ReactElement, ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import type { PressHandler } from '../../components/Touchable';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { STATUS_STYLES } from '../../theme/statusStyles';
import type { Staff } from '../../types/staff';
import { joinDetails } from '../../utils/text';

export function StaffListRow({
  staff: { name, role, callSign, active },
  badge,
  onPress,
}: {
  staff: Staff;
  badge?: ReactNode;
  onPress?: PressHandler;
}): ReactElement {
  return (
    <ListRow
      icon={role === 'manager' ? 'account-key-outline' : 'account-outline'}
      title={name}
      subtitle={joinDetails(getEnumLabel('role', role), callSign)}
      badge={
        active ? (
          badge
        ) : (
          <Chip
            {...STATUS_STYLES.planStatus.paused}
            label={t('staff.inactive')}
          />
        )
      }
      onPress={onPress}
    />
  );
}
