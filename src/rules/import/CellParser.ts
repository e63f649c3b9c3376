import { t } from '../../i18n';
import { formatDate, formatNumber } from '../../i18n/format';
import type { LocalDate } from '../../types/common';
import { getYear } from '../../utils/dates';
import { normalizeText } from '../../utils/text';
import { validateBirth } from '../elephants';
import { splitWords } from './cells';
import type { ConventionResolver } from './ConventionResolver';
import { expandYear, getLastDate, isMonthOnly, parseDate } from './dates';
import { parseNumber, splitUnit } from './numbers';
import type { Cell, ImportField, MappedColumn, RowValues } from './types';

const ESTIMATE_PATTERN =
  /^(?:[~±≈]|\+\/?-|(?:circa|ca|c|about|approx|est)\.?) ?(?=\d)| ?(?:\?|\(?est\.?\)?|old)$/gi;
const YEAR_PATTERN = /^\d{4}$/;
/** Also a year that was formatted as a number: 1,985 or 1985.0 or 1.985E+03. */
const FORMATTED_YEAR_PATTERN = /^[12][., ]?\d{3}(?:[.,]0+|0*e\+?0?3)?$/i;
/** A two-digit expiry year lies at most this many years ahead. */
const MAX_EXPIRY_YEARS = 50;

/** The values that a cell gives, or the reason for refusing it. */
export type CellResult = { values: RowValues } | { error: string };

function parseChoice(
  text: string,
  { fieldName, field: { choices = [] } }: MappedColumn,
): CellResult {
  const term = splitWords(text).join(' ');
  const choice = choices.find(({ synonyms }) => synonyms.includes(term));
  if (choice) {
    // Like a blank cell, an unknown sex never replaces a known one.
    return {
      values: choice.value === 'unknown' ? {} : { [fieldName]: choice.value },
    };
  }
  const labels = choices.map(({ label }) => label).join(', ');
  return { error: t('importing.reasons.notChoice', { text, labels }) };
}

function isSameUnit(first: string, second: string): boolean {
  const toSingular = (unit: string): string =>
    normalizeText(unit).replace(/s$/, '');
  return toSingular(first) === toSingular(second);
}

/** Turns non-blank cells into the text that a form's fields would hold. */
export class CellParser {
  private readonly currentYear: number;

  constructor(
    private readonly resolver: ConventionResolver,
    private readonly today: LocalDate,
  ) {
    this.currentYear = getYear(today);
  }

  /** `rowUnit` is the unit of the row's quantities, if it is known. */
  parseCell(cell: Cell, column: MappedColumn, rowUnit?: string): CellResult {
    switch (column.field.type) {
      case 'text':
      case 'longText':
        return { values: { [column.fieldName]: String(cell) } };
      case 'choice':
        return parseChoice(String(cell), column);
      case 'number':
        return this.parseNumberCell(cell, column, rowUnit);
      case 'date':
      case 'expiry':
        return this.parseDateCell(String(cell), column);
      case 'birth':
      case 'age':
        return this.parseBirthCell(String(cell), column);
    }
  }

  private readNumber(cell: Cell): number | null {
    if (typeof cell === 'number') {
      return cell;
    }
    const readings = (['point', 'comma'] as const).map((convention) => ({
      convention,
      value: parseNumber(cell, convention),
    }));
    return this.resolver.chooseReading(
      'decimalMark',
      cell,
      readings,
      formatNumber,
    );
  }

  /**
   * The number in the field's own unit, or null if the cell has an unknown
   * unit.
   */
  private readMeasurement(cell: Cell, column: MappedColumn): number | null {
    const { unit } = splitUnit(String(cell));
    const factor = unit
      ? column.field.unitFactors?.get(unit.toLowerCase())
      : column.unitFactor;
    const value = this.readNumber(cell);
    if (value === null || factor === undefined) {
      return null;
    }
    return factor === 1 ? value : Number((value * factor).toFixed(3));
  }

