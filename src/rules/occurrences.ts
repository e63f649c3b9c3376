import type { DueWindow, Occurrence, RoundSummary } from '../types/care';
import type { Instant } from '../types/common';
import type { Actor } from '../types/staff';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '../utils/dates';

const RANGER_UNDO_MS = 10 * MINUTE_MS;

export type OccurrenceStatus =
  'upcoming' | 'due' | 'overdue' | 'done' | 'skipped';

/** An unlogged occurrence due at or before this instant is overdue. */
export function getOverdueCutoff(now: Instant): Instant {
  return addMilliseconds(now, -HOUR_MS);
}

/** Reaches back 24 hours, so that last night's feeding stays in the list. */
export function getDueWindow(now: Instant): DueWindow {
  return {
    start: addMilliseconds(now, -DAY_MS),
    overdueAt: getOverdueCutoff(now),
    end: toInstant(addDays(toLocalDate(now), 1)),
  };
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

/** An entry can be undone or amended by its author for 10 minutes, and by a manager. */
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
