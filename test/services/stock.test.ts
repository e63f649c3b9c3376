import { saveStockCount } from '../../src/services/inventory/commands';
import {
  findItem,
  listItems,
  listStockMovements,
} from '../../src/services/inventory/queries';
import { getStock, listColumn } from '../support/queries';
import {
  addAdjustment,
  addElephant,
  addItem,
  addRanger,
  addSchedule,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let hay;

beforeEach(async () => {
  reserve = await TestReserve.create();
  hay = await addItem(reserve, { qty: '10' });
});

function deductHay(qty, options) {
  return addAdjustment(reserve, { itemId: hay.id, qty }, options);
}

function listMovements() {
  return reserve.listRows(listStockMovements, hay.id);
}

/** Saves an item form that was opened while the stock was 10 kg. */
function editHay(changes) {
  return editRecord(reserve, hay, { initialQty: 10_000, ...changes });
}

describe('the item form', () => {
  test('writes opening stock as a movement', async () => {
    expect(await listMovements()).toMatchObject([
      { delta: 10_000, balance: 10_000, reason: 'restock' },
    ]);
  });

  test('saved twice adds the opening stock once', async () => {
    await editRecord(reserve, hay, {});

    expect(await getStock(reserve, hay)).toBe(10);
  });

  test('needs a name, a unit and a reorder level of 0 or more', async () => {
    await expectFieldErrors(
      addItem(reserve, { name: '', unit: '', reorderLevel: '-1' }),
      {
        name: 'Name is required',
        unit: 'Unit is required',
        reorderLevel: 'Must be 0 or more',
      },
    );
  });

  test('does not write back an unchanged quantity', async () => {
    await deductHay('4');

    await editHay({ name: 'Lucerne' });

    expect(await getStock(reserve, hay)).toBe(6);
  });

  test('sets a changed quantity through an adjustment', async () => {
    await deductHay('4');

    await editHay({ qty: '15' });

    expect((await listMovements())[0]).toMatchObject({
      delta: 9000,
      balance: 15_000,
      reason: 'adjustment',
    });
  });

  test('changes the unit and category of an unused item', async () => {
    const changes = { unit: 'bales', category: 'supplies' };

    await editHay(changes);

    expect(await reserve.runQuery(findItem, hay.id)).toMatchObject(changes);
  });

  test('locks the unit after a movement', async () => {
    await deductHay('1');

    await expectFieldErrors(editHay({ unit: 'bales' }), {
      unit: 'The unit cannot change once the item has been used',
    });
  });

  test.each([
    ['unit', 'bales'],
    ['category', 'supplies'],
  ])('locks the %s while a schedule uses the item', async (field, value) => {
    const { id } = await addElephant(reserve);
    await addSchedule(reserve, { elephantIds: [id], itemId: hay.id });

    await expectFieldErrors(editHay({ [field]: value }), {
      [field]: expect.stringContaining('cannot change'),
    });
  });
});

describe('an adjustment', () => {
  test('records its reason, author and running balance', async () => {
    await addAdjustment(
      reserve,
      { itemId: hay.id, qty: '3', reason: 'loss', note: 'Mould' },
      { actor: await addRanger(reserve) },
    );

    expect((await listMovements())[0]).toMatchObject({
      delta: -3000,
      balance: 7000,
      reason: 'loss',
      note: 'Mould',
      byName: 'Kilo 1',
    });
  });

  test('is exact to three decimals', async () => {
    for (const qty of ['0.1', '0.2', '1.005', '8.695']) {
      await deductHay(qty);
    }

    expect(await getStock(reserve, hay)).toBe(0);
  });

  test('by a ranger cannot add stock', async () => {
    await expectForbidden(
      addAdjustment(
        reserve,
        { itemId: hay.id, qty: '1', direction: 'add' },
        { actor: await addRanger(reserve) },
      ),
    );
  });

  test('cannot add stock as a loss', async () => {
    await expectFieldErrors(
      addAdjustment(reserve, {
        itemId: hay.id,
        qty: '1',
        direction: 'add',
        reason: 'loss',
      }),
      { reason: 'Choose a reason' },
    );
  });
});

describe('a deduction beyond the stock', () => {
  test('asks first and changes nothing', async () => {
    const { question } = await getRefusal(deductHay('10.001'));

    expect(question.message).toContain('Hay: 10.001 kg needed, 10 kg in stock');
    expect(await getStock(reserve, hay)).toBe(10);
  });

  test('clamps to 0 with the full deduction and a linked shortfall', async () => {
    await deductHay('14', { answers: { shortage: 'confirm' } });

    const [deduction, shortfall] = await listMovements();
    expect(await getStock(reserve, hay)).toBe(0);
    expect(deduction.delta).toBe(-14_000);
    expect(shortfall).toMatchObject({
      delta: 4000,
      reason: 'adjustment',
      refId: deduction.id,
    });
  });
});

describe('a stock count', () => {
  function saveCounts(counts) {
    return reserve.saveCommand(saveStockCount, { counts });
  }

  test('writes the difference as an adjustment', async () => {
    await saveCounts({ [hay.id]: '7.5' });

    expect((await listMovements())[0]).toMatchObject({
      delta: -2500,
      reason: 'adjustment',
    });
  });

  test('takes 0 as empty and blank as not counted', async () => {
    const milk = await addItem(reserve, { name: 'Milk' });

    await saveCounts({ [hay.id]: '0', [milk.id]: '' });

    expect([
      await getStock(reserve, hay),
      await getStock(reserve, milk),
    ]).toEqual([0, 100]);
  });

  test('saved twice adjusts once', async () => {
    const counts = { [hay.id]: '12' };

    expect(await Promise.all([saveCounts(counts), saveCounts(counts)])).toEqual(
      [1, 0],
    );
  });

  test('with one invalid count saves none', async () => {
    const milk = await addItem(reserve, { name: 'Milk' });

    await expectFieldErrors(saveCounts({ [hay.id]: '3', [milk.id]: '-1' }), {
      [`counts.${milk.id}`]: 'Must be 0 or more',
    });
    expect(await getStock(reserve, hay)).toBe(10);
  });

  test('needs at least one count', async () => {
    await expectFieldErrors(saveCounts({ [hay.id]: '' }), {
      root: 'Enter a count for at least one item.',
    });
  });
});

test('the low-stock list includes an item exactly at its reorder level', async () => {
  await addItem(reserve, { name: 'Milk', qty: '5', reorderLevel: '5' });
  await addItem(reserve, { name: 'Salt', qty: '5.001', reorderLevel: '5' });

  expect(await listColumn(reserve, 'name', listItems, { isLow: true })).toEqual(
    ['Milk'],
  );
});
