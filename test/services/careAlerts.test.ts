import { MINUTE_MS } from '../../src/utils/dates';
import {
  addFedElephant,
  markDone,
  toOccurrenceKey,
  undoEntry,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { listAlerts } from '../support/queries';
import { addCourse, addMedicalRecord, addMedicine } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;
let elephant;
let schedule;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ elephant, schedule } = await addFedElephant(reserve, {
    times: ['07:00', '10:00', '13:00', '16:00', '19:00'],
  }));
});

async function addRecords(field, values) {
  for (const value of values) {
    reserve.clock.advance(MINUTE_MS);
    await addMedicalRecord(reserve, {
      elephantId: elephant.id,
      [field]: value,
    });
  }
}

describe('overdue feeding', () => {
  test.each([
    ['07:59', 0],
    ['08:00', 1],
  ])('a 07:00 feeding at %s has %d alerts', async (time, expectedCount) => {
    await reserve.openAt(START_DATE, time);

    expect(await listAlerts(reserve, 'overdue_feeding')).toHaveLength(
      expectedCount,
    );
  });

  test('reopening the app keeps one alert, which opens the feeding', async () => {
    await reserve.openAt(START_DATE, '08:01');
    await reserve.openAt(START_DATE, '08:30');

    expect(await listAlerts(reserve, 'overdue_feeding')).toMatchObject([
      { refId: toOccurrenceKey(schedule).id, read: false },
    ]);
  });

  test('feeding late marks the alert read', async () => {
    await reserve.openAt(START_DATE, '08:01');

    await markDone(reserve, toOccurrenceKey(schedule));

    expect(await listAlerts(reserve, 'overdue_feeding')).toMatchObject([
      { read: true },
    ]);
  });

  test('undoing an entry after the deadline alerts', async () => {
    await markDone(reserve, toOccurrenceKey(schedule));
    await reserve.openAt(START_DATE, '08:01');

    await undoEntry(reserve, toOccurrenceKey(schedule));

    expect(await listAlerts(reserve, 'overdue_feeding')).toHaveLength(1);
  });
});

test.each([
  ['08:59', 0],
  ['09:00', 1],
])('an 08:00 dose at %s has %d alerts', async (time, expectedCount) => {
  await addCourse(reserve, {
    elephantId: elephant.id,
    itemId: (await addMedicine(reserve)).id,
  });

  await reserve.openAt(START_DATE, time);

  expect(await listAlerts(reserve, 'overdue_dose')).toHaveLength(expectedCount);
});

test.each([
  [['sick', 'injured'], 0],
  [['critical'], 1],
  [['critical', 'critical'], 1],
  [['critical', 'monitor', 'critical'], 2],
])(
  'the statuses %j raise %d critical health alerts',
  async (statuses, expectedCount) => {
    await addRecords('statusAfter', statuses);

    expect(await listAlerts(reserve, 'critical_health')).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [['200'], 0],
  [['200', '190.1'], 0],
  [['200', '190'], 1],
  [['141', '133.95'], 1],
  [['200', '', '190'], 1],
  [['200', '194', '188'], 0],
  [['200', '180', '160'], 2],
  [['200', '260'], 0],
])(
  'the weights %j raise %d weight loss alerts',
  async (weights, expectedCount) => {
    await addRecords('weightKg', weights);

    expect(await listAlerts(reserve, 'weight_loss')).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [[0], 0],
  [[50, 50], 0],
  [[25, 100, 25], 0],
  [[25, 0], 1],
  [[25, 0, 25, 0], 1],
  [[25, 0, 75, 25, 25], 2],
])(
  'the intakes %j raise %d low intake alerts',
  async (percents, expectedCount) => {
    for (const [index, eatenPercent] of percents.entries()) {
      const time = schedule.times[index];
      await reserve.openAt(START_DATE, time);
      await markDone(reserve, toOccurrenceKey(schedule, time), {
        eatenPercent,
      });
    }

    expect(await listAlerts(reserve, 'low_intake')).toHaveLength(expectedCount);
  },
);

test('two poor feeds entered out of order raise one alert', async () => {
  await reserve.openAt(START_DATE, '12:00');

  await markDone(reserve, toOccurrenceKey(schedule, '10:00'), {
    eatenPercent: 0,
  });
  await markDone(reserve, toOccurrenceKey(schedule, '07:00'), {
    eatenPercent: 0,
  });

  expect(await listAlerts(reserve, 'low_intake')).toMatchObject([
    { refId: elephant.id },
  ]);
});
