import type { Page, PageRequest } from '../../types/common';
import type {
  StockChange,
  StockMovement,
  StockMovementRow,
} from '../../types/inventory';
import { selectName, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<StockMovement> = {
  name: 'stockMovement',
  columns: {
    id: 'text',
    itemId: { references: 'inventoryItem' },
    delta: 'quantity',
    balance: 'quantity',
    reason: 'text',
    origin: 'text',
    refId: 'text',
    elephantId: { references: 'elephant' },
    note: 'text',
    at: 'instant',
    byId: { references: 'staff' },
  },
  csv: { fileName: 'stock_movements', periodInstant: 'at' },
};

/**
 * What the item aliased `item` used or lost at the instants that match
 * `timeCondition`.
 */
export function selectOutflow(
  column: 'usedQty' | 'lostQty',
  timeCondition: Sql,
): Sql {
  return sql`(
    SELECT coalesce(sum(${new Sql(column)}), 0) FROM stockOutflow
    WHERE itemId = item.id AND ${timeCondition})`;
}

export class StockMovementRepo extends Table<StockMovement> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  /** Latest entry first, which is the order of the running balance. */
  listByItem(
    itemId: string,
    request: PageRequest,
  ): Promise<Page<StockMovementRow>> {
    return this.selectPage(
      {
        select: sql`
          SELECT ${this.columns}, sequence,
            ${selectName('staff', 'byId')} AS byName,
            ${selectName('elephant', 'elephantId')} AS elephantName
          FROM stockMovement`,
        where: [sql`itemId = ${itemId}`],
        orderBy: ['sequence'],
        descending: true,
      },
      request,
    );
  }

  /** The movements of each source record that no undo has cancelled. */
  listNetChanges(refIds: readonly string[]): Promise<StockChange[]> {
    return this.db.selectAll(sql`
      SELECT refId, itemId, reason, at, elephantId, sum(delta) AS delta
      FROM stockMovement WHERE refId IN ${refIds}
      GROUP BY refId, itemId, reason, at HAVING sum(delta) <> 0`);
  }
}
