import { Random } from '../../dev/demo/Random';
import {
  optionalQuantity,
  positiveQuantity,
  toQuantityText,
} from '../../src/rules/fields';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each([
  ['2.5', 2500],
  ['2,5', 2500],
  [' 12 ', 12_000],
  ['.5', 500],
  [',5', 500],
  ['5.', 5000],
  ['007', 7000],
  ['0.001', 1],
  ['1.005', 1005],
  ['0,125', 125],
  ['1234,567', 1_234_567],
  ['2.50000', 2500],
])('%j is %d thousandths', (text, expected) => {
  expect(positiveQuantity.parse(text)).toBe(expected);
});

test.each([
  ['', 'Enter a number'],
  ['0', 'Must be greater than 0'],
  ['-2', 'Must be greater than 0'],
  ['3,500', 'Write 3500 or 3.5, whichever you mean'],
  ['120,000', 'Write 120000 or 120, whichever you mean'],
  ['0.0004', 'Use at most three decimals'],
  ['1000000001', 'Must be at most 1000000000'],
])('a quantity of %j is refused with %j', (text, expectedMessage) => {
  expect(getErrorMessage(positiveQuantity, text)).toBe(expectedMessage);
});

test.each([
  '4 kg',
  '1 000',
  '1,000.5',
  '1.000,5',
  '1.2.3',
  '1e3',
  '0x10',
  '1/2',
  'Infinity',
  '.',
  '-',
])('%j is not a number', (text) => {
  expect(getErrorMessage(optionalQuantity, text)).toBe(
    'Enter a number, such as 12 or 2.5',
  );
});

test('digits that overflow a double are not a number', () => {
  expect(getErrorMessage(optionalQuantity, '9'.repeat(400))).toBe(
    'Enter a number, such as 12 or 2.5',
  );
});

test.each([
  [' ', null],
  ['0', 0],
])('an optional %j is %j', (text, expected) => {
  expect(optionalQuantity.parse(text)).toBe(expected);
});

test('the text that a form shows parses to the stored quantity', () => {
  const random = new Random(1);
  const quantities = Array.from({ length: 2000 }, () =>
    random.nextInteger(1, 10 ** random.nextInteger(1, 12)),
  );

  expect(
    quantities.map((qty) => positiveQuantity.parse(toQuantityText(qty))),
  ).toEqual(quantities);
});
