import {
  localDate,
  localTime,
  longText,
  shortText,
  toFieldErrors,
} from '../../src/rules/fields';
import { newReserveSchema } from '../../src/rules/reserve';

test.each([
  ['short', shortText, 200],
  ['long', longText, 10_000],
])('%s text states its limit', (_, schema, limit) => {
  expect(schema.safeParse('a'.repeat(limit)).success).toBe(true);
  expect(() => schema.parse('a'.repeat(limit + 1))).toThrow(
    `Use at most ${limit} characters`,
  );
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['4/1/2027', false],
])('the date %s is valid: %s', (text, expected) => {
  expect(localDate.safeParse(text).success).toBe(expected);
});

test.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['07:60', false],
])('the time %s is valid: %s', (text, expected) => {
  expect(localTime.safeParse(text).success).toBe(expected);
});

describe('first run', () => {
  function getFieldErrors(overrides) {
    return toFieldErrors(
      newReserveSchema.safeParse({
        name: 'Marula Bend',
        pin: '0042',
        repeatedPin: '0042',
        ...overrides,
      }).error,
    );
  }

  test.each(['123', '1234567', '12a4', '12 34', '-123'])(
    'refuses the PIN %j',
    (pin) => {
      expect(getFieldErrors({ pin, repeatedPin: pin })).toEqual({
        pin: 'The PIN needs 4 to 6 digits',
      });
    },
  );

  test('needs the same PIN twice', () => {
    expect(getFieldErrors({ repeatedPin: '42' })).toEqual({
      repeatedPin: 'The PINs do not match',
    });
  });

  test('needs a name', () => {
    expect(getFieldErrors({ name: ' ' })).toEqual({ name: 'Name is required' });
  });
});
