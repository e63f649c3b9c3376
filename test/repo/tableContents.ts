/** Each table's rows as JSON text, keyed by table name. */
export function readTableContents(reserve) {
  return Object.fromEntries(
    reserve
      .selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => [
        name,
        JSON.stringify(reserve.selectRows(`SELECT * FROM ${name}`)),
      ]),
  );
}

export function listChangedTables(before, after) {
  return Object.keys(after).filter((name) => before[name] !== after[name]);
}
