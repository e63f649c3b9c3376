import { MIGRATIONS } from './migrations';

const READ_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;
const WRITE_PATTERN = /^\s*(INSERT INTO|UPDATE|DELETE FROM)\s+(\w+)/;

/** Statement texts hold no values, so their number is bounded. */
const readTablesByStatement = new Map<string, string[]>();

/** The tables whose rows a delete from `table` can remove or unlink. */
function listDependentTables(table: string): string[] {
  const referencePattern = new RegExp(`REFERENCES ${table}\\b.* ON DELETE`);
  return MIGRATIONS.flat()
    .filter((statement) => referencePattern.test(statement))
    .flatMap((statement) => /TABLE (\w+)/.exec(statement)?.[1] ?? [])
    .filter((dependent) => dependent !== table)
    .flatMap((dependent) => [dependent, ...listDependentTables(dependent)]);
}

export function listReadTables(statement: string): string[] {
  let tables = readTablesByStatement.get(statement);
  if (!tables) {
    tables = [...statement.matchAll(READ_PATTERN)].flatMap(
      (match) => match[1] ?? [],
    );
    readTablesByStatement.set(statement, tables);
  }
  return tables;
}

export function listWrittenTables(statement: string): string[] {
  const [, verb, table] = WRITE_PATTERN.exec(statement) ?? [];
  if (!table) {
    return [];
  }
  return verb === 'DELETE FROM'
    ? [table, ...listDependentTables(table)]
    : [table];
}
