import {
  listElephantsToWatch,
  listOlderOpenIncidents,
  listPressingTasks,
  listRecentFeedingConcerns,
  listRecentFenceFaults,
  listRecentIncidents,
  listRecentMedicalRecords,
  listStaffOnDuty,
} from '../../src/services/handover/queries';
import { addMilliseconds, HOUR_MS } from '../../src/utils/dates';
import { addFedElephant, markDone, toOccurrenceKey } from '../support/care';
import { listColumn } from '../support/queries';
import {
  addElephant,
  addFence,
  addIncident,
  addInspection,
  addMedicalRecord,
  addRanger,
  addShift,
  addStaff,
  addTask,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

/** The instant `hourCount` hours from now. Negative is in the past. */
function addHours(hourCount) {
  return addMilliseconds(reserve.clock.now, hourCount * HOUR_MS);
}

test('who is on includes the incoming shift and not one that has ended', async () => {
  for (const [name, startHour] of Object.entries({
    Ended: -8,
    Running: -4,
    Incoming: 1,
    Later: 6,
  })) {
    const { id } = await addStaff(reserve, { name });
    await addShift(reserve, {
      staffId: id,
      start: addHours(startHour),
      end: addHours(startHour + 8),
    });
  }

  expect(await listColumn(reserve, 'staffName', listStaffOnDuty)).toEqual([
    'Running',
    'Incoming',
  ]);
});

test('elephants to watch are active and unwell, most severe first', async () => {
  for (const [statusAfter, lifeStatus] of [
    ['monitor', 'active'],
    ['healthy', 'active'],
    ['critical', 'active'],
    ['sick', 'deceased'],
  ]) {
    const { id } = await addElephant(reserve, { lifeStatus });
    await addMedicalRecord(reserve, { elephantId: id, statusAfter });
  }

  expect(
    await listColumn(reserve, 'healthStatus', listElephantsToWatch),
  ).toEqual(['critical', 'monitor']);
});

test.each([
  [12, ['-12'], ['-13', '-30']],
  [24, ['-12', '-13'], ['-30']],
])(
  'over %d hours each open incident is either recent or older',
  async (hourCount, expectedRecent, expectedOlder) => {
    for (const hour of [-12, -13, -30]) {
      await addIncident(reserve, {
        occurredAt: addHours(hour),
        description: String(hour),
      });
    }

    expect(
      await listColumn(reserve, 'description', listRecentIncidents, hourCount),
    ).toEqual(expectedRecent);
    expect(
      await listColumn(
        reserve,
        'description',
        listOlderOpenIncidents,
        hourCount,
      ),
    ).toEqual(expectedOlder);
  },
);

test('medical records are those of the period', async () => {
  const { id } = await addElephant(reserve);
  await addMedicalRecord(reserve, { elephantId: id, date: addHours(-13) });
  await addMedicalRecord(reserve, { elephantId: id, findings: 'Limping' });

  expect(
    await listColumn(reserve, 'findings', listRecentMedicalRecords, 12),
  ).toEqual(['Limping']);
});

test('fence faults are the inspections of the period that were not ok', async () => {
  const { id } = await addFence(reserve);
  for (const status of ['damaged', 'breached', 'ok']) {
    reserve.clock.advance(7 * HOUR_MS);
    await addInspection(reserve, { fenceId: id, status });
  }

  expect(
    await listColumn(reserve, 'status', listRecentFenceFaults, 12),
  ).toEqual(['breached']);
});

test.each([
  [{ eatenPercent: 25 }, 1],
  [{ dung: 'diarrhoea' }, 1],
  [{ dung: 'none' }, 1],
  [{ eatenPercent: 50, dung: 'normal' }, 0],
])('a feeding with %j makes %d concerns', async (entry, expectedCount) => {
  const { schedule } = await addFedElephant(reserve);

  await markDone(reserve, toOccurrenceKey(schedule), entry);

  expect(await reserve.listRows(listRecentFeedingConcerns, 12)).toHaveLength(
    expectedCount,
  );
});

test('pressing tasks are overdue or due within the period', async () => {
  const { id } = await addStaff(reserve);
  for (const [title, hour] of Object.entries({
    Overdue: -50,
    Soon: 11,
    Later: 13,
  })) {
    await addTask(reserve, { assigneeId: id, title, dueAt: addHours(hour) });
  }

  expect(await listColumn(reserve, 'title', listPressingTasks, 12)).toEqual([
    'Overdue',
    'Soon',
  ]);
});

test('a ranger is not shown the tasks of others', async () => {
  await addTask(reserve, { assigneeId: (await addStaff(reserve)).id });

  const { rows } = await reserve.runQueryAs(
    await addRanger(reserve),
    listPressingTasks,
    { limit: 10 },
    12,
  );

  expect(rows).toEqual([]);
});
