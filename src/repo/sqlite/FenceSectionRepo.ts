import type { Page, PageRequest } from '../../types/common';
import type {
  FenceFilter,
  FenceSection,
  FenceSegment,
} from '../../types/fences';
import { matchName, NAME_COLUMNS } from './nameColumns';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<FenceSection> = {
  name: 'fenceSection',
  columns: {
    id: 'text',
    name: 'text',
    lengthKm: 'number',
    notes: 'text',
    currentStatus: 'text',
    lastInspectedAt: 'instant',
    lastVoltageKv: 'number',
    minVoltageKv: 'number',
    inspectionIntervalDays: 'number',
    inspectionDueAt: 'internal',
    createdAt: 'internal',
    deleted: 'boolean',
  },
  derivedColumns: NAME_COLUMNS,
  csv: { fileName: 'fence_sections' },
};

export class FenceSectionRepo extends Table<FenceSection> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listAll(): Promise<FenceSection[]> {
    return this.listWhere(sql`deleted = 0`);
  }

  listPage(
    { search, isNotOk }: FenceFilter,
    request: PageRequest,
  ): Promise<Page<FenceSection>> {
    return this.selectPage(
      {
        select: sql`SELECT ${this.columns}, sortKey FROM fenceSection`,
        where: [
          sql`deleted = 0`,
          isNotOk && sql`currentStatus <> 'ok'`,
          matchName(search),
        ],
        orderBy: ['sortKey', 'id'],
      },
      request,
    );
  }

  /** Every section in name order, with only what the strip and a round need. */
  listSegments(): Promise<FenceSegment[]> {
    return this.db.selectAll(sql`
      SELECT id, name, lengthKm, currentStatus, minVoltageKv FROM fenceSection
      WHERE deleted = 0 ORDER BY sortKey, id`);
  }
}
