import { t } from '../../i18n';
import { recordIdSchema } from '../../rules/fields';
import { medicalRecordSchema } from '../../rules/medical';
import { listRevisions } from '../../rules/stockRevisions';
import type { StockChange } from '../../types/inventory';
import type { MedicalRecord, MedicineUse } from '../../types/medical';
import { createId } from '../../utils/ids';
import {
  assertNotFuture,
  type CommandContext,
  defineCommand,
  requireAnswer,
  requireDeleteConfirmation,
} from '../command';
import { applyStockChanges, reverseStockChanges } from '../inventory/stock';
import { findRecordToEdit, requireItem } from '../records';

type Medicine = Pick<MedicineUse, 'itemId' | 'qty'>;

/** A record older than the newest changes the status only after a question. */
async function applyHealthStatus(
  context: CommandContext,
  record: MedicalRecord,
  existing: MedicalRecord | null,
): Promise<void> {
  const { repo } = context;
  const newest = await repo.medicalRecords.findNewest(record.elephantId);
  if (newest?.id !== record.id) {
    const { name, healthStatus } = await repo.elephants.get(record.elephantId);
    if (healthStatus === record.statusAfter) {
      return;
    }
    const statuses = {
      current: t(`enums.health.${healthStatus}`),
      next: t(`enums.health.${record.statusAfter}`),
    };
    // Correcting an old record's text must not force its old status back.
    const canKeepStatus = existing?.statusAfter === record.statusAfter;
    const answer = requireAnswer(context, 'olderRecord', {
      title: t('medical.olderTitle'),
      message: t('medical.olderMessage', { name, ...statuses }),
      choices: [
        { value: 'change', label: t('medical.changeStatus', statuses) },
        ...(canKeepStatus
          ? [{ value: 'keep', label: t('medical.keepStatus', statuses) }]
          : []),
      ],
    });
    if (answer === 'keep') {
      return;
    }
  }
  await repo.elephants.setHealthStatus(record.elephantId, record.statusAfter);
}

function toComparisonKey(medicines: readonly Medicine[]): string {
  return medicines
    .map(({ itemId, qty }) => `${itemId}:${qty}`)
    .sort()
    .join();
}

async function replaceMedicines(
  context: CommandContext,
  record: MedicalRecord,
  medicines: readonly Medicine[],
  existing: MedicalRecord | null,
): Promise<void> {
  const { repo } = context;
  const previous = existing
    ? await repo.medicineUses.listByRecord(record.id)
    : [];
  if (
    toComparisonKey(previous) === toComparisonKey(medicines) &&
    existing?.date === record.date
  ) {
    return;
  }
  for (const [index, { itemId }] of medicines.entries()) {
    if (!previous.some((use) => use.itemId === itemId)) {
      await requireItem(
        context,
        `medicines.${index}.itemId`,
        itemId,
        'medical',
      );
    }
  }
  if (previous.length > 0) {
    await repo.medicineUses.removeByRecord(record.id);
  }
  await repo.medicineUses.insertMany(
    medicines.map((medicine) => ({
      ...medicine,
      id: createId(),
      medicalRecordId: record.id,
    })),
  );
  const netChanges = existing
    ? await repo.stockMovements.listNetChanges([record.id])
    : [];
  const deductions = medicines.map(({ itemId, qty }): StockChange => ({
    itemId,
    delta: -qty,
    reason: 'treatment',
    refId: record.id,
    elephantId: record.elephantId,
    at: record.date,
  }));
  await applyStockChanges(context, listRevisions(netChanges, deductions));
}

export const saveMedicalRecord = defineCommand({
  access: 'staff',
  schema: medicalRecordSchema,
  async execute(context, { medicines, elephantId, ...fields }) {
    const { repo, actor, now } = context;
    const existing = await findRecordToEdit(
      context,
      repo.medicalRecords,
      fields.id,
    );
    assertNotFuture('date', fields.date, now);
    const record = { elephantId, authorId: actor.id, ...existing, ...fields };
    if (existing) {
      await repo.medicalRecords.update(record.id, fields);
    } else {
      // Throws if the elephant was deleted while the form was a draft.
      await repo.elephants.get(elephantId);
      await repo.medicalRecords.insert(record);
    }
    await replaceMedicines(context, record, medicines, existing);
    await applyHealthStatus(context, record, existing);
    await repo.elephants.refreshLastContact([record.elephantId]);
  },
});

/**
 * Asks for confirmation, and returns whether the medicines go back into stock.
 */
function confirmRecordDeletion(
  context: CommandContext,
  hasMedicines: boolean,
): boolean {
  const details = {
    title: t('medical.deleteTitle'),
    message: t('medical.deleteMessage'),
  };
  if (!hasMedicines) {
    requireDeleteConfirmation(context, details);
    return false;
  }
  const answer = requireAnswer(context, 'delete', {
    ...details,
    isDestructive: true,
    choices: [
      { value: 'refund', label: t('medical.deleteAndRefund') },
      { value: 'keepStock', label: t('medical.deleteOnly') },
    ],
  });
  return answer === 'refund';
}

export const deleteMedicalRecord = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { elephantId } = await repo.medicalRecords.get(id);
    const medicines = await repo.medicineUses.listByRecord(id);
    if (confirmRecordDeletion(context, medicines.length > 0)) {
      await reverseStockChanges(context, [id]);
    }
    const newest = await repo.medicalRecords.findNewest(elephantId);
    await repo.medicalRecords.remove(id);
    if (newest?.id === id) {
      const previous = await repo.medicalRecords.findNewest(elephantId);
      await repo.elephants.setHealthStatus(
        elephantId,
        previous?.statusAfter ?? 'healthy',
      );
    }
    await repo.elephants.refreshLastContact([elephantId]);
  },
});
