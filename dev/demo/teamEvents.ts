import {
  DEFAULT_SHIFT_TIMES,
  expandShiftPattern,
} from '../../src/rules/shifts';
import { buildNewTask } from '../../src/rules/tasks';
import { recordBackup } from '../../src/services/reserve/commands';
import { TASK_PRIORITIES } from '../../src/types/tasks';
import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  DAY_MS,
  getWeekStart,
  toInstant,
  WEEKDAYS,
} from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import type { Simulation } from './Simulation';
import { LOCATIONS, TASK_TITLES } from './vocabulary';

const SHIFT_TIMES = [
  { startTime: '06:00', endTime: '14:00' },
  { startTime: '14:00', endTime: '22:00' },
  { startTime: '22:00', endTime: '06:00' },
];

/**
 * Rosters every ranger for five days a week, through the end of the present
 * week.
 */
export async function planShifts({
  repo,
  random,
  rangers,
  today,
  size,
}: Simulation): Promise<void> {
  const firstDate = getWeekStart(today);
  const weekCount =
    countDaysBetween(firstDate, getWeekStart(addDays(today, size.dayCount))) /
      7 +
    1;
  for (const [index, { id }] of rangers.entries()) {
    const days = WEEKDAYS.filter((day) => (day + index) % 7 > 1);
    const times =
      SHIFT_TIMES[index % SHIFT_TIMES.length] ?? DEFAULT_SHIFT_TIMES;
    await repo.shifts.insertMany(
      expandShiftPattern({
        staffIds: [id],
        days,
        ...times,
        firstDate,
        weekCount,
        area: random.pickItem(LOCATIONS),
      }),
    );
  }
}

export async function simulateManagerTasks(
  simulation: Simulation,
): Promise<void> {
  const { repo, random, now, today } = simulation;
  const { rows: dueTasks } = await repo.tasks.listPage(
    { isOpen: true, dueBefore: addMilliseconds(now, DAY_MS) },
    { limit: 10_000 },
  );
  await repo.tasks.updateMany(
    dueTasks.map(({ id }) => {
      const status = random.nextBoolean(0.85)
        ? 'done'
        : random.pickItem(['in_progress', 'in_progress', 'cancelled'] as const);
      return { id, status, completedAt: status === 'done' ? now : null };
    }),
  );
  const tasks = Array.from(
    { length: random.nextCount(10 * simulation.size.activity) },
    () =>
      buildNewTask({
        id: createId(),
        title: random.pickItem(TASK_TITLES),
        description: `At ${random.pickItem(LOCATIONS)}.`,
        assigneeId: simulation.pickRanger().id,
        dueAt: toInstant(
          addDays(today, random.nextInteger(0, 5)),
          random.pickItem(['10:00', '12:00', '17:00']),
        ),
        priority: random.pickItem(TASK_PRIORITIES),
        elephantId: null,
        fenceId: null,
        repeat: 'never',
      }),
  );
  await repo.tasks.insertMany(tasks);
  if (simulation.remainingDays > 0) {
    await repo.alerts.markRead({});
    await simulation.runCommand(recordBackup, { createdAt: now });
  }
}
