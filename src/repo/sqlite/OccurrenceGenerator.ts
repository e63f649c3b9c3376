import type { OccurrenceTime } from '../../rules/carePlans';
import type {
  CarePlan,
  Occurrence,
  PlanScope,
  RoundKey,
  TimeSlot,
} from '../../types/care';
import type { Instant, LocalDate, LocalTime, Period } from '../../types/common';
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

type PlannedOccurrence = OccurrenceTime &
  Pick<Occurrence, 'dueDate' | 'dueAt' | 'loggedAt'>;

/** Ids start with the due date, so a period is a range of the primary key. */
export function matchDueIn({ from, to }: Period, idColumn = sql`id`): Sql {
  return sql`${idColumn} BETWEEN ${`${from}T00`} AND ${`${to}T24`}`;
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
  // LIMIT stops the planner from flattening this and parsing JSON per output
  // row.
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

  /**
   * `slots` is in time order. A slot that has an occurrence, or a moved one,
   * gets none.
   */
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
      SELECT dueDate || 'T' || dueTime || '/' || plan.id AS occurrenceId, plan.id,
        elephantId, itemId, qty, dueDate, dueTime, dueAt
      FROM ${selectSlots(slots)} AS slot
      CROSS JOIN ${this.selectRunningPlans(slots[0].dueDate, scope)} AS plan
      WHERE instr(plan.times, slot.dueTime) AND ${this.plans.matchSlot}
        AND occurrenceId NOT IN (
          SELECT dueDate || 'T' || movedTo || '/' || scheduleId FROM ${this.table}
          WHERE id > ${slots[0].dueDate} AND movedTo IS NOT NULL)
      ON CONFLICT (id) DO NOTHING`);
  }

  listByPlan(
    { id, elephantId }: CarePlan,
    from: LocalDate,
  ): Promise<PlannedOccurrence[]> {
    return this.db.selectAll(sql`
      SELECT id, dueDate, dueTime, dueAt, loggedAt, movedTo FROM ${this.table}
      WHERE elephantId = ${elephantId} AND scheduleId = ${id} AND id > ${from}`);
  }

  updateMovedTimes(occurrences: readonly OccurrenceTime[]): Promise<void> {
    const timesById = Object.fromEntries(
      occurrences.map(({ id, movedTo }) => [id, movedTo]),
    );
    return this.db.execute(sql`
      UPDATE ${this.table} SET movedTo = source.value
      FROM json_each(${JSON.stringify(timesById)}) AS source
      WHERE ${this.table}.id = source.key AND movedTo IS NOT source.value`);
  }

  /**
   * Removes the pending occurrences in `period`, or only those due after
   * `after`.
   */
  removePending(
    period: Period,
    scope: PlanScope,
    after?: Instant,
  ): Promise<void> {
    const condition = joinConditions([
      matchDueIn(period),
      matchScope(scope, sql`scheduleId`),
      after && sql`+dueAt > ${after}`,
    ]);
    return this.db.execute(
      sql`DELETE FROM ${this.table} WHERE loggedAt IS NULL AND ${condition}`,
    );
  }

  /** The last date that has an occurrence, or `minimum` if that is later. */
  async getLatestDate(minimum: LocalDate): Promise<LocalDate> {
    const [date] = await this.db.selectValues(sql`
      SELECT dueDate AS value FROM ${this.table}
      WHERE dueDate > ${minimum} ORDER BY dueDate DESC LIMIT 1`);
    return date ?? minimum;
  }

  listUpcomingRounds(period: Period, now: Instant): Promise<RoundKey[]> {
    return this.db.selectAll(sql`
      SELECT DISTINCT dueDate, dueTime FROM ${this.table}
      WHERE dueDate BETWEEN ${period.from} AND ${period.to} AND dueAt > ${now}`);
  }

  /**
   * Moves pending occurrences that are not yet due to the instants in `slots`.
   */
  updateDueInstants(slots: readonly TimeSlot[], now: Instant): Promise<void> {
    const { table } = this;
    return this.db.execute(sql`
      UPDATE ${table} SET dueAt = slot.dueAt
      FROM ${selectSlots(slots)} AS slot
      WHERE ${table}.dueDate = slot.dueDate AND ${table}.dueTime = slot.dueTime
        AND +loggedAt IS NULL AND ${table}.dueAt > ${now}`);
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
