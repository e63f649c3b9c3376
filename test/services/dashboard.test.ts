import { setIncidentStatus } from '../../src/services/incidents/commands';
import { deleteItem } from '../../src/services/inventory/commands';
import { getDashboard } from '../../src/services/reserve/queries';
import { cancelTask } from '../../src/services/tasks/commands';
import { LIFE_STATUSES } from '../../src/types/elephants';
import { FENCE_STATUSES } from '../../src/types/fences';
import { INCIDENT_STATUSES } from '../../src/types/incidents';
import { toInstant } from '../../src/utils/dates';
import { addFedElephant } from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import {
  addCourse,
  addElephant,
  addFence,
  addIncident,
  addInspection,
  addItem,
  addMedicalRecord,
  addMedicine,
  addRanger,
  addStaff,
  addTask,
} from '../support/records';
import { MANAGER, TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

function getCounts(actor = MANAGER) {
  return reserve.runQueryAs(actor, getDashboard);
}

test('a new reserve has only zeros', async () => {
  expect(await getCounts()).toMatchObject({
    reserveName: 'Marula Bend',
    healthy: 0,
    herdCount: 0,
    openIncidentCount: 0,
    notOkFenceCount: 0,
    lowStockCount: 0,
    pendingFeedingCount: 0,
    pendingDoseCount: 0,
    openTaskCount: 0,
  });
});

test('health counts leave out deceased and relocated elephants', async () => {
  for (const lifeStatus of LIFE_STATUSES) {
    await addElephant(reserve, { lifeStatus });
  }
  await addMedicalRecord(reserve, {
    elephantId: (await addElephant(reserve)).id,
    statusAfter: 'sick',
  });

  expect(await getCounts()).toMatchObject({ healthy: 1, sick: 1, critical: 0 });
});

test('open incidents include those under investigation', async () => {
  for (const status of INCIDENT_STATUSES) {
    const { id } = await addIncident(reserve);
    await reserve.saveCommand(setIncidentStatus, { id, status });
  }

  expect((await getCounts()).openIncidentCount).toBe(2);
});

test('every fence status but ok counts as not OK', async () => {
  for (const status of FENCE_STATUSES) {
    await addInspection(reserve, {
      fenceId: (await addFence(reserve)).id,
      status,
    });
  }

  expect(await getCounts()).toMatchObject({
    notOkFenceCount: 3,
    breachedFenceCount: 1,
  });
});

test('low stock leaves out deleted items', async () => {
  await addItem(reserve);
  await addItem(reserve, { name: 'Milk', reorderLevel: '100' });
  await reserve.saveConfirmed(deleteItem, await addItem(reserve, { qty: '0' }));

  expect(await getCounts()).toMatchObject({
    lowStockCount: 1,
    firstLowStockName: 'Milk',
  });
});

test('open tasks are those of the active user', async () => {
  const ranger = await addRanger(reserve);
  await addTask(reserve, { assigneeId: ranger.id });
  await addTask(reserve, { assigneeId: (await addStaff(reserve)).id });
  await reserve.saveCommand(
    cancelTask,
    await addTask(reserve, { assigneeId: ranger.id }),
  );

  expect((await getCounts(ranger)).openTaskCount).toBe(1);
});

test.each([
  [START_DATE, '21:59', 1, 0],
  [START_DATE, '22:00', 1, 1],
  ['2027-01-05', '06:00', 2, 1],
])(
  'a 21:00 schedule on %s at %s has %d pending and %d overdue',
  async (date, time, pendingFeedingCount, overdueFeedingCount) => {
    await addFedElephant(reserve, { times: ['21:00'] });

    await reserve.openAt(date, time);

    expect(await getCounts()).toMatchObject({
      pendingFeedingCount,
      overdueFeedingCount,
    });
  },
);

test('doses are counted apart from feedings', async () => {
  await addCourse(reserve, {
    elephantId: (await addElephant(reserve)).id,
    itemId: (await addMedicine(reserve)).id,
  });

  await reserve.openAt(START_DATE, '09:00');

  expect(await getCounts()).toMatchObject({
    pendingFeedingCount: 0,
    pendingDoseCount: 2,
    overdueDoseCount: 1,
    nextDoseAt: toInstant(START_DATE, '20:00'),
  });
});
