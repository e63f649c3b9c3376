import type { Repo } from '../../src/repo/Repo';
import { DEFAULT_SHIFT_TIMES } from '../../src/rules/shifts';
import { toStaffValues } from '../../src/rules/staff';
import * as shifts from '../../src/services/shifts/commands';
import * as staff from '../../src/services/staff/commands';
import * as tasks from '../../src/services/tasks/commands';
import type { LocalDate } from '../../src/types/common';
import {
  addDays,
  getWeekPeriod,
  getWeekStart,
  toInstant,
  toInterval,
} from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import {
  defineSample,
  defineSampleOnRecord,
  saveSample,
} from './CommandSample';

const saveStaff = defineSample(staff.saveStaff, () => ({
  ...toStaffValues(null),
  name: 'Zulu 9',
  callSign: 'Z9',
}));

const saveTask = defineSample(tasks.saveTask, ({ ids, today }) => ({
  id: createId(),
  title: 'Sweep for snares',
  description: 'At East Dam.',
  assigneeId: ids.rangerId,
  dueAt: toInstant(addDays(today, 1), '17:00'),
  priority: 'normal' as const,
  elephantId: null,
  fenceId: ids.fenceId,
  repeat: 'never' as const,
}));

const cancelTask = defineSampleOnRecord(tasks.cancelTask, saveTask);

const saveShift = defineSample(shifts.saveShift, async (reserve) => ({
  id: createId(),
  staffId: (await saveSample(reserve, saveStaff)).id,
  start: toInstant(reserve.today, '08:00'),
  end: toInstant(reserve.today, '16:00'),
  area: 'East Dam',
}));

/** The first week, from `weekStart` on, in which no shift starts. */
async function findEmptyWeek(
  repo: Repo,
  weekStart: LocalDate,
): Promise<LocalDate> {
  const week = toInterval(getWeekPeriod(weekStart));
  const overlapping = await repo.shifts.listOverlapping(week);
  return overlapping.some(({ start }) => start >= week.start)
    ? findEmptyWeek(repo, addDays(weekStart, 7))
    : weekStart;
}

export const TEAM_COMMAND_SAMPLES = {
  saveStaff,
  deleteStaff: defineSampleOnRecord(staff.deleteStaff, saveStaff),
  saveTask,
  advanceTask: defineSample(tasks.advanceTask, async (reserve) => {
    const { id } = await saveSample(reserve, saveTask);
    return { id, fromStatus: 'open' };
  }),
  cancelTask,
  reopenTask: defineSampleOnRecord(tasks.reopenTask, cancelTask),
  deleteTask: defineSampleOnRecord(tasks.deleteTask, saveTask),
  saveShift,
  deleteShift: defineSampleOnRecord(shifts.deleteShift, saveShift),
  copyPreviousWeek: defineSample(shifts.copyPreviousWeek, async (reserve) => ({
    weekStart: await reserve.runRepoJob((repo) =>
      findEmptyWeek(repo, getWeekStart(reserve.today)),
    ),
  })),
  repeatShift: defineSample(shifts.repeatShift, async (reserve) => ({
    ...DEFAULT_SHIFT_TIMES,
    staffIds: [(await saveSample(reserve, saveStaff)).id],
    days: [1, 2, 3, 4, 5],
    firstDate: addDays(getWeekStart(reserve.today), -21),
    weekCount: '4',
    area: 'East Dam',
  })),
};
