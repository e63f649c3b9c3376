import { z } from 'zod';
import { t } from '../../i18n';
import { formatInterval, formatList } from '../../i18n/format';
import { localDate, recordIdSchema } from '../../rules/fields';
import {
  expandShiftPattern,
  moveShiftByDays,
  partitionByClash,
  shiftPatternSchema,
  shiftSchema,
} from '../../rules/shifts';
import type { Interval } from '../../types/common';
import type { Shift } from '../../types/staff';
import { listUnique } from '../../utils/collections';
import { addDays, getWeekPeriod, toInterval } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { joinDetails } from '../../utils/text';
import {
  type CommandContext,
  defineCommand,
  rejectField,
  requireConfirmation,
  requireDeleteConfirmation,
} from '../command';
import { requireActiveStaff } from '../records';

export const saveShift = defineCommand({
  access: 'manager',
  schema: shiftSchema,
  async execute(context, shift) {
    const { repo, now } = context;
    const { name } = await requireActiveStaff(
      context,
      'staffId',
      shift.staffId,
    );
    const overlapping = await repo.shifts.listOverlapping(shift, [
      shift.staffId,
    ]);
    const clash = overlapping.find(({ id }) => id !== shift.id);
    if (clash) {
      rejectField(
        'start',
        t('schedule.overlap', {
          name,
          shift: joinDetails(formatInterval(clash, now), clash.area),
        }),
      );
    }
    if (await repo.shifts.find(shift.id)) {
      await repo.shifts.update(shift.id, shift);
    } else {
      await repo.shifts.insert(shift);
    }
  },
});

export const deleteShift = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const shift = await context.repo.shifts.get(id);
    requireDeleteConfirmation(context, {
      title: t('schedule.deleteTitle'),
      message: formatInterval(shift, context.now),
    });
    await context.repo.shifts.remove(id);
  },
});

function getEnclosingInterval(shifts: readonly Interval[]): Interval {
  return shifts.reduce((first, second) => ({
    start: first.start < second.start ? first.start : second.start,
    end: first.end > second.end ? first.end : second.end,
  }));
}

/**
 * Adds the active staff's shifts that clash with none, and returns how many.
 */
async function addShifts(
  context: CommandContext,
  shifts: readonly Shift[],
): Promise<number> {
  const { repo, now } = context;
  const activeStaff = (await repo.staff.listAll()).filter(
    ({ active }) => active,
  );
  const namesById = new Map(activeStaff.map(({ id, name }) => [id, name]));
  const candidates = shifts.filter(({ staffId }) => namesById.has(staffId));
  if (candidates.length === 0) {
    rejectField('root', t('schedule.nothingToAdd'));
  }
  const { accepted, clashes } = partitionByClash(
    candidates,
    await repo.shifts.listOverlapping(
      getEnclosingInterval(candidates),
      listUnique(candidates.map(({ staffId }) => staffId)),
    ),
  );
  if (clashes.length > 0) {
    const list = formatList(
      clashes,
      ({ existing }) =>
        `${namesById.get(existing.staffId)}: ${formatInterval(existing, now)}`,
    );
    if (accepted.length === 0) {
      rejectField('root', t('schedule.allClash', { list }));
    }
    requireConfirmation(context, 'clashes', {
      title: t('schedule.clashTitle', { count: clashes.length }),
      message: t('schedule.clashMessage', { list }),
      confirmLabel: t('schedule.addOthers', { count: accepted.length }),
    });
  }
  await repo.shifts.insertMany(accepted);
  return accepted.length;
}

/**
 * Copies the shifts that start in the week before `weekStart` into that week.
 */
export const copyPreviousWeek = defineCommand({
  access: 'manager',
  schema: z.object({ weekStart: localDate }),
  async execute(context, { weekStart }) {
    const source = toInterval(getWeekPeriod(addDays(weekStart, -7)));
    const shifts = (await context.repo.shifts.listOverlapping(source)).filter(
      ({ start }) => start >= source.start,
    );
    if (shifts.length === 0) {
      rejectField('root', t('schedule.nothingToCopy'));
    }
    const count = await addShifts(
      context,
      shifts.map((shift) => ({ ...moveShiftByDays(shift, 7), id: createId() })),
    );
    if (context.answers.clashes === undefined) {
      requireConfirmation(context, 'copy', {
        title: t('schedule.copyTitle'),
        message: t('schedule.copyMessage', { count }),
        confirmLabel: t('schedule.copyConfirm'),
      });
    }
    return count;
  },
});

export const repeatShift = defineCommand({
  access: 'manager',
  schema: shiftPatternSchema,
  execute: (context, pattern) =>
    addShifts(context, expandShiftPattern(pattern)),
});
