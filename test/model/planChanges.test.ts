import { listAlertGroups } from '../../src/services/alerts/queries';
import { saveFeedingSchedule } from '../../src/services/care/planCommands';
import { saveElephant } from '../../src/services/elephants/commands';
import {
  addFedElephant,
  getOccurrence,
  listDueTimes,
  markDone,
  toOccurrenceKey,
  undoEntry,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { addMedicalRecord } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;
let elephant;
let schedule;

// It is 10:00. The 07:00 feeding is done, and the 18:00 feeding is still to
// come.
beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ elephant, schedule } = await addFedElephant(reserve, {
    times: ['07:00', '18:00'],
  }));
  await reserve.openAt(START_DATE, '10:00');
  await markDone(reserve, toOccurrenceKey(schedule));
});

function editSchedule(changes, answers) {
  return reserve.saveCommand(
    saveFeedingSchedule,
    { ...schedule, ...changes },
    { answers },
  );
}

function setLifeStatus(lifeStatus) {
  return reserve.saveCommand(saveElephant, { ...elephant, lifeStatus });
}

test.each([
  ['18:00 > 19:00', '07:00 19:00'],
  ['11:00 18:00 > 12:00 18:00', '07:00 18:00'],
  ['11:00 18:00 > 07:00 11:00 18:00', '07:00 11:00 18:00'],
  ['11:00 18:00 > 07:00 11:00', '07:00 11:00'],
])(
  'edits to the times %s leave today with %s',
  async (edits, expectedTimes) => {
    for (const times of edits.split(' > ')) {
      await editSchedule({ times: times.split(' ') });
    }

    expect(listDueTimes(reserve)).toEqual(
      expectedTimes.split(' ').map((time) => `01-04 ${time}`),
    );
  },
);

test.each([
  ['today', ['01-04 07:00', '01-04 09:30']],
  ['next', ['01-04 07:00']],
])(
  'a feeding moved to a time that has passed follows the answer %s',
  async (passedTimes, expectedTimes) => {
    await editSchedule({ times: ['07:00', '09:30'] }, { passedTimes });

    expect(listDueTimes(reserve)).toEqual(expectedTimes);
  },
);

test('the return of a relocated elephant does not repeat a moved feeding', async () => {
  await editSchedule({ times: ['11:00', '18:00'] });

  await setLifeStatus('relocated');
  await setLifeStatus('active');

  expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-04 18:00']);
});

test('undoing an early feeding applies the edit that it missed', async () => {
  const key = toOccurrenceKey(schedule, '18:00');
  await markDone(reserve, key);
  await editSchedule({ qty: '9' });

  await undoEntry(reserve, key);

  expect(await getOccurrence(reserve, key)).toMatchObject({ qty: 9000 });
});

test('an elephant that became critical while relocated alerts on its return', async () => {
  await setLifeStatus('relocated');
  await addMedicalRecord(reserve, {
    elephantId: elephant.id,
    statusAfter: 'critical',
  });

  await setLifeStatus('active');

  expect(await reserve.listRows(listAlertGroups, true)).toMatchObject([
    { kind: 'critical_health' },
  ]);
});
