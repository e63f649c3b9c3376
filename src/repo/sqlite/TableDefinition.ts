/** Decides how a column is decoded and how the CSV export writes it. */
export type ColumnType =
  | 'text'
  | 'number'
  | 'boolean'
  | 'json'
  | 'instant'
  /** Thousandths of the unit of the row's inventory item. */
  | 'quantity'
  /** Bookkeeping or a secret. Never exported. */
  | 'internal'
  /** The id of a row that has a `name`, which is exported beside it. */
  | { references: string };

/** A stored sort or search key that is recomputed when `source` is written. */
interface DerivedColumn<Column> {
  source: Column;
  compute(value: string): string | number;
}

/** A definition whose columns are checked against the entity `Row`. */
export interface TableDefinition<Row> extends UntypedTableDefinition {
  columns: Record<keyof Row, ColumnType>;
  derivedColumns?: Record<string, DerivedColumn<keyof Row & string>>;
}

export interface UntypedTableDefinition {
  name: string;
  columns: Record<string, ColumnType>;
  derivedColumns?: Record<string, DerivedColumn<string>>;
  /** Present on tables that the CSV export includes. */
  csv?: {
    fileName: string;
    /** SQL that selects the exported rows, if not all are. */
    condition?: string;
    /** SQL for the instant that places a row in a period. */
    periodInstant?: string;
    /** SQL for the local date that places a row in a period. */
    periodDate?: string;
  };
}
