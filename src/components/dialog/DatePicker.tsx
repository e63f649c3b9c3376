import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { useAppStores, useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDate, formatWeekday } from '../../i18n/format';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { LocalDate } from '../../types/common';
import { splitIntoChunks } from '../../utils/collections';
import {
  addDays,
  getWeekStart,
  listDates,
  toLocalDate,
  WEEKDAYS,
} from '../../utils/dates';
import { KeyGrid } from '../KeyGrid';
import { layoutStyles } from '../layout';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DialogBody } from './DialogBody';

const GRID_DAY_COUNT = 42;
const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index,
  label: dayjs('2000-01-01').month(index).format('MMM'),
}));

interface Props {
  selected: LocalDate | null;
  onSelect(date: LocalDate): void;
}

/** A month grid. Its title opens a year view for longer jumps. */
function DatePicker({ selected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(dayjs(selected ?? today).startOf('month'));
  const [isYearView, setIsYearView] = useState(false);

  function showMonth(monthIndex: number): void {
    setMonth(month.month(monthIndex));
    setIsYearView(false);
  }

  function renderDay(date: LocalDate): ReactElement {
    const isInMonth = month.isSame(date, 'month');
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date)}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && styles.today,
          date === selected && styles.selected,
        ]}
      >
        <Text isBold={isInMonth} isMuted={!isInMonth && date !== selected}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  if (isYearView) {
    return (
      <DialogBody>
        <Stepper
          label={month.format('YYYY')}
          previousLabel={t('dates.previousYear')}
          nextLabel={t('dates.nextYear')}
          onStep={(step) => setMonth(month.add(step, 'year'))}
          onPressLabel={() => setIsYearView(false)}
        />
        <KeyGrid
          label={t('dates.month')}
          options={MONTH_OPTIONS}
          columnCount={3}
          onChange={showMonth}
        />
      </DialogBody>
    );
  }
  const from = getWeekStart(toLocalDate(month.toDate()));
  return (
    <ScrollView contentContainerStyle={styles.calendar}>
      <Stepper
        label={month.format('MMMM YYYY')}
        previousLabel={t('dates.previousMonth')}
        nextLabel={t('dates.nextMonth')}
        onStep={(step) => setMonth(month.add(step, 'month'))}
        onPressLabel={() => setIsYearView(true)}
      />
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            isMuted
            isCentered
            style={layoutStyles.fill}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </View>
      {splitIntoChunks(
        listDates({ from, to: addDays(from, GRID_DAY_COUNT - 1) }),
        7,
      ).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </ScrollView>
  );
}

export function useDatePicker(): (
  title: string,
  selected: LocalDate | null,
) => Promise<LocalDate | null> {
  const { dialogs } = useAppStores();
  return (title, selected) =>
    dialogs.showContent<LocalDate>(title, (close) => (
      <DatePicker selected={selected} onSelect={close} />
    ));
}

const useStyles = defineThemedStyles((palette) => ({
  calendar: { paddingHorizontal: 2, paddingVertical: SPACE.sm },
  week: { flexDirection: 'row' },
  // Seven columns cannot each be 48 wide on a screen narrower than 360.
  day: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flex: 1,
    justifyContent: 'center',
    minWidth: 0,
  },
  today: {
    outlineColor: palette.outline,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  selected: { backgroundColor: palette.band },
}));
