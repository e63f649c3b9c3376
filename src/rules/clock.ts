import dayjs from 'dayjs';
import { t } from '../i18n';
import type { Instant, LocalDate } from '../types/common';
import type { Metadata } from '../types/reserve';
import {
  countDaysBetween,
  getElapsedMs,
  MINUTE_MS,
  toLocalDate,
} from '../utils/dates';
import type { Confirmation } from './questions';

export const MAX_UNCONFIRMED_JUMP_DAYS = 35;
/** Routine clock corrections are smaller than this. */
const BACKWARD_TOLERANCE_MS = 5 * MINUTE_MS;

export type ClockProblem = 'ahead' | 'behind';

/** True in either direction. */
export function isLongJump(from: LocalDate, to: LocalDate): boolean {
  return Math.abs(countDaysBetween(from, to)) > MAX_UNCONFIRMED_JUMP_DAYS;
}

export function findClockProblem(
  { lastWriteAt, generatedThrough }: Metadata,
  now: Instant,
): ClockProblem | null {
  if (lastWriteAt && getElapsedMs(now, lastWriteAt) > BACKWARD_TOLERANCE_MS) {
    return 'behind';
  }
  const today = toLocalDate(now);
  if (
    generatedThrough &&
    generatedThrough < today &&
    isLongJump(generatedThrough, today)
  ) {
    return 'ahead';
  }
  return null;
}

/**
 * Whether `lastWriteAt` is close enough to `now` to reveal a later correction
 * of the clock.
 */
export function hasRecentWrite(
  { lastWriteAt }: Metadata,
  now: Instant,
): boolean {
  return lastWriteAt !== null && getElapsedMs(lastWriteAt, now) < MINUTE_MS;
}

export function getUtcOffsetMinutes(now: Instant): number {
  return 0 - new Date(now).getTimezoneOffset();
}

export function buildClockConfirmation(
  problem: ClockProblem,
  now: Instant,
): Confirmation {
  const date = dayjs(now).format('dddd D MMMM YYYY, HH:mm');
  return {
    title: t('clock.title'),
    message:
      problem === 'ahead'
        ? t('clock.ahead', { date })
        : t('clock.behind', { date }),
    confirmLabel: t('clock.confirm'),
    cancelLabel: t('clock.reject'),
  };
}
