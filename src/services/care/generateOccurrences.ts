import type { Repo } from '../../repo/Repo';
import { listMovedTimes, listTimeSlots } from '../../rules/carePlans';
import type { PlanScope } from '../../types/care';
import type { Instant, LocalTime, Period } from '../../types/common';
import { groupBy } from '../../utils/collections';
import { listDates } from '../../utils/dates';

type OccurrenceGenerator = Repo['doses']['generator'];

/**
 * An occurrence that is logged or due stays when its time is moved, so the new
 * time must not repeat it that day.
 */
async function listDeferredIds(
  generator: OccurrenceGenerator,
  period: Period,
  scope: PlanScope,
  now: Instant,
): Promise<string[]> {
  const planDays = groupBy(
    await generator.listOfRetimedPlans(period, scope),
    ({ dueDate, scheduleId }) => `${dueDate}/${scheduleId}`,
  );
  return [...planDays.values()].flatMap((occurrences) => {
    if (!occurrences[0]) {
      return [];
    }
    const { dueDate, scheduleId, planTimes } = occurrences[0];
    return listMovedTimes(
      occurrences,
      JSON.parse(planTimes) as LocalTime[],
      now,
    )
      .filter(({ isSettled }) => isSettled)
      .map(({ newTime }) => `${dueDate}T${newTime}/${scheduleId}`);
  });
}

/** Makes the upcoming occurrences in `period` match the running plans in `scope`. */
export async function generateOccurrences(
  generator: OccurrenceGenerator,
  period: Period,
  scope: PlanScope,
  now: Instant,
  isPassedTimeIncluded: (time: LocalTime) => boolean,
): Promise<void> {
  const deferredIds = await listDeferredIds(generator, period, scope, now);
  await generator.removePending(period, scope, now);
  const times = await generator.listTimes(period.from, scope);
  const slots = listTimeSlots(listDates(period), times).filter(
    ({ dueAt, dueTime }) => dueAt > now || isPassedTimeIncluded(dueTime),
  );
  await generator.insertOccurrences(slots, scope, deferredIds);
}
