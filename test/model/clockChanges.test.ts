import { saveFeedingSchedule } from '../../src/services/care/planCommands';
import { listRounds } from '../../src/services/care/queries';
import { confirmClock } from '../../src/services/reserve/commands';
import { getDashboard } from '../../src/services/reserve/queries';
import { sumBy } from '../../src/utils/collections';
import {
  addFedElephant,
  listDueTimes,
  markDone,
  toOccurrenceKey,
} from '../support/care';
import { TestReserve } from '../support/TestReserve';

let reserve;
let schedule;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ schedule } = await addFedElephant(reserve));
});

function editSchedule(changes) {
  return reserve.saveCommand(saveFeedingSchedule, { ...schedule, ...changes });
}

async function confirmDate(date, time = '10:00') {
  await reserve.openAt(date, time);
  await reserve.saveCommand(
    confirmClock,
    {},
    { answers: { clock: 'confirm' } },
  );
}

test('a reset clock that is confirmed and then corrected leaves the history as it was', async () => {
  await reserve.openAt('2027-01-05', '10:00');
  await editSchedule({ active: false });
  await reserve.openAt('2027-01-08', '06:00');
  await editSchedule({ active: true });

  await confirmDate('2020-01-01');
  await confirmDate('2027-01-09');

  expect(listDueTimes(reserve)).toEqual([
    '01-04 07:00',
    '01-05 07:00',
    '01-08 07:00',
    '01-09 07:00',
  ]);
});

test('a day that a far-ahead clock filled in follows the plans when it truly comes', async () => {
  await confirmDate('2027-04-01');
  await confirmDate('2027-01-04');
  await editSchedule({ times: ['09:00'] });

  await reserve.openAt('2027-01-06', '06:00');

  expect(
    await reserve.runQuery(listRounds, 'feeding', '2027-01-05'),
  ).toMatchObject([{ dueTime: '09:00' }]);
});

test('a time moved under a fast clock does not repeat the feeding of the true day', async () => {
  await markDone(reserve, toOccurrenceKey(schedule));
  await reserve.openAt('2027-01-14', '06:00');
  await editSchedule({ times: ['12:00'] });

  await confirmDate('2027-01-04');

  expect(listDueTimes(reserve)).toEqual(['01-04 07:00']);
});

describe('after a move west to the day before', () => {
  test('a paused feeding is not filled in when its date returns', async () => {
    await editSchedule({ active: false });
    await reserve.openAt('2027-01-04', '08:00');
    await editSchedule({ active: true });
    setTimeZone('Pacific/Honolulu');
    await reserve.services.runner.runAlertPass();

    await reserve.openAt('2027-01-04', '12:00');

    expect(listDueTimes(reserve)).toEqual([]);
  });

  test('an edit reaches the day that was already generated', async () => {
    setTimeZone('Pacific/Honolulu');

    await editSchedule({ times: ['09:00'] });

    expect(listDueTimes(reserve)).toEqual(['01-04 09:00']);
  });
});

test.each([
  ['25', '2027-10-31', '23:50', '00:15', 1],
  ['23', '2027-03-29', '00:10', '23:45', 3],
])(
  'the Dashboard equals the list of rounds around a day of %s hours',
  async (_, date, time, dueTime, expectedCount) => {
    setTimeZone('Europe/London');
    await reserve.confirmCommand(saveFeedingSchedule, {
      ...schedule,
      times: [dueTime],
    });

    await confirmDate(date, time);

    const rounds = await reserve.runQuery(listRounds, 'feeding', date);
    expect(sumBy(rounds, ({ pendingCount }) => pendingCount)).toBe(
      expectedCount,
    );
    expect(await reserve.runQuery(getDashboard)).toMatchObject({
      pendingFeedingCount: expectedCount,
    });
  },
);
