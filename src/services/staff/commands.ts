import { t } from '../../i18n';
import { recordIdSchema } from '../../rules/fields';
import { assertAllowed } from '../../rules/permissions';
import { staffSchema } from '../../rules/staff';
import { BUILT_IN_MANAGER_ID, type Staff } from '../../types/staff';
import { joinDetails } from '../../utils/text';
import {
  type CommandContext,
  defineCommand,
  requireAnswer,
  requireDeleteConfirmation,
} from '../command';
import { getUndeletedRecord } from '../records';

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

export const saveStaff = defineCommand({
  access: 'manager',
  schema: staffSchema,
  async execute(context, fields) {
    const { repo, now } = context;
    assertAllowed(fields.id !== BUILT_IN_MANAGER_ID);
    const existing = await repo.staff.find(fields.id);
    if (!existing) {
      await repo.staff.insert({ ...fields, deleted: false });
      return;
    }
    if (existing.active && !fields.active) {
      await reassignOpenTasks(context, existing);
      await repo.shifts.removeFuture(existing.id, now);
    }
    await repo.staff.update(fields.id, fields);
  },
});

export const deleteStaff = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo, now } = context;
    const staff = await getUndeletedRecord(repo.staff, id);
    await reassignOpenTasks(context, staff);
    requireDeleteConfirmation(context, {
      title: t('common.deleteNamed', { name: staff.name }),
      message: t('staff.deleteMessage'),
    });
    await repo.shifts.removeFuture(id, now);
    await repo.staff.update(id, { active: false, deleted: true });
  },
});
