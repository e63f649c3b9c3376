import type { LocalDate } from '../../types/common';
import { DAY_MS, getYear, padTwoDigits } from '../../utils/dates';
import { splitTerms, splitWords } from './cells';
import type { Conventions } from './types';

type DateOrder = NonNullable<Conventions['dateOrder']>;

const MONTH_NAMES = splitTerms(`january, february, march, april, may, june,
  july, august, september, october, november, december`);
const TIME_PATTERN = /[t ]\d\d?:\d\d.*$/i;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Returns 0 if `word` names no month. */
function getMonthNumber(word: string): number {
  return word.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;
}

/** The latest year up to `maxYear` that ends in `twoDigits`. */
export function expandYear(twoDigits: number, maxYear: number): number {
  return maxYear - ((maxYear - twoDigits) % 100);
}

function splitDate(text: string): string[] {
  const isSerialNumber = /^\d{5}([.,]\d+)?$/.test(text);
  const dateText = isSerialNumber
    ? new Date(SERIAL_EPOCH_MS + parseInt(text, 10) * DAY_MS).toISOString()
    : text;
  return splitWords(
    dateText
      .replace(TIME_PATTERN, '')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
      .replace(/[a-z]+/gi, ' $& '),
  );
}

/** Returns the year, the month and, if there is one, the day. */
function sortDateWords(words: string[], order: DateOrder): string[] {
  const [first = '', second = '', third] = words;
  if (/^\d{4}$/.test(first)) {
    return words;
  }
  const startsWithMonthName = getMonthNumber(first) > 0;
  if (third === undefined) {
    return startsWithMonthName || second.length === 4 ? [second, first] : [];
  }
  const isMonthFirst =
    startsWithMonthName ||
    (order === 'monthFirst' && getMonthNumber(second) === 0);
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/**
 * Returns `YYYY-MM-DD`, `YYYY-MM` for a month without a day, or null if `text`
 * is no real date in `order`. `maxYear` bounds a two-digit year.
 */
export function parseDate(
  text: string,
  order: DateOrder,
  maxYear: number,
): string | null {
  const words = splitDate(text);
  const [yearText = '', monthText = '', dayText] = sortDateWords(words, order);
  if (words.length > 3 || !/^(?:[12]\d)?\d\d$/.test(yearText)) {
    return null;
  }
  const year =
    yearText.length === 2
      ? expandYear(Number(yearText), maxYear)
      : Number(yearText);
  const month = getMonthNumber(monthText) || Number(monthText);
  const day = Number(dayText ?? 1);
  const isRealDate =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= countDaysInMonth(year, month);
  const parts = dayText === undefined ? [year, month] : [year, month, day];
  return isRealDate ? parts.map(padTwoDigits).join('-') : null;
}

export function isMonthOnly(date: string): boolean {
  return date.length === 'YYYY-MM'.length;
}

/** `month` is `YYYY-MM`. */
export function getLastDate(month: string): LocalDate {
  return `${month}-${countDaysInMonth(getYear(month), Number(month.slice(5)))}`;
}
