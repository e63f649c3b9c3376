import { countHealthGroup, listAgeBands } from '../../src/rules/reports';
import { markElephantDeceased } from '../../src/services/elephants/commands';
import {
  deleteItem,
  saveStockCount,
} from '../../src/services/inventory/commands';
import { getReport } from '../../src/services/reports/queries';
import { advanceTask, cancelTask } from '../../src/services/tasks/commands';
import { toInstant } from '../../src/utils/dates';
import {
  addFedElephant,
  markDone,
  markSkipped,
  toOccurrenceKey,
  undoEntry,
} from '../support/care';
import { createInMemoryDevice } from '../support/createTestDevice';
import {
  addAdjustment,
  addCarcass,
  addElephant,
  addIncident,
  addMedicalRecord,
  addMedicine,
  addRestock,
  addStaff,
  addTask,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';

/** Berlin's clocks go forward on the period's last day. */
const PERIOD = { from: '2027-03-26', to: '2027-03-28' };
const DAY_BEFORE = '2027-03-25';
const MIDDLE_DAY = '2027-03-27';
const TODAY = '2027-03-29';

let reserve;

/**
 * The minute before the period, its first, its last, and the minute after it.
 */
function listBoundaryInstants() {
  return [
    toInstant(DAY_BEFORE, '23:59'),
    toInstant(PERIOD.from, '00:00'),
    toInstant(PERIOD.to, '23:59'),
    toInstant(TODAY, '00:00'),
  ];
}

/**
 * Of the period's six feedings of 4 kg, three are done, one skipped, one undone
 * and one missed.
 */
async function logFeedings(schedule) {
  const feedOnTime = (date, time) =>
    markDone(reserve, toOccurrenceKey(schedule, time, date), {
      doneAt: toInstant(date, time),
    });
  await feedOnTime(DAY_BEFORE, '23:30');
  await feedOnTime(PERIOD.from, '00:30');
  await feedOnTime(PERIOD.from, '23:30');
  await markSkipped(reserve, toOccurrenceKey(schedule, '00:30', MIDDLE_DAY));
  await feedOnTime(MIDDLE_DAY, '23:30');
  await undoEntry(reserve, toOccurrenceKey(schedule, '23:30', MIDDLE_DAY));
  // Fed after midnight: done within the period, consumed outside it.
  await markDone(reserve, toOccurrenceKey(schedule, '23:30', PERIOD.to));
}

async function addIncidentsAndTasks() {
  const { id: assigneeId } = await addStaff(reserve);
  for (const boundary of listBoundaryInstants()) {
    await addIncident(reserve, {
      type: 'injury',
      severity: 'high',
      occurredAt: boundary,
    });
    await addTask(reserve, { assigneeId, dueAt: boundary });
  }
  const dueAt = toInstant(MIDDLE_DAY, '12:00');
  await addIncident(reserve, {
    type: 'injury',
    severity: 'low',
    occurredAt: dueAt,
  });
  await reserve.saveCommand(
    cancelTask,
    await addTask(reserve, { assigneeId, dueAt }),
  );
  const { id } = await addTask(reserve, { assigneeId, dueAt });
  await reserve.saveCommand(advanceTask, { id, fromStatus: 'open' });
  await reserve.saveCommand(advanceTask, { id, fromStatus: 'in_progress' });
  await addTask(reserve, { assigneeId, dueAt: toInstant(TODAY, '17:00') });
}

/**
 * Three deaths: a carcass with a status change, a carcass alone and a status
 * change alone.
 */
async function addPopulation() {
  await addElephant(reserve, { sex: 'F', birthDate: DAY_BEFORE });
  await addElephant(reserve, { sex: 'M', birthDate: PERIOD.to });
  await addElephant(reserve, { sex: 'M', birthYear: '2022' });
  await addElephant(reserve, { sex: 'F', birthYear: '1977' });
  await addElephant(reserve, {
    sex: 'F',
    birthYear: '2000',
    lifeStatus: 'relocated',
  });
  const poached = await addElephant(reserve);
  for (const { id } of [poached, await addElephant(reserve)]) {
    await reserve.saveConfirmed(markElephantDeceased, {
      id,
      deceasedOn: MIDDLE_DAY,
    });
  }
  for (const carcass of [
    { foundOn: PERIOD.from, deathType: 'illegal', elephantId: poached.id },
    { foundOn: PERIOD.to, deathType: 'natural' },
    { foundOn: TODAY, deathType: 'illegal' },
  ]) {
    const { id } = await addIncident(reserve, { type: 'death' });
    await addCarcass(reserve, { incidentId: id, ...carcass });
  }
}

/**
 * Leaves the clock at 01:29 on `TODAY`, 59 minutes after a feeding fell due.
 */
async function buildKnownReserve() {
  const device = createInMemoryDevice();
  device.clock.now = toInstant(DAY_BEFORE, '00:05');
  reserve = await TestReserve.create(device);
  const { elephant, hay, schedule } = await addFedElephant(reserve, {
    times: ['00:30', '23:30'],
  });
  const medicine = await addMedicine(reserve, { qty: '2' });

  await reserve.openAt(MIDDLE_DAY, '12:00');
  await addRestock(reserve, hay.id, '50');
  await addAdjustment(reserve, { itemId: hay.id, qty: '7', reason: 'loss' });
  await addAdjustment(reserve, {
    itemId: hay.id,
    qty: '1.5',
    reason: 'feeding',
  });
  await reserve.saveCommand(saveStockCount, { counts: { [hay.id]: '120' } });
  await addMedicalRecord(
    reserve,
    {
      elephantId: elephant.id,
      statusAfter: 'sick',
      medicines: [{ itemId: medicine.id, qty: '2.5' }],
    },
    { answers: { shortage: 'confirm' } },
  );
  await reserve.saveConfirmed(deleteItem, medicine);

  await reserve.openAt(TODAY, '01:29');
  await logFeedings(schedule);
  await addIncidentsAndTasks();
  await addPopulation();
}

describe.each(['Asia/Colombo', 'Europe/Berlin', 'America/Los_Angeles'])(
  'a known reserve in %s',
  (timeZone) => {
    let report;

    beforeAll(async () => {
      setTimeZone(timeZone);
      await buildKnownReserve();
      report = await reserve.runQuery(getReport, PERIOD);
    });

    beforeEach(() => setTimeZone(timeZone));

    test('the feeding rate is done over done, skipped and overdue', () => {
      expect(report.feedings).toEqual({
        done: 3,
        skipped: 1,
        overdue: 2,
        total: 6,
        percent: 50,
      });
    });

    test('feedings count on their due day', () => {
      expect(report.feedingBuckets).toEqual([
        { date: PERIOD.from, done: 2, skipped: 0, overdue: 0 },
        { date: MIDDLE_DAY, done: 0, skipped: 1, overdue: 1 },
        { date: PERIOD.to, done: 1, skipped: 0, overdue: 1 },
      ]);
    });

    test('the task rate goes by due date and leaves out cancelled tasks', () => {
      expect(report.tasks).toEqual({
        done: 1,
        overdue: 2,
        upcoming: 0,
        total: 3,
        percent: 33,
      });
    });

    test('today’s rates include tasks, but not feedings, that are not yet overdue', async () => {
      expect(
        await reserve.runQuery(getReport, { from: TODAY, to: TODAY }),
      ).toMatchObject({
        feedings: { total: 0, percent: null },
        tasks: { overdue: 1, upcoming: 1, total: 2, percent: 0 },
      });
    });

    test('incidents are counted by type and severity over whole local days', () => {
      expect(report.incidents).toEqual([
        { type: 'injury', severity: 'high', count: 2 },
        { type: 'injury', severity: 'low', count: 1 },
      ]);
    });

    test('consumption is the full use net of undo, with losses apart', () => {
      expect(report.consumption).toMatchObject([
        { name: 'Hay', unit: 'kg', usedQty: 9500, lostQty: 7000 },
        { name: 'Oxytetracycline', unit: 'ml', usedQty: 2500, lostQty: 0 },
      ]);
    });

    test.each([
      ['healthy', 4],
      ['sick', 1],
      ['critical', 0],
      ['deceased', 2],
      ['relocated', 1],
    ])('the health group %s has %d elephants', (group, expectedCount) => {
      expect(countHealthGroup(report.population, group)).toBe(expectedCount);
    });

    test('each birth, death and carcass counts once', () => {
      expect(report.vitalCounts).toEqual({
        birthCount: 1,
        deathCount: 3,
        carcassCount: 2,
        illegalKillCount: 1,
      });
    });

    test('the pyramid holds active elephants by age and sex', () => {
      const occupiedBands = listAgeBands(report.population, TODAY).filter(
        ({ F, M, unknown }) => F + M + unknown > 0,
      );

      expect(occupiedBands).toEqual([
        { minAge: 0, maxAge: 4, F: 1, M: 1, unknown: 0 },
        { minAge: 5, maxAge: 9, F: 0, M: 1, unknown: 0 },
        { minAge: 50, maxAge: null, F: 1, M: 0, unknown: 0 },
        { minAge: null, maxAge: null, F: 0, M: 0, unknown: 1 },
      ]);
    });

    test('a period without records has no rates', async () => {
      expect(
        await reserve.runQuery(getReport, {
          from: '2027-02-01',
          to: '2027-02-28',
        }),
      ).toMatchObject({
        incidents: [],
        consumption: [],
        feedings: { percent: null },
        tasks: { percent: null },
        vitalCounts: { deathCount: 0, carcassCount: 0 },
      });
    });
  },
);
