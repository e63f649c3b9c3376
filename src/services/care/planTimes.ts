import { t } from '../../i18n';
import { applyTimeChanges } from '../../rules/carePlans';
import { MAX_UNCONFIRMED_JUMP_DAYS } from '../../rules/clock';
import type { CareKind, CarePlan } from '../../types/care';
import type { LocalTime } from '../../types/common';
import { groupBy } from '../../utils/collections';
import { addDays, toInstant, toLocalDate } from '../../utils/dates';
import { type CommandContext, requireAnswer } from '../command';
import { getOccurrenceRepo, regenerateToday } from './catchUp';

/**
 * Asks whether the passed ones of `times` count today, and returns those left
 * out.
 */
export function chooseOmittedTimes(
  context: CommandContext,
  kind: CareKind,
  times: readonly LocalTime[],
): LocalTime[] {
  const passedTimes = times.filter(
    (time) => toInstant(toLocalDate(context.now), time) <= context.now,
  );
  if (passedTimes.length === 0) {
    return [];
  }
  const answer = requireAnswer(context, 'passedTimes', {
    title: t('care.passedTitle'),
    message: t('care.passedMessage', {
      count: passedTimes.length,
      times: passedTimes.join(', '),
    }),
    choices: [
      { value: 'today', label: t('care.countToday') },
      { value: 'next', label: t(`care.${kind}.startWithNext`) },
    ],
  });
  return answer === 'today' ? [] : passedTimes;
}

export function startPlans(
  context: CommandContext,
  kind: CareKind,
  planIds: readonly string[],
  omittedTimes: readonly LocalTime[],
): Promise<void> {
  return regenerateToday(
    context,
    kind,
    { planIds },
    (time) => !omittedTimes.includes(time),
  );
}

/**
 * An occurrence that is logged or due stays, and stands for the time that it
 * moved to. One still to come is not lost to a time that has passed without a
 * question.
 */
export async function regenerateEditedPlan(
  context: CommandContext,
  kind: CareKind,
  plan: CarePlan,
  oldTimes: readonly LocalTime[],
): Promise<void> {
  const { repo, now } = context;
  const { generator } = getOccurrenceRepo(repo, kind);
  const today = toLocalDate(now);
  // The clock may be fast by this much, which makes one of those days the true
  // today.
  const recent = await generator.listByPlan(
    plan,
    addDays(today, -MAX_UNCONFIRMED_JUMP_DAYS),
  );
  const occurrences = [
    ...groupBy(recent, ({ dueDate }) => dueDate).values(),
  ].flatMap((day) => applyTimeChanges(day, oldTimes, plan.times));
  await generator.updateMovedTimes(occurrences);
  const movedTimes = occurrences
    .filter(
      ({ dueDate, dueAt, loggedAt }) =>
        plan.active && dueDate === today && dueAt > now && !loggedAt,
    )
    .flatMap(({ movedTo }) => movedTo ?? []);
  const omittedTimes = chooseOmittedTimes(context, kind, movedTimes);
  await regenerateToday(
    context,
    kind,
    { planIds: [plan.id] },
    (time) => movedTimes.includes(time) && !omittedTimes.includes(time),
  );
}
