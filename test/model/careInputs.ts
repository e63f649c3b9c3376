import { toElephantValues } from '../../src/rules/elephants';
import { buildIdInput, DAY_SETS, TIMES } from './InputPicker';

const QUANTITIES = ['0.001', '2,5', '4', '30'];

function buildPlanInput(picker, table, category) {
  const {
    id,
    elephantId = picker.pickId('elephant'),
    times,
  } = picker.pickRowToSave(table);
  const newTimes = picker.pickSome(TIMES, 3);
  return {
    id,
    elephantId,
    itemId: picker.pickItemId(category),
    qty: picker.pickOne(QUANTITIES),
    times: picker.pickOne([newTimes, newTimes, times ?? newTimes]),
  };
}

/**
 * For each command by name: its relative frequency, and a builder of its input.
 */
export const CARE_INPUTS = {
  saveElephant: [
    8,
    (picker) => ({
      ...toElephantValues(null),
      id: picker.pickRowToSave('elephant').id,
      name: 'Tembeli',
      idTag: `E-${picker.pickOne([...Array(12).keys()])}`,
      herd: picker.pickOne(['', 'River', 'river', 'Hill']),
      lifeStatus: picker.pickOne(['active', 'active', 'active', 'relocated']),
      photoUris: picker.pickPhotoUris(),
    }),
  ],
  markElephantDeceased: [
    1,
    (picker) => ({
      id: picker.pickId('elephant'),
      deceasedOn: picker.snapshot.today,
    }),
  ],
  saveSighting: [
    1,
    (picker) => ({
      id: picker.pickRowToSave('sighting').id,
      elephantIds: picker.pickSome(picker.listIds('elephant'), 2),
      at: picker.pickInstant([0, -30]),
      location: 'East Dam',
      note: '',
    }),
  ],
  saveMedicalRecord: [
    8,
    (picker) => {
      const {
        id,
        elephantId = picker.pickId('elephant'),
        weightKg = picker.pickOne([null, 900, 950, 1000]),
      } = picker.pickRowToSave('medicalRecord');
      const itemId = picker.pickOne([
        null,
        ...picker.listIds(
          'inventoryItem',
          ({ category }) => category === 'medical',
        ),
      ]);
      return {
        id,
        elephantId,
        date: picker.pickInstant([0, 0, -50]),
        type: 'treatment',
        statusAfter: picker.pickOne(['healthy', 'sick', 'critical']),
        weightKg: String(weightKg ?? ''),
        medicines: itemId ? [{ itemId, qty: picker.pickOne(QUANTITIES) }] : [],
        bodyCondition: null,
        findings: '',
        treatment: '',
        vetName: '',
      };
    },
  ],
  saveFeedingSchedule: [
    16,
    (picker) => {
      const plan = buildPlanInput(picker, 'feedingSchedule', 'food');
      return {
        ...plan,
        elephantIds: [plan.elephantId, picker.pickId('elephant')],
        days: picker.pickOne(DAY_SETS),
        active: picker.pickOne([true, true, true, false]),
      };
    },
  ],
  saveTreatmentCourse: [
    6,
    (picker) => ({
      ...buildPlanInput(picker, 'treatmentCourse', 'medical'),
      medicalRecordId: picker.pickOptionalId('medicalRecord'),
      dayCount: picker.pickOne(['1', '3', '10']),
    }),
  ],
  completeOccurrence: [
    16,
    (picker) => ({
      ...picker.pickOccurrence(),
      eatenPercent: picker.pickOne([undefined, 50, 25, 0]),
    }),
  ],
  skipOccurrence: [3, (picker) => picker.pickOccurrence()],
  completeRound: [4, (picker) => picker.pickOccurrence()],
  undoRound: [2, (picker) => picker.pickOccurrence(({ loggedAt }) => loggedAt)],
  undoOccurrences: [
    6,
    (picker) => {
      const { kind, id } = picker.pickOccurrence(({ loggedAt }) => loggedAt);
      return { kind, ids: [id] };
    },
  ],
  saveItem: [
    6,
    (picker) => {
      const {
        id,
        qty = 0,
        category = picker.pickOne(['food', 'medical']),
      } = picker.pickRowToSave('inventoryItem');
      return {
        id,
        name: 'Stock',
        category,
        unit: 'kg',
        qty: picker.pickOne([String(qty / 1000), '0', '12', '100']),
        initialQty: qty,
        reorderLevel: picker.pickOne(['0', '10']),
        expiry: picker.pickOne([null, picker.pickDate([-1, 30, 31, 33])]),
      };
    },
  ],
  adjustStock: [
    5,
    (picker) => ({
      ...picker.pickOne([
        { direction: 'add', reason: 'restock' },
        { direction: 'remove', reason: 'loss' },
      ]),
      itemId: picker.pickId('inventoryItem'),
      qty: picker.pickOne(QUANTITIES),
      note: '',
    }),
  ],
  saveStockCount: [
    2,
    (picker) => ({
      counts: { [picker.pickId('inventoryItem')]: picker.pickOne(QUANTITIES) },
    }),
  ],
  deleteElephant: [1, buildIdInput('elephant')],
  deleteSighting: [1, buildIdInput('sighting')],
  deleteMedicalRecord: [2, buildIdInput('medicalRecord')],
  deleteFeedingSchedule: [1, buildIdInput('feedingSchedule')],
  stopTreatmentCourse: [1, buildIdInput('treatmentCourse')],
  deleteItem: [1, buildIdInput('inventoryItem')],
};
