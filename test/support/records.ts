import { toElephantValues } from '../../src/rules/elephants';
import { toFenceValues } from '../../src/rules/fences';
import { toItemValues } from '../../src/rules/inventory';
import { toStaffValues } from '../../src/rules/staff';
import {
  saveFeedingSchedule,
  saveTreatmentCourse,
} from '../../src/services/care/planCommands';
import { saveDraft } from '../../src/services/drafts/commands';
import { saveElephant } from '../../src/services/elephants/commands';
import { saveFence, saveInspection } from '../../src/services/fences/commands';
import {
  saveCarcass,
  saveIncident,
} from '../../src/services/incidents/commands';
import { adjustStock, saveItem } from '../../src/services/inventory/commands';
import { saveMedicalRecord } from '../../src/services/medical/commands';
import { saveShift } from '../../src/services/shifts/commands';
import { saveSighting } from '../../src/services/sightings/commands';
import { saveStaff } from '../../src/services/staff/commands';
import { saveTask } from '../../src/services/tasks/commands';
import { toInstant, toLocalDate, WEEKDAYS } from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';

const commandsByValues = new WeakMap();

/**
 * Returns a function that saves a record over default form values, and resolves
 * to those values.
 */
function defineFactory(command, buildDefaults) {
  return async (reserve, overrides = {}, options = {}) => {
    const values = {
      id: createId(),
      ...buildDefaults(reserve.clock.getNow()),
      ...overrides,
    };
    await reserve.saveCommand(command, values, options);
    commandsByValues.set(values, command);
    return values;
  };
}

/**
 * Saves a form again with `changes`. `values` is what an `add` function
 * resolved to.
 */
export function editRecord(reserve, values, changes, options) {
  return reserve.saveCommand(
    commandsByValues.get(values),
    { ...values, ...changes },
    options,
  );
}

export const addElephant = defineFactory(saveElephant, () => ({
  ...toElephantValues(null),
  name: 'Tembeli',
  idTag: createId(),
}));

export const addStaff = defineFactory(saveStaff, () => ({
  ...toStaffValues(null),
  name: 'Kilo 1',
  callSign: 'K1',
}));

export const addItem = defineFactory(saveItem, () => ({
  ...toItemValues(null),
  name: 'Hay',
  unit: 'kg',
  qty: '100',
}));

export const addFence = defineFactory(saveFence, () => ({
  ...toFenceValues(null),
  name: 'North Ridge',
  lengthKm: '2',
}));

/** Needs `elephantIds` and `itemId`. */
export const addSchedule = defineFactory(saveFeedingSchedule, () => ({
  qty: '4',
  times: ['07:00'],
  days: WEEKDAYS,
  active: true,
}));

/** Needs `elephantId` and `itemId`. */
export const addCourse = defineFactory(saveTreatmentCourse, () => ({
  medicalRecordId: null,
  qty: '2',
  times: ['08:00', '20:00'],
  dayCount: '3',
}));

/** Needs `elephantId`. */
export const addMedicalRecord = defineFactory(saveMedicalRecord, (now) => ({
  date: now,
  type: 'checkup',
  statusAfter: 'healthy',
  weightKg: '',
  bodyCondition: null,
  findings: '',
  treatment: '',
  vetName: '',
  medicines: [],
}));

/** Needs `elephantIds`. */
export const addSighting = defineFactory(saveSighting, (now) => ({
  at: now,
  location: 'East Dam',
  note: '',
}));

export const addIncident = defineFactory(saveIncident, (now) => ({
  type: 'other',
  severity: 'low',
  occurredAt: now,
  location: '',
  elephantId: null,
  fenceId: null,
  description: '',
  photoUris: [],
}));

/** Needs `incidentId`, of a death. */
export const addCarcass = defineFactory(saveCarcass, (now) => ({
  elephantId: null,
  foundOn: toLocalDate(now),
  location: '',
  sex: 'unknown',
  ageClass: 'unknown',
  decay: 'fresh',
  deathType: 'unknown',
  cause: '',
  ivory: 'unknown',
}));

/** Needs `itemId` and `qty`. */
export const addAdjustment = defineFactory(adjustStock, () => ({
  direction: 'remove',
  reason: 'adjustment',
  note: '',
}));

export const addDraft = defineFactory(saveDraft, () => ({
  title: 'New incident',
  routeName: 'IncidentForm',
  routeParams: {},
  formValues: {},
}));

/** Needs `fenceId`. */
export const addInspection = defineFactory(saveInspection, () => ({
  status: 'ok',
  voltageKv: '',
  note: '',
  createsIncident: false,
  repairAssigneeId: null,
}));

/** Needs `assigneeId`. */
export const addTask = defineFactory(saveTask, (now) => ({
  title: 'Sweep for snares',
  description: '',
  dueAt: toInstant(toLocalDate(now), '17:00'),
  priority: 'normal',
  elephantId: null,
  fenceId: null,
  repeat: 'never',
}));

/** Needs `staffId`. */
export const addShift = defineFactory(saveShift, (now) => ({
  start: toInstant(toLocalDate(now), '08:00'),
  end: toInstant(toLocalDate(now), '16:00'),
  area: '',
}));

export function addMedicine(reserve, overrides) {
  return addItem(reserve, {
    name: 'Oxytetracycline',
    category: 'medical',
    unit: 'ml',
    ...overrides,
  });
}

export function addRestock(reserve, itemId, qty) {
  return addAdjustment(reserve, {
    itemId,
    qty,
    direction: 'add',
    reason: 'restock',
  });
}

/** Adds a ranger, and resolves to the actor for commands. */
export async function addRanger(reserve, overrides) {
  const { id } = await addStaff(reserve, overrides);
  return { id, role: 'ranger', pinState: 'locked' };
}
