import type { LocalDate } from '../../types/common';
import type { SearchHit, SearchKind, SearchScope } from '../../types/search';
import { matchElephant } from './ElephantRepo';
import { matchName } from './nameColumns';
import { joinConditions, joinSql, selectName, Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { matchStaff } from './StaffRepo';

/**
 * Rows of `table` in which each word of `search` starts a word, newest first.
 */
function selectFromFullText(
  table: string,
  search: string,
  condition = sql`1`,
): Sql {
  const index = new Sql(`${table}Search`);
  // Quoting makes FTS5 operators in the user's text ordinary words.
  const phrases = search
    .split(/\s+/)
    .map((word) => `"${word.replace(/"/g, '""')}"*`);
  return sql`FROM ${index} CROSS JOIN ${new Sql(table)} AS hit ON searchRowId = ${index}.rowid
    WHERE ${index} MATCH ${phrases.join(' ')} AND ${condition}
    ORDER BY ${index}.rowid DESC`;
}

function buildQueries(
  search: string,
  { assigneeId }: SearchScope,
  today: LocalDate,
): Record<SearchKind, Sql> {
  const nameMatch = joinConditions([sql`deleted = 0`, matchName(search)]);
  const elephantName = selectName('elephant', 'elephantId');
  const taskScope = joinConditions([
    assigneeId && sql`assigneeId = ${assigneeId}`,
  ]);
  // Each query returns id, targetId, title and detail, in that order.
  return {
    elephant: sql`SELECT id, id AS targetId, name AS title, idTag AS detail
      FROM elephant WHERE ${matchElephant(search)} ORDER BY sortKey`,
    incident: sql`SELECT id, id AS targetId, hit.type AS title,
      trim(hit.location || ' · ' || hit.description, ' ·') AS detail
      ${selectFromFullText('incident', search)}`,
    task: sql`SELECT id, id AS targetId, hit.title,
      ${selectName('staff', 'assigneeId')} AS detail
      ${selectFromFullText('task', search, taskScope)}`,
    item: sql`SELECT id, id AS targetId, name AS title,
      printf('%.12g %s', qty / 1000.0, unit) AS detail
      FROM inventoryItem WHERE ${nameMatch} ORDER BY category, sortKey`,
    fence: sql`SELECT id, id AS targetId, name AS title, notes AS detail
      FROM fenceSection WHERE ${nameMatch} ORDER BY sortKey`,
    staff: sql`SELECT id, id AS targetId, name AS title, callSign AS detail
      FROM staff WHERE deleted = 0 AND ${matchStaff(search)} ORDER BY sortKey`,
    sighting: sql`SELECT id, elephantId AS targetId, ${elephantName} AS title,
      trim(hit.location || ' · ' || hit.note, ' ·') AS detail
      ${selectFromFullText('sighting', search)}`,
    course: sql`SELECT course.id, elephantId AS targetId, name AS title,
      ${elephantName} AS detail
      FROM treatmentCourse AS course CROSS JOIN inventoryItem AS item ON item.id = itemId
      WHERE lastDoseDate >= ${today} AND active = 1 AND ${nameMatch}`,
    carcass: sql`SELECT id, incidentId AS targetId,
      coalesce(${elephantName}, '') AS title,
      trim(hit.location || ' · ' || hit.cause, ' ·') AS detail
      ${selectFromFullText('carcass', search)}`,
  };
}

export class SearchRepo {
  constructor(private readonly db: SqlExecutor) {}

  /** `search` must be trimmed and not empty. */
  listHits(
    search: string,
    scope: SearchScope,
    today: LocalDate,
  ): Promise<SearchHit[]> {
    const queries = buildQueries(search, scope, today);
    const selects = scope.kinds.map(
      (kind) =>
        sql`SELECT ${kind} AS kind, * FROM (${queries[kind]} LIMIT ${scope.limitPerKind})`,
    );
    return this.db.selectAll(joinSql(selects, ' UNION ALL '));
  }
}
