import type { FeedingSchedule, FeedingScheduleRow } from '../../types/care';
import type { NamedRecord } from '../../types/common';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<FeedingSchedule> = {
  name: 'feedingSchedule',
  columns: {
    id: 'text',
    elephantId: { references: 'elephant' },
    itemId: { references: 'inventoryItem' },
    qty: 'quantity',
    times: 'json',
    days: 'json',
    active: 'boolean',
    deleted: 'boolean',
  },
  csv: { fileName: 'feeding_schedules' },
};

export class FeedingScheduleRepo extends Table<FeedingSchedule> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listByElephants(
    elephantIds: readonly string[],
  ): Promise<FeedingScheduleRow[]> {
    return this.selectAll(sql`
      SELECT ${this.columns}, item.name AS itemName, item.unit
      FROM feedingSchedule JOIN inventoryItem AS item ON item.id = itemId
      WHERE elephantId IN ${elephantIds} AND feedingSchedule.deleted = 0`);
  }

  /** Each schedule's id, with the name of its elephant. */
  listActiveByItem(itemId: string): Promise<NamedRecord[]> {
    return this.db.selectAll(sql`
      SELECT id, ${selectName('elephant', 'elephantId')} AS name
      FROM feedingSchedule WHERE itemId = ${itemId} AND active = 1`);
  }
}
