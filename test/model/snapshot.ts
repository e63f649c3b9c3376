import { toLocalDate } from '../../src/utils/dates';

const OCCURRENCE_COLUMNS =
  'id scheduleId elephantId itemId qty dueDate dueTime dueAt doneAt skipped loggedAt';
const PLAN_COLUMNS = 'id elephantId itemId qty times active';

/**
 * Alert markers and episode counters are left out, so that the invariants
 * cannot lean on them.
 */
const COLUMNS_BY_TABLE = {
  alert: 'id kind refId groupId groupSize',
  carcass: 'id',
  dose: OCCURRENCE_COLUMNS,
  draft: 'id',
  elephant: 'id healthStatus lifeStatus photoUri',
  feedingLog: `${OCCURRENCE_COLUMNS} eatenPercent`,
  feedingSchedule: `${PLAN_COLUMNS} days deleted`,
  fenceInspection: 'id fenceId status voltageKv',
  fenceSection: 'id inspectionDueAt deleted',
  incident: 'id type severity photoUris',
  inventoryItem: 'id category qty reorderLevel expiry deleted',
  medicalRecord: 'id elephantId date weightKg',
  metadata: 'generatedThrough',
  photo: 'id draftId',
  shift: 'id staffId start end',
  sighting: 'id',
  staff: 'id active deleted',
  stockMovement: 'itemId delta reason refId',
  task: 'id assigneeId dueAt status',
  treatmentCourse: `${PLAN_COLUMNS} startDate dayCount lastDoseDate lastDoseTime`,
};
const JSON_COLUMNS = ['times', 'days', 'photoUris'];

function selectTable([table, columns]) {
  const fields = columns
    .split(' ')
    .map(
      (name) =>
        `'${name}', ${JSON_COLUMNS.includes(name) ? `json(${name})` : name}`,
    );
  return `'${table}', (SELECT json_group_array(json_object(${fields})) FROM ${table} NOT INDEXED)`;
}

const SNAPSHOT_SQL = `SELECT json_object(${Object.entries(COLUMNS_BY_TABLE).map(selectTable)}) AS json`;

/**
 * The rows of each table in order of insertion, with the time of the reading.
 */
export function readSnapshot(reserve) {
  const tables = JSON.parse(reserve.selectRows(SNAPSHOT_SQL)[0].json);
  const now = reserve.clock.getNow();
  return {
    ...tables,
    tables,
    now,
    today: toLocalDate(now),
    generatedThrough: tables.metadata[0].generatedThrough,
    plans: [...tables.feedingSchedule, ...tables.treatmentCourse],
    occurrences: [...tables.feedingLog, ...tables.dose],
    byId: new Map(
      Object.values(tables)
        .flat()
        .map((row) => [row.id, row]),
    ),
  };
}

export function isOpenTask({ status }) {
  return status === 'open' || status === 'in_progress';
}

/**
 * Throws with the offending rows. It is far cheaper than `expect` in a loop.
 */
export function assertNone(description, rows) {
  if (rows.length > 0) {
    throw new Error(`${description}: ${JSON.stringify(rows.slice(0, 5))}`);
  }
}

export function assertEqual(description, actual, expected) {
  const isEqual = JSON.stringify(actual) === JSON.stringify(expected);
  assertNone(description, isEqual ? [] : [{ actual, expected }]);
}
