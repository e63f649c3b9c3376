import { listAlertGroups } from '../../src/services/alerts/queries';
import { deleteFeedingSchedule } from '../../src/services/care/planCommands';
import {
  listFeedingLog,
  listFeedingSchedules,
} from '../../src/services/care/queries';
import { deleteElephant } from '../../src/services/elephants/commands';
import { findElephant } from '../../src/services/elephants/queries';
import { deleteFence } from '../../src/services/fences/commands';
import { listIncidents } from '../../src/services/incidents/queries';
import { deleteItem } from '../../src/services/inventory/commands';
import {
  createItemOptions,
  FENCE_OPTIONS,
} from '../../src/services/optionSources';
import { listTasks } from '../../src/services/tasks/queries';
import {
  addFedElephant,
  listDueTimes,
  markDone,
  toOccurrenceKey,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listAlerts, listColumn } from '../support/queries';
import {
  addCourse,
  addElephant,
  addFence,
  addIncident,
  addMedicalRecord,
  addMedicine,
  addSchedule,
  addSighting,
  addStaff,
  addTask,
  editRecord,
} from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

let reserve;
let elephant;
let hay;
let schedule;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ elephant, hay, schedule } = await addFedElephant(reserve));
});

describe('deleting an elephant', () => {
  function submitDeletion(answer, target = elephant) {
    return reserve.runCommand(deleteElephant, target, {
      answers: { delete: answer },
    });
  }

  test('shows what goes and suggests deceased instead', async () => {
    await addMedicalRecord(reserve, { elephantId: elephant.id });

    const { question } = await submitDeletion();

    expect(question.message).toMatch(
      /1 medical record.*1 feeding schedule.*deceased/s,
    );
  });

  test.each([
    ['confirm', 'needsConfirmation'],
    ['Temb', 'needsConfirmation'],
    [' tembeli ', 'saved'],
  ])(
    'that has records, with %j typed, ends as %s',
    async (answer, expectedStatus) => {
      expect((await submitDeletion(answer)).status).toBe(expectedStatus);
    },
  );

  test('that has no records needs no typed name', async () => {
    expect(
      (await submitDeletion('confirm', await addElephant(reserve))).status,
    ).toBe('saved');
  });

  test('removes its care records and their alerts', async () => {
    const elephantId = elephant.id;
    const { id: itemId } = await addMedicine(reserve);
    await addMedicalRecord(reserve, {
      elephantId,
      statusAfter: 'critical',
      medicines: [{ itemId, qty: '1' }],
    });
    await addCourse(reserve, { elephantId, itemId });
    await addSighting(reserve, { elephantIds: [elephantId] });
    await reserve.openAt(START_DATE, '10:00');

    await submitDeletion('Tembeli');

    const tables = [
      'medicalRecord',
      'medicineUse',
      'feedingSchedule',
      'feedingLog',
      'treatmentCourse',
      'dose',
      'sighting',
      'alert',
    ];
    expect(
      tables.flatMap((table) => reserve.selectRows(`SELECT * FROM ${table}`)),
    ).toEqual([]);
  });

  test('keeps the rest of an alert group', async () => {
    const other = await addElephant(reserve, { name: 'Mopane' });
    await addSchedule(reserve, { elephantIds: [other.id], itemId: hay.id });
    await reserve.openAt(START_DATE, '10:00');

    await submitDeletion('Tembeli');

    expect(await reserve.listRows(listAlertGroups, true)).toMatchObject([
      { subject: expect.stringContaining('Mopane'), groupSize: 1 },
    ]);
  });

  test('unlinks its incidents, tasks and calves', async () => {
    const { id: assigneeId } = await addStaff(reserve);
    await addIncident(reserve, { elephantId: elephant.id });
    await addTask(reserve, { assigneeId, elephantId: elephant.id });
    const calf = await addElephant(reserve, { motherId: elephant.id });

    await submitDeletion('Tembeli');

    expect(await listColumn(reserve, 'elephantId', listIncidents, {})).toEqual([
      null,
    ]);
    expect(
      await listColumn(reserve, 'elephantId', listTasks, { isOpen: true }),
    ).toEqual([null]);
    expect((await reserve.runQuery(findElephant, calf.id)).motherId).toBeNull();
  });

  test('refunds no stock', async () => {
    await markDone(reserve, toOccurrenceKey(schedule));

    await reserve.saveConfirmed(deleteElephant, elephant);

    expect(await getStock(reserve, hay)).toBe(96);
  });
});

