import type { PlanScope, RoundKey, TimeSlot } from '../../types/care';
import type { Instant, LocalDate, LocalTime } from '../../types/common';
import { joinConditions, type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';

/** How one kind of plan decides when it occurs. The table's alias is `plan`. */
export interface PlanSource {
  table: Sql;
  /** Excludes plans that ended before `date`. */
  matchUnfinished(date: LocalDate): Sql;
  /** Whether the plan occurs on the day of `slot`, a `TimeSlot` row. */
  matchSlot: Sql;
}

function matchScope(
  { planIds, elephantIds }: PlanScope,
  planIdColumn: Sql,
): Sql {
  return joinConditions([
    planIds && sql`${planIdColumn} IN ${planIds}`,
    elephantIds && sql`elephantId IN ${elephantIds}`,
  ]);
}

function selectSlots(slots: readonly TimeSlot[]): Sql {
  // LIMIT stops the planner from flattening this and parsing JSON per output row.
  return sql`(
    SELECT value ->> 'dueDate' AS dueDate, value ->> 'dueTime' AS dueTime,
      value ->> 'dueAt' AS dueAt, value ->> 'weekday' AS weekday
    FROM json_each(${JSON.stringify(slots)}) LIMIT -1)`;
}

/** Expands plans into occurrence rows, with one statement however many. */
export class OccurrenceGenerator {
  constructor(
    private readonly db: SqlExecutor,
    private readonly table: Sql,
    private readonly plans: PlanSource,
  ) {}

  /** The distinct times of day of the running plans in `scope`. */
  listTimes(from: LocalDate, scope: PlanScope): Promise<LocalTime[]> {
    return this.db.selectValues(sql`
      SELECT DISTINCT value
      FROM ${this.selectRunningPlans(from, scope)} AS plan
      JOIN json_each(plan.times) ORDER BY value`);
  }

  /** `slots` is in time order. Existing occurrences are left as they are. */
  async insertOccurrences(
    slots: readonly TimeSlot[],
    scope: PlanScope,
  ): Promise<void> {
    if (!slots[0]) {
      return;
    }
    await this.db.execute(sql`
      INSERT INTO ${this.table}
        (id, scheduleId, elephantId, itemId, qty, dueDate, dueTime, dueAt)
      SELECT dueDate || 'T' || dueTime || '/' || plan.id, plan.id,
        elephantId, itemId, qty, dueDate, dueTime, dueAt
      FROM ${selectSlots(slots)} AS slot
      CROSS JOIN ${this.selectRunningPlans(slots[0].dueDate, scope)} AS plan
      WHERE instr(plan.times, slot.dueTime) AND ${this.plans.matchSlot}
      ON CONFLICT (id) DO NOTHING`);
  }

  removeUpcoming(now: Instant, scope: PlanScope): Promise<void> {
    return this.db.execute(sql`
      DELETE FROM ${this.table}
      WHERE loggedAt IS NULL AND dueAt > ${now}
        AND ${matchScope(scope, sql`scheduleId`)}`);
  }

  /** Of `ids`, removes the upcoming ones whose plan has stopped or dropped their time. */
  removeUnplanned(now: Instant, ids: readonly string[]): Promise<void> {
    return this.db.execute(sql`
      DELETE FROM ${this.table} WHERE id IN ${ids} AND dueAt > ${now} AND NOT EXISTS (
        SELECT 1 FROM ${this.plans.table} AS plan
        CROSS JOIN elephant ON elephant.id = plan.elephantId
        WHERE plan.id = scheduleId AND plan.active = 1 AND lifeStatus = 'active'
          AND instr(plan.times, dueTime))`);
  }

  listUpcomingRounds(after: Instant): Promise<RoundKey[]> {
    return this.db.selectAll(sql`
      SELECT DISTINCT +dueDate AS dueDate, dueTime FROM ${this.table}
      WHERE loggedAt IS NULL AND dueAt > ${after}`);
  }

  /** Moves pending occurrences to the instants in `slots`. */
  updateDueInstants(slots: readonly TimeSlot[]): Promise<void> {
    return this.db.execute(sql`
      UPDATE ${this.table} SET dueAt = slot.dueAt
      FROM ${selectSlots(slots)} AS slot
      WHERE ${this.table}.dueDate = slot.dueDate
        AND ${this.table}.dueTime = slot.dueTime AND loggedAt IS NULL`);
  }

  /** A plan runs while both it and its elephant are active. */
  private selectRunningPlans(from: LocalDate, scope: PlanScope): Sql {
    return sql`(
      SELECT plan.* FROM ${this.plans.table} AS plan
      CROSS JOIN elephant ON elephant.id = elephantId
      WHERE plan.active = 1 AND lifeStatus = 'active'
        AND ${this.plans.matchUnfinished(from)}
        AND ${matchScope(scope, sql`plan.id`)}
      LIMIT -1)`;
  }
}
