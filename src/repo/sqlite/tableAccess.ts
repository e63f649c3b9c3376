import { listUnique } from '../../utils/collections';
import { MIGRATIONS } from './migrations';

const READ_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;
const WRITE_PATTERN = /^\s*(INSERT INTO|UPDATE|DELETE FROM)\s+(\w+)/;

type TableLister = (statement: string) => string[];

/** Statement texts hold no values, so their number is bounded. */
function cacheByStatement(listTables: TableLister): TableLister {
  const tablesByStatement = new Map<string, string[]>();
  return (statement) => {
    const tables =
      tablesByStatement.get(statement) ?? listUnique(listTables(statement));
    tablesByStatement.set(statement, tables);
    return tables;
  };
}

/**
 * The name that `namePattern` captures in each schema statement that matches
 * `pattern`.
 */
function listSchemaNames(pattern: RegExp, namePattern: RegExp): string[] {
  return MIGRATIONS.flat()
    .filter((statement) => pattern.test(statement))
    .flatMap((statement) => namePattern.exec(statement)?.[1] ?? []);
}

/** The tables whose rows a delete from `table` can remove or unlink. */
function listDependentTables(table: string): string[] {
  return listSchemaNames(
    new RegExp(`REFERENCES ${table}\\b.* ON DELETE`),
    /TABLE (\w+)/,
  )
    .filter((dependent) => dependent !== table)
    .flatMap((dependent) => [dependent, ...listDependentTables(dependent)]);
}

function listTriggerTargets(table: string): string[] {
  return listSchemaNames(
    new RegExp(`TRIGGER .* ON ${table}\\b`),
    /INSERT INTO (\w+)/,
  );
}

export const listReadTables = cacheByStatement((statement) =>
  [...statement.matchAll(READ_PATTERN)].flatMap((match) => match[1] ?? []),
);

export const listWrittenTables = cacheByStatement((statement) => {
  const [, verb, table] = WRITE_PATTERN.exec(statement) ?? [];
  if (!table) {
    return [];
  }
  const dependents = verb === 'DELETE FROM' ? listDependentTables(table) : [];
  return [table, ...listTriggerTargets(table), ...dependents];
});
