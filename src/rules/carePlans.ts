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

export type DayEntry = Pick<Occurrence, 'dueTime' | 'dueAt' | 'loggedAt'>;

export interface MovedTime {
  newTime: LocalTime;
  /** Whether the occurrence at the old time is logged or due, and therefore stays. */
  isSettled: boolean;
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
 * Pairs each of one day's occurrences whose time has left `planTimes` with the
 * nearest time that has joined it. Settled occurrences are paired first.
 */
export function listMovedTimes(
  occurrences: readonly DayEntry[],
  planTimes: readonly LocalTime[],
  now: Instant,
): MovedTime[] {
  const addedTimes = planTimes.filter(
    (time) => !occurrences.some(({ dueTime }) => dueTime === time),
  );
  return occurrences
    .filter(({ dueTime }) => !planTimes.includes(dueTime))
    .map(({ dueTime, dueAt, loggedAt }) => ({
      dueTime,
      isSettled: loggedAt !== null || dueAt <= now,
      distance: getMinutesToNearest(dueTime, addedTimes),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, addedTimes.length)
    .sort((first, second) => Number(second.isSettled) - Number(first.isSettled))
    .flatMap(({ dueTime, isSettled }) => {
      const newTime = addedTimes
        .sort(
          (first, second) =>
            getMinutesToNearest(first, [dueTime]) -
            getMinutesToNearest(second, [dueTime]),
        )
        .shift();
      return newTime ? { newTime, isSettled } : [];
    });
}

type LastDose = Pick<TreatmentCourse, 'lastDoseDate' | 'lastDoseTime'>;

/** Doses left out on the first day, up to `lastOmittedTime`, are added at the end. */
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
