import {
  addDays,
  addMilliseconds,
  HOUR_MS,
  WEEKDAYS,
} from '../../src/utils/dates';
import { createId } from '../../src/utils/ids';

/**
 * 01:30 and 02:30 are repeated or skipped by daylight saving in the model's
 * zones.
 */
export const TIMES = [
  '00:15',
  '01:30',
  '02:30',
  '07:00',
  '12:00',
  '18:00',
  '23:45',
];
export const DAY_SETS = [WEEKDAYS, WEEKDAYS, WEEKDAYS, [0, 2, 4, 6], [1, 5]];

export function buildIdInput(table) {
  return (picker) => ({ id: picker.pickId(table) });
}

/** The reserve has no record that the step could act on. */
export class NoCandidateError extends Error {}

/**
 * Turns a step's random integers into choices among the records of `snapshot`.
 */
export class InputPicker {
  constructor(snapshot, integers) {
    this.snapshot = snapshot;
    this.integers = integers;
    this.pickCount = 0;
  }

  pickOne(values) {
    if (values.length === 0) {
      throw new NoCandidateError();
    }
    this.pickCount += 1;
    return values[
      this.integers[this.pickCount % this.integers.length] % values.length
    ];
  }

  /** One to `maxCount` distinct values. */
  pickSome(values, maxCount) {
    const count = 1 + this.pickOne([...Array(maxCount).keys()]);
    return [
      ...new Set(Array.from({ length: count }, () => this.pickOne(values))),
    ];
  }

  listRows(table, isEligible = () => true) {
    return this.snapshot[table].filter(
      (row) => !row.deleted && isEligible(row),
    );
  }

  listIds(table, isEligible) {
    return this.listRows(table, isEligible).map(({ id }) => id);
  }

  pickId(table, isEligible) {
    return this.pickOne(this.listIds(table, isEligible));
  }

  pickOptionalId(table) {
    return this.pickOne([null, ...this.listIds(table)]);
  }

  /**
   * A row to edit, or the id of a new one. New rows get rarer as the table
   * grows.
   */
  pickRowToSave(table, isEligible) {
    return (
      this.pickOne([null, ...this.listRows(table, isEligible)]) ?? {
        id: createId(),
      }
    );
  }

  pickItemId(category) {
    return this.pickId('inventoryItem', (item) => item.category === category);
  }

  /** Mostly one of today's, as in real use. */
  pickOccurrence(isEligible = () => true) {
    const kind = this.pickOne(['feeding', 'feeding', 'feeding', 'dose']);
    const from = this.pickDate([0, 0, -1, -400]);
    const rows = this.listRows(
      kind === 'feeding' ? 'feedingLog' : 'dose',
      (row) =>
        row.dueDate >= from &&
        row.dueDate <= this.snapshot.generatedThrough &&
        isEligible(row),
    );
    const { id, dueDate, dueTime } = this.pickOne(rows);
    return { kind, id, dueDate, dueTime };
  }

  pickPhotoUris() {
    const ids = this.listIds('photo', ({ draftId }) => draftId);
    return this.pickOne([[], ...ids.map((id) => [`photo:${id}`])]);
  }

  pickInstant(hourOffsets) {
    return addMilliseconds(
      this.snapshot.now,
      this.pickOne(hourOffsets) * HOUR_MS,
    );
  }

  pickDate(dayOffsets) {
    return addDays(this.snapshot.today, this.pickOne(dayOffsets));
  }
}
