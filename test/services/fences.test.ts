import { deleteInspection } from '../../src/services/fences/commands';
import {
  findFence,
  listFences,
  listFenceSegments,
  listInspections,
  listVoltages,
} from '../../src/services/fences/queries';
import { listIncidents } from '../../src/services/incidents/queries';
import { getDashboard } from '../../src/services/reserve/queries';
import { listTasks } from '../../src/services/tasks/queries';
import {
  addFence,
  addInspection,
  addRanger,
  addStaff,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let ranger;
let fence;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ranger = await addRanger(reserve);
  fence = await addFence(reserve);
});

function logInspection(status, overrides, options) {
  return addInspection(
    reserve,
    { fenceId: fence.id, status, ...overrides },
    options,
  );
}

function getFence() {
  return reserve.runQuery(findFence, fence.id);
}

test('a new section is ok and never inspected', async () => {
  expect(await getFence()).toMatchObject({
    currentStatus: 'ok',
    lastInspectedAt: null,
  });
});

test('a section needs a name and a length', async () => {
  await expectFieldErrors(addFence(reserve, { name: '', lengthKm: '0' }), {
    name: 'Name is required',
    lengthKm: 'Must be greater than 0',
  });
});

test('a round takes sections in natural order', async () => {
  await addFence(reserve, { name: '10 River' });
  await addFence(reserve, { name: '2 Gate' });

  expect(await reserve.runQuery(listFenceSegments)).toMatchObject([
    { name: '2 Gate' },
    { name: '10 River' },
    { name: 'North Ridge' },
  ]);
});

test.each(['damaged', 'breached', 'electrified_off'])(
  'an inspection as %s lists the section as not OK',
  async (status) => {
    await addFence(reserve);

    await logInspection(status, {}, { actor: ranger });

    expect(await reserve.listRows(listFences, { isNotOk: true })).toMatchObject(
      [{ currentStatus: status, lastInspectedAt: reserve.clock.now }],
    );
  },
);

test('the voltage chart includes 0 and leaves out blanks', async () => {
  for (const voltageKv of ['7,2', '', '0']) {
    await logInspection('ok', { voltageKv });
  }

  expect(await reserve.runQuery(listVoltages, fence.id)).toMatchObject([
    { value: 7.2 },
    { value: 0 },
  ]);
});

describe('after damage and then a breach', () => {
  let damage;
  let breach;

  beforeEach(async () => {
    damage = await logInspection('damaged');
    breach = await logInspection('breached');
  });

  test('editing the section keeps its status', async () => {
    await editRecord(reserve, fence, { name: 'South Ridge' });

    expect((await getFence()).currentStatus).toBe('breached');
  });

  test('editing the older inspection keeps the status', async () => {
    await editRecord(reserve, damage, { status: 'ok' });

    expect((await getFence()).currentStatus).toBe('breached');
  });

  test('deleting the breach restores the earlier status', async () => {
    await reserve.saveConfirmed(deleteInspection, breach);

    expect((await getFence()).currentStatus).toBe('damaged');
  });
});

describe('a breach entry', () => {
  test('can report the linked incident', async () => {
    await logInspection(
      'breached',
      { createsIncident: true, note: 'Wire down' },
      { actor: ranger },
    );

    expect(await reserve.listRows(listIncidents, {})).toMatchObject([
      {
        type: 'fence_breach',
        fenceId: fence.id,
        description: 'Wire down',
        reporterName: 'Kilo 1',
      },
    ]);
  });

  test('saved twice assigns one repair task', async () => {
    await editRecord(
      reserve,
      await logInspection('breached', { repairAssigneeId: ranger.id }),
      {},
    );

    expect(await reserve.listRows(listTasks, { isOpen: true })).toMatchObject([
      {
        title: 'Repair North Ridge',
        priority: 'high',
        fenceId: fence.id,
        assigneeId: ranger.id,
      },
    ]);
  });

  test('by a ranger cannot assign a task', async () => {
    await expectForbidden(
      logInspection(
        'breached',
        { repairAssigneeId: ranger.id },
        { actor: ranger },
      ),
    );
  });

  test('saves nothing if its task is refused', async () => {
    const { id } = await addStaff(reserve, { active: false });

    await getRefusal(
      logInspection('breached', {
        createsIncident: true,
        repairAssigneeId: id,
      }),
    );

    expect(await reserve.listRows(listInspections, fence.id)).toEqual([]);
    expect(await reserve.listRows(listIncidents, {})).toEqual([]);
  });

  test('changed to ok before saving has no follow-ups', async () => {
    await logInspection('ok', {
      createsIncident: true,
      repairAssigneeId: ranger.id,
    });

    expect(await reserve.runQueryAs(ranger, getDashboard)).toMatchObject({
      openIncidentCount: 0,
      openTaskCount: 0,
    });
  });
});
