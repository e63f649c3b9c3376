import { deleteItem } from '../../src/services/inventory/commands';
import { addFedElephant } from '../support/care';
import { getStock } from '../support/queries';
import {
  addFence,
  addInspection,
  addItem,
  addShift,
  addStaff,
  addTask,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';
import { buildWorkbook } from './buildWorkbook';
import { importFile, UPDATE } from './importFile';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

describe('staff', () => {
  const DEACTIVATION = ['Name,Active', 'Kilo 1,no'];

  test('every field is read', async () => {
    const workbook = buildWorkbook({
      Team: [
        ['First name', 'Surname', 'Position', 'Radio', 'Active'],
        ['Kilo', 'One', 'Field ranger', 'K1', false],
        ['Mike', 'Two', 'MANAGER', 'M2', true],
      ],
    });

    const { records } = await importFile(reserve, workbook);

    expect(records).toMatchObject([
      { name: 'Kilo One', role: 'ranger', callSign: 'K1', active: false },
      { name: 'Mike Two', role: 'manager', callSign: 'M2', active: true },
    ]);
  });

  test('call signs distinguish two people of one name', async () => {
    await addStaff(reserve, { name: 'Kilo', callSign: 'K2' });

    expect(
      await importFile(
        reserve,
        ['Name,Call sign', 'Kilo,K1', 'Kilo,K2'],
        UPDATE,
      ),
    ).toMatchObject({ newCount: 1, unchangedCount: 1 });
  });

  test('a row with only a call sign matches its person', async () => {
    await addStaff(reserve);

    const { records } = await importFile(
      reserve,
      ['Call sign,Role', 'K1,manager'],
      UPDATE,
    );

    expect(records).toMatchObject([{ name: 'Kilo 1', role: 'manager' }]);
  });

  test('deactivating someone with an open task is refused', async () => {
    const { id } = await addStaff(reserve);
    await addTask(reserve, { assigneeId: id });

    expect(await importFile(reserve, DEACTIVATION, UPDATE)).toMatchObject({
      records: [{ active: true }],
      refusals: [{ subject: 'Active', message: 'Reassign open tasks first' }],
    });
  });

  test('deactivating someone removes their future shifts', async () => {
    const { id } = await addStaff(reserve);
    await addShift(reserve, { staffId: id });

    await importFile(reserve, DEACTIVATION, UPDATE);

    expect(reserve.selectRows('SELECT id FROM shift')).toEqual([]);
  });
});

describe('stock', () => {
  test('opening stock is a movement', async () => {
    await importFile(reserve, ['Item,Unit,Qty', 'Hay,kg,40']);

    expect(
      reserve.selectRows('SELECT delta, origin FROM stockMovement'),
    ).toEqual([{ delta: 40_000, origin: 'opening' }]);
  });

  test('an updated quantity equals the sum of the movements', async () => {
    const hay = await addItem(reserve);

    await importFile(reserve, ['Item,Qty', 'Hay,62.5'], UPDATE);

    expect(await getStock(reserve, hay)).toBe(62.5);
  });

  test('a blank quantity leaves the stock', async () => {
    await addItem(reserve);

    const { records } = await importFile(
      reserve,
      ['Item,Qty,Reorder level', 'Hay,,20'],
      UPDATE,
    );

    expect(records).toMatchObject([{ qty: 100_000, reorderLevel: 20_000 }]);
  });

  test('a missing category is supplies, with a notice', async () => {
    expect(
      await importFile(reserve, ['Item,Unit,Qty', 'Wire,m,5']),
    ).toMatchObject({
      records: [{ category: 'supplies' }],
      notices: ['Category is blank in 1 row, and becomes Supplies.'],
    });
  });

  test('batches with different expiry dates are separate items', async () => {
    const { newCount } = await importFile(reserve, [
      'Item,Unit,Expiry',
      'Saline,l,2028-01-31',
      'Saline,l,2029-01-31',
    ]);

    expect(newCount).toBe(2);
  });

  test.each([
    ['Unit', 'bales'],
    ['Category', 'medical'],
  ])('the %s of an item in use is locked', async (subject, cell) => {
    await addFedElephant(reserve);

    expect(
      await importFile(reserve, [`Item,${subject}`, `Hay,${cell}`], UPDATE),
    ).toMatchObject({
      records: [{ unit: 'kg', category: 'food' }],
      refusals: [{ subject }],
    });
  });

  test('an exported item that was deleted since is refused', async () => {
    const { id } = await addItem(reserve);
    await reserve.saveConfirmed(deleteItem, { id });

    const { refusals } = await importFile(reserve, [
      'id,name,unit,reorderLevel,deleted',
      `${id},Hay,kg,0,no`,
    ]);

    expect(refusals[0].message).toContain('This record has been deleted');
  });
});

describe('fences', () => {
  test('a new section is ok and never inspected', async () => {
    const { records } = await importFile(reserve, [
      'Section,Length',
      'North,2.5',
    ]);

    expect(records).toMatchObject([
      { lengthKm: 2.5, currentStatus: 'ok', lastInspectedAt: null },
    ]);
  });

  test('an update keeps the result of the last inspection', async () => {
    const { id } = await addFence(reserve);
    await addInspection(reserve, { fenceId: id, status: 'breached' });

    const { records } = await importFile(
      reserve,
      ['Section,Length', 'North Ridge,3'],
      UPDATE,
    );

    expect(records).toMatchObject([{ lengthKm: 3, currentStatus: 'breached' }]);
  });
});
