import type { MedicineUse, MedicineUseRow } from '../../types/medical';
import { sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<MedicineUse> = {
  name: 'medicineUse',
  columns: {
    id: 'text',
    medicalRecordId: 'text',
    itemId: { references: 'inventoryItem' },
    qty: 'quantity',
  },
  csv: {
    fileName: 'medicine_uses',
    periodInstant:
      '(SELECT date FROM medicalRecord WHERE id = medicalRecordId)',
  },
};

export class MedicineUseRepo extends Table<MedicineUse> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  listByRecord(recordId: string): Promise<MedicineUseRow[]> {
    return this.selectAll(sql`
      SELECT ${this.columns}, item.name AS itemName, item.unit
      FROM medicineUse JOIN inventoryItem AS item ON item.id = itemId
      WHERE medicalRecordId = ${recordId}`);
  }

  removeByRecord(recordId: string): Promise<void> {
    return this.db.execute(
      sql`DELETE FROM medicineUse WHERE medicalRecordId = ${recordId}`,
    );
  }
}
