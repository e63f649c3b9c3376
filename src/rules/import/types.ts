import type { z } from 'zod';
import type { NamedRecord } from '../../types/common';
import type { ImportListName } from '../../types/routes';

/** Only an XLSX number cell is a number. A date cell is `YYYY-MM-DD`. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /**
   * Includes empty rows, so that index + 1 is the row number in a spreadsheet.
   */
  rows: Cell[][];
}

/** How to read the values that have two readings. */
export interface Conventions {
  dateOrder?: 'dayFirst' | 'monthFirst';
  decimalMark?: 'point' | 'comma';
  twoDigitBirth?: 'age' | 'year';
}

export interface ConventionQuestion {
  key: keyof Conventions;
  example: string;
  options: { value: string; label: string }[];
}

/** A sheet with all of the user's choices. */
export interface ImportRequest {
  sheet: Sheet;
  listName: ImportListName;
  headerIndex: number;
  /** The field name of each column, or null for an unused column. */
  mapping: (string | null)[];
  answers: Conventions;
  updatesExisting: boolean;
  keepsUnusedColumns: boolean;
}

interface ImportChoice {
  value: string;
  label: string;
  synonyms: string[];
}

export interface ImportField {
  label: string;
  /** In order of preference. */
  headings: string[];
  type:
    | 'text'
    | 'longText'
    | 'choice'
    | 'number'
    | 'date'
    | 'expiry'
    | 'birth'
    | 'age';
  choices?: ImportChoice[];
  /**
   * Factors to the field's own unit, by the unit's name in a heading or a cell.
   */
  unitFactors?: ReadonlyMap<string, number>;
  /** Stored in thousandths of the row's `unit`. */
  isQuantity?: boolean;
}

/** A column that is matched to a field. */
export interface MappedColumn {
  index: number;
  fieldName: string;
  field: ImportField;
  /** From the unit in the heading, as in "Length (m)", to the field's unit. */
  unitFactor: number;
}

/** Form text by field name. A blank or unknown cell has no entry. */
export type RowValues = Partial<Record<string, string>>;

export interface ImportList {
  fields: Record<string, ImportField>;
  /** The headings that, with `id`, identify the app's own export. */
  exportHeadings: string[];
  /** Fields without which no new record is valid, apart from the name. */
  requiredFields: string[];
  /** Fields that distinguish records that have the same name. */
  keyFields: string[];
  /** A field that substitutes for a missing name. */
  aliasField?: string;
  /** `aliasField` is unique and required, and a name substitutes for it. */
  isAliasUnique?: boolean;
  /** Values for the blank cells of a new record, which the preview reports. */
  defaults?: RowValues;
  templateFields: string[];
}

/** A list with the form through which its rows pass. */
export interface ImportForm<Stored, Fields> extends ImportList {
  schema: z.ZodType<Fields>;
  toFormValues(values: RowValues, existing: Stored | null): unknown;
}

export interface ImportRow {
  rowNumber: number;
  values: RowValues;
  /** `Heading: value` for each unused column that is kept. */
  noteLines: string[];
}

/** A row that passed its form's schema. */
export interface Candidate<Stored, Fields> extends ImportRow {
  existing: Stored | null;
  fields: Fields;
}

export type AnyCandidate = Candidate<NamedRecord, NamedRecord>;

export interface RowMessage {
  rowNumber: number;
  /** A column's heading or a record's name. */
  subject: string;
  message: string;
}

export interface ImportPreview {
  newCount: number;
  updatedCount: number;
  unchangedCount: number;
  refusedCount: number;
  /**
   * Includes the answered ones. The counts are provisional until all are
   * answered.
   */
  questions: ConventionQuestion[];
  notices: string[];
  refusals: RowMessage[];
  warnings: RowMessage[];
  /** One per existing record that the file differs from. */
  differences: RowMessage[];
  /** The first new records, as they would be saved. */
  samples: RowMessage[];
}

/**
 * A `forEach` that lets the caller report progress and yield between chunks.
 */
export type ChunkedLoop = <Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
) => Promise<void>;
