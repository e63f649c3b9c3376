import type { Draft } from '../../types/reserve';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Draft> = {
  name: 'draft',
  columns: {
    id: 'text',
    title: 'text',
    routeName: 'text',
    routeParams: 'json',
    formValues: 'json',
    authorId: 'text',
  },
};

export class DraftRepo extends Table<Draft> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listByAuthor(authorId: string): Promise<Draft[]> {
    return this.listWhere(sql`authorId = ${authorId}`);
  }
}
