import type { Conventions } from './types';

type DecimalMark = NonNullable<Conventions['decimalMark']>;

/** Groups of two digits are the Indian style, as in 1,20,000. */
const NUMBER_PATTERNS = {
  point:
    /^[-+]?(?:\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[, '’]\d{3})+)(?:\.\d*)?(?:e[-+]?\d+)?$/i,
  comma: /^[-+]?(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,\d*)?(?:e[-+]?\d+)?$/i,
};
const GROUP_SEPARATORS = { point: /[, '’]/g, comma: /[. '’]/g };

/**
 * Drops the binary rounding error of a computed value, as a spreadsheet does.
 */
export function roundToDisplayPrecision(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}

/** Splits "2.5 km" into "2.5" and "km". `unit` is empty if there is none. */
export function splitUnit(text: string): { digits: string; unit: string } {
  const asciiText = text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace('\u2212', '-');
  const [, digits = asciiText, unit = ''] =
    /^(.*\d) ?([a-z]+)\.?$/i.exec(asciiText) ?? [];
  return { digits, unit };
}

/**
 * Returns null if `text` is no number when `decimalMark` separates its
 * decimals.
 */
export function parseNumber(
  text: string,
  decimalMark: DecimalMark,
): number | null {
  const { digits } = splitUnit(text);
  if (!/\d/.test(digits) || !NUMBER_PATTERNS[decimalMark].test(digits)) {
    return null;
  }
  const value = Number(
    digits.replace(GROUP_SEPARATORS[decimalMark], '').replace(',', '.'),
  );
  return Number.isFinite(value) ? value : null;
}
