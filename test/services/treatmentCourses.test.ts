import { listAlertGroups } from '../../src/services/alerts/queries';
import {
  deleteTreatmentCourse,
  stopTreatmentCourse,
} from '../../src/services/care/planCommands';
import { listTreatmentCourses } from '../../src/services/care/queries';
import { listStockMovements } from '../../src/services/inventory/queries';
import { deleteMedicalRecord } from '../../src/services/medical/commands';
import {
  listDueTimes,
  markDone,
  markSkipped,
  toOccurrenceKey,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listAlerts } from '../support/queries';
import {
  addCourse,
  addElephant,
  addItem,
  addMedicalRecord,
  addMedicine,
  addRanger,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

const AFTER_COURSE = '2027-01-12';

let reserve;
let elephant;
let medicine;

beforeEach(async () => {
  reserve = await TestReserve.create();
  elephant = await addElephant(reserve);
  medicine = await addMedicine(reserve);
});

/** 2 ml at 08:00 and 20:00 for two days. */
function startCourse(overrides, answers) {
  return addCourse(
    reserve,
    {
      elephantId: elephant.id,
      itemId: medicine.id,
      dayCount: '2',
      ...overrides,
    },
    { answers },
  );
}

async function listAllDoses() {
  await reserve.openAt(AFTER_COURSE, '06:00');
  return listDueTimes(reserve, 'dose');
}

test('doses fall due at each time for the length of the course', async () => {
  await startCourse();

  expect(await listAllDoses()).toEqual([
    '01-04 08:00',
    '01-04 20:00',
    '01-05 08:00',
    '01-05 20:00',
  ]);
});

test('a course that starts with the next dose still has every dose', async () => {
  await reserve.openAt(START_DATE, '10:00');

  await startCourse({}, { passedTimes: 'next' });

  expect(await listAllDoses()).toEqual([
    '01-04 20:00',
    '01-05 08:00',
    '01-05 20:00',
    '01-06 08:00',
  ]);
});

test('new times keep the dose that was carried over to the last day', async () => {
  await reserve.openAt(START_DATE, '10:00');
  const course = await startCourse({}, { passedTimes: 'next' });

  await editRecord(reserve, course, { times: ['09:00', '21:00'] });

  expect(await listAllDoses()).toEqual([
    '01-04 21:00',
    '01-05 09:00',
    '01-05 21:00',
    '01-06 09:00',
  ]);
});

test('a dose that was due when its course was stopped raises no alert', async () => {
  const course = await startCourse();
  await reserve.openAt(START_DATE, '08:30');

  await reserve.saveConfirmed(stopTreatmentCourse, course);
  await reserve.openAt(START_DATE, '10:00');

  expect(await listAlerts(reserve, 'overdue_dose')).toEqual([]);
});

test('extending a course adds doses', async () => {
  await editRecord(reserve, await startCourse(), { dayCount: '4' });

  expect(await listAllDoses()).toHaveLength(8);
});

test('stopping a course keeps the doses that were due', async () => {
  const course = await startCourse();
  await reserve.openAt(START_DATE, '12:00');

  await reserve.saveConfirmed(stopTreatmentCourse, course);

  expect(await listAllDoses()).toEqual(['01-04 08:00']);
});

test('the death of the elephant ends its doses', async () => {
  await startCourse();

  await editRecord(reserve, elephant, { lifeStatus: 'deceased' });

  expect(await listAllDoses()).toEqual([]);
});

test('deleting the medical record does not stop its course', async () => {
  const record = await addMedicalRecord(reserve, { elephantId: elephant.id });
  await startCourse({ medicalRecordId: record.id });

  await reserve.saveConfirmed(deleteMedicalRecord, record);

  expect(await listAllDoses()).toHaveLength(4);
});

test('a course needs an item of the medical category', async () => {
  await expectFieldErrors(
    startCourse({ itemId: (await addItem(reserve)).id }),
    { itemId: 'Choose an item from the Medical category' },
  );
});

test('only given doses are deducted', async () => {
  await markDone(reserve, toOccurrenceKey(await startCourse()));
  await reserve.openAt(AFTER_COURSE, '06:00');

  expect(await getStock(reserve, medicine)).toBe(98);
});

test('the register shows who gave how much to which animal, with the balance', async () => {
  const course = await startCourse();
  await markDone(reserve, toOccurrenceKey(course, '08:00'));
  await markDone(
    reserve,
    toOccurrenceKey(course, '20:00'),
    {},
    { actor: await addRanger(reserve) },
  );

  expect(await reserve.listRows(listStockMovements, medicine.id)).toMatchObject(
    [
      {
        byName: 'Kilo 1',
        delta: -2000,
        elephantName: 'Tembeli',
        balance: 96_000,
      },
      {
        byName: 'Manager',
        delta: -2000,
        elephantName: 'Tembeli',
        balance: 98_000,
      },
      { elephantName: null, balance: 100_000 },
    ],
  );
});

test('progress counts given doses and not skipped ones', async () => {
  const course = await startCourse();
  await markDone(reserve, toOccurrenceKey(course, '08:00'));
  await markSkipped(reserve, toOccurrenceKey(course, '20:00'));

  expect(
    await reserve.runQuery(listTreatmentCourses, elephant.id),
  ).toMatchObject([{ givenCount: 1 }]);
});

test('a medicine that expires during the course warns at the next dose', async () => {
  const { id } = await addMedicine(reserve, { expiry: START_DATE });
  const course = await startCourse({ itemId: id });
  await reserve.openAt('2027-01-05', '08:00');

  const { key } = await getRefusal(
    markDone(reserve, toOccurrenceKey(course, '08:00', '2027-01-05')),
  );

  expect(key).toBe('expired');
});

test('deleting a course removes its doses and their alerts', async () => {
  const { id } = await startCourse();
  await reserve.openAt(START_DATE, '10:00');
  expect(await reserve.listRows(listAlertGroups, false)).toHaveLength(1);

  await reserve.confirmCommand(deleteTreatmentCourse, { id });

  expect(await listAllDoses()).toEqual([]);
  expect(await reserve.listRows(listAlertGroups, false)).toEqual([]);
});
