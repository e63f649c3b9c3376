import type { SqlRow } from '../../device/ports';
import type { Entity, Page, PageRequest } from '../../types/common';
import { splitIntoChunks } from '../../utils/collections';
import { RecordNotFoundError } from '../errors';
import { joinSql, Sql, sql, type SqlValue } from './sql';
import type { PageQuery, SqlExecutor } from './SqlExecutor';
import type { ColumnType, UntypedTableDefinition } from './TableDefinition';

/** Bounds the size of the JSON parameter that crosses to native code. */
const ROWS_PER_STATEMENT = 2000;

/** The reads and writes that every entity shares. */
export class Table<Row extends Entity> {
  protected readonly table: Sql;
  /** The entity's columns, each qualified with the table name. */
  protected readonly columns: Sql;
  private readonly columnNames: string[];
  private readonly booleanColumns: string[];
  private readonly jsonColumns: string[];

  constructor(
    protected readonly db: SqlExecutor,
    readonly definition: UntypedTableDefinition,
  ) {
    const listColumnsOfType = (type: ColumnType): string[] =>
      this.columnNames.filter((name) => definition.columns[name] === type);
    this.columnNames = Object.keys(definition.columns);
    this.booleanColumns = listColumnsOfType('boolean');
    this.jsonColumns = listColumnsOfType('json');
    this.table = new Sql(definition.name);
    this.columns = new Sql(
      this.columnNames.map((name) => `${definition.name}.${name}`).join(', '),
    );
  }

  find(id: string): Promise<Row | null> {
    return this.selectFirst(
      sql`SELECT ${this.columns} FROM ${this.table} WHERE id = ${id}`,
    );
  }

  async get(id: string): Promise<Row> {
    const row = await this.find(id);
    if (!row) {
      throw new RecordNotFoundError(
        `No row in ${this.definition.name} has id=${id}`,
      );
    }
    return row;
  }

  listByIds(ids: readonly string[]): Promise<Row[]> {
    return this.listWhere(sql`id IN ${ids}`);
  }

  insert(row: Row): Promise<void> {
    return this.insertMany([row]);
  }

  insertMany(rows: readonly Row[]): Promise<void> {
    return this.writeRows(
      rows,
      (names) => `INSERT INTO ${this.definition.name} (${names.join(', ')})
        SELECT ${names.map((_, index) => `value ->> ${index}`).join(', ')}
        FROM json_each(?)`,
    );
  }

  update(id: string, changes: Partial<Row>): Promise<void> {
    return this.updateMany([{ ...changes, id }]);
  }

  /**
   * Gives every row the same changes. They must not touch a derived column's
   * source.
   */
  async updateByIds(
    ids: readonly string[],
    changes: Partial<Row>,
  ): Promise<void> {
    const values = changes as Record<string, SqlValue | undefined>;
    const assignments = this.columnNames.flatMap((name) =>
      values[name] === undefined ? [] : sql`${new Sql(name)} = ${values[name]}`,
    );
    if (ids.length > 0) {
      await this.db.execute(
        sql`UPDATE ${this.table} SET ${joinSql(assignments)} WHERE id IN ${ids}`,
      );
    }
  }

  /** Every element of `rows` must have the same keys. */
  updateMany(rows: readonly (Partial<Row> & Entity)[]): Promise<void> {
    const { name: tableName } = this.definition;
    return this.writeRows(rows, (names) => {
      const assignments = names.flatMap((name, index) =>
        name === 'id' ? [] : `${name} = source.value ->> ${index}`,
      );
      return `UPDATE ${tableName} SET ${assignments.join(', ')}
        FROM json_each(?) AS source
        WHERE ${tableName}.id = source.value ->> ${names.indexOf('id')}`;
    });
  }

  remove(id: string): Promise<void> {
    return this.db.execute(sql`DELETE FROM ${this.table} WHERE id = ${id}`);
  }

  protected listWhere(condition: Sql): Promise<Row[]> {
    return this.selectAll(
      sql`SELECT ${this.columns} FROM ${this.table} WHERE ${condition}`,
    );
  }

  protected async selectAll<Result extends Row>(
    statement: Sql,
  ): Promise<Result[]> {
    return this.decodeRows(await this.db.selectAll(statement));
  }

  protected async selectFirst<Result extends Row>(
    statement: Sql,
  ): Promise<Result | null> {
    const rows = await this.selectAll<Result>(statement);
    return rows[0] ?? null;
  }

  protected async selectPage<Result extends Row>(
    query: PageQuery,
    request: PageRequest,
  ): Promise<Page<Result>> {
    const { rows, nextCursor } = await this.db.selectPage<SqlRow>(
      query,
      request,
    );
    return { rows: this.decodeRows(rows), nextCursor };
  }

  private decodeRows<Result>(rows: SqlRow[]): Result[] {
    for (const row of rows) {
      for (const name of this.booleanColumns) {
        row[name] = row[name] === 1;
      }
      for (const name of this.jsonColumns) {
        row[name] = JSON.parse(String(row[name]));
      }
    }
    return rows as Result[];
  }

  /** Sends rows as one JSON array of arrays, with derived columns appended. */
  private async writeRows(
    rows: readonly object[],
    buildStatement: (columnNames: string[]) => string,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(rows as SqlRow[], ROWS_PER_STATEMENT)) {
      const names = this.columnNames.filter(
        (name) => chunk[0]?.[name] !== undefined,
      );
      const derivedColumns = Object.entries(
        this.definition.derivedColumns ?? {},
      ).filter(([, { source }]) => names.includes(source));
      const values = chunk.map((row) => [
        ...names.map((name) => row[name]),
        ...derivedColumns.map(([, { source, compute }]) =>
          compute(String(row[source])),
        ),
      ]);
      const text = buildStatement([
        ...names,
        ...derivedColumns.map(([name]) => name),
      ]);
      await this.db.execute(new Sql(text, [JSON.stringify(values)]));
    }
  }
}
