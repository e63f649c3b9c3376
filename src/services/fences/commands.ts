import { t } from '../../i18n';
import {
  buildFenceSection,
  fenceSchema,
  getInspectionDueAt,
  inspectionSchema,
} from '../../rules/fences';
import { recordIdSchema } from '../../rules/fields';
import { buildNewIncident } from '../../rules/incidents';
import { assertAccess } from '../../rules/permissions';
import { buildNewTask } from '../../rules/tasks';
import type { FenceInspection, FenceSection } from '../../types/fences';
import { addMilliseconds, HOUR_MS } from '../../utils/dates';
import { createId } from '../../utils/ids';
import {
  type CommandContext,
  defineCommand,
  requireDeleteConfirmation,
} from '../command';
import {
  findRecordToEdit,
  findUndeletedRecord,
  getUndeletedRecord,
  requireActiveStaff,
} from '../records';
import { saveTask } from '../tasks/commands';

const BREACH_REPAIR_MS = 4 * HOUR_MS;
const FAULT_REPAIR_MS = 24 * HOUR_MS;

export const saveFence = defineCommand({
  access: 'manager',
  schema: fenceSchema,
  async execute({ repo, now }, fields) {
    const existing = await findUndeletedRecord(repo.fences, fields.id);
    const section = buildFenceSection(fields, existing, now);
    if (existing) {
      await repo.fences.update(section.id, section);
    } else {
      await repo.fences.insert(section);
    }
  },
});

export const deleteFence = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { name } = await getUndeletedRecord(context.repo.fences, id);
    requireDeleteConfirmation(context, {
      title: t('common.deleteNamed', { name }),
      message: t('fences.deleteMessage'),
    });
    await context.repo.fences.update(id, { deleted: true });
  },
});

/** Copies the latest inspection's result onto the section. */
async function refreshFenceStatus(
  { repo }: CommandContext,
  fence: FenceSection,
): Promise<void> {
  const {
    rows: [latest],
  } = await repo.fenceInspections.listByFence(fence.id, { limit: 1 });
  const state = {
    currentStatus: latest?.status ?? 'ok',
    lastInspectedAt: latest?.at ?? null,
    lastVoltageKv: latest?.voltageKv ?? null,
  };
  await repo.fences.update(fence.id, {
    ...state,
    inspectionDueAt: getInspectionDueAt({ ...fence, ...state }),
  });
}

function reportBreach(
  { repo, actor, now }: CommandContext,
  fence: FenceSection,
  note: string,
): Promise<void> {
  return repo.incidents.insert(
    buildNewIncident(
      {
        id: createId(),
        type: 'fence_breach',
        severity: 'high',
        occurredAt: now,
        location: fence.name,
        elephantId: null,
        fenceId: fence.id,
        description: note,
        photoUris: [],
      },
      actor.id,
    ),
  );
}

async function assignRepair(
  context: CommandContext,
  fence: FenceSection,
  { status, note }: Pick<FenceInspection, 'status' | 'note'>,
  assigneeId: string,
): Promise<void> {
  assertAccess(context.actor, saveTask.access);
  await requireActiveStaff(context, 'repairAssigneeId', assigneeId);
  const isBreach = status === 'breached';
  await context.repo.tasks.insert(
    buildNewTask({
      id: createId(),
      title: t('fences.repairTitle', { name: fence.name }),
      description: note,
      assigneeId,
      dueAt: addMilliseconds(
        context.now,
        isBreach ? BREACH_REPAIR_MS : FAULT_REPAIR_MS,
      ),
      priority: isBreach ? 'high' : 'normal',
      elephantId: null,
      fenceId: fence.id,
      repeat: 'never',
    }),
  );
}

export const saveInspection = defineCommand({
  access: 'staff',
  schema: inspectionSchema,
  async execute(
    context,
    { fenceId, createsIncident, repairAssigneeId, ...fields },
  ) {
    const { repo, actor, now } = context;
    const existing = await findRecordToEdit(
      context,
      repo.fenceInspections,
      fields.id,
    );
    const fence = await getUndeletedRecord(
      repo.fences,
      existing?.fenceId ?? fenceId,
    );
    if (existing) {
      await repo.fenceInspections.update(fields.id, fields);
    } else {
      await repo.fenceInspections.insert({
        ...fields,
        fenceId,
        at: now,
        byId: actor.id,
      });
      if (createsIncident && fields.status === 'breached') {
        await reportBreach(context, fence, fields.note);
      }
      if (repairAssigneeId && fields.status !== 'ok') {
        await assignRepair(context, fence, fields, repairAssigneeId);
      }
    }
    await refreshFenceStatus(context, fence);
  },
});

export const deleteInspection = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { fenceId } = await repo.fenceInspections.get(id);
    requireDeleteConfirmation(context, {
      title: t('fences.deleteInspectionTitle'),
      message: t('fences.deleteInspectionMessage'),
    });
    await repo.fenceInspections.remove(id);
    await refreshFenceStatus(context, await repo.fences.get(fenceId));
  },
});
