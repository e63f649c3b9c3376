import { importRows } from '../../src/services/import/commands';
import { readTableContents } from '../repo/tableContents';
import { addElephant, addRanger } from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  TestReserve,
} from '../support/TestReserve';
import {
  buildLines,
  buildRequest,
  importFile,
  listRecords,
  previewFile,
  UPDATE,
} from './importFile';

/** Each list's header, and a row whose values depend on `version`. */
const LISTS = [
  [
    'elephants',
    'Tag,Herd,Mother',
    (index, version) => `E${index},Herd ${version},E${index + 1}`,
  ],
  [
    'staff',
    'Name,Active',
    (index, version) => `Kilo ${index},${version === 1}`,
  ],
  ['items', 'Item,Unit,Qty', (index, version) => `Item ${index},kg,${version}`],
  [
    'fences',
    'Section,Length',
    (index, version) => `Section ${index},${version}`,
  ],
];
const ITEM_LINES = ['Item,Unit,Qty', 'Hay,kg,40'];

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

async function countImportStatements(lines) {
  const request = await buildRequest(reserve, lines, UPDATE);
  reserve.device.databases.statements = [];
  await reserve.saveCommand(importRows, { request });
  return reserve.device.databases.statements.length;
}

test('a preview writes nothing', async () => {
  const contents = readTableContents(reserve);

  await previewFile(reserve, ITEM_LINES);

  expect(readTableContents(reserve)).toEqual(contents);
});

test('a ranger cannot import', async () => {
  const request = await buildRequest(reserve, ITEM_LINES);

  await expectForbidden(
    reserve.saveCommand(
      importRows,
      { request },
      { actor: await addRanger(reserve) },
    ),
  );
});

test('a failed write leaves no row behind', async () => {
  reserve.device.databases.getFailure = (text) =>
    text.includes('INSERT INTO stockMovement')
      ? new Error('disk is full')
      : undefined;

  await expect(importFile(reserve, ITEM_LINES)).rejects.toThrow('disk is full');

  expect(await listRecords(reserve, 'items')).toEqual([]);
});

test('cancelling after the first insert rolls it back', async () => {
  const request = await buildRequest(reserve, buildLines('Tag', 4500, String));
  const { statements } = reserve.device.databases;
  const signal = {
    get aborted() {
      return statements.some((text) => text.includes('INSERT INTO elephant'));
    },
  };

  await expectFieldErrors(
    reserve.saveCommand(importRows, { request, control: { signal } }),
    {
      root: 'Import cancelled. Nothing was changed.',
    },
  );

  expect(await listRecords(reserve, 'elephants')).toEqual([]);
});

test('progress only advances', async () => {
  const request = await buildRequest(reserve, buildLines('Tag', 500, String));
  const fractions = [];

  await reserve.saveCommand(importRows, {
    request,
    control: { onProgress: (fraction) => fractions.push(fraction) },
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

test('a record that is added after the file is read is not duplicated', async () => {
  const request = await buildRequest(reserve, ['Tag', 'E-01']);
  await addElephant(reserve, { idTag: 'E-01' });

  expect(await reserve.saveCommand(importRows, { request })).toEqual({
    newCount: 0,
    updatedCount: 0,
  });
});

test('changes to all three life statuses take at most 20 statements', async () => {
  await importFile(reserve, ['Tag,Status', 'E1,alive', 'E2,dead', 'E3,moved']);

  expect(
    await countImportStatements([
      'Tag,Status',
      'E1,dead',
      'E2,moved',
      'E3,alive',
    ]),
  ).toBeLessThanOrEqual(20);
});

describe.each(LISTS)('%s', (_, header, buildLine) => {
  const buildFile = (rowCount, version) =>
    buildLines(header, rowCount, (index) => buildLine(index, version));

  test('the same file twice changes nothing', async () => {
    const { records } = await importFile(reserve, buildFile(20, 1));

    expect(await importFile(reserve, buildFile(20, 1), UPDATE)).toMatchObject({
      unchangedCount: 20,
      records,
    });
  });

  test.each([10, 6000])(
    '%d new rows take at most 1 statement per 200, plus 20',
    async (rowCount) => {
      expect(
        await countImportStatements(buildFile(rowCount, 1)),
      ).toBeLessThanOrEqual(rowCount / 200 + 20);
    },
  );

  test.each([10, 6000])(
    '%d updated rows take at most 1 statement per 200, plus 20',
    async (rowCount) => {
      await importFile(reserve, buildFile(rowCount, 1));

      expect(
        await countImportStatements(buildFile(rowCount, 2)),
      ).toBeLessThanOrEqual(rowCount / 200 + 20);
    },
  );
});
