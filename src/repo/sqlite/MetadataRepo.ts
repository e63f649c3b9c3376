import type { Instant } from '../../types/common';
import type { Metadata } from '../../types/reserve';
import { joinSql, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';

export class MetadataRepo {
  constructor(private readonly db: SqlExecutor) {}

  get(): Promise<Metadata> {
    return this.db.selectOne(sql`SELECT * FROM metadata`);
  }

  update(changes: Partial<Metadata>): Promise<void> {
    const assignments = Object.entries(changes).map(
      ([column, value]) => sql`${new Sql(column)} = ${value}`,
    );
    return this.db.execute(sql`UPDATE metadata SET ${joinSql(assignments)}`);
  }

  /** `changeCount` is 0 for writes that the app could derive again. */
  recordWrite(now: Instant, changeCount: number): Promise<void> {
    return this.db.execute(sql`
      UPDATE metadata
      SET lastWriteAt = max(coalesce(lastWriteAt, ''), ${now}),
        changesSinceBackup = changesSinceBackup + ${changeCount}`);
  }
}
