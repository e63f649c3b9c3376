import { z } from 'zod';
import { t } from '../i18n';
import type { Instant, Interval } from '../types/common';
import type { Shift } from '../types/staff';
import { groupBy, sumBy } from '../utils/collections';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  getWeekday,
  HOUR_MS,
  listDates,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../utils/dates';
import { createId } from '../utils/ids';
import {
  buildIntegerRange,
  buildRequiredId,
  buildRequiredNumber,
  instant,
  localDate,
  localTime,
  recordId,
  shortText,
  weekdays,
} from './fields';

export const DEFAULT_SHIFT_TIMES = { startTime: '06:00', endTime: '14:00' };

const MAX_SHIFT_DAYS = 31;
export const MAX_SHIFT_MS = MAX_SHIFT_DAYS * DAY_MS;

export const shiftSchema = z
  .object({
    id: recordId,
    staffId: buildRequiredId(t('schedule.rangerRequired')),
    start: instant,
    end: instant,
    area: shortText,
  })
  .refine(({ start, end }) => end > start, {
    path: ['end'],
    error: t('schedule.endBeforeStart'),
  })
  .refine(
    ({ start, end }) => getElapsedMs(start, end) < MAX_SHIFT_MS - HOUR_MS,
    { path: ['end'], error: t('schedule.tooLong', { days: MAX_SHIFT_DAYS }) },
  );

export const shiftPatternSchema = z.object({
  staffIds: z.array(recordId).min(1, t('schedule.rangersRequired')),
  days: weekdays,
  startTime: localTime,
  endTime: localTime,
  firstDate: localDate,
  weekCount: buildRequiredNumber(buildIntegerRange(1, 26)),
  area: shortText,
});

interface ShiftClash {
  shift: Shift;
  existing: Shift;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** The hours of `shifts` that fall inside `interval`. */
export function sumShiftHours(
  shifts: readonly Interval[],
  interval: Interval,
): number {
  const totalMs = sumBy(shifts, ({ start, end }) =>
    Math.max(
      0,
      getElapsedMs(
        start > interval.start ? start : interval.start,
        end < interval.end ? end : interval.end,
      ),
    ),
  );
  return totalMs / HOUR_MS;
}

/**
 * An hour that daylight saving skips can push the start up to the end or past
 * it.
 */
function buildInterval(start: Instant, end: Instant): Interval {
  return { start, end: end > start ? end : addMilliseconds(end, HOUR_MS) };
}

/** Keeps the local times of day across a daylight-saving change. */
export function moveShiftByDays(shift: Shift, dayCount: number): Shift {
  const moveInstant = (value: Instant): Instant =>
    toInstant(addDays(toLocalDate(value), dayCount), toLocalTime(value));
  return {
    ...shift,
    ...buildInterval(moveInstant(shift.start), moveInstant(shift.end)),
  };
}

/** An end time at or before the start time falls on the next day. */
export function expandShiftPattern({
  staffIds,
  days,
  startTime,
  endTime,
  firstDate,
  weekCount,
  area,
}: z.output<typeof shiftPatternSchema>): Shift[] {
  return listDates({
    from: firstDate,
    to: addDays(firstDate, weekCount * 7 - 1),
  })
    .filter((date) => days.includes(getWeekday(date)))
    .map((date) =>
      buildInterval(
        toInstant(date, startTime),
        toInstant(addDays(date, endTime <= startTime ? 1 : 0), endTime),
      ),
    )
    .flatMap((interval) =>
      staffIds.map((staffId) => ({
        id: createId(),
        staffId,
        ...interval,
        area,
      })),
    );
}

/**
 * Splits `candidates` by whether they overlap an existing or an accepted shift.
 */
export function partitionByClash(
  candidates: readonly Shift[],
  existingShifts: readonly Shift[],
): { accepted: Shift[]; clashes: ShiftClash[] } {
  const shiftsByStaff = groupBy(existingShifts, ({ staffId }) => staffId);
  const accepted: Shift[] = [];
  const clashes: ShiftClash[] = [];
  for (const shift of candidates) {
    const others = shiftsByStaff.get(shift.staffId) ?? [];
    const existing = others.find(
      (other) => other.id !== shift.id && isOverlapping(other, shift),
    );
    if (existing) {
      clashes.push({ shift, existing });
    } else {
      accepted.push(shift);
      shiftsByStaff.set(shift.staffId, [...others, shift]);
    }
  }
  return { accepted, clashes };
}
