import type { Instant, Interval, Period } from '../../types/common';
import type {
  DatedFeedingCounts,
  IncidentCount,
  ItemConsumption,
  PopulationCount,
  TaskCounts,
  VitalCounts,
} from '../../types/reports';
import { DONE_COUNT, PENDING_DUE_AT } from './OccurrenceTable';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { selectOutflow } from './StockMovementRepo';

export class ReportRepo {
  constructor(private readonly db: SqlExecutor) {}

  countPopulation(): Promise<PopulationCount[]> {
    return this.db.selectAll(sql`
      SELECT lifeStatus, healthStatus, sex, birthYear, count(*) AS count
      FROM elephant GROUP BY birthYear, sex, healthStatus, lifeStatus`);
  }

  countIncidents({ start, end }: Interval): Promise<IncidentCount[]> {
    return this.db.selectAll(sql`
      SELECT type, severity, count(*) AS count FROM incident
      WHERE occurredAt >= ${start} AND occurredAt < ${end} GROUP BY type, severity`);
  }

  countFeedingsByDate(
    { from, to }: Period,
    overdueAt: Instant,
  ): Promise<DatedFeedingCounts[]> {
    return this.db.selectAll(sql`
      SELECT dueDate AS date, ${DONE_COUNT} AS done, sum(skipped) AS skipped,
        count(*) FILTER (WHERE ${PENDING_DUE_AT} <= ${overdueAt}) AS overdue
      FROM feedingLog WHERE dueDate BETWEEN ${from} AND ${to} GROUP BY dueDate`);
  }

  countTasks({ start, end }: Interval, now: Instant): Promise<TaskCounts> {
    return this.db.selectOne(sql`
      SELECT count(*) FILTER (WHERE status = 'done') AS done,
        count(*) FILTER (WHERE status <> 'done' AND dueAt < ${now}) AS overdue,
        count(*) FILTER (WHERE status <> 'done' AND dueAt >= ${now}) AS upcoming
      FROM task
      WHERE dueAt >= ${start} AND dueAt < ${end} AND status <> 'cancelled'`);
  }

  /** Items with any use or loss in the interval, deleted ones included. */
  async listConsumption({ start, end }: Interval): Promise<ItemConsumption[]> {
    const inInterval = sql`at >= ${start} AND at < ${end}`;
    const items = await this.db.selectAll<ItemConsumption>(sql`
      SELECT id, name, unit, ${selectOutflow('usedQty', inInterval)} AS usedQty,
        ${selectOutflow('lostQty', inInterval)} AS lostQty
      FROM inventoryItem AS item ORDER BY usedQty DESC, sortKey`);
    return items.filter((item) => item.usedQty > 0 || item.lostQty > 0);
  }

  /**
   * A death counts once: by its carcass record or else by its status change.
   */
  countVitalEvents({ from, to }: Period): Promise<VitalCounts> {
    const inPeriod = sql`BETWEEN ${from} AND ${to}`;
    return this.db.selectOne(sql`
      SELECT count(*) AS carcassCount,
        count(*) FILTER (WHERE deathType = 'illegal') AS illegalKillCount,
        (SELECT count(*) FROM elephant WHERE birthDate ${inPeriod}) AS birthCount,
        count(*) + (SELECT count(*) FROM elephant WHERE deceasedOn ${inPeriod}
          AND NOT EXISTS (SELECT 1 FROM carcass WHERE elephantId = elephant.id)
        ) AS deathCount
      FROM carcass WHERE foundOn ${inPeriod}`);
  }
}
