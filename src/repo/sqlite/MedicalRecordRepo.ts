import type {
  Instant,
  Page,
  PageRequest,
  TimeSeriesPoint,
} from '../../types/common';
import type { MedicalRecord, MedicalRecordRow } from '../../types/medical';
import { selectName, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<MedicalRecord> = {
  name: 'medicalRecord',
  columns: {
    id: 'text',
    elephantId: { references: 'elephant' },
    date: 'instant',
    type: 'text',
    statusAfter: 'text',
    weightKg: 'number',
    bodyCondition: 'number',
    findings: 'text',
    treatment: 'text',
    vetName: 'text',
    authorId: { references: 'staff' },
  },
  csv: { fileName: 'medical_records', periodInstant: 'date' },
};

export class MedicalRecordRepo extends Table<MedicalRecord> {
  private readonly selectRows = sql`
    SELECT ${this.columns}, ${selectName('staff', 'authorId')} AS authorName,
      ${selectName('elephant', 'elephantId')} AS elephantName
    FROM medicalRecord`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  findRow(id: string): Promise<MedicalRecordRow | null> {
    return this.selectFirst(sql`${this.selectRows} WHERE id = ${id}`);
  }

  async findNewest(elephantId: string): Promise<MedicalRecord | null> {
    const { rows } = await this.listPage({ elephantId }, { limit: 1 });
    return rows[0] ?? null;
  }

  listPage(
    { elephantId, since }: { elephantId?: string; since?: Instant },
    request: PageRequest,
  ): Promise<Page<MedicalRecordRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [
          elephantId && sql`elephantId = ${elephantId}`,
          since && sql`date >= ${since}`,
        ],
        orderBy: ['date', 'id'],
        descending: true,
      },
      request,
    );
  }

  /** The latest `limit` values, oldest first. */
  async listMeasurements(
    elephantId: string,
    measure: 'weightKg' | 'bodyCondition',
    limit: number,
  ): Promise<TimeSeriesPoint[]> {
    const points = await this.db.selectAll<TimeSeriesPoint>(sql`
      SELECT date AS at, ${new Sql(measure)} AS value FROM medicalRecord
      WHERE elephantId = ${elephantId} AND value IS NOT NULL
      ORDER BY date DESC, id DESC LIMIT ${limit}`);
    return points.reverse();
  }
}
