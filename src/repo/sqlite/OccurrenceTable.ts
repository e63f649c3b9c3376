import type {
  Occurrence,
  OccurrenceRow,
  RoundItemTotal,
  RoundKey,
  RoundSummary,
} from '../../types/care';
import type { Page, PageRequest, Period } from '../../types/common';
import { OccurrenceGenerator, type PlanSource } from './OccurrenceGenerator';
import { selectName, type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type {
  TableDefinition,
  UntypedTableDefinition,
} from './TableDefinition';

export const OCCURRENCE_COLUMNS: TableDefinition<Occurrence>['columns'] = {
  id: 'text',
  scheduleId: 'text',
  elephantId: { references: 'elephant' },
  itemId: { references: 'inventoryItem' },
  qty: 'quantity',
  dueDate: 'internal',
  dueTime: 'internal',
  dueAt: 'instant',
  doneAt: 'instant',
  skipped: 'boolean',
  byId: { references: 'staff' },
  loggedAt: 'internal',
};

/**
 * Null once an occurrence is logged. Spelled as in the round index, which then
 * covers it.
 */
export const PENDING_DUE_AT = sql`iif(loggedAt IS NULL, dueAt, NULL)`;

export const DONE_COUNT = sql`count(*) - count(${PENDING_DUE_AT}) - sum(skipped)`;

function matchRound({ dueDate, dueTime }: RoundKey): Sql {
  return sql`dueDate = ${dueDate} AND dueTime = ${dueTime}`;
}

/** The queries that feedings and doses share. */
export class OccurrenceTable<Row extends Occurrence> extends Table<Row> {
  readonly generator: OccurrenceGenerator;

  private readonly selectRows = sql`
    SELECT ${this.columns}, elephant.name AS elephantName, elephant.sortKey,
      item.name AS itemName, item.unit, ${selectName('staff', 'byId')} AS byName
    FROM ${this.table}
    CROSS JOIN elephant ON elephant.id = elephantId
    CROSS JOIN inventoryItem AS item ON item.id = itemId`;

  constructor(
    db: SqlExecutor,
    definition: UntypedTableDefinition,
    plans: PlanSource,
  ) {
    super(db, definition);
    this.generator = new OccurrenceGenerator(db, this.table, plans);
  }

  findRow(id: string): Promise<OccurrenceRow | null> {
    return this.selectFirst<Row & OccurrenceRow>(
      sql`${this.selectRows} WHERE ${this.table}.id = ${id}`,
    );
  }

  listRounds({ from, to }: Period): Promise<RoundSummary[]> {
    return this.db.selectAll(sql`
      SELECT dueDate || 'T' || dueTime AS id, dueDate, dueTime,
        coalesce(min(${PENDING_DUE_AT}), (
          SELECT dueAt FROM ${this.table} AS logged
          WHERE logged.dueDate = ${this.table}.dueDate
            AND logged.dueTime = ${this.table}.dueTime)) AS dueAt,
        count(*) AS totalCount, ${DONE_COUNT} AS doneCount,
        count(${PENDING_DUE_AT}) AS pendingCount
      FROM ${this.table} WHERE dueDate BETWEEN ${from} AND ${to}
      GROUP BY dueDate, dueTime ORDER BY dueDate, dueTime`);
  }

  listInRound(round: RoundKey): Promise<Row[]> {
    return this.listWhere(matchRound(round));
  }

  listRoundPage(
    round: RoundKey,
    request: PageRequest,
  ): Promise<Page<OccurrenceRow>> {
    return this.selectPage<Row & OccurrenceRow>(
      {
        select: this.selectRows,
        where: [matchRound(round)],
        orderBy: ['elephant.sortKey', 'scheduleId'],
      },
      request,
    );
  }

  listRoundTotals(round: RoundKey): Promise<RoundItemTotal[]> {
    return this.db.selectAll(sql`
      SELECT totals.*, item.name AS itemName, item.unit, item.qty AS stockQty
      FROM (
        SELECT itemId, count(*) AS totalCount,
          sum(loggedAt IS NULL) AS pendingCount,
          sum(iif(loggedAt IS NULL, qty, 0)) AS pendingQty
        FROM ${this.table} WHERE ${matchRound(round)} GROUP BY itemId
      ) AS totals
      CROSS JOIN inventoryItem AS item ON item.id = itemId ORDER BY item.sortKey`);
  }

  /** The latest entry that each author made in a round. */
  listRoundAuthors(
    round: RoundKey,
  ): Promise<Pick<Occurrence, 'byId' | 'loggedAt'>[]> {
    return this.db.selectAll(sql`
      SELECT byId, max(loggedAt) AS loggedAt FROM ${this.table}
      WHERE ${matchRound(round)} AND loggedAt IS NOT NULL GROUP BY byId`);
  }

  /** Newest first, starting with the rest of today. */
  listHistory(
    elephantId: string,
    request: PageRequest,
  ): Promise<Page<OccurrenceRow>> {
    return this.selectPage<Row & OccurrenceRow>(
      {
        select: this.selectRows,
        where: [sql`elephantId = ${elephantId}`],
        orderBy: [`${this.definition.name}.id`],
        descending: true,
      },
      request,
    );
  }
}
