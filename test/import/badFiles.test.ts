import { zipSync } from 'fflate';
import { MEGABYTE } from '../../src/rules/import/limits';
import {
  findSheetProblem,
  listMissingColumns,
} from '../../src/rules/import/request';
import { TestReserve } from '../support/TestReserve';
import { buildWorkbook } from './buildWorkbook';
import {
  buildLines,
  buildRequest,
  previewFile,
  readSheets,
} from './importFile';

const ROW_LIMIT = 'over the limit of 50\u202f000 rows';
const SAVE_AS_UTF8 = 'as CSV UTF-8 or XLSX';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

test.each([
  ['an empty file', '', 'The file is empty'],
  ['a file of separators', ',,\n,,\n', 'The file is empty'],
  ['Windows-1252 text', Buffer.from('Name\nZoë', 'latin1'), SAVE_AS_UTF8],
  ['UTF-16 text', Buffer.from('\ufeffName\nZoë', 'utf16le'), SAVE_AS_UTF8],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), SAVE_AS_UTF8],
  [
    'a ZIP of CSV files',
    zipSync({ 'staff.csv': new Uint8Array(1) }),
    'unpack it first',
  ],
  [
    'a truncated workbook',
    buildWorkbook({ Herd: [['Tag']] }).slice(0, 400),
    'damaged or incomplete',
  ],
  [
    'an unclosed quote',
    'Tag,Name\nE1,Amaroo\nE2,"Bondela\nE3,Chikora',
    'Row 3 has a quotation mark',
  ],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(readSheets(reserve, content)).rejects.toThrow(message);
});

test('a file over 20 MB is refused unread', async () => {
  const readBytes = jest.spyOn(reserve.device.files, 'readBytes');

  await expect(
    readSheets(reserve, Buffer.alloc(20 * MEGABYTE + 1)),
  ).rejects.toThrow('over the limit of 20 MB');

  expect(readBytes).not.toHaveBeenCalled();
});

test('50,000 rows under a title and a header are accepted', async () => {
  const lines = buildLines('Tag,Sex', 50_000, (index) => `E${index},F`);

  const [{ rows }] = await readSheets(reserve, ['Census', ...lines]);

  expect(rows).toHaveLength(50_002);
});

test('50,001 rows are refused', async () => {
  await expect(
    readSheets(reserve, buildLines('Tag', 50_001, String)),
  ).rejects.toThrow(ROW_LIMIT);
});

test('reading stops at the row limit', async () => {
  const onProgress = jest.fn();

  await expect(
    readSheets(reserve, buildLines('Tag', 500_000, String), { onProgress }),
  ).rejects.toThrow(ROW_LIMIT);

  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.11);
});

test('a workbook past the row limit is refused', async () => {
  const workbook = buildWorkbook({
    Herd: buildLines(['Tag'], 60_000, (index) => [index]),
  });

  await expect(readSheets(reserve, workbook)).rejects.toThrow(ROW_LIMIT);
});

test('a workbook over 200 MB unpacked is refused before it is inflated', async () => {
  const onProgress = jest.fn();
  const workbook = zipSync(
    { 'xl/workbook.xml': new Uint8Array(201 * MEGABYTE) },
    { level: 1 },
  );

  await expect(readSheets(reserve, workbook, { onProgress })).rejects.toThrow(
    'over the limit of 200 MB',
  );

  expect(onProgress).not.toHaveBeenCalled();
});

test('a file past the column limit is refused', async () => {
  await expect(readSheets(reserve, 'x,'.repeat(703))).rejects.toThrow(
    'over the limit of 702 columns',
  );
});

test.each([
  ['elephants', 'No “Name” or “ID tag” column was found'],
  ['staff', 'No “Name” or “Call sign” column was found'],
  ['items', 'No “Name” column was found'],
  ['fences', 'No “Name” column was found'],
])(
  'a file that is no list of %s names the missing column',
  async (listName, message) => {
    const request = await buildRequest(
      reserve,
      ['Month,Rainfall', 'January,112'],
      { listName },
    );

    expect(findSheetProblem(request)).toContain(message);
  },
);

test.each([
  ['items', 'Unit'],
  ['fences', 'Length (km)'],
])('new %s need the column %s', async (listName, label) => {
  const request = await buildRequest(reserve, ['Name', 'North'], { listName });

  expect(listMissingColumns(request)).toEqual([label]);
});

test('headings with unreadable characters are reported', async () => {
  const request = await buildRequest(
    reserve,
    Buffer.from('Name\nAmaroo', 'utf16le'),
  );

  expect(findSheetProblem(request)).toContain(SAVE_AS_UTF8);
});

test('a header without rows is reported', async () => {
  expect(findSheetProblem(await buildRequest(reserve, 'Name,Tag\n'))).toBe(
    'There are no rows under the headings.',
  );
});

test.each([
  [
    'an unquoted separator',
    'E1,Big,Tom',
    '',
    'more cells than there are headings',
  ],
  [
    'an overlong cell',
    `E1,${'x'.repeat(10_001)}`,
    'Name',
    'more than 10000 characters',
  ],
  ['a formula error', 'E1,#REF!', 'Name', 'spreadsheet error #REF!'],
  ['a replacement character', 'E1,Zo\ufffd', 'Name', 'unreadable characters'],
  [
    'an abbreviated tag',
    '9.85E+14,Amaroo',
    'Tag',
    'shortened this tag to 9.85E+14',
  ],
])('a row with %s is refused', async (_, line, subject, message) => {
  const { refusals } = await previewFile(reserve, ['Tag,Name', line]);

  expect(refusals).toEqual([
    { rowNumber: 2, subject, message: expect.stringContaining(message) },
  ]);
});
