import type { Carcass } from '../../types/incidents';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Carcass> = {
  name: 'carcass',
  columns: {
    id: 'text',
    incidentId: 'text',
    elephantId: { references: 'elephant' },
    foundOn: 'text',
    location: 'text',
    sex: 'text',
    ageClass: 'text',
    decay: 'text',
    deathType: 'text',
    cause: 'text',
    ivory: 'text',
    byId: { references: 'staff' },
  },
  csv: { fileName: 'carcasses', periodDate: 'foundOn' },
};

export class CarcassRepo extends Table<Carcass> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  findByIncident(incidentId: string): Promise<Carcass | null> {
    return this.selectFirst(
      sql`SELECT ${this.columns} FROM carcass WHERE incidentId = ${incidentId}`,
    );
  }

  findByElephant(elephantId: string): Promise<Carcass | null> {
    return this.selectFirst(
      sql`SELECT ${this.columns} FROM carcass WHERE elephantId = ${elephantId}`,
    );
  }
}
