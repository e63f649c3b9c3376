/** A statement or a fragment of one, with its bound parameters. */
export class Sql {
  constructor(
    readonly text: string,
    readonly params: readonly string[] = [],
  ) {}
}

export type SqlValue =
  Sql | string | number | boolean | null | readonly string[];

/** A condition, or a falsy value for a filter that is not in use. */
export type OptionalSql = Sql | false | '' | null | undefined;

/**
 * Android binds a SELECT's numbers as text and its nulls as empty strings, and
 * iOS binds every number as a real. Binding only strings, with explicit casts,
 * gives the same result everywhere. An array becomes the right side of `IN`.
 */
function encodeValue(value: SqlValue): Sql {
  if (value instanceof Sql) {
    return value;
  }
  if (value === null) {
    return new Sql('NULL');
  }
  switch (typeof value) {
    case 'string':
      return new Sql('?', [value]);
    case 'boolean':
      return new Sql(value ? '1' : '0');
    case 'number':
      return new Sql(
        Number.isInteger(value) ? 'CAST(? AS INTEGER)' : 'CAST(? AS REAL)',
        [String(value)],
      );
    default:
      return new Sql('(SELECT value FROM json_each(?))', [
        JSON.stringify(value),
      ]);
  }
}

/**
 * Template tag that binds each interpolated value and inlines `Sql` fragments.
 */
export function sql(strings: readonly string[], ...values: SqlValue[]): Sql {
  let text = strings[0] ?? '';
  const params: string[] = [];
  values.forEach((value, index) => {
    const fragment = encodeValue(value);
    text += fragment.text + strings[index + 1];
    params.push(...fragment.params);
  });
  return new Sql(text, params);
}

export function joinSql(values: readonly SqlValue[], separator = ', '): Sql {
  const fragments = values.map(encodeValue);
  const params: string[] = [];
  fragments.forEach((fragment) => params.push(...fragment.params));
  return new Sql(
    fragments.map((fragment) => fragment.text).join(separator),
    params,
  );
}

/** Joins the conditions in use with AND. */
export function joinConditions(conditions: readonly OptionalSql[]): Sql {
  const usedConditions = conditions.filter(
    (condition) => condition instanceof Sql,
  );
  return usedConditions.length > 0 ? joinSql(usedConditions, ' AND ') : sql`1`;
}

/** A scalar subquery for the name of the row that `idColumn` references. */
export function selectName(table: string, idColumn: string): Sql {
  return new Sql(
    `(SELECT name FROM ${table} AS named WHERE named.id = ${idColumn})`,
  );
}
