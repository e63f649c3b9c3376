import type { DueWindow, Occurrence, RoundSummary } from '../types/care';
import type { Instant } from '../types/common';
import type { Actor } from '../types/staff';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toInterval,
  toLocalDate,
  toLocalTime,
} from '../utils/dates';

const RANGER_UNDO_MS = 10 * MINUTE_MS;

export type OccurrenceStatus =
  'upcoming' | 'due' | 'overdue' | 'done' | 'skipped';

/** An unlogged occurrence due at or before this instant is overdue. */
export function getOverdueCutoff(now: Instant): Instant {
  return addMilliseconds(now, -HOUR_MS);
}

/**
 * All of today and the last 24 hours, so that last night's feeding stays in the
 * list.
 */
export function getDueWindow(now: Instant): DueWindow {
  const today = toLocalDate(now);
  const { start, end } = toInterval({ from: today, to: today });
  const dayAgo = addMilliseconds(now, -DAY_MS);
  return {
    start: dayAgo < start ? dayAgo : start,
    overdueAt: getOverdueCutoff(now),
    end,
  };
}

/**
 * The prefix of the ids of occurrences due at `instant`. A range of ids holds
 * whole rounds, whereas `dueAt` can vary in a round after a time zone change.
 */
export function toRoundId(instant: Instant): string {
  return `${toLocalDate(instant)}T${toLocalTime(instant)}`;
}

/** Reads the due date and time from the start of an occurrence's id. */
export function parseDueAt(occurrenceId: string): Instant {
  return toInstant(occurrenceId.slice(0, 10), occurrenceId.slice(11, 16));
}

function getPendingStatus(dueAt: Instant, now: Instant): OccurrenceStatus {
  if (dueAt > now) {
    return 'upcoming';
  }
  return dueAt <= getOverdueCutoff(now) ? 'overdue' : 'due';
}

export function getOccurrenceStatus(
  { doneAt, skipped, dueAt }: Occurrence,
  now: Instant,
): OccurrenceStatus {
  if (doneAt) {
    return 'done';
  }
  return skipped ? 'skipped' : getPendingStatus(dueAt, now);
}

export function getRoundStatus(
  { pendingCount, doneCount, dueAt }: RoundSummary,
  now: Instant,
): OccurrenceStatus {
  if (pendingCount > 0) {
    return getPendingStatus(dueAt, now);
  }
  return doneCount > 0 ? 'done' : 'skipped';
}

/**
 * An entry can be undone or amended by its author for 10 minutes, and by a
 * manager.
 */
export function canUndoOccurrence(
  actor: Actor,
  { byId, loggedAt }: Pick<Occurrence, 'byId' | 'loggedAt'>,
  now: Instant,
): boolean {
  if (loggedAt === null) {
    return false;
  }
  return (
    actor.role === 'manager' ||
    (byId === actor.id &&
      Math.abs(getElapsedMs(loggedAt, now)) <= RANGER_UNDO_MS)
  );
}
