import type { Occurrence } from '../../types/care';
import { OCCURRENCE_COLUMNS, OccurrenceTable } from './OccurrenceTable';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Occurrence> = {
  name: 'dose',
  columns: OCCURRENCE_COLUMNS,
  csv: { fileName: 'doses', periodDate: 'dueDate' },
};

export class DoseRepo extends OccurrenceTable<Occurrence> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION, {
      table: sql`treatmentCourse`,
      matchUnfinished: (date) => sql`plan.lastDoseDate >= ${date}`,
      matchSlot: sql`slot.dueDate >= plan.startDate
        AND (slot.dueDate, slot.dueTime) <= (plan.lastDoseDate, plan.lastDoseTime)`,
    });
  }
}
