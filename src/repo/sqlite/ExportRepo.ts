import type { Period } from '../../types/common';
import { toInterval } from '../../utils/dates';
import { joinConditions, selectName, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import type { ColumnType, UntypedTableDefinition } from './TableDefinition';

type CsvRow = (string | number | null)[];

/**
 * One entity's CSV. Its rows are read by rowid range, which bounds each read.
 */
interface CsvSource {
  fileName: string;
  headers: string[];
  firstRowId: number;
  lastRowId: number;
  readRows(fromRowId: number, toRowId: number): Promise<CsvRow[]>;
}

type CsvColumn = [header: string, expression: string];
type CsvOptions = NonNullable<UntypedTableDefinition['csv']>;

function toCsvColumns(
  table: string,
  name: string,
  type: ColumnType,
): CsvColumn[] {
  const column = `${table}.${name}`;
  switch (type) {
    case 'internal':
      return [];
    case 'text':
    case 'number':
      return [[name, column]];
    case 'boolean':
      return [[name, `iif(${column}, 'yes', 'no')`]];
    case 'instant':
      return [[name, `datetime(${column}, 'localtime')`]];
    case 'json':
      return [
        [name, `(SELECT group_concat(value, ' ') FROM json_each(${column}))`],
      ];
    case 'quantity':
      return [[name, `${column} / 1000.0`]];
    default:
      return [
        [name, column],
        [name.replace(/Id$/, 'Name'), selectName(type.references, column).text],
        ...(type.references === 'inventoryItem'
          ? [
              [
                'unit',
                `(SELECT unit FROM inventoryItem WHERE id = ${column})`,
              ] satisfies CsvColumn,
            ]
          : []),
      ];
  }
}

function matchExportedRows(
  { condition, periodInstant, periodDate }: CsvOptions,
  period: Period | null,
): Sql {
  const interval = period && toInterval(period);
  return joinConditions([
    condition && new Sql(condition),
    period &&
      periodDate &&
      sql`${new Sql(periodDate)} BETWEEN ${period.from} AND ${period.to}`,
    interval &&
      periodInstant &&
      sql`${new Sql(periodInstant)} >= ${interval.start} AND ${new Sql(periodInstant)} < ${interval.end}`,
  ]);
}

export class ExportRepo {
  constructor(
    private readonly db: SqlExecutor,
    private readonly definitions: readonly UntypedTableDefinition[],
  ) {}

  /**
   * One source per table definition that has `csv`. A null period is all dates.
   */
  async listSources(period: Period | null): Promise<CsvSource[]> {
    const sources: CsvSource[] = [];
    for (const definition of this.definitions) {
      if (definition.csv) {
        sources.push(
          await this.createSource(definition, definition.csv, period),
        );
      }
    }
    return sources;
  }

  private async createSource(
    { name, columns }: UntypedTableDefinition,
    csv: CsvOptions,
    period: Period | null,
  ): Promise<CsvSource> {
    const csvColumns = Object.entries(columns).flatMap(([column, type]) =>
      toCsvColumns(name, column, type),
    );
    const from = sql`FROM ${new Sql(name)} WHERE ${matchExportedRows(csv, period)}`;
    const range = await this.db.selectOne<
      Pick<CsvSource, 'firstRowId' | 'lastRowId'>
    >(sql`
      SELECT coalesce((SELECT min(rowid) ${from}), 1) AS firstRowId,
        coalesce((SELECT max(rowid) ${from}), 0) AS lastRowId`);
    const select = new Sql(
      csvColumns
        .map(([header, expression]) => `${expression} AS "csv_${header}"`)
        .join(', '),
    );
    const keys = csvColumns.map(([header]) => `csv_${header}`);
    return {
      ...range,
      fileName: `${csv.fileName}.csv`,
      headers: csvColumns.map(([header]) => header),
      readRows: async (fromRowId, toRowId) => {
        const rows = await this.db.selectAll<
          Record<string, CsvRow[number]>
        >(sql`
          SELECT ${select} FROM ${new Sql(name)} NOT INDEXED
          WHERE rowid BETWEEN ${fromRowId} AND ${toRowId}
            AND ${matchExportedRows(csv, period)}`);
        return rows.map((row) => keys.map((key) => row[key] ?? null));
      },
    };
  }
}
