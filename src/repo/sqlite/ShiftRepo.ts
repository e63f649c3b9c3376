import { MAX_SHIFT_MS } from '../../rules/shifts';
import type { Instant, Interval, Page, PageRequest } from '../../types/common';
import type { Shift, ShiftRow } from '../../types/staff';
import { addMilliseconds } from '../../utils/dates';
import { joinConditions, selectName, type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Shift> = {
  name: 'shift',
  columns: {
    id: 'text',
    staffId: { references: 'staff' },
    start: 'instant',
    end: 'instant',
    area: 'text',
  },
  csv: { fileName: 'shifts', periodInstant: 'start' },
};

/** The limit on a shift's length bounds the index range on both sides. */
function matchOverlap({ start, end }: Interval): Sql {
  return sql`shift.end > ${start} AND shift.start < ${end}
    AND shift.end <= ${addMilliseconds(end, MAX_SHIFT_MS)}`;
}

export class ShiftRepo extends Table<Shift> {
  private readonly selectRows = sql`
    SELECT ${this.columns}, ${selectName('staff', 'staffId')} AS staffName
    FROM shift`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listOverlapping(
    interval: Interval,
    staffIds?: readonly string[],
  ): Promise<Shift[]> {
    const condition = joinConditions([
      matchOverlap(interval),
      staffIds && sql`staffId IN ${staffIds}`,
    ]);
    return this.listWhere(sql`${condition} ORDER BY shift.end`);
  }

  listOnDuty(
    interval: Interval,
    request: PageRequest,
  ): Promise<Page<ShiftRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [matchOverlap(interval)],
        orderBy: ['shift.end', 'shift.start', 'id'],
      },
      request,
    );
  }

  listUpcoming(
    staffId: string,
    now: Instant,
    request: PageRequest,
  ): Promise<Page<ShiftRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [sql`staffId = ${staffId} AND shift.end > ${now}`],
        orderBy: ['shift.end'],
      },
      request,
    );
  }

  removeFutureByStaffIds(
    staffIds: readonly string[],
    now: Instant,
  ): Promise<void> {
    return this.db.execute(sql`
      DELETE FROM shift
      WHERE staffId IN ${staffIds} AND shift.end > ${now} AND shift.start >= ${now}`);
  }
}
