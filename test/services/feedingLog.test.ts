import { getOccurrenceStatus } from '../../src/rules/occurrences';
import { listDailyIntake } from '../../src/services/care/queries';
import { MINUTE_MS, toInstant } from '../../src/utils/dates';
import {
  addFedElephant,
  getOccurrence,
  markDone,
  markSkipped,
  toOccurrenceKey,
  undoEntry,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listAlerts } from '../support/queries';
import { addAdjustment, addRanger, editRecord } from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let elephant;
let hay;
let schedule;
let feeding;
let ranger;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ elephant, hay, schedule } = await addFedElephant(reserve, {
    times: ['07:00', '10:00'],
  }));
  feeding = toOccurrenceKey(schedule);
  ranger = await addRanger(reserve);
  await reserve.openAt(START_DATE, '07:05');
});

describe('marking a feeding done', () => {
  test('logs who fed how much and when', async () => {
    await markDone(reserve, feeding, {}, { actor: ranger });

    expect(await getOccurrence(reserve, feeding)).toMatchObject({
      byName: 'Kilo 1',
      qty: 4000,
      unit: 'kg',
      doneAt: toInstant(START_DATE, '07:05'),
    });
  });

  test('with a double tap deducts once', async () => {
    await Promise.all([markDone(reserve, feeding), markDone(reserve, feeding)]);

    expect(await getStock(reserve, hay)).toBe(96);
  });

  test('and then noting the dung keeps the intake and the stock', async () => {
    await markDone(reserve, feeding, { eatenPercent: 25 });
    await markDone(reserve, feeding, { dung: 'loose' });

    expect(await getOccurrence(reserve, feeding)).toMatchObject({
      eatenPercent: 25,
      dung: 'loose',
    });
    expect(await getStock(reserve, hay)).toBe(96);
  });

  test.each([
    [START_DATE, 'Cannot be in the future'],
    ['2027-01-02', 'That is more than a day before it was due'],
  ])('at noon on %s is refused', async (date, message) => {
    await expectFieldErrors(
      markDone(reserve, feeding, { doneAt: toInstant(date, '12:00') }),
      { doneAt: message },
    );
  });
});

test('the intake chart averages the shares eaten in a day', async () => {
  await markDone(reserve, feeding, { eatenPercent: 0 });
  await markDone(reserve, toOccurrenceKey(schedule, '10:00'));

  expect(await reserve.runQuery(listDailyIntake, elephant.id)).toEqual([
    { date: START_DATE, eatenPercent: 50 },
  ]);
});

describe('skipping', () => {
  test('deducts nothing', async () => {
    await markSkipped(reserve, feeding);

    expect(await getStock(reserve, hay)).toBe(100);
  });

  test('prevents the overdue alert', async () => {
    await markSkipped(reserve, feeding);
    await reserve.openAt(START_DATE, '09:00');

    expect(await listAlerts(reserve, 'overdue_feeding')).toEqual([]);
  });

  test('does not overwrite a feeding that is done', async () => {
    await markDone(reserve, feeding);
    await markSkipped(reserve, feeding);

    expect((await getOccurrence(reserve, feeding)).skipped).toBe(false);
  });
});

describe('undo', () => {
  test.each([
    ['done', markDone],
    ['skipped', markSkipped],
  ])('makes a %s feeding due again', async (_, logEntry) => {
    await logEntry(reserve, feeding);

    await undoEntry(reserve, feeding);

    expect(
      getOccurrenceStatus(
        await getOccurrence(reserve, feeding),
        reserve.clock.now,
      ),
    ).toBe('due');
  });

  test('with a double tap refunds once', async () => {
    await markDone(reserve, feeding);

    await Promise.all([
      undoEntry(reserve, feeding),
      undoEntry(reserve, feeding),
    ]);

    expect(await getStock(reserve, hay)).toBe(100);
  });

  test('after a shortage refunds only what left the stock, each time', async () => {
    await addAdjustment(reserve, { itemId: hay.id, qty: '99' });

    for (let cycle = 0; cycle < 2; cycle += 1) {
      await markDone(
        reserve,
        feeding,
        {},
        { answers: { shortage: 'confirm' } },
      );
      await undoEntry(reserve, feeding);

      expect(await getStock(reserve, hay)).toBe(1);
    }
  });

  test('refunds the logged quantity after the schedule has changed', async () => {
    await markDone(reserve, feeding);
    await editRecord(reserve, schedule, { qty: '30' });

    await undoEntry(reserve, feeding);

    expect(await getStock(reserve, hay)).toBe(100);
  });
});

describe('an entry by a ranger', () => {
  beforeEach(() => markDone(reserve, feeding, {}, { actor: ranger }));

  test('can be undone by that ranger for 10 minutes', async () => {
    reserve.clock.advance(10 * MINUTE_MS);

    await undoEntry(reserve, feeding, { actor: ranger });

    expect(await getStock(reserve, hay)).toBe(100);
  });

  test('cannot be undone by that ranger later', async () => {
    reserve.clock.advance(10 * MINUTE_MS + 1);

    await expectForbidden(undoEntry(reserve, feeding, { actor: ranger }));
  });

  test('cannot be undone by another ranger', async () => {
    await expectForbidden(
      undoEntry(reserve, feeding, { actor: await addRanger(reserve) }),
    );
  });

  test('cannot be amended by another ranger', async () => {
    await expectForbidden(
      markDone(
        reserve,
        feeding,
        { eatenPercent: 0 },
        { actor: await addRanger(reserve) },
      ),
    );
  });

  test('can be undone by a manager days later', async () => {
    await reserve.openAt('2027-01-09', '12:00');

    await undoEntry(reserve, feeding);

    expect(await getStock(reserve, hay)).toBe(100);
  });
});
