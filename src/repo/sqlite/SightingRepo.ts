import type { Page, PageRequest } from '../../types/common';
import type { Sighting, SightingRow } from '../../types/elephants';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Sighting> = {
  name: 'sighting',
  columns: {
    id: 'text',
    elephantId: { references: 'elephant' },
    at: 'instant',
    location: 'text',
    note: 'text',
    byId: { references: 'staff' },
  },
  csv: { fileName: 'sightings', periodInstant: 'at' },
};

export class SightingRepo extends Table<Sighting> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listByElephant(
    elephantId: string,
    request: PageRequest,
  ): Promise<Page<SightingRow>> {
    return this.selectPage(
      {
        select: sql`
          SELECT ${this.columns}, ${selectName('staff', 'byId')} AS byName
          FROM sighting`,
        where: [sql`elephantId = ${elephantId}`],
        orderBy: ['at', 'id'],
        descending: true,
      },
      request,
    );
  }
}
