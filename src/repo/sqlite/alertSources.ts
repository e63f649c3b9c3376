import type { AlertCutoffs, AlertKind } from '../../types/alerts';
import { selectName, type Sql, sql } from './sql';

/**
 * Where one kind of alert comes from. Every string is an SQL expression over a
 * row of `table`. A pass copies `episode` into the `marker` column, which takes
 * the row out of the index `unalerted_<kind>` until its next episode.
 */
interface AlertSource {
  table: string;
  /** Must include the terms of the index's WHERE clause, spelled the same. */
  condition: string;
  matchCutoff?(cutoffs: AlertCutoffs): Sql;
  marker: string;
  episode: string;
  /**
   * A further test, too costly for an index. Rows that fail it are only marked.
   */
  filter?: string;
  /** Defaults to the row's id and its episode. */
  dedupeKey?: string;
  /** The record that the alert opens. Defaults to the row's id. */
  refId?: string;
  subject: string;
  /** Selects among the kind's messages. Defaults to `'default'`. */
  selectVariant?(cutoffs: AlertCutoffs): Sql;
  priority: string;
  /** Whether the alerts of one pass fold into one row of the list. */
  isGrouped: boolean;
}

const ELEPHANT_NAME = selectName('elephant', 'elephantId').text;
const FENCE_NAME = selectName('fenceSection', 'fenceId').text;
const IS_FENCE_UNDELETED =
  '(SELECT deleted = 0 FROM fenceSection WHERE id = fenceId)';

function buildOverdueSource(
  table: string,
  planFilter: string,
  priority: string,
): AlertSource {
  return {
    table,
    condition: 'loggedAt IS NULL',
    matchCutoff: ({ overdueAt }) => sql`dueAt <= ${overdueAt}`,
    marker: 'overdueAlerted',
    episode: '1',
    filter: `${planFilter}
      AND (SELECT deleted = 0 FROM inventoryItem WHERE id = itemId)
      AND (SELECT lifeStatus = 'active' FROM elephant WHERE id = elephantId)`,
    dedupeKey: 'id',
    subject: ELEPHANT_NAME,
    priority,
    isGrouped: true,
  };
}

/**
 * A column of the same elephant's nearest logged feeding in one direction, the
 * poorest of a tie.
 */
function selectNeighbourFeeding(
  column: string,
  direction: '<' | '>',
  condition = '1',
): string {
  return `(SELECT other.${column} FROM feedingLog AS other
    WHERE other.elephantId = feedingLog.elephantId AND other.doneAt IS NOT NULL
      AND other.dueAt ${direction} feedingLog.dueAt AND ${condition}
    ORDER BY other.dueAt ${direction === '<' ? 'DESC' : 'ASC'}, other.eatenPercent LIMIT 1)`;
}

export const ALERT_SOURCES: Record<AlertKind, AlertSource> = {
  incident: {
    table: 'incident',
    condition: "severity IN ('high', 'critical')",
    marker: 'severityAlerted',
    episode: 'escalationCount',
    subject: `coalesce(nullif(location, ''), ${ELEPHANT_NAME}, ${FENCE_NAME}, '')`,
    selectVariant: () => sql`type`,
    priority: "iif(severity = 'critical', 4, 3)",
    isGrouped: false,
  },
  critical_health: {
    table: 'elephant',
    condition: "healthStatus = 'critical' AND lifeStatus = 'active'",
    marker: 'criticalAlerted',
    episode: 'criticalEpisode',
    subject: 'name',
    priority: '4',
    isGrouped: false,
  },
  fence: {
    table: 'fenceInspection',
    condition: "status <> 'ok'",
    marker: 'statusAlerted',
    episode: 'status',
    filter: IS_FENCE_UNDELETED,
    refId: 'fenceId',
    subject: FENCE_NAME,
    selectVariant: () => sql`status`,
    priority: "iif(status = 'breached', 4, 3)",
    isGrouped: false,
  },
  low_voltage: {
    table: 'fenceInspection',
    condition: 'voltageKv IS NOT NULL',
    marker: 'voltageAlerted',
    episode: 'voltageKv',
    // An inspection that is not ok has its own alert already.
    filter: `status = 'ok' AND ${IS_FENCE_UNDELETED}
      AND voltageKv < (SELECT minVoltageKv FROM fenceSection WHERE id = fenceId)`,
    dedupeKey: 'id',
    refId: 'fenceId',
    subject: `${FENCE_NAME} || printf(', %g kV', voltageKv)`,
    priority: '2',
    isGrouped: true,
  },
  overdue_inspection: {
    table: 'fenceSection',
    condition: 'deleted = 0',
    matchCutoff: ({ now }) => sql`inspectionDueAt <= ${now}`,
    marker: 'overdueAlerted',
    episode: 'inspectionDueAt',
    subject: 'name',
    priority: '1',
    isGrouped: true,
  },
  low_stock: {
    table: 'inventoryItem',
    condition: 'deleted = 0 AND qty <= reorderLevel',
    marker: 'lowStockAlerted',
    episode: 'lowStockEpisode',
    subject: 'name',
    priority: '2',
    isGrouped: true,
  },
  expiry: {
    table: 'inventoryItem',
    condition: 'deleted = 0',
    matchCutoff: ({ expiryDate }) => sql`expiry <= ${expiryDate}`,
    marker: 'expiryAlerted',
    episode: 'expiry',
    subject: 'name',
    selectVariant: ({ today }) =>
      sql`iif(expiry < ${today}, 'expired', 'default')`,
    priority: '1',
    isGrouped: true,
  },
  overdue_feeding: buildOverdueSource(
    'feedingLog',
    '(SELECT deleted = 0 FROM feedingSchedule WHERE id = scheduleId)',
    '2',
  ),
  overdue_dose: buildOverdueSource(
    'dose',
    '(SELECT active FROM treatmentCourse WHERE id = scheduleId)',
    '3',
  ),
  overdue_task: {
    table: 'task',
    condition: 'isOpen = 1',
    matchCutoff: ({ now }) => sql`dueAt < ${now}`,
    marker: 'overdueAlerted',
    episode: 'dueAt',
    subject: 'title',
    priority: "iif(priority = 'high', 2, 1)",
    isGrouped: true,
  },
  low_intake: {
    table: 'feedingLog',
    condition: 'eatenPercent < 50',
    marker: 'intakeAlerted',
    episode: 'loggedAt',
    filter: `(${selectNeighbourFeeding('eatenPercent', '<')} < 50
      OR ${selectNeighbourFeeding('eatenPercent', '>')} < 50)`,
    // A run of poor feeds is one episode, named by the good feed before it.
    dedupeKey: `elephantId || ':' ||
      coalesce(${selectNeighbourFeeding('dueAt', '<', 'other.eatenPercent >= 50')}, '')`,
    refId: 'elephantId',
    subject: ELEPHANT_NAME,
    priority: '3',
    isGrouped: false,
  },
  weight_loss: {
    table: 'medicalRecord',
    condition: 'weightKg IS NOT NULL',
    marker: 'weightAlerted',
    episode: 'weightKg',
    filter: `weightKg * 100 <= 95 * (
      SELECT other.weightKg FROM medicalRecord AS other
      WHERE other.elephantId = medicalRecord.elephantId AND other.weightKg IS NOT NULL
        AND (other.date, other.id) < (medicalRecord.date, medicalRecord.id)
      ORDER BY other.date DESC, other.id DESC LIMIT 1)`,
    dedupeKey: 'id',
    refId: 'elephantId',
    subject: ELEPHANT_NAME,
    priority: '3',
    isGrouped: false,
  },
};
