import { toRoundId } from '../../rules/occurrences';
import type { DueWindow } from '../../types/care';
import type { DashboardCounts } from '../../types/dashboard';
import { HEALTH_STATUSES } from '../../types/elephants';
import { SELECT_HERD_NAMES } from './ElephantRepo';
import { joinSql, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';

const HEALTH_COUNTS = joinSql(
  HEALTH_STATUSES.map(
    (status) =>
      new Sql(`(SELECT count(*) FROM elephant
        WHERE lifeStatus = 'active' AND healthStatus = '${status}') AS ${status}`),
  ),
);

function selectDueCounts(
  table: string,
  suffix: string,
  { start, overdueAt, end }: DueWindow,
): Sql {
  return sql`(
    SELECT count(*) AS ${new Sql(`pending${suffix}Count`)},
      count(*) FILTER (WHERE dueAt <= ${overdueAt}) AS ${new Sql(`overdue${suffix}Count`)},
      min(dueAt) FILTER (WHERE dueAt > ${overdueAt}) AS ${new Sql(`next${suffix}At`)}
    FROM ${new Sql(`${table} INDEXED BY ${table}_pending`)}
    WHERE loggedAt IS NULL AND id >= ${toRoundId(start)} AND id < ${toRoundId(end)})`;
}

export class DashboardRepo {
  constructor(private readonly db: SqlExecutor) {}

  /** One statement. Each count reads a partial index of just its rows. */
  getCounts(actorId: string, window: DueWindow): Promise<DashboardCounts> {
    const openIncidents = sql`FROM incident INDEXED BY incident_open WHERE status <> 'resolved'`;
    const notOkFences = sql`FROM fenceSection INDEXED BY fenceSection_not_ok
      WHERE deleted = 0 AND currentStatus <> 'ok'`;
    const lowItems = sql`FROM inventoryItem INDEXED BY inventoryItem_low
      WHERE deleted = 0 AND qty <= reorderLevel`;
    const openTasks = sql`FROM task WHERE assigneeId = ${actorId} AND isOpen = 1`;
    return this.db.selectOne(sql`
      SELECT reserve.name AS reserveName, reserve.createdAt AS reserveCreatedAt,
        recoveryHash <> '' AS hasRecoveryCode, lastBackupAt, changesSinceBackup,
        ${HEALTH_COUNTS},
        (SELECT count(*) FROM (${SELECT_HERD_NAMES})) AS herdCount,
        EXISTS (SELECT 1 FROM feedingSchedule WHERE active = 1) AS hasSchedules,
        feedings.*, doses.*,
        (SELECT count(*) ${openIncidents}) AS openIncidentCount,
        (SELECT count(*) ${openIncidents} AND severity IN ('high', 'critical'))
          AS severeIncidentCount,
        EXISTS (SELECT 1 FROM fenceSection WHERE deleted = 0) AS hasFences,
        (SELECT count(*) ${notOkFences}) AS notOkFenceCount,
        (SELECT count(*) ${notOkFences} AND currentStatus = 'breached') AS breachedFenceCount,
        EXISTS (SELECT 1 FROM inventoryItem WHERE deleted = 0) AS hasItems,
        (SELECT count(*) ${lowItems}) AS lowStockCount,
        (SELECT name ${lowItems} LIMIT 1) AS firstLowStockName,
        (SELECT count(*) ${openTasks}) AS openTaskCount,
        (SELECT min(dueAt) ${openTasks}) AS nextTaskDueAt
      FROM reserve JOIN metadata
      JOIN ${selectDueCounts('feedingLog', 'Feeding', window)} AS feedings
      JOIN ${selectDueCounts('dose', 'Dose', window)} AS doses`);
  }
}
