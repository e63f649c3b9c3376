import { t } from '../../i18n';
import { recordIdSchema } from '../../rules/fields';
import { assertAllowed } from '../../rules/permissions';
import { staffSchema } from '../../rules/staff';
import { BUILT_IN_MANAGER_ID, type Staff } from '../../types/staff';
import { listIds } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import {
  type CommandContext,
  defineCommand,
  requireAnswer,
  requireDeleteConfirmation,
} from '../command';
import { findUndeletedRecord, getUndeletedRecord } from '../records';

/** Blocks until the user names someone to take over the open tasks. */
async function reassignOpenTasks(
  context: CommandContext,
  { id, name }: Staff,
): Promise<void> {
  const { repo } = context;
  const count = await repo.tasks.countOpen(id);
  if (count === 0) {
    return;
  }
  const colleagues = (await repo.staff.listAll()).filter(
    (staff) => staff.active && staff.id !== id,
  );
  const advice =
    colleagues.length > 0 ? t('staff.chooseSuccessor') : t('staff.noSuccessor');
  const successorId = requireAnswer(context, 'reassign', {
    title: t('staff.reassignTitle'),
    message: t('staff.reassignMessage', { name, count, advice }),
    choices: colleagues.map((staff) => ({
      value: staff.id,
      label: t('staff.reassignTo', {
        name: joinDetails(staff.name, staff.callSign),
      }),
    })),
  });
  await repo.tasks.reassignOpen(id, successorId);
}

/**
 * Removes future shifts and ends running ones now, which keeps the hours
 * worked.
 */
export async function endShifts(
  { repo, now }: CommandContext,
  staffIds: readonly string[],
): Promise<void> {
  await repo.shifts.removeFutureByStaffIds(staffIds, now);
  const runningShifts = await repo.shifts.listOverlapping(
    { start: now, end: now },
    staffIds,
  );
  await repo.shifts.updateByIds(listIds(runningShifts), { end: now });
}

export const saveStaff = defineCommand({
  access: 'manager',
  schema: staffSchema,
  async execute(context, fields) {
    const { repo } = context;
    assertAllowed(fields.id !== BUILT_IN_MANAGER_ID);
    const existing = await findUndeletedRecord(repo.staff, fields.id);
    if (!existing) {
      await repo.staff.insert({ ...fields, deleted: false });
      return;
    }
    if (existing.active && !fields.active) {
      await reassignOpenTasks(context, existing);
      await endShifts(context, [existing.id]);
    }
    await repo.staff.update(fields.id, fields);
  },
});

export const deleteStaff = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const staff = await getUndeletedRecord(repo.staff, id);
    await reassignOpenTasks(context, staff);
    requireDeleteConfirmation(context, {
      title: t('common.deleteNamed', { name: staff.name }),
      message: t('staff.deleteMessage'),
    });
    await endShifts(context, [id]);
    // Only its author is offered a draft, so nobody could discard these later.
    for (const draft of await repo.drafts.listByAuthor(id)) {
      await repo.drafts.remove(draft.id);
    }
    await repo.staff.update(id, { active: false, deleted: true });
  },
});
