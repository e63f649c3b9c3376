import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { defineThemedStyles } from '../../hooks/useAppearance';
import {
  useActor,
  useAppStores,
  useNow,
  useToday,
} from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatInterval, formatWeekday } from '../../i18n/format';
import { moveShiftByDays } from '../../rules/shifts';
import { saveShift } from '../../services/shifts/commands';
import { listRoster } from '../../services/shifts/queries';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { LocalDate } from '../../types/common';
import type { Shift } from '../../types/staff';
import { getWeekday } from '../../utils/dates';
import { findRowAtOffset, type GridDay, listGridDays } from './gridLayout';
import { RosterGridRow } from './RosterGridRow';

const GRID_PADDING = SPACE.sm;

function DayHeadings({ days }: { days: readonly GridDay[] }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.headings}>
      {days.map(({ date }) => (
        <View
          key={date}
          style={[styles.heading, date === today && styles.today]}
        >
          <Text
            variant="caption"
            isBold={date === today}
            maxFontSizeMultiplier={1}
          >
            {formatWeekday(getWeekday(date))}
          </Text>
          <Text variant="detail" isBold>
            {Number(date.slice(8))}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RosterGrid({
  weekStart,
  header,
}: {
  weekStart: LocalDate;
  header: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { commands, notices } = useAppStores();
  const actor = useActor();
  const now = useNow();
  const roster = usePagedQuery(listRoster, weekStart);
  const days = useMemo(() => listGridDays(weekStart), [weekStart]);
  const gridWidth = useRef(0);

  async function moveShift(
    shift: Shift,
    translationX: number,
    offsetY: number,
  ): Promise<void> {
    const dayWidth = (gridWidth.current - 2 * GRID_PADDING) / days.length;
    const dayCount = Math.round(translationX / dayWidth);
    const target = findRowAtOffset(
      roster.data?.rows ?? [],
      days,
      shift.staffId,
      offsetY,
    );
    if (!target || (dayCount === 0 && target.id === shift.staffId)) {
      return;
    }
    const movedShift = {
      ...moveShiftByDays(shift, dayCount),
      staffId: target.id,
    };
    if (await commands.run(saveShift, movedShift)) {
      notices.show(
        t('schedule.moved', {
          name: target.name,
          time: formatInterval(movedShift, now),
        }),
        () => commands.run(saveShift, shift),
      );
    }
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent }) =>
          (gridWidth.current = nativeEvent.layout.width)
        }
      >
        <DayHeadings days={days} />
      </View>
      <PagedList
        state={roster}
        isGrid
        header={header}
        empty={<EmptyListPrompt list="staff" />}
        renderRow={(row) => (
          <>
            <RosterGridRow row={row} days={days} onDropShift={moveShift} />
            {actor.role === 'ranger' && (
              <Stack gap="sm" style={styles.details}>
                {row.shifts.map((shift) => (
                  <ListRow
                    key={shift.id}
                    title={formatInterval(shift, now)}
                    subtitle={shift.area}
                  />
                ))}
                {row.shifts.length === 0 && (
                  <EmptyPrompt
                    icon="calendar-blank-outline"
                    message={t('schedule.noneThisWeek')}
                  />
                )}
              </Stack>
            )}
          </>
        )}
      />
    </>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  headings: {
    borderBottomColor: palette.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingBottom: SPACE.xs,
    paddingHorizontal: GRID_PADDING,
  },
  heading: {
    alignItems: 'center',
    borderRadius: RADIUS.plate,
    flex: 1,
    paddingVertical: 2,
  },
  today: { backgroundColor: palette.band },
  details: { padding: SPACE.sm },
}));
