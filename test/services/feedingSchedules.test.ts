import {
  findFeedingSchedule,
  listFeedingLog,
  listRounds,
} from '../../src/services/care/queries';
import { listIds } from '../../src/utils/collections';
import { DAY_MS } from '../../src/utils/dates';
import {
  addFedElephant,
  listDueTimes,
  markDone,
  toOccurrenceKey,
  undoEntry,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import {
  addElephant,
  addItem,
  addMedicine,
  addSchedule,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

const TUESDAY = '2027-01-05';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

describe('a new schedule', () => {
  test('needs a food item, a quantity, a time and a day', async () => {
    await expectFieldErrors(
      addFedElephant(reserve, { itemId: null, qty: '', times: [], days: [] }),
      {
        itemId: 'Choose a food item',
        qty: 'Enter a number',
        times: 'Add at least one time',
        days: 'Choose at least one day',
      },
    );
  });

  test('refuses an item that is not food', async () => {
    const { id } = await addMedicine(reserve);

    await expectFieldErrors(addFedElephant(reserve, { itemId: id }), {
      itemId: 'Choose an item from the Food category',
    });
  });

  test('takes day 0 as Sunday', async () => {
    await addFedElephant(reserve, { days: [0] });
    await reserve.openAt('2027-01-12', '06:00');

    expect(listDueTimes(reserve)).toEqual(['01-10 07:00']);
  });

  test('feeds once at a time that was entered twice', async () => {
    await addFedElephant(reserve, { times: ['19:00', '07:00', '07:00'] });

    expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-04 19:00']);
  });

  test('is applied once to each of many elephants, however often it is saved', async () => {
    const elephantIds = listIds([
      await addElephant(reserve),
      await addElephant(reserve),
    ]);
    const { schedule } = await addFedElephant(reserve, { elephantIds });

    await editRecord(reserve, schedule, {});

    expect(
      await reserve.runQuery(listRounds, 'feeding', START_DATE),
    ).toMatchObject([{ totalCount: 2 }]);
  });

  test('for many elephants names those already on that food', async () => {
    const { elephant, hay } = await addFedElephant(reserve);
    const other = await addElephant(reserve, { name: 'Mopane' });

    const { question } = await getRefusal(
      addSchedule(reserve, {
        elephantIds: [elephant.id, other.id],
        itemId: hay.id,
      }),
    );

    expect(question.message).toMatch(/\n\n• Tembeli$/);
  });
});

describe('a new schedule whose time has passed today', () => {
  const times = ['07:00', '19:00'];

  beforeEach(() => reserve.openAt(START_DATE, '10:00'));

  test('asks whether to count it', async () => {
    const { question } = await getRefusal(addFedElephant(reserve, { times }));

    expect(question.message).toBe('07:00 has already passed today.');
  });

  test.each([
    ['today', ['01-04 07:00', '01-04 19:00']],
    ['next', ['01-04 19:00']],
  ])('answered with %s has %j', async (passedTimes, expected) => {
    await addFedElephant(reserve, { times }, { answers: { passedTimes } });
    await reserve.openAt(START_DATE, '11:00');

    expect(listDueTimes(reserve)).toEqual(expected);
  });

  test('does not ask if it does not run today', async () => {
    await addFedElephant(reserve, { times, days: [2] });

    expect(listDueTimes(reserve)).toEqual([]);
  });
});

describe('editing a schedule', () => {
  test('changes the item and quantity only of feedings not yet due', async () => {
    const { elephant, schedule } = await addFedElephant(reserve, {
      times: ['07:00', '19:00'],
    });
    const lucerne = await addItem(reserve, { name: 'Lucerne' });
    await reserve.openAt(START_DATE, '07:30');

    await editRecord(reserve, schedule, { itemId: lucerne.id, qty: '9' });

    expect(await reserve.listRows(listFeedingLog, elephant.id)).toMatchObject([
      { dueTime: '19:00', itemName: 'Lucerne', qty: 9000 },
      { dueTime: '07:00', itemName: 'Hay', qty: 4000 },
    ]);
  });

  test('moves a feeding that is not yet due', async () => {
    const { schedule } = await addFedElephant(reserve);

    await editRecord(reserve, schedule, { times: ['09:00'] });

    expect(listDueTimes(reserve)).toEqual(['01-04 09:00']);
  });

  test('to move a time that was already fed starts tomorrow, also after a second edit', async () => {
    const { schedule } = await addFedElephant(reserve);
    await reserve.openAt(START_DATE, '07:05');
    await markDone(reserve, toOccurrenceKey(schedule));

    await editRecord(reserve, schedule, { times: ['09:00'] });
    await editRecord(reserve, schedule, { times: ['09:00'], qty: '5' });
    await reserve.openAt(TUESDAY, '06:00');

    expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-05 09:00']);
  });

  test('to move a fed time does not mistake an omitted time for the new one', async () => {
    await reserve.openAt(START_DATE, '10:00');
    const { schedule } = await addFedElephant(
      reserve,
      { times: ['07:00', '12:00'] },
      { answers: { passedTimes: 'next' } },
    );
    await markDone(reserve, toOccurrenceKey(schedule, '12:00'));

    await editRecord(reserve, schedule, { times: ['07:00', '18:00'] });

    expect(listDueTimes(reserve)).toEqual(['01-04 12:00']);
  });

  test('to move a time that was fed early takes effect today after an undo', async () => {
    const { schedule } = await addFedElephant(reserve);
    await markDone(reserve, toOccurrenceKey(schedule));
    await editRecord(reserve, schedule, { times: ['09:00'] });

    await undoEntry(reserve, toOccurrenceKey(schedule));

    expect(listDueTimes(reserve)).toEqual(['01-04 09:00']);
  });

  test('to add a later time starts it today', async () => {
    const { schedule } = await addFedElephant(reserve);
    await markDone(reserve, toOccurrenceKey(schedule));

    await editRecord(reserve, schedule, { times: ['07:00', '09:00'] });

    expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-04 09:00']);
  });
});

describe('pausing', () => {
  test.each([
    ['schedule', { active: false }],
    ['elephant', { lifeStatus: 'relocated' }],
    ['elephant', { lifeStatus: 'deceased' }],
  ])(
    'the %s with %j keeps what was due and never fills in the paused days',
    async (recordName, pause) => {
      const records = await addFedElephant(reserve, {
        times: ['07:00', '19:00'],
      });
      await reserve.openAt(START_DATE, '12:00');

      await editRecord(reserve, records[recordName], pause);
      await reserve.openAt('2027-01-08', '12:00');
      await editRecord(reserve, records[recordName], {});

      expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-08 19:00']);
    },
  );

  test('by life status leaves the schedule flagged active', async () => {
    const { elephant, schedule } = await addFedElephant(reserve);

    await editRecord(reserve, elephant, { lifeStatus: 'relocated' });

    expect(
      (await reserve.runQuery(findFeedingSchedule, schedule.id)).active,
    ).toBe(true);
  });

  test('a schedule outlasts the return of its elephant', async () => {
    const { elephant } = await addFedElephant(reserve, { active: false });

    await editRecord(reserve, elephant, { lifeStatus: 'relocated' });
    await editRecord(reserve, elephant, { lifeStatus: 'active' });

    expect(listDueTimes(reserve)).toEqual([]);
  });

  test('before the first alert pass of a day still records the days before it', async () => {
    const { schedule } = await addFedElephant(reserve);
    reserve.clock.advance(2 * DAY_MS);

    await editRecord(reserve, schedule, { active: false });

    expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-05 07:00']);
  });
});
