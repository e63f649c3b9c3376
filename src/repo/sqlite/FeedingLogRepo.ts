import type { DailyIntake, FeedingConcern, FeedingLog } from '../../types/care';
import type { Instant, Page, PageRequest } from '../../types/common';
import { OCCURRENCE_COLUMNS, OccurrenceTable } from './OccurrenceTable';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<FeedingLog> = {
  name: 'feedingLog',
  columns: { ...OCCURRENCE_COLUMNS, eatenPercent: 'number', dung: 'text' },
  csv: { fileName: 'feeding_logs', periodDate: 'dueDate' },
};

export class FeedingLogRepo extends OccurrenceTable<FeedingLog> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION, {
      table: sql`feedingSchedule`,
      matchUnfinished: () => sql`plan.deleted = 0`,
      matchSlot: sql`instr(plan.days, slot.weekday)`,
    });
  }

  /** The mean share eaten of each day's logged feedings. */
  listDailyIntake(elephantId: string, since: Instant): Promise<DailyIntake[]> {
    return this.db.selectAll(sql`
      SELECT dueDate AS date, round(avg(eatenPercent)) AS eatenPercent
      FROM feedingLog
      WHERE elephantId = ${elephantId} AND doneAt IS NOT NULL AND dueAt >= ${since}
      GROUP BY +dueDate`);
  }

  /** Feedings under half eaten or with abnormal dung, newest first. */
  listConcerns(
    since: Instant,
    request: PageRequest,
  ): Promise<Page<FeedingConcern>> {
    return this.selectPage(
      {
        select: sql`
          SELECT ${this.columns}, ${selectName('elephant', 'elephantId')} AS elephantName
          FROM feedingLog`,
        where: [
          sql`(eatenPercent < 50 OR dung IN ('loose', 'diarrhoea', 'none'))`,
          sql`doneAt >= ${since}`,
        ],
        orderBy: ['doneAt', 'id'],
        descending: true,
      },
      request,
    );
  }
}
