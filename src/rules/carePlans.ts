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

/**
 * The new times of an edited plan that must wait until tomorrow. An occurrence
 * that is logged or already due stays, so if its time was moved, the nearest
 * added time would repeat it today.
 */
export function listDeferredTimes(
  todaysOccurrences: readonly Occurrence[],
  newTimes: readonly LocalTime[],
  now: Instant,
): LocalTime[] {
  const addedTimes = newTimes.filter(
    (time) => !todaysOccurrences.some(({ dueTime }) => dueTime === time),
  );
  const movedOccurrences = todaysOccurrences.filter(
    ({ dueTime, dueAt, loggedAt }) =>
      !newTimes.includes(dueTime) && (loggedAt !== null || dueAt <= now),
  );
  const deferredTimes: LocalTime[] = [];
  for (const { dueTime } of movedOccurrences) {
    const getDistance = (time: LocalTime): number =>
      Math.abs(toMinutes(time) - toMinutes(dueTime));
    const [nearestTime] = addedTimes
      .filter((time) => !deferredTimes.includes(time))
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearestTime) {
      deferredTimes.push(nearestTime);
    }
  }
  return deferredTimes;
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
