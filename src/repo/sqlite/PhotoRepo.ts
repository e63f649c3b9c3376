import type { Photo, PhotoOwner } from '../../types/elephants';
import { Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Photo> = {
  name: 'photo',
  columns: {
    id: 'text',
    elephantId: 'text',
    incidentId: 'text',
    draftId: 'text',
    dataUri: 'text',
  },
};

export class PhotoRepo extends Table<Photo> {
  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  /** Makes `photoIds` the owner's only photos, taking them from their draft. */
  async replaceForOwner(
    ownerColumn: PhotoOwner,
    ownerId: string,
    photoIds: readonly string[],
  ): Promise<void> {
    const column = new Sql(ownerColumn);
    await this.db.execute(sql`
      DELETE FROM photo WHERE ${column} = ${ownerId} AND id NOT IN ${photoIds}`);
    await this.db.execute(sql`
      UPDATE photo SET ${column} = ${ownerId}, draftId = NULL
      WHERE id IN ${photoIds} AND draftId IS NOT NULL`);
  }
}
