import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline, layoutStyles } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { defineThemedStyles, usePalette } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatInterval, formatShortDate } from '../../i18n/format';
import { isRoleAllowed } from '../../rules/permissions';
import { sumShiftHours } from '../../rules/shifts';
import { saveShift } from '../../services/shifts/commands';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { RosterRow, Shift } from '../../types/staff';
import { sumBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import {
  type GridDay,
  listShiftsOnDay,
  NAME_HEIGHT,
  SHIFT_HEIGHT,
} from './gridLayout';
import { gridStyles, ShiftBlock, ShiftLabel } from './ShiftBlock';

interface Props {
  row: RosterRow;
  days: readonly GridDay[];
  /** `offsetY` is the drop point, measured from the top of this row. */
  onDropShift(shift: Shift, translationX: number, offsetY: number): void;
}

export function RosterGridRow({ row, days, onDropShift }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const now = useNow();
  const canEdit = isRoleAllowed(useActor(), saveShift.access);
  const hours =
    Math.round(sumBy(days, (day) => sumShiftHours(row.shifts, day)) * 10) / 10;

  function renderShift(
    shift: Shift,
    index: number,
    day: GridDay,
  ): ReactElement {
    const props = {
      shift,
      day,
      accessibleName: joinDetails(
        row.name,
        formatInterval(shift, now),
        shift.area,
      ),
    };
    const centreY = NAME_HEIGHT + (index + 0.5) * SHIFT_HEIGHT;
    return canEdit ? (
      <ShiftBlock
        key={index}
        {...props}
        onPress={() => navigation.navigate('ShiftForm', { id: shift.id })}
        onDrop={(x, y) => onDropShift(shift, x, centreY + y)}
      />
    ) : (
      <ShiftLabel key={index} {...props} />
    );
  }

  function renderDay(day: GridDay): ReactElement {
    const { date } = day;
    const shifts = listShiftsOnDay(row, day);
    if (shifts.length === 0 && !canEdit) {
      return (
        <View key={date} style={layoutStyles.fill}>
          <View style={styles.emptyDay} />
        </View>
      );
    }
    if (shifts.length > 0) {
      return (
        <View key={date} style={layoutStyles.fill}>
          {shifts.map((shift, index) => renderShift(shift, index, day))}
        </View>
      );
    }
    return (
      <Touchable
        key={date}
        aria-label={t('schedule.addOn', {
          name: row.name,
          date: formatShortDate(date),
        })}
        onPress={() =>
          navigation.navigate('ShiftForm', { staffId: row.id, date })
        }
        style={[layoutStyles.fill, gridStyles.narrowTarget]}
      >
        <View style={styles.emptyDay}>
          <Icon name="plus" size={18} color={palette.outline} />
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Inline style={styles.name}>
        <Text isSlab numberOfLines={1} style={layoutStyles.fill}>
          {joinDetails(row.name, row.callSign)}
        </Text>
        <Text variant="detail" isBold>
          {t('schedule.hours', { hours })}
        </Text>
      </Inline>
      <View style={styles.days}>{days.map(renderDay)}</View>
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  name: {
    height: NAME_HEIGHT,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  days: { flexDirection: 'row', minHeight: SHIFT_HEIGHT },
  emptyDay: {
    alignItems: 'center',
    borderColor: palette.hairline,
    borderRadius: RADIUS.plate,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    margin: 1,
  },
}));
