import type { Instant, LocalDate, Page, PageRequest } from '../../types/common';
import type {
  InventoryItem,
  ItemDemand,
  ItemFilter,
} from '../../types/inventory';
import { matchName, NAME_COLUMNS } from './nameColumns';
import { type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { selectOutflow } from './StockMovementRepo';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<InventoryItem> = {
  name: 'inventoryItem',
  columns: {
    id: 'text',
    name: 'text',
    category: 'text',
    unit: 'text',
    qty: 'quantity',
    reorderLevel: 'quantity',
    expiry: 'text',
    lowStockEpisode: 'internal',
    deleted: 'boolean',
  },
  derivedColumns: NAME_COLUMNS,
  csv: { fileName: 'inventory_items' },
};

/**
 * Today's pending doses of the course aliased `course`, plus those of later
 * days.
 */
function countRemainingDoses(today: LocalDate): Sql {
  return sql`(
    (SELECT count(*) FROM dose
      WHERE dose.elephantId = course.elephantId AND dose.id > ${today}
        AND scheduleId = course.id AND loggedAt IS NULL)
    + iif(lastDoseDate > ${today},
      (julianday(lastDoseDate) - julianday(${today}) - 1) * json_array_length(times)
        + (SELECT count(*) FROM json_each(times) WHERE value <= lastDoseTime),
      0))`;
}

export class InventoryItemRepo extends Table<InventoryItem> {
  private readonly selectRows = sql`SELECT ${this.columns}, sortKey FROM inventoryItem`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listAll(): Promise<InventoryItem[]> {
    return this.listWhere(sql`deleted = 0`);
  }

  /** Ordered by category, then by name. */
  listPage(
    { search, category, isLow }: ItemFilter,
    request: PageRequest,
  ): Promise<Page<InventoryItem>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [
          sql`deleted = 0`,
          isLow && sql`qty <= reorderLevel`,
          category && sql`category = ${category}`,
          matchName(search),
        ],
        orderBy: ['category', 'sortKey', 'id'],
      },
      request,
    );
  }

  /** Items with an expiry date, soonest first. */
  listByExpiry(request: PageRequest): Promise<Page<InventoryItem>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [sql`deleted = 0 AND expiry IS NOT NULL`],
        orderBy: ['expiry', 'id'],
      },
      request,
    );
  }

  listDemand(
    today: LocalDate,
    usedSince: Instant,
    now: Instant,
  ): Promise<ItemDemand[]> {
    return this.db.selectAll(sql`
      SELECT item.id, name, unit, item.qty, reorderLevel,
        coalesce(weeklyQty, 0) AS weeklyScheduledQty,
        coalesce(courseDailyQty, 0) AS courseDailyQty,
        coalesce(courseRemainingQty, 0) AS courseRemainingQty,
        iif(weeklyQty IS NULL,
          ${selectOutflow('usedQty', sql`at > ${usedSince} AND at <= ${now}`)}, 0) AS recentlyUsedQty,
        (SELECT at FROM stockMovement WHERE itemId = item.id
          ORDER BY sequence LIMIT 1) AS firstMovementAt
      FROM inventoryItem AS item
      LEFT JOIN (
        SELECT itemId,
          sum(qty * json_array_length(times) * json_array_length(days)) AS weeklyQty
        FROM feedingSchedule CROSS JOIN elephant ON elephant.id = elephantId
        WHERE active = 1 AND lifeStatus = 'active' GROUP BY itemId
      ) AS schedules ON schedules.itemId = item.id
      LEFT JOIN (
        SELECT itemId, sum(qty * json_array_length(times)) AS courseDailyQty,
          sum(qty * ${countRemainingDoses(today)}) AS courseRemainingQty
        FROM treatmentCourse AS course CROSS JOIN elephant ON elephant.id = elephantId
        WHERE lastDoseDate >= ${today} AND active = 1 AND lifeStatus = 'active'
        GROUP BY +itemId
      ) AS courses ON courses.itemId = item.id
      WHERE deleted = 0 ORDER BY category, sortKey`);
  }

  /**
   * The ids, among `ids`, that an active schedule or an unfinished course uses.
   */
  listIdsWithActivePlans(
    ids: readonly string[],
    today: LocalDate,
  ): Promise<string[]> {
    return this.db.selectValues(sql`
      SELECT itemId AS value FROM feedingSchedule WHERE itemId IN ${ids} AND active = 1
      UNION SELECT itemId FROM treatmentCourse
      WHERE itemId IN ${ids} AND active = 1 AND lastDoseDate >= ${today}`);
  }

  /** The ids, among `ids`, whose unit some record depends on. */
  listUsedIds(ids: readonly string[]): Promise<string[]> {
    return this.db.selectValues(sql`
      SELECT id AS value FROM inventoryItem AS item
      WHERE id IN ${ids} AND (
        EXISTS (SELECT 1 FROM stockMovement
          WHERE itemId = item.id AND origin IS NOT 'opening')
        OR EXISTS (SELECT 1 FROM feedingSchedule WHERE itemId = item.id)
        OR EXISTS (SELECT 1 FROM treatmentCourse WHERE itemId = item.id))`);
  }
}
