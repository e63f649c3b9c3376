import { listAlertGroups } from '../../src/services/alerts/queries';
import {
  deleteIncident,
  setIncidentStatus,
} from '../../src/services/incidents/commands';
import { advanceTask, cancelTask } from '../../src/services/tasks/commands';
import { toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { listAlerts, listColumn } from '../support/queries';
import {
  addFence,
  addIncident,
  addInspection,
  addStaff,
  addTask,
  editRecord,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;
let fence;

beforeEach(async () => {
  reserve = await TestReserve.create();
  fence = await addFence(reserve);
});

function inspectFence(overrides) {
  return addInspection(reserve, { fenceId: fence.id, ...overrides });
}

describe('incident', () => {
  test.each([
    [['low', 'medium'], 0],
    [['high'], 1],
    [['critical'], 1],
    [['medium', 'high'], 1],
    [['high', 'high'], 1],
    [['critical', 'high'], 1],
    [['high', 'critical'], 2],
    [['high', 'low', 'high'], 2],
  ])(
    'the severities %j raise %d alerts',
    async ([initialSeverity, ...laterSeverities], expectedCount) => {
      const incident = await addIncident(reserve, {
        severity: initialSeverity,
      });

      for (const severity of laterSeverities) {
        await editRecord(reserve, incident, { severity });
      }

      expect(await listAlerts(reserve, 'incident')).toHaveLength(expectedCount);
    },
  );

  test('resolving keeps the alert', async () => {
    const { id } = await addIncident(reserve, { severity: 'high' });

    await reserve.saveCommand(setIncidentStatus, { id, status: 'resolved' });

    expect(await listAlerts(reserve, 'incident')).toMatchObject([
      { refId: id },
    ]);
  });

  test('deleting removes the alert', async () => {
    await reserve.saveConfirmed(
      deleteIncident,
      await addIncident(reserve, { severity: 'high' }),
    );

    expect(await listAlerts(reserve, 'incident')).toEqual([]);
  });
});

test.each([
  [['ok'], []],
  [['damaged'], ['Fence damaged']],
  [['electrified_off'], ['Fence power off']],
  [['breached', 'ok'], ['Fence breached']],
  [
    ['breached', 'breached'],
    ['Fence breached', 'Fence breached'],
  ],
])('the inspections %j raise %j', async (statuses, expectedMessages) => {
  for (const status of statuses) {
    await inspectFence({ status });
  }

  expect(await listAlerts(reserve, 'fence')).toMatchObject(
    expectedMessages.map((message) => ({ message, refId: fence.id })),
  );
});

describe('low voltage', () => {
  test.each([
    ['5', 0],
    ['4.9', 1],
    ['0', 1],
    ['', 0],
  ])(
    'a reading of %j raises %d alerts by default',
    async (voltageKv, expectedCount) => {
      await inspectFence({ voltageKv });

      expect(await listAlerts(reserve, 'low_voltage')).toHaveLength(
        expectedCount,
      );
    },
  );

  test('the threshold is the section’s own', async () => {
    await editRecord(reserve, fence, { minVoltageKv: '7' });

    await inspectFence({ voltageKv: '6,5' });

    expect(await listAlerts(reserve, 'low_voltage')).toMatchObject([
      { subject: 'North Ridge, 6.5 kV' },
    ]);
  });

  test('a fault with no voltage raises one alert', async () => {
    await inspectFence({ status: 'electrified_off', voltageKv: '0' });

    expect(await listColumn(reserve, 'kind', listAlertGroups, false)).toEqual([
      'fence',
    ]);
  });
});

describe('an inspection interval of 7 days', () => {
  beforeEach(() => editRecord(reserve, fence, { inspectionIntervalDays: '7' }));

  async function countAlertsOn(date) {
    await reserve.openAt(date, '12:00');
    return (await listAlerts(reserve, 'overdue_inspection')).length;
  }

  test('alerts once for a section that is never inspected', async () => {
    expect(await countAlertsOn('2027-01-10')).toBe(0);
    expect(await countAlertsOn('2027-01-11')).toBe(1);
    expect(await countAlertsOn('2027-01-30')).toBe(1);
  });

  test('starts again at each inspection', async () => {
    await reserve.openAt('2027-01-12', '06:00');
    await inspectFence();

    expect(await countAlertsOn('2027-01-18')).toBe(1);
    expect(await countAlertsOn('2027-01-19')).toBe(2);
  });
});

describe('a task due at 17:00', () => {
  let task;

  beforeEach(async () => {
    task = await addTask(reserve, { assigneeId: (await addStaff(reserve)).id });
  });

  async function countAlertsAt(time) {
    await reserve.openAt(START_DATE, time);
    return (await listAlerts(reserve, 'overdue_task')).length;
  }

  test('alerts once, after the deadline', async () => {
    expect(await countAlertsAt('17:00')).toBe(0);
    expect(await countAlertsAt('17:01')).toBe(1);
    expect(await countAlertsAt('23:00')).toBe(1);
  });

  test.each([
    [['open'], 1],
    [['open', 'in_progress'], 0],
  ])(
    'advanced from %j raises %d alerts',
    async (fromStatuses, expectedCount) => {
      for (const fromStatus of fromStatuses) {
        await reserve.saveCommand(advanceTask, { id: task.id, fromStatus });
      }

      expect(await countAlertsAt('18:00')).toBe(expectedCount);
    },
  );

  test('never alerts once cancelled', async () => {
    await reserve.saveCommand(cancelTask, task);

    expect(await countAlertsAt('18:00')).toBe(0);
  });

  test('alerts anew for a new deadline', async () => {
    await reserve.openAt(START_DATE, '18:00');

    await editRecord(reserve, task, { dueAt: toInstant(START_DATE, '20:00') });

    expect(await countAlertsAt('21:00')).toBe(2);
  });
});
