import type {
  Instant,
  Page,
  PageRequest,
  TimeSeriesPoint,
} from '../../types/common';
import type { FenceInspection, FenceInspectionRow } from '../../types/fences';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<FenceInspection> = {
  name: 'fenceInspection',
  columns: {
    id: 'text',
    fenceId: { references: 'fenceSection' },
    status: 'text',
    voltageKv: 'number',
    note: 'text',
    at: 'instant',
    byId: { references: 'staff' },
  },
  csv: { fileName: 'fence_inspections', periodInstant: 'at' },
};

export class FenceInspectionRepo extends Table<FenceInspection> {
  private readonly selectRows = sql`
    SELECT ${this.columns}, sequence, ${selectName('staff', 'byId')} AS byName,
      ${selectName('fenceSection', 'fenceId')} AS fenceName
    FROM fenceInspection`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  /** Latest entry first, whatever the clock said at the time. */
  listByFence(
    fenceId: string,
    request: PageRequest,
  ): Promise<Page<FenceInspectionRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [sql`fenceId = ${fenceId}`],
        orderBy: ['sequence'],
        descending: true,
      },
      request,
    );
  }

  listFaults(
    since: Instant,
    request: PageRequest,
  ): Promise<Page<FenceInspectionRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [sql`at >= ${since} AND status <> 'ok'`],
        orderBy: ['at', 'id'],
        descending: true,
      },
      request,
    );
  }

  /** The latest `limit` readings, oldest first. */
  async listVoltages(
    fenceId: string,
    limit: number,
  ): Promise<TimeSeriesPoint[]> {
    const points = await this.db.selectAll<TimeSeriesPoint>(sql`
      SELECT at, voltageKv AS value FROM fenceInspection
      WHERE fenceId = ${fenceId} AND voltageKv IS NOT NULL
      ORDER BY sequence DESC LIMIT ${limit}`);
    return points.reverse();
  }
}
