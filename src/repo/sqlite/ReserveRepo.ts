import type { BackupSummary } from '../../types/backup';
import type { Reserve } from '../../types/reserve';
import { RecordNotFoundError } from '../errors';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Reserve> = {
  name: 'reserve',
  columns: {
    id: 'text',
    name: 'text',
    createdAt: 'instant',
    pinHash: 'internal',
    pinSalt: 'internal',
    recoveryHash: 'internal',
    recoverySalt: 'internal',
  },
  csv: { fileName: 'reserve' },
};

export class ReserveRepo extends Table<Reserve> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  /** Null before first run. */
  findCurrent(): Promise<Reserve | null> {
    return this.selectFirst(sql`SELECT ${this.columns} FROM reserve`);
  }

  async getCurrent(): Promise<Reserve> {
    const reserve = await this.findCurrent();
    if (!reserve) {
      throw new RecordNotFoundError('The reserve table is empty');
    }
    return reserve;
  }

  getSummary(): Promise<BackupSummary> {
    return this.db.selectOne(sql`
      SELECT reserve.name AS reserveName, metadata.lastBackupAt AS createdAt,
        (SELECT count(*) FROM elephant) AS elephantCount,
        (SELECT count(*) FROM staff WHERE deleted = 0) AS staffCount,
        (SELECT count(*) FROM medicalRecord) AS medicalRecordCount,
        (SELECT count(*) FROM feedingLog) AS feedingCount,
        (SELECT count(*) FROM incident) AS incidentCount,
        (SELECT count(*) FROM inventoryItem WHERE deleted = 0) AS itemCount,
        (SELECT count(*) FROM fenceSection WHERE deleted = 0) AS fenceCount,
        (SELECT count(*) FROM photo) AS photoCount
      FROM reserve JOIN metadata`);
  }
}
