import { z } from 'zod';
import { t } from '../i18n';
import type {
  Occurrence,
  RoundKey,
  TimeSlot,
  TreatmentCourse,
} from '../types/care';
import type { Instant, LocalDate, LocalTime } from '../types/common';
import { listUnique } from '../utils/collections';
import { addDays, getWeekday, padTwoDigits, toInstant } from '../utils/dates';
import {
  buildIntegerRange,
  buildRequiredId,
  buildRequiredNumber,
  localTime,
  positiveQuantity,
  recordId,
  weekdays,
} from './fields';

const MINUTES_PER_DAY = 24 * 60;

const timesOfDay = z
  .array(localTime)
  .min(1, t('care.timeRequired'))
  .transform((times) => listUnique(times).sort());

export const feedingScheduleSchema = z.object({
  id: recordId,
  /** A new schedule is copied to each elephant. An edit has exactly one. */
  elephantIds: z
    .array(recordId)
    .min(1, t('sightings.elephantRequired'))
    .transform(listUnique),
  itemId: buildRequiredId(t('care.foodRequired')),
  qty: positiveQuantity,
  times: timesOfDay,
  days: weekdays,
  active: z.boolean(),
});

export const treatmentCourseSchema = z.object({
  id: recordId,
  elephantId: recordId,
  medicalRecordId: recordId.nullable(),
  itemId: buildRequiredId(t('medical.medicineRequired')),
  qty: positiveQuantity,
  times: timesOfDay,
  dayCount: buildRequiredNumber(buildIntegerRange(1, 365)),
});

function toMinutes(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Times `intervalHours` apart around the clock, starting from `firstTime`. */
export function listIntervalTimes(
  firstTime: LocalTime,
  intervalHours: number,
): LocalTime[] {
  return Array.from({ length: Math.floor(24 / intervalHours) }, (_, index) => {
    const minutes =
      (toMinutes(firstTime) + index * intervalHours * 60) % MINUTES_PER_DAY;
    return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
  }).sort();
}

export function toTimeSlot({ dueDate, dueTime }: RoundKey): TimeSlot {
  return {
    dueDate,
    dueTime,
    dueAt: toInstant(dueDate, dueTime),
    weekday: getWeekday(dueDate),
  };
}

export function listTimeSlots(
  dates: readonly LocalDate[],
  times: readonly LocalTime[],
): TimeSlot[] {
  return dates.flatMap((dueDate) =>
    times.map((dueTime) => toTimeSlot({ dueDate, dueTime })),
  );
}

export interface OccurrenceTime extends Pick<Occurrence, 'id' | 'dueTime'> {
  /**
   * The plan's time that the occurrence stands for, if an edit moved its own.
   */
  movedTo: LocalTime | null;
}

function getMinutesToNearest(
  time: LocalTime,
  others: readonly LocalTime[],
): number {
  return Math.min(
    MINUTES_PER_DAY,
    ...others.map((other) => Math.abs(toMinutes(other) - toMinutes(time))),
  );
}

/**
 * Those of `times` nearest to `others`, no more of them than `others`, in
 * order.
 */
function listNearestTimes(
  times: readonly LocalTime[],
  others: readonly LocalTime[],
): LocalTime[] {
  return [...times]
    .sort(
      (first, second) =>
        getMinutesToNearest(first, others) -
        getMinutesToNearest(second, others),
    )
    .slice(0, others.length)
    .sort();
}

/**
 * Returns one day's occurrences with `movedTo` brought up to date for an edit.
 * The times that leave the plan are paired, in order, with those that join it.
 */
export function applyTimeChanges<Row extends OccurrenceTime>(
  occurrences: readonly Row[],
  oldTimes: readonly LocalTime[],
  newTimes: readonly LocalTime[],
): Row[] {
  const removedTimes = oldTimes.filter((time) => !newTimes.includes(time));
  const addedTimes = newTimes.filter((time) => !oldTimes.includes(time));
  const sources = listNearestTimes(removedTimes, addedTimes);
  const targets = listNearestTimes(addedTimes, removedTimes);
  const rows = occurrences.map((row): Row => ({
    ...row,
    movedTo:
      targets[sources.indexOf(row.movedTo ?? row.dueTime)] ?? row.movedTo,
  }));
  // An occurrence whose own time is in the plan stands for that time, and hands
  // on any other.
  for (const row of rows.filter(({ dueTime }) => newTimes.includes(dueTime))) {
    const displaced = rows.find(({ movedTo }) => movedTo === row.dueTime);
    if (displaced) {
      displaced.movedTo = row.movedTo;
    }
    row.movedTo = null;
  }
  return rows;
}

type LastDose = Pick<TreatmentCourse, 'lastDoseDate' | 'lastDoseTime'>;

/**
 * Doses left out on the first day, up to `lastOmittedTime`, are added at the
 * end.
 */
export function getLastDose(
  {
    startDate,
    dayCount,
    times,
  }: Pick<TreatmentCourse, 'startDate' | 'dayCount' | 'times'>,
  lastOmittedTime: LocalTime | undefined,
): LastDose {
  return lastOmittedTime
    ? {
        lastDoseDate: addDays(startDate, dayCount),
        lastDoseTime: lastOmittedTime,
      }
    : {
        lastDoseDate: addDays(startDate, dayCount - 1),
        lastDoseTime: times.at(-1) ?? '23:59',
      };
}

/** An edit keeps the number of doses that were carried over to the last day. */
export function getEditedLastDose(
  existing: TreatmentCourse,
  changes: Pick<TreatmentCourse, 'dayCount' | 'times'>,
): LastDose {
  const { startDate, dayCount, times, lastDoseDate, lastDoseTime } = existing;
  const carriedCount =
    lastDoseDate === addDays(startDate, dayCount)
      ? times.filter((time) => time <= lastDoseTime).length
      : 0;
  return getLastDose(
    { ...changes, startDate },
    changes.times.slice(0, carriedCount).at(-1),
  );
}

export function getCourseStatus(
  { active, lastDoseDate, lastDoseTime }: TreatmentCourse,
  isElephantActive: boolean,
  now: Instant,
): 'running' | 'paused' | 'finished' | 'stopped' {
  if (!active) {
    return 'stopped';
  }
  if (toInstant(lastDoseDate, lastDoseTime) < now) {
    return 'finished';
  }
  return isElephantActive ? 'running' : 'paused';
}