  private readDate(text: string, { type }: ImportField): string | null {
    const maxYear =
      this.currentYear + (type === 'expiry' ? MAX_EXPIRY_YEARS : 0);
    const readings = (['dayFirst', 'monthFirst'] as const).map(
      (convention) => ({
        convention,
        value: parseDate(text, convention, maxYear),
      }),
    );
    return this.resolver.chooseReading('dateOrder', text, readings, formatDate);
  }

  private parseNumberCell(
    cell: Cell,
    column: MappedColumn,
    rowUnit: string | undefined,
  ): CellResult {
    const { unit } = splitUnit(String(cell));
    const hasItemUnit = column.field.isQuantity && unit !== '';
    if (hasItemUnit && rowUnit && !isSameUnit(unit, rowUnit)) {
      return {
        error: t('importing.reasons.otherUnit', { text: cell, unit: rowUnit }),
      };
    }
    const value = hasItemUnit
      ? this.readNumber(cell)
      : this.readMeasurement(cell, column);
    if (value === null) {
      return { error: t('importing.reasons.notNumber', { text: cell }) };
    }
    const values = { [column.fieldName]: String(value) };
    return { values: hasItemUnit && !rowUnit ? { ...values, unit } : values };
  }

  private parseDateCell(
    text: string,
    { fieldName, field }: MappedColumn,
  ): CellResult {
    const date = this.readDate(text, field);
    if (date === null || (isMonthOnly(date) && field.type !== 'expiry')) {
      return { error: t('importing.reasons.notDate', { text }) };
    }
    return {
      values: { [fieldName]: isMonthOnly(date) ? getLastDate(date) : date },
    };
  }

  /** A birth or age column may mix years, dates and ages. */
  private parseBirthCell(cellText: string, column: MappedColumn): CellResult {
    const text = cellText.normalize('NFKC').replace(ESTIMATE_PATTERN, '');
    const birthYear = this.readBirthYear(text, column);
    if (birthYear !== null) {
      return { values: { birthYear: String(birthYear) } };
    }
    const date = this.readDate(text, column.field);
    if (date === null) {
      return { error: t('importing.reasons.notBirth', { text: cellText }) };
    }
    return {
      values: isMonthOnly(date)
        ? { birthYear: String(getYear(date)) }
        : { birthDate: date },
    };
  }

  /** Returns null unless `text` is a year or an age. */
  private readBirthYear(text: string, column: MappedColumn): number | null {
    const isAge = column.field.type === 'age';
    if ((isAge ? YEAR_PATTERN : FORMATTED_YEAR_PATTERN).test(text)) {
      return Number(text.replace(/\D/g, '').slice(0, 4));
    }
    if (isAge || splitUnit(text).unit !== '') {
      const age = this.readMeasurement(text, column);
      const elapsedYearFraction = (Number(this.today.slice(5, 7)) - 0.5) / 12;
      return age === null
        ? null
        : Math.floor(this.currentYear + elapsedYearFraction - age);
    }
    return /^\d\d?$/.test(text) ? this.readTwoDigitBirth(text) : null;
  }

  /**
   * "12" is an age or the year 2012. "7" can only be an age, and "07" a year.
   */
  private readTwoDigitBirth(text: string): number | null {
    const keepIfPossible = (birthYear: number): number | null =>
      validateBirth({ birthYear, birthDate: null }, this.today).birthYear
        ? null
        : birthYear;
    const yearFromAge = keepIfPossible(this.currentYear - Number(text));
    const expandedYear = keepIfPossible(
      expandYear(Number(text), this.currentYear),
    );
    return this.resolver.chooseReading(
      'twoDigitBirth',
      text,
      [
        { convention: 'age', value: /^0\d/.test(text) ? null : yearFromAge },
        { convention: 'year', value: text.length === 2 ? expandedYear : null },
      ],
      (year) => t('importing.bornIn', { year, age: this.currentYear - year }),
    );
  }
}
