import { listFeedingLog, listRounds } from '../../src/services/care/queries';
import { toInstant } from '../../src/utils/dates';
import {
  addFedElephant,
  listDueTimes,
  markDone,
  toOccurrenceKey,
} from '../support/care';
import { createInMemoryDevice, START_DATE } from '../support/createTestDevice';
import { listAlerts, listColumn } from '../support/queries';
import { TestReserve } from '../support/TestReserve';

let reserve;
let elephant;
let schedule;

async function startReserve(timeZone, date, times) {
  setTimeZone(timeZone);
  const device = createInMemoryDevice();
  device.clock.now = toInstant(date, '00:05');
  reserve = await TestReserve.create(device);
  ({ elephant, schedule } = await addFedElephant(reserve, { times }));
}

/** The due instants of one local date, as UTC `HH:mm`. */
async function listUtcTimes(date) {
  const rounds = await reserve.runQuery(listRounds, 'feeding', date);
  return rounds
    .filter(({ dueDate }) => dueDate === date)
    .map(({ dueAt }) => dueAt.slice(11, 16));
}

async function changeZone(timeZone) {
  setTimeZone(timeZone);
  await reserve.services.runner.runAlertPass();
}

describe('daylight saving', () => {
  test('a feeding in the skipped hour falls due an hour later', async () => {
    await startReserve('Europe/Berlin', '2027-03-27', ['02:30', '07:00']);
    await reserve.openAt('2027-03-28', '12:00');

    expect(await listUtcTimes('2027-03-27')).toEqual(['01:30', '06:00']);
    expect(await listUtcTimes('2027-03-28')).toEqual(['01:30', '05:00']);
  });

  test('two feedings that the skipped hour puts at one instant both remain', async () => {
    await startReserve('Europe/Berlin', '2027-03-28', ['02:30', '03:30']);
    await reserve.openAt('2027-03-28', '12:00');

    expect(await listAlerts(reserve, 'overdue_feeding')).toHaveLength(2);
  });

  test('a feeding in the repeated hour falls due once', async () => {
    await startReserve('Europe/Berlin', '2027-10-31', ['02:30']);
    await reserve.openAt('2027-10-31', '02:35');
    await markDone(reserve, toOccurrenceKey(schedule, '02:30', '2027-10-31'));

    await reserve.openAt('2027-10-31', '12:00');

    expect(listDueTimes(reserve)).toEqual(['10-31 02:30']);
    expect(await listAlerts(reserve, 'overdue_feeding')).toEqual([]);
  });

  test('a day without a midnight keeps its feeding', async () => {
    await startReserve('Africa/Cairo', '2027-04-29', ['00:30']);
    await reserve.openAt('2027-05-01', '12:00');

    expect(listDueTimes(reserve)).toEqual([
      '04-29 00:30',
      '04-30 00:30',
      '05-01 00:30',
    ]);
  });
});

describe('a new time zone', () => {
  beforeEach(async () => {
    await startReserve('Africa/Nairobi', START_DATE, ['07:00', '19:00']);
    await reserve.openAt(START_DATE, '07:05');
    await markDone(reserve, toOccurrenceKey(schedule));
  });

  test('moves only the feedings that are not yet due', async () => {
    await changeZone('Africa/Johannesburg');

    expect(await listUtcTimes(START_DATE)).toEqual(['04:00', '17:00']);
  });

  test.each([
    'Africa/Johannesburg',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Honolulu',
  ])('of %s neither doubles nor drops a feeding', async (timeZone) => {
    await changeZone(timeZone);
    await reserve.openAt('2027-01-05', '06:00');

    expect(
      listDueTimes(reserve).filter((dueTime) => dueTime >= '01-04'),
    ).toEqual(['01-04 07:00', '01-04 19:00', '01-05 07:00', '01-05 19:00']);
    expect(
      (await listColumn(reserve, 'doneAt', listFeedingLog, elephant.id)).filter(
        Boolean,
      ),
    ).toHaveLength(1);
  });

  test('does not raise the date question when the local date goes back', async () => {
    await changeZone('Pacific/Honolulu');

    expect(reserve.alertPassOutcomes.at(-1).clockProblem).toBeNull();
  });
});