describe('deleting an item', () => {
  test('names the elephants whose schedules use it', async () => {
    const { question } = await reserve.runCommand(deleteItem, hay);

    expect(question.message).toContain('Tembeli');
  });

  test('stops its schedules', async () => {
    await reserve.saveConfirmed(deleteItem, hay);
    await reserve.openAt('2027-01-06', '12:00');

    expect(listDueTimes(reserve)).toEqual([]);
  });

  test('stops its treatment courses', async () => {
    const medicine = await addMedicine(reserve);
    await addCourse(reserve, { elephantId: elephant.id, itemId: medicine.id });

    await reserve.saveConfirmed(deleteItem, medicine);
    await reserve.openAt('2027-01-06', '12:00');

    expect(listDueTimes(reserve, 'dose')).toEqual([]);
  });

  test('removes it from pickers and keeps its name in the log', async () => {
    await markDone(reserve, toOccurrenceKey(schedule));

    await reserve.saveConfirmed(deleteItem, hay);

    expect(
      await reserve.listRows(createItemOptions('food').listOptions, ''),
    ).toEqual([]);
    expect(
      await listColumn(reserve, 'itemName', listFeedingLog, elephant.id),
    ).toEqual(['Hay']);
  });

  test('prevents its expiry alert', async () => {
    await reserve.saveConfirmed(
      deleteItem,
      await addMedicine(reserve, { expiry: '2027-02-10' }),
    );
    await reserve.openAt('2027-01-20', '06:00');

    expect(await listAlerts(reserve, 'expiry')).toEqual([]);
  });
});

test('a deleted schedule leaves the list and keeps its past feedings', async () => {
  await reserve.openAt('2027-01-05', '06:00');

  await reserve.saveConfirmed(deleteFeedingSchedule, schedule);

  expect(await reserve.runQuery(listFeedingSchedules, elephant.id)).toEqual([]);
  expect(listDueTimes(reserve)).toEqual(['01-04 07:00']);
});

describe('a deleted fence section', () => {
  let fence;
  let incident;

  beforeEach(async () => {
    fence = await addFence(reserve, { inspectionIntervalDays: '1' });
    incident = await addIncident(reserve, { fenceId: fence.id });
    await reserve.saveConfirmed(deleteFence, fence);
  });

  test('leaves the pickers', async () => {
    expect(await reserve.listRows(FENCE_OPTIONS.listOptions, '')).toEqual([]);
  });

  test('raises no inspection alert', async () => {
    await reserve.openAt('2027-01-08', '06:00');

    expect(await listAlerts(reserve, 'overdue_inspection')).toEqual([]);
  });

  test('keeps its name on an incident through an edit', async () => {
    await editRecord(reserve, incident, { description: 'Wire cut' });

    expect(await listColumn(reserve, 'fenceName', listIncidents, {})).toEqual([
      'North Ridge',
    ]);
  });

  test('cannot be linked to a new record', async () => {
    await expectFieldErrors(addIncident(reserve, { fenceId: fence.id }), {
      fenceId: 'This fence section has been deleted. Choose again.',
    });
  });
});

test.each([
  ['schedule', () => reserve.saveConfirmed(deleteFeedingSchedule, schedule)],
  ['item', () => reserve.saveConfirmed(deleteItem, hay)],
])(
  'a feeding that was due when its %s was deleted raises no alert',
  async (_, deleteRecord) => {
    await reserve.openAt(START_DATE, '07:30');

    await deleteRecord();
    await reserve.openAt(START_DATE, '09:00');

    expect(await listAlerts(reserve, 'overdue_feeding')).toEqual([]);
  },
);
