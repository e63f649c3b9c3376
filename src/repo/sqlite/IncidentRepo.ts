import type { Page, PageRequest } from '../../types/common';
import type {
  Incident,
  IncidentFilter,
  IncidentRow,
} from '../../types/incidents';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Incident> = {
  name: 'incident',
  columns: {
    id: 'text',
    type: 'text',
    severity: 'text',
    occurredAt: 'instant',
    location: 'text',
    elephantId: { references: 'elephant' },
    fenceId: { references: 'fenceSection' },
    description: 'text',
    photoUris: 'json',
    status: 'text',
    reporterId: { references: 'staff' },
    resolvedAt: 'instant',
    escalationCount: 'internal',
  },
  csv: { fileName: 'incidents', periodInstant: 'occurredAt' },
};

export class IncidentRepo extends Table<Incident> {
  private readonly selectRows = sql`
    SELECT ${this.columns}, ${selectName('staff', 'reporterId')} AS reporterName,
      ${selectName('elephant', 'elephantId')} AS elephantName,
      ${selectName('fenceSection', 'fenceId')} AS fenceName
    FROM incident`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  findRow(id: string): Promise<IncidentRow | null> {
    return this.selectFirst(sql`${this.selectRows} WHERE id = ${id}`);
  }

  listPage(
    { isOpen, elephantId, since, before }: IncidentFilter,
    request: PageRequest,
  ): Promise<Page<IncidentRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [
          isOpen && sql`status <> 'resolved'`,
          elephantId && sql`elephantId = ${elephantId}`,
          since && sql`occurredAt >= ${since}`,
          before && sql`occurredAt < ${before}`,
        ],
        orderBy: ['occurredAt', 'id'],
        descending: true,
      },
      request,
    );
  }

  /** Distinct places from the latest incidents and sightings. */
  listRecentLocations(limit: number): Promise<string[]> {
    return this.db.selectValues(sql`
      SELECT location AS value FROM (
        SELECT * FROM (SELECT location, occurredAt AS at FROM incident
          ORDER BY occurredAt DESC LIMIT 40)
        UNION ALL
        SELECT * FROM (SELECT location, at FROM sighting ORDER BY at DESC LIMIT 40))
      WHERE location <> '' GROUP BY location COLLATE NOCASE
      ORDER BY max(at) DESC LIMIT ${limit}`);
  }
}
