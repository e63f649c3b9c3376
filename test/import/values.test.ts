import { expectFieldErrors, TestReserve } from '../support/TestReserve';
import { buildWorkbook } from './buildWorkbook';
import { importFile, previewFile } from './importFile';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

/** One item per cell, in the order given. */
function buildItemLines(heading, ...cells) {
  return [
    `Item;Unit;${heading}`,
    ...cells.map((cell, index) => `Item ${index};kg;${cell}`),
  ];
}

async function importElephant(heading, cell) {
  const { records } = await importFile(reserve, [
    `Name;${heading}`,
    `Amaroo;${cell}`,
  ]);
  return records[0];
}

test.each([
  ['M', 'M'],
  ['male', 'M'],
  ['BULL', 'M'],
  ['f', 'F'],
  ['Female', 'F'],
  ['Cow', 'F'],
  ['U', 'unknown'],
  ['?', 'unknown'],
])('the sex %s is %s', async (cell, sex) => {
  expect(await importElephant('Sex', cell)).toMatchObject({ sex });
});

test.each(['NA', 'n/a', 'NaN', '-', '?', 'Unknown'])(
  '%s is an unknown value',
  async (cell) => {
    expect(await importElephant('Herd;YOB', `${cell};${cell}`)).toMatchObject({
      herd: '',
      birthYear: null,
    });
  },
);

test.each(['007', '0F08', '1E05', '03-04'])(
  'the tag %s stays text',
  async (idTag) => {
    expect(await importElephant('Tag', idTag)).toMatchObject({ idTag });
  },
);

test.each([
  ['YOB', '1985', 1985, null],
  ['YOB', 'c. 1985', 1985, null],
  ['YOB', '1985?', 1985, null],
  ['YOB', '1985.0', 1985, null],
  ['YOB', '98', 1998, null],
  ['Born', '2024-06-17', 2024, '2024-06-17'],
  ['Born', 'June 2024', 2024, null],
  ['Born', '12 yrs', 2015, null],
  ['Born', '7', 2020, null],
  ['DOB', '17/06/85', 1985, '1985-06-17'],
  ['DOB', '2001', 2001, null],
  ['Age', '12', 2015, null],
  ['Age', '0', 2027, null],
  ['Age', '~40 years old', 1987, null],
  ['Age', '2,5', 2024, null],
  ['Age', '18 months', 2025, null],
  ['Age (months)', '6', 2026, null],
])(
  'under %s, %s is a birth in %s',
  async (heading, cell, birthYear, birthDate) => {
    expect(await importElephant(heading, cell)).toMatchObject({
      birthYear,
      birthDate,
    });
  },
);

test('a birth year takes precedence over an age', async () => {
  expect(await importElephant('Age;YOB', '30;1990')).toMatchObject({
    birthYear: 1990,
  });
});

test.each([
  ['YOB', '1939', 'Must be between 1940 and 2027'],
  ['Age', '120', 'Must be between 1940 and 2027'],
  ['DOB', '2027-06-01', 'Cannot be in the future'],
  ['DOB', '31/02/2020', '“31/02/2020” is not a year, a date or an age'],
])('under %s, %s is refused', async (subject, cell, message) => {
  const { refusals } = await previewFile(reserve, [
    `Name,${subject}`,
    `Amaroo,${cell}`,
  ]);

  expect(refusals).toEqual([
    { rowNumber: 2, subject, message: expect.stringContaining(message) },
  ]);
});

test('a SEEK code is saved in its canonical spelling', async () => {
  expect(
    await importElephant('SEEK code', 'b8t11e7080-3040x00s00'),
  ).toMatchObject({ seekCode: 'B80T11E7080-3040X00S000' });
});

test.each([
  '31/03/2028',
  '3/31/2028',
  '31.03.28',
  '2028/03/31',
  '20280331',
  '31 Mar 2028',
  '31-Mar-28',
  'March 31st, 2028',
  '2028-03-31T00:00:00Z',
  '3/31/2028 12:00 AM',
  '46843',
  '03/2028',
  'Mar-28',
])('the expiry %s is 31 March 2028', async (cell) => {
  const { records } = await importFile(reserve, buildItemLines('Expiry', cell));

  expect(records).toMatchObject([{ expiry: '2028-03-31' }]);
});

test.each([
  '1234,5',
  '1,234.5',
  '1.234,5',
  '1\u00a0234,5',
  "1'234.50",
  '1.2345E+03',
  '１２３４.５',
  '1234.5 kg',
])('the quantity %s is 1234.5', async (cell) => {
  const { records } = await importFile(reserve, buildItemLines('Qty', cell));

  expect(records).toMatchObject([{ qty: 1_234_500 }]);
});

