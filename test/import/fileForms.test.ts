import diagnostics from 'node:diagnostics_channel';
import { TestReserve } from '../support/TestReserve';
import { buildWorkbook } from './buildWorkbook';
import {
  buildLines,
  buildRequest,
  importFile,
  previewFile,
  readSheets,
} from './importFile';

const HEADER = 'Name,Category,Unit,Quantity,Expiry date';
const LUCERNE = 'Lucerne,food,kg,1250.5,2027-03-25';
const SALINE = 'Saline,medical,l,12,2028-04-03';
const CLEAN_TEXT = [HEADER, LUCERNE, SALINE].join('\n');
const WORKBOOK_ROWS = [
  HEADER.split(','),
  ['Lucerne', 'food', 'kg', 1250.5000000000002, new Date('2027-03-25')],
  ['Saline', 'medical', 'l', 12, new Date('2028-04-03')],
];
const EXPECTED_ITEMS = [
  {
    name: 'Lucerne',
    category: 'food',
    unit: 'kg',
    qty: 1_250_500,
    expiry: '2027-03-25',
  },
  {
    name: 'Saline',
    category: 'medical',
    unit: 'l',
    qty: 12_000,
    expiry: '2028-04-03',
  },
];
const SEMICOLON_TEXT = CLEAN_TEXT.replaceAll(',', ';');

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

test.each([
  ['no irregularity', CLEAN_TEXT],
  ['semicolons', SEMICOLON_TEXT],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a decimal comma', SEMICOLON_TEXT.replace('.', ',')],
  ['a sep= line', `sep=;\n${SEMICOLON_TEXT}`],
  ['a BOM', `\ufeff${CLEAN_TEXT}`],
  ['CRLF line ends', `${CLEAN_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line ends', `${HEADER}\r\n${LUCERNE}\n${SALINE}\r`],
  ['stray spaces', CLEAN_TEXT.replaceAll(',', '\u00a0, ')],
  ['spaces before quotes', CLEAN_TEXT.replace(/,([^,\n]+)/g, ', "$1"')],
  [
    'another letter case',
    [HEADER.toUpperCase(), LUCERNE.replace('food', 'FOOD'), SALINE],
  ],
  ['empty rows', ['', HEADER, '  ', LUCERNE, ',,,,', SALINE, '', '']],
  ['a trailing separator', CLEAN_TEXT.replace(/$/gm, ',')],
  [
    'a title with commas above semicolons',
    `Stock, main store, January\n\n${SEMICOLON_TEXT}`,
  ],
  ['a title that is also a heading', `Stock\n${CLEAN_TEXT}`],
  ['a repeated header', [HEADER, LUCERNE, HEADER, SALINE]],
  ['a total row', `${CLEAN_TEXT}\nTotal,,,1262.5,`],
  [
    'reversed columns',
    [HEADER, LUCERNE, SALINE].map((line) => line.split(',').reverse().join()),
  ],
  ['XLSX date and number cells', buildWorkbook({ Stock: WORKBOOK_ROWS })],
  [
    'XLSX dates in the 1904 system',
    buildWorkbook({ Stock: WORKBOOK_ROWS }, { date1904: true }),
  ],
  [
    'an XLSX title and margin',
    buildWorkbook({
      Stock: [
        ['Main store'],
        [],
        ...WORKBOOK_ROWS.map((row) => [null, ...row]),
      ],
    }),
  ],
])('a file with %s gives the same items', async (_, content) => {
  expect(await importFile(reserve, content)).toMatchObject({
    records: EXPECTED_ITEMS,
    refusals: [],
  });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'an XLSX date keeps its day in %s',
  async (timeZone) => {
    setTimeZone(timeZone);

    const { records } = await importFile(
      reserve,
      buildWorkbook({ Stock: WORKBOOK_ROWS }),
    );

    expect(records).toMatchObject(EXPECTED_ITEMS);
  },
);

test.each(['Zoë', 'Слон', 'ช้างน้อย', '大象', 'فيل', 'Tembo 🐘'])(
  'the name %s is kept',
  async (name) => {
    const { records } = await importFile(reserve, ['Name', name]);

    expect(records).toMatchObject([{ name }]);
  },
);

test('decomposed accents are composed', async () => {
  const { records } = await importFile(reserve, ['Name', 'Zoe\u0308']);

  expect(records).toMatchObject([{ name: 'Zo\u00eb' }]);
});

test('quoted cells are intact across the chunks of a long file', async () => {
  const lines = buildLines(
    'Tag,Notes',
    9000,
    (index) => `E${index},"a, ""b""\nc"`,
  );

  const [{ rows }] = await readSheets(reserve, lines);

  expect(rows).toEqual(
    buildLines(['Tag', 'Notes'], 9000, (index) => [`E${index}`, 'a, "b"\nc']),
  );
});

test('a refusal has the row number that a spreadsheet shows', async () => {
  const { refusals } = await previewFile(reserve, [
    'Herd list',
    '',
    'Tag,Sex,Notes',
    'E1,F,"two\nlines"',
    '',
    'E2,X,',
  ]);

  expect(refusals).toEqual([
    {
      rowNumber: 6,
      subject: 'Sex',
      message: '“X” is not one of: Female, Male, Unknown',
    },
  ]);
});

test('the sheet with the most known headings is chosen first', async () => {
  const { sheet } = await buildRequest(
    reserve,
    buildWorkbook({ Cover: [['Read me']], Stock: WORKBOOK_ROWS }),
  );

  expect(sheet.name).toBe('Stock');
});

test('an empty sheet is not offered', async () => {
  const sheets = await readSheets(
    reserve,
    buildWorkbook({ Blank: [], Stock: WORKBOOK_ROWS }),
  );

  expect(sheets).toMatchObject([{ name: 'Stock' }]);
});

test('a large workbook is read without a worker thread', async () => {
  const onWorker = jest.fn();
  const channel = diagnostics.channel('worker_threads');
  const rows = buildLines(['Tag'], 20_000, (index) => [`E${index}`]);
  channel.subscribe(onWorker);

  const [sheet] = await readSheets(reserve, buildWorkbook({ Herd: rows }));
  channel.unsubscribe(onWorker);

  expect(sheet.rows).toEqual(rows);
  expect(onWorker).not.toHaveBeenCalled();
});
