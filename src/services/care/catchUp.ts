import type { Repo } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import { toTimeSlot } from '../../rules/carePlans';
import {
  buildClockConfirmation,
  findClockProblem,
  getUtcOffsetMinutes,
  isLongJump,
} from '../../rules/clock';
import {
  CARE_KINDS,
  type CareKind,
  type Occurrence,
  type PlanScope,
} from '../../types/care';
import type { Instant, LocalDate, LocalTime, Period } from '../../types/common';
import type { Metadata } from '../../types/reserve';
import { addDays, toLocalDate } from '../../utils/dates';
import { type CommandContext, requireConfirmation } from '../command';
import { generateOccurrences } from './generateOccurrences';

/** Time zones are up to 26 hours apart. */
const MAX_ZONE_SHIFT_DAYS = 2;

export function getOccurrenceRepo(repo: Repo, kind: CareKind): Repo['doses'] {
  return kind === 'feeding' ? repo.feedingLogs : repo.doses;
}

/** This is after today if the phone has moved west across midnight. */
async function getLastGeneratedDate(
  repo: Repo,
  now: Instant,
): Promise<LocalDate> {
  return (await repo.metadata.get()).generatedThrough ?? toLocalDate(now);
}

/** Recomputes the instants of upcoming occurrences in the current time zone. */
async function alignWithTimeZone(
  repo: Repo,
  kind: CareKind,
  now: Instant,
): Promise<void> {
  const { generator } = getOccurrenceRepo(repo, kind);
  const period = {
    from: addDays(toLocalDate(now), -MAX_ZONE_SHIFT_DAYS),
    to: await getLastGeneratedDate(repo, now),
  };
  const rounds = await generator.listUpcomingRounds(period, now);
  await generator.updateDueInstants(rounds.map(toTimeSlot), now);
}

/** Removes what a fast clock left pending on the days of `period`. */
async function clearDays(repo: Repo, period: Period): Promise<void> {
  await repo.alerts.removeByPendingOccurrences(period);
  for (const kind of CARE_KINDS) {
    await getOccurrenceRepo(repo, kind).generator.removePending(period, {});
  }
}

export function isCatchUpNeeded(
  { generatedThrough, utcOffsetMinutes }: Metadata,
  now: Instant,
): boolean {
  return (
    generatedThrough === null ||
    generatedThrough < toLocalDate(now) ||
    utcOffsetMinutes !== getUtcOffsetMinutes(now)
  );
}

/**
 * Creates every occurrence from the last generated date through today. Plans
 * change only after a catch-up, so today's plans held for the whole gap.
 */
export async function catchUpOccurrences(
  repo: Repo,
  now: Instant,
): Promise<void> {
  const today = toLocalDate(now);
  const lastDate = await getLastGeneratedDate(repo, now);
  for (const kind of CARE_KINDS) {
    await alignWithTimeZone(repo, kind, now);
  }
  if (lastDate < today) {
    const period = { from: addDays(lastDate, 1), to: today };
    await clearDays(repo, period);
    for (const kind of CARE_KINDS) {
      const { generator } = getOccurrenceRepo(repo, kind);
      await generateOccurrences(generator, period, {}, now, () => true);
    }
  }
  await repo.metadata.update({
    generatedThrough: lastDate < today ? today : lastDate,
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    lastWriteAt: now,
  });
}

/**
 * Replaces what is not yet due with what the plans in `scope` now say.
 * `isPassedTimeIncluded` selects times of today that count although they have passed.
 */
export async function regenerateToday(
  { repo, now }: CommandContext,
  kind: CareKind,
  scope: PlanScope,
  isPassedTimeIncluded: (time: LocalTime) => boolean = () => false,
): Promise<void> {
  const { generator } = getOccurrenceRepo(repo, kind);
  const period = {
    from: toLocalDate(now),
    to: await getLastGeneratedDate(repo, now),
  };
  await generateOccurrences(
    generator,
    period,
    scope,
    now,
    isPassedTimeIncluded,
  );
}

/**
 * Continues from a date that the user has confirmed. After a short jump back the
 * days ahead are withdrawn, to happen again on time. A long jump may be a reset
 * clock or its correction, so the recorded days that it crosses stay as they are.
 */
async function adoptConfirmedDate(context: CommandContext): Promise<void> {
  const { repo, now } = context;
  const today = toLocalDate(now);
  let lastDate = await getLastGeneratedDate(repo, now);
  await repo.alerts.removeByDedupeKeys(
    await repo.alerts.generator.unmarkPremature(getAlertCutoffs(now)),
  );
  if (isLongJump(lastDate, today)) {
    for (const kind of CARE_KINDS) {
      lastDate = await getOccurrenceRepo(repo, kind).generator.getLatestDate(
        lastDate,
      );
    }
  } else {
    await clearDays(repo, { from: addDays(today, 1), to: lastDate });
  }
  await repo.metadata.update({
    generatedThrough: lastDate < today ? lastDate : today,
  });
  await catchUpOccurrences(repo, now);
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
    await adoptConfirmedDate(context);
  } else if (isCatchUpNeeded(metadata, now)) {
    await catchUpOccurrences(repo, now);
  }
}

/** An occurrence that was logged early missed any edit or time zone change since. */
export async function replanUndone(
  context: CommandContext,
  kind: CareKind,
  occurrences: readonly Occurrence[],
): Promise<void> {
  const planIds = occurrences
    .filter(({ dueAt }) => dueAt > context.now)
    .map(({ scheduleId }) => scheduleId);
  if (planIds.length > 0) {
    await requireCurrentOccurrences(context);
    await alignWithTimeZone(context.repo, kind, context.now);
    await regenerateToday(context, kind, { planIds });
  }
}