test.each([
  ['about 5', '“about 5” is not a number, such as 12 or 2.5'],
  ['1,2,3', '“1,2,3” is not a number, such as 12 or 2.5'],
  ['500 g', '“500 g” is not in this item’s unit, kg'],
  ['-4', 'Must be 0 or more'],
  ['0.0005', 'Use at most three decimals'],
])('the quantity %s is refused', async (cell, message) => {
  const { refusals } = await previewFile(reserve, buildItemLines('Qty', cell));

  expect(refusals).toEqual([{ rowNumber: 2, subject: 'Qty', message }]);
});

test('a quantity supplies a missing unit', async () => {
  const { records } = await importFile(reserve, ['Item,Qty', 'Hay,40 bales']);

  expect(records).toMatchObject([{ qty: 40_000, unit: 'bales' }]);
});

test.each([
  ['a heading', ['Section,Length (m),Min voltage (V)', 'North,2500,5500']],
  [
    'a snake-case heading',
    ['section,length_m,min_voltage_k_v', 'North,2500,5.5'],
  ],
  ['a units row', ['Section,Length,Min voltage', ',(m),kV', 'North,2500,5.5']],
  ['a cell', ['Section,Length (km),Min voltage', 'North,2500 m,5.5kV']],
])('a unit in %s is converted', async (_, lines) => {
  const { records } = await importFile(reserve, lines);

  expect(records).toMatchObject([{ lengthKm: 2.5, minVoltageKv: 5.5 }]);
});

describe('a value with two readings', () => {
  const AMBIGUOUS_DATES = buildItemLines('Expiry', '03/04/2027', '05/06/2027');

  test('gets one question for the whole file', async () => {
    const { questions } = await previewFile(reserve, AMBIGUOUS_DATES);

    expect(questions).toEqual([
      {
        key: 'dateOrder',
        example: '03/04/2027',
        options: [
          { value: 'dayFirst', label: '3 Apr 2027' },
          { value: 'monthFirst', label: '4 Mar 2027' },
        ],
      },
    ]);
  });

  test('is not imported without an answer', async () => {
    await expectFieldErrors(importFile(reserve, AMBIGUOUS_DATES), {
      root: 'What does “03/04/2027” mean in this file?',
    });
  });

  test.each([
    [
      'Expiry',
      '03/04/2027',
      { dateOrder: 'dayFirst' },
      { expiry: '2027-04-03' },
    ],
    [
      'Expiry',
      '03/04/2027',
      { dateOrder: 'monthFirst' },
      { expiry: '2027-03-04' },
    ],
    ['Qty', '3,500', { decimalMark: 'point' }, { qty: 3_500_000 }],
    ['Qty', '3,500', { decimalMark: 'comma' }, { qty: 3500 }],
  ])(
    'under %s, %s follows the answer %j',
    async (heading, cell, answers, expected) => {
      const { records } = await importFile(
        reserve,
        buildItemLines(heading, cell),
        { answers },
      );

      expect(records).toMatchObject([expected]);
    },
  );

  test.each([
    ['Expiry', '03/04/2027', '25/04/2027', { expiry: '2027-04-03' }],
    ['Expiry', '03/04/2027', '04/25/2027', { expiry: '2027-03-04' }],
    ['Qty', '3,500', '2.5', { qty: 3_500_000 }],
    ['Qty', '3,500', '2,5', { qty: 3500 }],
  ])(
    'under %s, %s follows a later %s',
    async (heading, cell, laterCell, expected) => {
      const { records } = await importFile(
        reserve,
        buildItemLines(heading, cell, laterCell),
      );

      expect(records[0]).toMatchObject(expected);
    },
  );

  test('gets a question when the other rows conflict', async () => {
    const { questions } = await previewFile(
      reserve,
      buildItemLines('Expiry', '25/04/2027', '04/25/2027', '03/04/2027'),
    );

    expect(questions).toMatchObject([{ example: '03/04/2027' }]);
  });

  test('can be an age or a two-digit year', async () => {
    const { questions } = await previewFile(reserve, [
      'Name,Born',
      'Amaroo,12',
    ]);

    expect(questions).toMatchObject([
      {
        options: [
          { label: 'Born 2015, age 12' },
          { label: 'Born 2012, age 15' },
        ],
      },
    ]);
  });

  test('does not arise from an XLSX number cell', async () => {
    const workbook = buildWorkbook({
      Stock: [
        ['Item', 'Unit', 'Qty'],
        ['Saline', 'l', 2.125],
      ],
    });

    expect(await importFile(reserve, workbook)).toMatchObject({
      questions: [],
      records: [{ qty: 2125 }],
    });
  });
});
