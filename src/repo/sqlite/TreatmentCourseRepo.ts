import type { TreatmentCourse, TreatmentCourseRow } from '../../types/care';
import type { LocalDate, NamedRecord } from '../../types/common';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<TreatmentCourse> = {
  name: 'treatmentCourse',
  columns: {
    id: 'text',
    medicalRecordId: 'text',
    elephantId: { references: 'elephant' },
    itemId: { references: 'inventoryItem' },
    qty: 'quantity',
    times: 'json',
    startDate: 'text',
    dayCount: 'number',
    lastDoseDate: 'text',
    lastDoseTime: 'text',
    active: 'boolean',
  },
  csv: { fileName: 'treatment_courses' },
};

export class TreatmentCourseRepo extends Table<TreatmentCourse> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  /** Newest first. */
  listByElephant(
    elephantId: string,
    endingFrom: LocalDate,
  ): Promise<TreatmentCourseRow[]> {
    return this.selectAll(sql`
      SELECT ${this.columns}, item.name AS itemName, item.unit,
        (SELECT count(doneAt) FROM dose
          WHERE dose.elephantId = treatmentCourse.elephantId
            AND dose.id > startDate AND scheduleId = treatmentCourse.id) AS givenCount
      FROM treatmentCourse JOIN inventoryItem AS item ON item.id = itemId
      WHERE elephantId = ${elephantId} AND lastDoseDate >= ${endingFrom}
      ORDER BY treatmentCourse.id DESC`);
  }

  /** Each unfinished course's id, with the name of its elephant. */
  listActiveByItem(itemId: string, today: LocalDate): Promise<NamedRecord[]> {
    return this.db.selectAll(sql`
      SELECT id, ${selectName('elephant', 'elephantId')} AS name
      FROM treatmentCourse
      WHERE itemId = ${itemId} AND active = 1 AND lastDoseDate >= ${today}`);
  }
}
