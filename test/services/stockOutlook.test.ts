import { saveStockCount } from '../../src/services/inventory/commands';
import {
  listExpiringItems,
  listStockOutlook,
} from '../../src/services/inventory/queries';
import { addFedElephant, markDone, toOccurrenceKey } from '../support/care';
import { listColumn } from '../support/queries';
import {
  addAdjustment,
  addCourse,
  addElephant,
  addItem,
  addMedicine,
  editRecord,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

async function getOutlook(item, horizonDays = 30) {
  const outlooks = await reserve.runQuery(listStockOutlook, horizonDays);
  return outlooks.find(({ id }) => id === item.id);
}

describe('from schedules', () => {
  test('100 kg at 4 kg twice a day last 12 whole days', async () => {
    const { hay } = await addFedElephant(reserve, {
      times: ['07:00', '19:00'],
    });

    expect(await getOutlook(hay)).toMatchObject({
      basis: 'schedules',
      dailyQty: 8000,
      daysLeft: 12,
    });
  });

  test.each(['1', '9', '17', '29', '100'])(
    'one weekly feeding of the whole %s kg lasts 7 days',
    async (qty) => {
      const item = await addItem(reserve, { qty });
      await addFedElephant(reserve, { itemId: item.id, qty, days: [0] });

      expect((await getOutlook(item)).daysLeft).toBe(7);
    },
  );

  test.each([
    ['schedule', { active: false }],
    ['elephant', { lifeStatus: 'relocated' }],
  ])('the %s with %j adds no demand', async (recordName, changes) => {
    const records = await addFedElephant(reserve);

    await editRecord(reserve, records[recordName], changes);

    expect(await getOutlook(records.hay)).toMatchObject({
      daysLeft: null,
      orderQty: 0,
    });
  });

  test.each([
    [14, 0],
    [30, 31_000],
  ])(
    'an order for %d days at 4 kg that keeps 10.5 of 100 kg is %d thousandths',
    async (horizonDays, expectedQty) => {
      const { hay } = await addFedElephant(reserve);
      await editRecord(reserve, hay, { reorderLevel: '10.5' });

      expect((await getOutlook(hay, horizonDays)).orderQty).toBe(expectedQty);
    },
  );
});

describe('from recent use', () => {
  test('the rate covers 30 days, without losses and stock counts', async () => {
    const item = await addItem(reserve, { qty: '500' });
    await addAdjustment(reserve, { itemId: item.id, qty: '200' });
    await reserve.openAt('2027-02-06', '06:00');
    await addAdjustment(reserve, { itemId: item.id, qty: '60' });
    await addAdjustment(reserve, {
      itemId: item.id,
      qty: '90',
      reason: 'loss',
    });
    await reserve.saveCommand(saveStockCount, { counts: { [item.id]: '100' } });

    expect(await getOutlook(item)).toMatchObject({
      basis: 'recentUse',
      dailyQty: 2000,
      daysLeft: 50,
    });
  });

  test('use on the first day is averaged over a week', async () => {
    const item = await addItem(reserve);
    await addAdjustment(reserve, { itemId: item.id, qty: '14' });

    expect((await getOutlook(item)).dailyQty).toBe(2000);
  });
});

describe('from a course of six doses of 2 ml', () => {
  async function startCourse(stockQty) {
    const medicine = await addMedicine(reserve, { qty: stockQty });
    const course = await addCourse(reserve, {
      elephantId: (await addElephant(reserve)).id,
      itemId: medicine.id,
    });
    return { medicine, course };
  }

  test('the order covers the course and no more', async () => {
    const { medicine } = await startCourse('5');

    expect(await getOutlook(medicine)).toMatchObject({
      daysLeft: 1,
      orderQty: 7000,
    });
  });

  test('a dose that was given is not needed again', async () => {
    const { medicine, course } = await startCourse('12');

    await markDone(reserve, toOccurrenceKey(course));

    expect(await getOutlook(medicine)).toMatchObject({
      daysLeft: null,
      orderQty: 0,
    });
  });
});

test('items that run out soonest come first', async () => {
  await addItem(reserve, { name: 'Bran' });
  await addFedElephant(reserve);
  await addAdjustment(reserve, {
    itemId: (await addItem(reserve, { name: 'Salt' })).id,
    qty: '99',
  });

  const outlooks = await reserve.runQuery(listStockOutlook, 7);

  expect(outlooks.map(({ item }) => item.name)).toEqual([
    'Salt',
    'Hay',
    'Bran',
  ]);
});

test('the expiry list is soonest first and includes expired stock', async () => {
  for (const expiry of ['2028-01-01', null, '2026-12-01', '2027-02-01']) {
    await addMedicine(reserve, { expiry });
  }

  expect(await listColumn(reserve, 'expiry', listExpiringItems)).toEqual([
    '2026-12-01',
    '2027-02-01',
    '2028-01-01',
  ]);
});
