import { isOverlapping } from '../../rules/shifts';
import type { Interval, LocalDate } from '../../types/common';
import type { RosterRow, Shift } from '../../types/staff';
import { listIds, sumBy } from '../../utils/collections';
import { getWeekPeriod, listDates, toInterval } from '../../utils/dates';

export const NAME_HEIGHT = 36;
export const SHIFT_HEIGHT = 50;

export interface GridDay extends Interval {
  date: LocalDate;
}

export function listGridDays(weekStart: LocalDate): GridDay[] {
  return listDates(getWeekPeriod(weekStart)).map((date) => ({
    date,
    ...toInterval({ from: date, to: date }),
  }));
}

/** A shift is drawn on each day that it touches. */
export function listShiftsOnDay({ shifts }: RosterRow, day: GridDay): Shift[] {
  return shifts.filter((shift) => isOverlapping(shift, day));
}

function getRowHeight(row: RosterRow, days: readonly GridDay[]): number {
  return (
    NAME_HEIGHT +
    SHIFT_HEIGHT *
      Math.max(1, ...days.map((day) => listShiftsOnDay(row, day).length))
  );
}

/** The row under a point `offsetY` below the top of the row of `staffId`. */
export function findRowAtOffset(
  rows: readonly RosterRow[],
  days: readonly GridDay[],
  staffId: string,
  offsetY: number,
): RosterRow | undefined {
  const rowsAbove = rows.slice(0, listIds(rows).indexOf(staffId));
  let remainingY = sumBy(rowsAbove, (row) => getRowHeight(row, days)) + offsetY;
  for (const row of rows) {
    remainingY -= getRowHeight(row, days);
    if (remainingY < 0) {
      return row;
    }
  }
  return undefined;
}
