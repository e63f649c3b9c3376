import { listAlertGroups } from '../../src/services/alerts/queries';
import { saveStockCount } from '../../src/services/inventory/commands';
import { START_DATE } from '../support/createTestDevice';
import { listAlerts, listColumn } from '../support/queries';
import { addItem, addMedicine, editRecord } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

describe('low stock at a reorder level of 5', () => {
  test.each([
    [['5.001'], 0],
    [['5'], 1],
    [['4', '2', '0'], 1],
    [['2', '5', '1'], 1],
    [['2', '50', '3'], 2],
  ])('the levels %j raise %d alerts', async (levels, expectedCount) => {
    const { id } = await addItem(reserve, { reorderLevel: '5' });

    for (const level of levels) {
      await reserve.saveCommand(saveStockCount, { counts: { [id]: level } });
    }

    expect(await listAlerts(reserve, 'low_stock')).toHaveLength(expectedCount);
  });

  test('an item that starts low alerts once, also after a rename', async () => {
    const item = await addItem(reserve, { qty: '2', reorderLevel: '5' });

    await editRecord(reserve, item, { name: 'Lucerne' });

    expect(await listAlerts(reserve, 'low_stock')).toMatchObject([
      { refId: item.id },
    ]);
  });

  test('raising the reorder level to the stock alerts', async () => {
    await editRecord(reserve, await addItem(reserve, { qty: '5' }), {
      reorderLevel: '5',
    });

    expect(await listAlerts(reserve, 'low_stock')).toHaveLength(1);
  });

  test('lowering the stock and the reorder level together does not alert', async () => {
    await editRecord(reserve, await addItem(reserve, { reorderLevel: '5' }), {
      qty: '3',
      reorderLevel: '1',
    });

    expect(await listAlerts(reserve, 'low_stock')).toEqual([]);
  });
});

describe('expiry', () => {
  test.each([
    ['2027-02-04', []],
    ['2027-02-03', ['Stock expires soon']],
    [START_DATE, ['Stock expires soon']],
    ['2027-01-03', ['Stock expired']],
    [null, []],
  ])('a date of %s raises %j', async (expiry, expectedMessages) => {
    await addMedicine(reserve, { expiry });

    expect(
      await listColumn(reserve, 'message', listAlertGroups, false),
    ).toEqual(expectedMessages);
  });

  test.each([
    [START_DATE, '23:59', 0],
    ['2027-01-05', '00:00', 1],
  ])(
    'the 30 days start at local midnight: %s %s has %d alerts',
    async (date, time, expectedCount) => {
      await addMedicine(reserve, { expiry: '2027-02-04' });

      await reserve.openAt(date, time);

      expect(await listAlerts(reserve, 'expiry')).toHaveLength(expectedCount);
    },
  );

  test('a date that comes nearer does not alert again', async () => {
    await addMedicine(reserve, { expiry: '2027-01-20' });

    await reserve.openAt('2027-01-19', '06:00');

    expect(await listAlerts(reserve, 'expiry')).toHaveLength(1);
  });

  test('a new date alerts anew', async () => {
    await editRecord(
      reserve,
      await addMedicine(reserve, { expiry: '2027-01-20' }),
      { expiry: '2027-01-30' },
    );

    expect(await listAlerts(reserve, 'expiry')).toHaveLength(2);
  });
});
