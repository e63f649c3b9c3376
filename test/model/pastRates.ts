import { getReport } from '../../src/services/reports/queries';
import {
  addDays,
  addMilliseconds,
  HOUR_MS,
  toInterval,
} from '../../src/utils/dates';
import { assertEqual } from './snapshot';

const FEEDING_RECORD_COMMANDS = /Occurrence|Round|deleteElephant/;
const TASK_RECORD_COMMANDS = /Task/;

/**
 * The days that were over, with every feeding past its hour of grace, both
 * before and after the step.
 */
function getPastPeriod({ before, after }) {
  const overdueAt = addMilliseconds(
    [before.now, after.now].sort()[0],
    -HOUR_MS,
  );
  const [firstOpenDate] = [
    before.today,
    after.today,
    addDays(before.generatedThrough, 1),
    ...before.feedingLog
      .filter(({ dueAt }) => dueAt > overdueAt)
      .map(({ dueDate }) => dueDate),
  ].sort();
  return { from: addDays(firstOpenDate, -45), to: addDays(firstOpenDate, -1) };
}

function countCompletion(rows, isDone) {
  return { done: rows.filter(isDone).length, total: rows.length };
}

/**
 * The report after a step must match the records before it, apart from those
 * that the step addressed.
 */
export async function assertPastRatesHold(context, transition) {
  const { before, after, name, input } = transition;
  const period = getPastPeriod(transition);
  const { start, end } = toInterval(period);
  const isAddressed = ({ elephantId, dueDate }) =>
    FEEDING_RECORD_COMMANDS.test(name) &&
    (elephantId === input.id || (input.id ?? input.ids[0]).startsWith(dueDate));
  const feedings = before.feedingLog
    .filter(({ dueDate }) => dueDate >= period.from && dueDate <= period.to)
    .flatMap((row) =>
      isAddressed(row) ? (after.byId.get(row.id) ?? []) : row,
    );
  const tasks = (TASK_RECORD_COMMANDS.test(name) ? after : before).task.filter(
    ({ dueAt, status }) =>
      dueAt >= start && dueAt < end && status !== 'cancelled',
  );

  const report = await getReport(context, period);

  assertEqual(
    `The rates up to ${period.to} moved`,
    [report.feedings, report.tasks].map(({ done, total }) => ({ done, total })),
    [
      countCompletion(feedings, ({ doneAt }) => doneAt),
      countCompletion(tasks, ({ status }) => status === 'done'),
    ],
  );
}
