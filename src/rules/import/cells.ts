import { normalizeText } from '../../utils/text';
import type { Cell } from './types';

const UNKNOWN_PATTERN =
  /^(?:[-\u2010-\u2015?._=*`]*|#?n[./]?a\.?|null|unk|unknown|not known)$/i;
const ESCAPED_FORMULA_PATTERN = /^'+[=+\-@\t\r]/;
const INVISIBLE_PATTERN = /[\u00ad\u200b\ufeff]/g;
const PUNCTUATION_PATTERN = /[ -/:-@[-`{-~°\u2010-\u2019]+/;

/** The cell's text without the apostrophe that escapes a formula. */
export function getExactText(cell: Cell | undefined): string {
  const text = String(cell ?? '').trim();
  return ESCAPED_FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Returns an empty string for a blank cell and for markers such as `NA`. */
export function getKnownText(cell: Cell | undefined): string {
  const text = getExactText(cell).replace(INVISIBLE_PATTERN, '').trim();
  // `NaN` is case-sensitive, because "Nan" is a name.
  return UNKNOWN_PATTERN.test(text) || text === 'NaN'
    ? ''
    : text.normalize('NFC');
}

export function hasContent(cell: Cell): boolean {
  return String(cell).trim() !== '';
}

/**
 * True for the replacement character, or a control character that is not white
 * space.
 */
export function isGarbled(cell: Cell): boolean {
  return /\ufffd|[^\s -\uffff]/.test(String(cell));
}

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text).split(PUNCTUATION_PATTERN).filter(Boolean);
}

/** Splits a comma-separated vocabulary. */
export function splitTerms(terms: string): string[] {
  return terms.split(/,\s*/);
}
