import { normalizeText, toSortKey } from '../../utils/text';
import { type OptionalSql, sql } from './sql';

/** The derived columns of a table that is sorted and searched by name. */
export const NAME_COLUMNS = {
  sortKey: { source: 'name', compute: toSortKey },
  nameKey: { source: 'name', compute: normalizeText },
} as const;

/** `instr` has no wildcards, so `%` and `_` in `search` are ordinary text. */
export function matchName(search: string | undefined): OptionalSql {
  return search && sql`instr(nameKey, ${normalizeText(search)})`;
}
