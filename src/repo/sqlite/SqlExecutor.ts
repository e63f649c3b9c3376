import type { SqlConnection } from '../../device/ports';
import type { Cursor, Page, PageRequest } from '../../types/common';
import { joinConditions, joinSql, type OptionalSql, Sql, sql } from './sql';

export interface PageQuery {
  /** `SELECT … FROM …`. It must return each `orderBy` column under its name. */
  select: Sql;
  where?: readonly OptionalSql[];
  groupBy?: string;
  /** Columns that together are unique, in the order of an index. */
  orderBy: readonly string[];
  descending?: boolean;
}

/** Runs statements and logs their text, from which table access is derived. */
export class SqlExecutor {
  private statementLog: string[] = [];

  constructor(private readonly connection: SqlConnection) {}

  /** Returns the statements run since the previous call. */
  drainStatementLog(): string[] {
    const statements = this.statementLog;
    this.statementLog = [];
    return statements;
  }

  selectAll<Row>({ text, params }: Sql): Promise<Row[]> {
    this.statementLog.push(text);
    return this.connection.execute(text, params) as Promise<Row[]>;
  }

  async execute(statement: Sql): Promise<void> {
    await this.selectAll(statement);
  }

  async selectFirst<Row>(statement: Sql): Promise<Row | null> {
    const rows = await this.selectAll<Row>(statement);
    return rows[0] ?? null;
  }

  /** For statements that always return a row, such as aggregates. */
  async selectOne<Row>(statement: Sql): Promise<Row> {
    const row = await this.selectFirst<Row>(statement);
    if (row === null) {
      throw new Error(`Expected one row from: ${statement.text}`);
    }
    return row;
  }

  /** Returns the column named `value` of each row. */
  async selectValues<Value = string>(statement: Sql): Promise<Value[]> {
    const rows = await this.selectAll<{ value: Value }>(statement);
    return rows.map((row) => row.value);
  }

  /** Keyset pagination: the cost of a page does not depend on its position. */
  async selectPage<Row>(
    { select, where = [], groupBy, orderBy, descending }: PageQuery,
    { limit, cursor }: PageRequest,
  ): Promise<Page<Row>> {
    const cursorCondition =
      cursor &&
      sql`(${new Sql(orderBy.join(', '))}) ${new Sql(descending ? '<' : '>')} (${joinSql(cursor)})`;
    const order = orderBy
      .map((column) => (descending ? `${column} DESC` : column))
      .join(', ');
    const rows = await this.selectAll<Record<string, string | number>>(
      sql`${select} WHERE ${joinConditions([...where, cursorCondition])}
        ${new Sql(groupBy ? `GROUP BY ${groupBy}` : '')}
        ORDER BY ${new Sql(order)} LIMIT ${limit + 1}`,
    );
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    const nextCursor = lastRow
      ? (orderBy.map(
          (column) => lastRow[column.replace(/^\w+\./, '')],
        ) as Cursor)
      : null;
    return { rows: rows.slice(0, limit) as Row[], nextCursor };
  }
}
