import type { Repo } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import { listTimeSlots, toTimeSlot } from '../../rules/carePlans';
import {
  buildClockConfirmation,
  findClockProblem,
  getUtcOffsetMinutes,
} from '../../rules/clock';
import {
  CARE_KINDS,
  type CareKind,
  type PlanScope,
  type TimeSlot,
} from '../../types/care';
import type { Instant, Period } from '../../types/common';
import type { Metadata } from '../../types/reserve';
import { addDays, listDates, toLocalDate } from '../../utils/dates';
import { type CommandContext, requireConfirmation } from '../command';

export type SlotFilter = (slot: TimeSlot) => boolean;

export function getOccurrenceRepo(repo: Repo, kind: CareKind): Repo['doses'] {
  return kind === 'feeding' ? repo.feedingLogs : repo.doses;
}

async function generateOccurrences(
  repo: Repo,
  kind: CareKind,
  period: Period,
  scope: PlanScope,
  isIncluded: SlotFilter,
): Promise<void> {
  const { generator } = getOccurrenceRepo(repo, kind);
  const times = await generator.listTimes(period.from, scope);
  await generator.insertOccurrences(
    listTimeSlots(listDates(period), times).filter(isIncluded),
    scope,
  );
}

export function isCatchUpNeeded(
  { generatedThrough, utcOffsetMinutes }: Metadata,
  now: Instant,
): boolean {
  return (
    generatedThrough !== toLocalDate(now) ||
    utcOffsetMinutes !== getUtcOffsetMinutes(now)
  );
}

/**
 * Creates every occurrence from the last generated date through today. Plans
 * change only after a catch-up, so today's plans held for the whole gap.
 */
export async function catchUpOccurrences(
  repo: Repo,
  metadata: Metadata,
  now: Instant,
): Promise<void> {
  const today = toLocalDate(now);
  const from = addDays(metadata.generatedThrough ?? today, 1);
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  for (const kind of CARE_KINDS) {
    if (utcOffsetMinutes !== metadata.utcOffsetMinutes) {
      const { generator } = getOccurrenceRepo(repo, kind);
      const rounds = await generator.listUpcomingRounds(now);
      await generator.updateDueInstants(rounds.map(toTimeSlot));
    }
    if (from <= today) {
      await generateOccurrences(
        repo,
        kind,
        { from, to: today },
        {},
        () => true,
      );
    }
  }
  await repo.metadata.update({
    generatedThrough: today,
    utcOffsetMinutes,
    lastWriteAt: now,
  });
}

/** Replaces what is not yet due with what the plans in `scope` now say. */
export async function regenerateToday(
  { repo, now }: CommandContext,
  kind: CareKind,
  scope: PlanScope,
  isIncluded: SlotFilter = ({ dueAt }) => dueAt > now,
): Promise<void> {
  const today = toLocalDate(now);
  await getOccurrenceRepo(repo, kind).generator.removeUpcoming(now, scope);
  await generateOccurrences(
    repo,
    kind,
    { from: today, to: today },
    scope,
    isIncluded,
  );
}

/** Withdraws what a fast clock produced, so that it happens again on time. */
async function rewindToPresent(context: CommandContext): Promise<void> {
  const { repo, now } = context;
  await repo.alerts.removeByDedupeKeys(
    await repo.alerts.generator.unmarkPremature(getAlertCutoffs(now)),
  );
  for (const kind of CARE_KINDS) {
    await regenerateToday(context, kind, {});
  }
}

/** Call before any change to a plan or to an elephant's life status. */
export async function requireCurrentOccurrences(
  context: CommandContext,
): Promise<void> {
  const { repo, now } = context;
  const metadata = await repo.metadata.get();
  const clockProblem = findClockProblem(metadata, now);
  if (clockProblem) {
    requireConfirmation(
      context,
      'clock',
      buildClockConfirmation(clockProblem, now),
    );
  }
  if (clockProblem === 'behind') {
    await rewindToPresent(context);
  }
  if (clockProblem || isCatchUpNeeded(metadata, now)) {
    await catchUpOccurrences(repo, metadata, now);
  }
}
