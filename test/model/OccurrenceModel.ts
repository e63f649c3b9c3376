import { groupBy, sumBy } from '../../src/utils/collections';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDates,
  toInstant,
  toLocalTime,
} from '../../src/utils/dates';
import { assertNone } from './snapshot';

const LONG_JUMP_DAYS = 35;

/**
 * The times at which `plan` runs on `date`, going by the state in `snapshot`.
 */
function listPlannedTimes({ byId }, planId, date) {
  const plan = byId.get(planId);
  if (!plan?.active || byId.get(plan.elephantId).lifeStatus !== 'active') {
    return [];
  }
  return plan.times.filter((time) =>
    plan.days
      ? plan.days.includes(getWeekday(date))
      : date >= plan.startDate &&
        date + time <= plan.lastDoseDate + plan.lastDoseTime,
  );
}

function isPlanned(snapshot, { scheduleId, dueDate, dueTime }) {
  return listPlannedTimes(snapshot, scheduleId, dueDate).includes(dueTime);
}

function matchesPlan(snapshot, row) {
  const plan = snapshot.byId.get(row.scheduleId);
  return (
    isPlanned(snapshot, row) &&
    row.itemId === plan.itemId &&
    row.qty === plan.qty
  );
}

/**
 * What is logged or due never changes. A day that only a fast clock has reached
 * is not yet history.
 */
function assertHistoryIsKept({ before, after, name }) {
  const isHistory = ({ dueAt, dueDate, loggedAt }) =>
    (loggedAt && !name.startsWith('undo')) ||
    (dueAt <= after.now &&
      dueDate <= before.generatedThrough &&
      dueDate <= after.generatedThrough);
  const isKept = ({ id, itemId, qty, dueAt }) => {
    const row = after.byId.get(id);
    return row?.itemId === itemId && row.qty === qty && row.dueAt === dueAt;
  };
  assertNone(
    'A logged or due occurrence changed',
    before.occurrences.filter(
      (row) => !isKept(row) && after.byId.has(row.elephantId) && isHistory(row),
    ),
  );
}

function assertOccurrencesFollowPlans({ before, after }) {
  assertNone(
    'An occurrence was added that no running plan has',
    after.occurrences.filter(
      (row) =>
        !before.byId.has(row.id) &&
        !isPlanned(before, row) &&
        !isPlanned(after, row),
    ),
  );
  assertNone(
    'An upcoming occurrence ceased to match its plan',
    after.occurrences.filter(
      (row) =>
        !row.loggedAt &&
        row.dueAt > after.now &&
        row.dueDate >= after.today &&
        row.dueDate <= after.generatedThrough &&
        (matchesPlan(before, row) || before.byId.get(row.id)?.loggedAt) &&
        !matchesPlan(after, row),
    ),
  );
}

/**
 * The days that this step filled in. A long jump leaves recorded days as they
 * are.
 */
function listFilledDates({ before, after }) {
  const isLongJump =
    countDaysBetween(before.generatedThrough, after.generatedThrough) >
    LONG_JUMP_DAYS;
  const recordedDates = isLongJump
    ? before.occurrences.map(({ dueDate }) => dueDate)
    : [];
  const from = addDays(
    [before.generatedThrough, ...recordedDates].sort().at(-1),
    1,
  );
  return listDates({ from, to: after.generatedThrough });
}

/** Checks that no feeding or dose is doubled, dropped or rewritten. */
export class OccurrenceModel {
  constructor(original) {
    this.timeEdits = [...(original?.timeEdits ?? [])];
    /**
     * The latest local date and time reached. Moving west does not bring back
     * the times before it.
     */
    this.latestLocalTime = original?.latestLocalTime ?? '';
  }

  assertTransition(transition) {
    const { after, isClockConfirmed } = transition;
    const localTime = after.today + toLocalTime(after.now);
    if (isClockConfirmed || localTime > this.latestLocalTime) {
      this.latestLocalTime = localTime;
    }
    this.recordTimeEdits(transition);
    const rowsByDay = groupBy(
      after.occurrences,
      ({ scheduleId, dueDate }) => scheduleId + dueDate,
    );
    const listDay = (planId, date) => rowsByDay.get(planId + date) ?? [];
    assertHistoryIsKept(transition);
    assertOccurrencesFollowPlans(transition);
    this.assertNoneDoubled(transition, listDay);
    this.assertNoneDropped(transition, listDay);
  }

  recordTimeEdits({ before, after }) {
    for (const { id, times } of after.plans) {
      const oldTimes = before.byId.get(id)?.times ?? times;
      const removedCount = oldTimes.filter(
        (time) => !times.includes(time),
      ).length;
      if (removedCount > 0) {
        const netRemovedCount = Math.max(0, oldTimes.length - times.length);
        this.timeEdits.push({
          id,
          date: after.today,
          removedCount,
          netRemovedCount,
        });
      }
    }
  }

  /**
   * A day gains an occurrence only while it has fewer than the plan has times,
   * not counting times since cut from it.
   */
  assertNoneDoubled({ before, after }, listDay) {
    const getLimit = ({ scheduleId, dueDate }) =>
      after.byId.get(scheduleId).times.length +
      sumBy(
        this.timeEdits.filter(({ id }) => id === scheduleId),
        (edit) =>
          countDaysBetween(dueDate, edit.date) > LONG_JUMP_DAYS
            ? edit.removedCount
            : edit.netRemovedCount,
      );
    assertNone(
      'An occurrence is doubled',
      after.occurrences.filter(
        (row) =>
          !before.byId.has(row.id) &&
          listDay(row.scheduleId, row.dueDate).length > getLimit(row),
      ),
    );
  }

  /** Each required time has its own occurrence, or one whose time was moved. */
  assertNoneDropped(transition, listDay) {
    const { before, after, isDateCertain } = transition;
    function assertCovered(snapshot, dates, isRequired) {
      for (const { id, times } of snapshot.plans.filter((plan) =>
        after.byId.has(plan.id),
      )) {
        for (const date of dates) {
          const dueTimes = listDay(id, date).map(({ dueTime }) => dueTime);
          const movedCount = dueTimes.filter(
            (time) => !times.includes(time),
          ).length;
          const missingTimes = listPlannedTimes(snapshot, id, date).filter(
            (time) => !dueTimes.includes(time) && isRequired(date, time),
          );
          assertNone(
            `Plan ${id} dropped an occurrence on ${date}`,
            missingTimes.slice(movedCount),
          );
        }
      }
    }
    assertCovered(
      before,
      listFilledDates(transition),
      (date, time) => toInstant(date, time) <= after.now,
    );
    if (isDateCertain) {
      assertNone(
        'Today is not generated',
        after.generatedThrough < after.today ? [after.today] : [],
      );
      assertCovered(
        after,
        listDates({ from: after.today, to: after.generatedThrough }),
        (date, time) => date + time > this.latestLocalTime,
      );
    }
  }
}
