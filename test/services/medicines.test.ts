import { listStockMovements } from '../../src/services/inventory/queries';
import { deleteMedicalRecord } from '../../src/services/medical/commands';
import { listMedicalRecords } from '../../src/services/medical/queries';
import { getReport } from '../../src/services/reports/queries';
import { toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listColumn } from '../support/queries';
import {
  addElephant,
  addItem,
  addMedicalRecord,
  addMedicine,
  addRestock,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

const LAST_WEEK = '2026-12-28T09:00:00.000Z';

let reserve;
let elephant;
let medicine;

beforeEach(async () => {
  reserve = await TestReserve.create();
  elephant = await addElephant(reserve);
  medicine = await addMedicine(reserve, { qty: '20' });
});

function toMedicines(...quantities) {
  return quantities.map((qty) => ({ itemId: medicine.id, qty }));
}

function giveMedicine(qty, overrides, answers) {
  return addMedicalRecord(
    reserve,
    { elephantId: elephant.id, medicines: toMedicines(qty), ...overrides },
    { answers },
  );
}

test('a medicine on a record is deducted from stock', async () => {
  await giveMedicine('2,5');

  expect(await getStock(reserve, medicine)).toBe(17.5);
});

test('only an item of the medical category can be given', async () => {
  const hay = await addItem(reserve);

  await expectFieldErrors(
    giveMedicine('1', { medicines: [{ itemId: hay.id, qty: '1' }] }),
    { 'medicines.0.itemId': 'Choose an item from the Medical category' },
  );
});

test('a quantity of 0 is refused', async () => {
  await expectFieldErrors(giveMedicine('0'), {
    'medicines.0.qty': 'Must be greater than 0',
  });
});

test('two lines of one medicine add up to a shortage', async () => {
  const { question } = await getRefusal(
    giveMedicine('1', { medicines: toMedicines('15', '10') }),
  );

  expect(question.message).toContain('25 ml needed, 20 ml in stock');
});

test('an unconfirmed shortage saves no record', async () => {
  await getRefusal(giveMedicine('25'));

  expect(await reserve.listRows(listMedicalRecords, elephant.id)).toEqual([]);
});

describe('a medicine that expired yesterday', () => {
  beforeEach(async () => {
    medicine = await addMedicine(reserve, { expiry: '2027-01-03' });
  });

  test('warns with its date', async () => {
    const { question } = await getRefusal(giveMedicine('1'));

    expect(question.message).toContain('Oxytetracycline expired on 3 Jan 2027');
  });

  test('saves after the warning', async () => {
    await giveMedicine('1', {}, { expired: 'confirm' });

    expect(await getStock(reserve, medicine)).toBe(99);
  });

  test('does not warn if it was given on its expiry date', async () => {
    await giveMedicine('1', { date: toInstant('2027-01-03', '23:30') });

    expect(await getStock(reserve, medicine)).toBe(99);
  });
});

describe('editing a record', () => {
  test.each([
    [['8'], 12],
    [['2'], 18],
    [[], 20],
  ])(
    'from 5 ml to %j leaves %d of 20 ml',
    async (quantities, expectedStock) => {
      const record = await giveMedicine('5');

      await editRecord(reserve, record, {
        medicines: toMedicines(...quantities),
      });

      expect(await getStock(reserve, medicine)).toBe(expectedStock);
    },
  );

  test('to add a second medicine leaves the register of the first', async () => {
    const record = await giveMedicine('5');
    const other = await addMedicine(reserve, { name: 'Meloxicam' });

    await editRecord(reserve, record, {
      medicines: [...record.medicines, { itemId: other.id, qty: '1' }],
    });

    expect(
      await listColumn(reserve, 'delta', listStockMovements, medicine.id),
    ).toEqual([-5000, 20_000]);
  });

  test('to another date moves its consumption there', async () => {
    await editRecord(reserve, await giveMedicine('5'), { date: LAST_WEEK });

    const getConsumption = async (date) =>
      (await reserve.runQuery(getReport, { from: date, to: date })).consumption;
    expect(await getConsumption(START_DATE)).toEqual([]);
    expect(await getConsumption('2026-12-28')).toMatchObject([
      { usedQty: 5000 },
    ]);
  });
});

describe('after 25 ml were given from 20 and 50 were restocked', () => {
  let record;

  beforeEach(async () => {
    record = await giveMedicine('25', {}, { shortage: 'confirm' });
    await addRestock(reserve, medicine.id, '50');
  });

  test('correcting the date leaves the stock', async () => {
    await editRecord(reserve, record, { date: LAST_WEEK });

    expect(await getStock(reserve, medicine)).toBe(50);
  });

  test.each([
    ['26', 49],
    ['22', 50],
    ['15', 55],
  ])(
    'correcting the quantity to %s ml leaves %d',
    async (qty, expectedStock) => {
      await editRecord(reserve, record, { medicines: toMedicines(qty) });

      expect(await getStock(reserve, medicine)).toBe(expectedStock);
    },
  );

  test.each([
    ['refund', 70],
    ['keepStock', 50],
  ])(
    'deleting the corrected record with %s leaves %d',
    async (answer, expectedStock) => {
      await editRecord(reserve, record, { date: LAST_WEEK });

      await reserve.saveCommand(deleteMedicalRecord, record, {
        answers: { delete: answer },
      });

      expect(await getStock(reserve, medicine)).toBe(expectedStock);
    },
  );
});
