import { toQuantityText } from '../../src/rules/fields';
import * as log from '../../src/services/care/logCommands';
import * as plans from '../../src/services/care/planCommands';
import { adjustStock } from '../../src/services/inventory/commands';
import { WEEKDAYS } from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';
import { defineSample, defineSampleOnRecord } from './CommandSample';
import type { SampleReserve } from './SampleReserve';

/** Apart from the generated rounds, so that those keep their size. */
const PLAN_TIMES = ['23:30'];

const saveFeedingSchedule = defineSample(
  plans.saveFeedingSchedule,
  ({ ids }) => ({
    id: createId(),
    elephantIds: [ids.adultId],
    itemId: ids.foodId,
    qty: '4',
    times: PLAN_TIMES,
    days: WEEKDAYS,
    active: true,
  }),
);

const saveTreatmentCourse = defineSample(
  plans.saveTreatmentCourse,
  ({ ids }) => ({
    id: createId(),
    elephantId: ids.calfId,
    medicalRecordId: null,
    itemId: ids.medicineId,
    qty: '1',
    times: PLAN_TIMES,
    dayCount: '3',
  }),
);

async function resetFeeding(
  reserve: SampleReserve,
): Promise<{ kind: 'feeding'; id: string }> {
  const id = reserve.ids.feedingId;
  await reserve.saveCommand(log.undoOccurrences, {
    kind: 'feeding',
    ids: [id],
  });
  return { kind: 'feeding', id };
}

/**
 * Restocks what the round needs, so that repeated runs raise no low-stock
 * alert.
 */
const completeRound = defineSample(log.completeRound, async (reserve) => {
  const { round } = reserve;
  await reserve.saveCommand(log.undoRound, round);
  const totals = await reserve.runRepoJob((repo) =>
    repo.feedingLogs.listRoundTotals(round),
  );
  for (const { itemId, pendingQty } of totals) {
    await reserve.saveCommand(adjustStock, {
      itemId,
      direction: 'add',
      qty: toQuantityText(pendingQty),
      reason: 'restock',
      note: '',
    });
  }
  return round;
});

export const CARE_COMMAND_SAMPLES = {
  completeOccurrence: defineSample(log.completeOccurrence, resetFeeding),
  skipOccurrence: defineSample(log.skipOccurrence, resetFeeding),
  completeRound,
  undoOccurrences: defineSample(log.undoOccurrences, async (reserve) => {
    const { kind, id } = await reserve.saveCommand(
      log.completeOccurrence,
      await resetFeeding(reserve),
      reserve.ranger,
    );
    return { kind, ids: [id] };
  }),
  undoRound: defineSample(log.undoRound, async (reserve) =>
    reserve.saveCommand(
      log.completeRound,
      await completeRound.prepareInput(reserve),
      reserve.ranger,
    ),
  ),
  saveFeedingSchedule,
  deleteFeedingSchedule: defineSampleOnRecord(
    plans.deleteFeedingSchedule,
    saveFeedingSchedule,
  ),
  saveTreatmentCourse,
  deleteTreatmentCourse: defineSampleOnRecord(
    plans.deleteTreatmentCourse,
    saveTreatmentCourse,
  ),
  stopTreatmentCourse: defineSampleOnRecord(
    plans.stopTreatmentCourse,
    saveTreatmentCourse,
  ),
};
