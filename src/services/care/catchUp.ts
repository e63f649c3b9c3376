import type { Repo } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import { listTimeSlots, toTimeSlot } from '../../rules/carePlans';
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
  type TimeSlot,
} from '../../types/care';
import type { Instant, LocalDate, LocalTime, Period } from '../../types/common';
import type { Metadata } from '../../types/reserve';
import { addDays, listDates, toLocalDate } from '../../utils/dates';
import { type CommandContext, requireConfirmation } from '../command';

/** Time zones are up to 26 hours apart. */
const MAX_ZONE_SHIFT_DAYS = 2;

export function getOccurrenceRepo(repo: Repo, kind: CareKind): Repo['doses'] {
  return kind === 'feeding' ? repo.feedingLogs : repo.doses;
}

async function generateOccurrences(
  repo: Repo,
  kind: CareKind,
  period: Period,
  scope: PlanScope,
  isIncluded: (slot: TimeSlot) => boolean,
): Promise<void> {
  const { generator } = getOccurrenceRepo(repo, kind);
  const times = await generator.listTimes(period.from, scope);
  await generator.insertOccurrences(
    listTimeSlots(listDates(period), times).filter(isIncluded),
    scope,
  );
}

/** This is after today if the phone has moved west across midnight. */
function getLastGeneratedDate(
  { generatedThrough }: Metadata,
  now: Instant,
): LocalDate {
  return generatedThrough ?? toLocalDate(now);
}

/** Recomputes the instants of upcoming occurrences in the current time zone. */
async function alignWithTimeZone(
  repo: Repo,
  kinds: readonly CareKind[],
  now: Instant,
): Promise<void> {
  const period = {
    from: addDays(toLocalDate(now), -MAX_ZONE_SHIFT_DAYS),
    to: getLastGeneratedDate(await repo.metadata.get(), now),
  };
  for (const kind of kinds) {
    const { generator } = getOccurrenceRepo(repo, kind);
    const rounds = await generator.listUpcomingRounds(period, now);
    await generator.updateDueInstants(rounds.map(toTimeSlot), now);
  }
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
  metadata: Metadata,
  now: Instant,
): Promise<void> {
  const today = toLocalDate(now);
  const lastDate = getLastGeneratedDate(metadata, now);
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  if (utcOffsetMinutes !== metadata.utcOffsetMinutes) {
    await alignWithTimeZone(repo, CARE_KINDS, now);
  }
  if (lastDate < today) {
    const period = { from: addDays(lastDate, 1), to: today };
    await clearDays(repo, period);
    for (const kind of CARE_KINDS) {
      await generateOccurrences(repo, kind, period, {}, () => true);
    }
  }
  await repo.metadata.update({
    generatedThrough: lastDate < today ? today : lastDate,
    utcOffsetMinutes,
    lastWriteAt: now,
  });
}

/**
 * Replaces what is not yet due with what the plans in `scope` now say.
 * `isPassedTimeIncluded` selects times of today that count although they have
 * passed.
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
    to: getLastGeneratedDate(await repo.metadata.get(), now),
  };
  await generator.removePending(period, scope, now);
  await generateOccurrences(
    repo,
    kind,
    period,
    scope,
    ({ dueAt, dueTime }) => dueAt > now || isPassedTimeIncluded(dueTime),
  );
}

/**
 * Continues from a date that the user has confirmed. After a short jump back
 * the days ahead are withdrawn, to happen again on time. A long jump may be a
 * reset clock or its correction, so the recorded days that it crosses stay as
 * they are.
 */
async function adoptConfirmedDate(
  context: CommandContext,
  metadata: Metadata,
): Promise<void> {
  const { repo, now } = context;
  const today = toLocalDate(now);
  let lastDate = getLastGeneratedDate(metadata, now);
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
  const generatedThrough = lastDate < today ? lastDate : today;
  // What is upcoming again may date from another time zone.
  await catchUpOccurrences(
    repo,
    { ...metadata, generatedThrough, utcOffsetMinutes: null },
    now,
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
    await adoptConfirmedDate(context, metadata);
  } else if (isCatchUpNeeded(metadata, now)) {
    await catchUpOccurrences(repo, metadata, now);
  }
}

/**
 * An occurrence that was logged early missed any edit or time zone change
 * since.
 */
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
    await alignWithTimeZone(context.repo, [kind], context.now);
    await regenerateToday(context, kind, { planIds });
  }
}
