import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { formatSeekCode, SEEK_VALUES } from '../../src/rules/seek';
import { markElephantDeceased } from '../../src/services/elephants/commands';
import { createExport } from '../../src/services/export/createExport';
import { deleteFence } from '../../src/services/fences/commands';
import { deleteItem } from '../../src/services/inventory/commands';
import { deleteStaff } from '../../src/services/staff/commands';
import {
  HEALTH_STATUSES,
  LIFE_STATUSES,
  SEXES,
} from '../../src/types/elephants';
import { ITEM_CATEGORIES } from '../../src/types/inventory';
import { ROLES, VERIFIED_MANAGER } from '../../src/types/staff';
import { addDays } from '../../src/utils/dates';
import { normalizeIdTag } from '../../src/utils/text';
import {
  addElephant,
  addFence,
  addItem,
  addMedicalRecord,
  addStaff,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';
import { importFile, listRecords, UPDATE } from './importFile';

const PARAMETERS = { seed: 20270104, numRuns: 25 };

/** Text that a spreadsheet or the importer would otherwise interpret. */
const SPECIAL_TEXTS = [
  'NA',
  '-',
  '?',
  'Total',
  '007',
  '9.85E+14',
  '#REF!',
  '=1+1',
  "'=1",
  '@x',
  'a, "b"',
  'a;b\tc',
  'a,\n "b"',
  'Hay',
  'hay',
];

const text = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string(),
  fc.string({ unit: 'grapheme' }),
);
const requiredText = text.filter((value) => normalizeIdTag(value) !== '');
const seekCode = fc
  .record(
    Object.fromEntries(
      Object.entries(SEEK_VALUES).map(([name, values]) => [
        name,
        fc.constantFrom(...values),
      ]),
    ),
    { requiredKeys: [] },
  )
  .map(formatSeekCode);

function buildDecimal(minThousandths, maxThousandths) {
  return fc
    .integer({ min: minThousandths, max: maxThousandths })
    .map((value) => String(value / 1000));
}

function buildOptionalDate(firstDate, dayCount) {
  return fc.option(
    fc.nat(dayCount).map((offset) => addDays(firstDate, offset)),
  );
}

function buildDeletableList(addRecord, deleteCommand, fields) {
  return {
    rows: fc.array(
      fc.record({ name: requiredText, isDeleted: fc.boolean(), ...fields }),
      { minLength: 1 },
    ),
    async saveRows(reserve, rows) {
      for (const { isDeleted, ...values } of rows) {
        const { id } = await addRecord(reserve, values);
        if (isDeleted) {
          await reserve.saveConfirmed(deleteCommand, { id });
        }
      }
    },
  };
}

const ELEPHANTS = {
  rows: fc.uniqueArray(
    fc.record({
      name: requiredText,
      idTag: requiredText,
      sex: fc.constantFrom(...SEXES),
      birthDate: buildOptionalDate('1970-01-01', 18_000),
      herd: text,
      marks: text,
      notes: text,
      seekCode,
      lifeStatus: fc.constantFrom(...LIFE_STATUSES),
      statusAfter: fc.constantFrom(...HEALTH_STATUSES),
      deceasedOn: buildOptionalDate('2021-01-01', 2000),
      hasMother: fc.boolean(),
    }),
    { selector: ({ idTag }) => normalizeIdTag(idTag) },
  ),
  async saveRows(reserve, rows) {
    const mother = await addElephant(reserve, { birthYear: '1955' });
    for (const { hasMother, statusAfter, deceasedOn, ...values } of rows) {
      const { id } = await addElephant(reserve, {
        ...values,
        motherId: hasMother ? mother.id : null,
      });
      await addMedicalRecord(reserve, { elephantId: id, statusAfter });
      if (values.lifeStatus === 'deceased' && deceasedOn) {
        await reserve.saveConfirmed(markElephantDeceased, { id, deceasedOn });
      }
    }
  },
};

const STAFF = buildDeletableList(addStaff, deleteStaff, {
  role: fc.constantFrom(...ROLES),
  callSign: text,
  active: fc.boolean(),
});

const ITEMS = buildDeletableList(addItem, deleteItem, {
  category: fc.constantFrom(...ITEM_CATEGORIES),
  unit: requiredText,
  qty: buildDecimal(0, 2_000_000),
  reorderLevel: buildDecimal(0, 20_000),
  expiry: buildOptionalDate('2026-01-01', 2000),
});

const FENCES = buildDeletableList(addFence, deleteFence, {
  lengthKm: buildDecimal(1, 50_000),
  minVoltageKv: buildDecimal(0, 30_000),
  inspectionIntervalDays: fc.option(
    fc.integer({ min: 1, max: 365 }).map(String),
    { nil: '' },
  ),
  notes: text,
});

/** These derive from the time of creation or from other records. */
const HISTORY_FIELDS = [
  'createdAt',
  'lastContactAt',
  'inspectionDueAt',
  'lowStockEpisode',
];

function omitHistory(record) {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !HISTORY_FIELDS.includes(name)),
  );
}

describe.each([
  ['elephants', 'elephants.csv', ELEPHANTS],
  ['staff', 'staff.csv', STAFF],
  ['items', 'inventory_items.csv', ITEMS],
  ['fences', 'fence_sections.csv', FENCES],
])('exported %s', (listName, fileName, { rows, saveRows }) => {
  function assertForEveryExport(assertExport) {
    const property = fc.asyncProperty(rows, async (values) => {
      const reserve = await TestReserve.create();
      await saveRows(reserve, values);
      const { path } = await createExport(
        reserve.services,
        VERIFIED_MANAGER,
        null,
      );
      const files = unzipSync(await reserve.device.files.readBytes(path));
      await assertExport(reserve, files[fileName]);
    });
    return fc.assert(property, PARAMETERS);
  }

  test('import into an empty reserve without loss', () =>
    assertForEveryExport(async (reserve, csv) => {
      const expected = await listRecords(reserve, listName);

      const { records } = await importFile(await TestReserve.create(), csv);

      expect(records.map(omitHistory)).toEqual(expected.map(omitHistory));
    }));

  test('change nothing in their own reserve', () =>
    assertForEveryExport(async (reserve, csv) => {
      expect(await importFile(reserve, csv, UPDATE)).toMatchObject({
        newCount: 0,
        differences: [],
        refusals: [],
        warnings: [],
      });
    }));
});
