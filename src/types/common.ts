/** A UTC date-time as `Date.toISOString()` writes it. Sorts as text. */
export type Instant = string;

/** `YYYY-MM-DD` in the device's time zone. */
export type LocalDate = string;

/** `HH:mm` in the device's time zone. */
export type LocalTime = string;

/** A quantity multiplied by 1000, so that sums are exact. */
export type Thousandths = number;

export interface Entity {
  id: string;
}

export interface NamedRecord extends Entity {
  name: string;
}

/** Whole local days, both ends included. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

/** `end` is excluded. */
export interface Interval {
  start: Instant;
  end: Instant;
}

/** The sort key values of the last row of a page. */
export type Cursor = readonly (string | number)[];

export interface PageRequest {
  limit: number;
  cursor?: Cursor;
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: Cursor | null;
}

export interface TimeSeriesPoint {
  at: Instant;
  value: number;
}

/** A row of a record picker. */
export interface RecordOption extends NamedRecord {
  detail: string;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
