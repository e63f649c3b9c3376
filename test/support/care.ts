import {
  completeOccurrence,
  skipOccurrence,
  undoOccurrences,
} from '../../src/services/care/logCommands';
import { findOccurrence } from '../../src/services/care/queries';
import { START_DATE } from './createTestDevice';
import { addElephant, addItem, addSchedule } from './records';

/** Identifies one occurrence of a feeding schedule or a treatment course. */
export function toOccurrenceKey(plan, time = plan.times[0], date = START_DATE) {
  return {
    kind: 'dayCount' in plan ? 'dose' : 'feeding',
    id: `${date}T${time}/${plan.id}`,
  };
}

export function markDone(reserve, key, entry = {}, options = {}) {
  return reserve.saveCommand(completeOccurrence, { ...key, ...entry }, options);
}

export function markSkipped(reserve, key) {
  return reserve.saveCommand(skipOccurrence, key);
}

export function undoEntry(reserve, { kind, id }, options) {
  return reserve.saveCommand(undoOccurrences, { kind, ids: [id] }, options);
}

export function getOccurrence(reserve, { kind, id }) {
  return reserve.runQuery(findOccurrence, kind, id);
}

/** Every row of `table` as `MM-DD HH:mm`, in due order. */
export function listDueTimes(reserve, table = 'feedingLog') {
  return reserve
    .selectRows(
      `SELECT dueDate, dueTime FROM ${table} ORDER BY dueDate, dueTime`,
    )
    .map(({ dueDate, dueTime }) => `${dueDate.slice(5)} ${dueTime}`);
}

/**
 * Adds Tembeli, 100 kg of hay and a schedule, by default of 4 kg daily at
 * 07:00.
 */
export async function addFedElephant(reserve, scheduleOverrides, options) {
  const elephant = await addElephant(reserve);
  const hay = await addItem(reserve);
  const schedule = await addSchedule(
    reserve,
    { elephantIds: [elephant.id], itemId: hay.id, ...scheduleOverrides },
    options,
  );
  return { elephant, hay, schedule };
}
