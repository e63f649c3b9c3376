import type { Page, PageRequest } from '../../types/common';
import type { Staff, StaffFilter } from '../../types/staff';
import { normalizeText } from '../../utils/text';
import { NAME_COLUMNS } from './nameColumns';
import { type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Staff> = {
  name: 'staff',
  columns: {
    id: 'text',
    name: 'text',
    role: 'text',
    callSign: 'text',
    active: 'boolean',
    deleted: 'boolean',
  },
  derivedColumns: {
    ...NAME_COLUMNS,
    callSignKey: { source: 'callSign', compute: normalizeText },
  },
  csv: { fileName: 'staff', condition: "id <> 'manager'" },
};

export function matchStaff(search: string): Sql {
  const key = normalizeText(search);
  return sql`(instr(nameKey, ${key}) OR instr(callSignKey, ${key}))`;
}

export class StaffRepo extends Table<Staff> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listPage(
    { search, isActive }: StaffFilter,
    request: PageRequest,
  ): Promise<Page<Staff>> {
    return this.selectPage(
      {
        select: sql`SELECT ${this.columns}, sortKey FROM staff`,
        where: [
          sql`deleted = 0`,
          isActive && sql`active = 1`,
          search && matchStaff(search),
        ],
        orderBy: ['sortKey', 'id'],
      },
      request,
    );
  }

  listAll(): Promise<Staff[]> {
    return this.listWhere(sql`deleted = 0 ORDER BY sortKey, id`);
  }
}
