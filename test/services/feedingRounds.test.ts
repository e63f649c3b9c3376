import { completeRound, undoRound } from '../../src/services/care/logCommands';
import {
  getRoundOverview,
  listRoundOccurrences,
  listRounds,
} from '../../src/services/care/queries';
import { saveStockCount } from '../../src/services/inventory/commands';
import { listStockMovements } from '../../src/services/inventory/queries';
import { toInstant } from '../../src/utils/dates';
import {
  getOccurrence,
  markDone,
  markSkipped,
  toOccurrenceKey,
} from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listColumn } from '../support/queries';
import {
  addElephant,
  addItem,
  addRanger,
  addSchedule,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';

const ROUND = { kind: 'feeding', dueDate: START_DATE, dueTime: '07:00' };

let reserve;
let hay;
let milk;
let feedings;

async function addCalf(name, item, qty) {
  const { id } = await addElephant(reserve, { name });
  return toOccurrenceKey(
    await addSchedule(reserve, { elephantIds: [id], itemId: item.id, qty }),
  );
}

async function getStocks() {
  return {
    hay: await getStock(reserve, hay),
    milk: await getStock(reserve, milk),
  };
}

beforeEach(async () => {
  reserve = await TestReserve.create();
  hay = await addItem(reserve);
  milk = await addItem(reserve, { name: 'Milk', unit: 'l' });
  feedings = [
    await addCalf('Calf 10', milk, '2'),
    await addCalf('Calf 2', milk, '2.5'),
    await addCalf('Calf 1', hay, '4'),
  ];
});

test('a round lists its elephants in natural order', async () => {
  expect(
    await listColumn(
      reserve,
      'elephantName',
      listRoundOccurrences,
      'feeding',
      ROUND,
    ),
  ).toEqual(['Calf 1', 'Calf 2', 'Calf 10']);
});

test('a round totals what to prepare by item', async () => {
  const { totals } = await reserve.runQuery(getRoundOverview, 'feeding', ROUND);

  expect(totals).toMatchObject([
    { itemName: 'Hay', pendingQty: 4000 },
    { itemName: 'Milk', pendingQty: 4500 },
  ]);
});

describe('marking all fed', () => {
  test('with a double tap deducts once', async () => {
    await Promise.all([
      reserve.saveCommand(completeRound, ROUND),
      reserve.saveCommand(completeRound, ROUND),
    ]);

    expect(await getStocks()).toEqual({ hay: 96, milk: 95.5 });
  });

  test('keeps the exceptions entered before', async () => {
    await markSkipped(reserve, feedings[0]);
    await markDone(reserve, feedings[1], { eatenPercent: 50 });

    await reserve.saveCommand(completeRound, ROUND);

    expect(
      await reserve.listRows(listRoundOccurrences, 'feeding', ROUND),
    ).toMatchObject([
      { eatenPercent: 100 },
      { eatenPercent: 50 },
      { skipped: true },
    ]);
  });

  test('asks one question for every shortage', async () => {
    await reserve.saveCommand(saveStockCount, {
      counts: { [hay.id]: '1', [milk.id]: '3' },
    });

    const { key, question } = await reserve.runCommand(completeRound, ROUND);
    await reserve.saveCommand(completeRound, ROUND, {
      answers: { [key]: 'confirm' },
    });

    expect(question.message).toContain('Hay: 4 kg needed, 1 kg in stock');
    expect(question.message).toContain('Milk: 4.5 l needed, 3 l in stock');
    expect(await getStocks()).toEqual({ hay: 0, milk: 0 });
  });

  test('deducts nothing if the log cannot be written', async () => {
    reserve.device.databases.getFailure = (text) =>
      /UPDATE feedingLog/.test(text) ? new Error('disk I/O error') : undefined;

    const { status } = await reserve.runCommand(completeRound, ROUND);

    expect(status).toBe('failed');
    expect(await getStocks()).toEqual({ hay: 100, milk: 100 });
  });

  test('days later records the true time', async () => {
    const doneAt = toInstant(START_DATE, '07:10');
    await reserve.openAt('2027-01-06', '12:00');

    await reserve.saveCommand(completeRound, { ...ROUND, doneAt });

    expect((await getOccurrence(reserve, feedings[0])).doneAt).toBe(doneAt);
    expect(
      (await listColumn(reserve, 'at', listStockMovements, hay.id))[0],
    ).toBe(doneAt);
  });

  test('takes as many statements as one feeding', async () => {
    const { statements } = reserve.device.databases;
    statements.length = 0;
    await markDone(reserve, feedings[0]);
    const singleFeedingCount = statements.splice(0).length;

    await reserve.saveCommand(completeRound, ROUND);

    expect(statements).toHaveLength(singleFeedingCount);
  });
});

describe('undoing a round', () => {
  test('restores stock that had run short', async () => {
    await reserve.saveCommand(saveStockCount, { counts: { [milk.id]: '3' } });
    await reserve.saveConfirmed(completeRound, ROUND);

    await reserve.saveConfirmed(undoRound, ROUND);

    expect(await getStocks()).toEqual({ hay: 100, milk: 3 });
  });

  test('as a ranger leaves the entries of others', async () => {
    const actor = await addRanger(reserve);
    await markDone(reserve, feedings[2]);
    await reserve.saveCommand(completeRound, ROUND, { actor });

    await reserve.saveConfirmed(undoRound, ROUND, { actor });

    expect(await getStocks()).toEqual({ hay: 96, milk: 100 });
  });
});

describe('after midnight', () => {
  async function listRoundDates() {
    await reserve.openAt('2027-01-05', '00:30');
    const rounds = await reserve.runQuery(listRounds, 'feeding', '2027-01-05');
    return rounds.map(({ dueDate }) => dueDate);
  }

  test('an unfinished round stays in the list', async () => {
    expect(await listRoundDates()).toEqual([START_DATE, '2027-01-05']);
  });

  test('a finished round leaves the list', async () => {
    await reserve.saveCommand(completeRound, ROUND);

    expect(await listRoundDates()).toEqual(['2027-01-05']);
  });
});
