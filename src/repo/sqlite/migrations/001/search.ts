/** A full-text index over `columns`, kept current by triggers. */
function buildSearchSchema(table: string, columns: string[]): string[] {
  const index = `${table}Search`;
  const names = columns.join(', ');
  const listValues = (row: string): string =>
    ['searchRowId', ...columns].map((column) => `${row}.${column}`).join(', ');
  const addEntry = `INSERT INTO ${index} (rowid, ${names}) VALUES (${listValues('new')});`;
  const removeEntry = `INSERT INTO ${index} (${index}, rowid, ${names}) VALUES ('delete', ${listValues('old')});`;
  return [
    `CREATE VIRTUAL TABLE ${index} USING fts5(${names},
      content = '${table}', content_rowid = 'searchRowId', prefix = '1 2 3 4',
      tokenize = 'unicode61 remove_diacritics 2')`,
    `CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${addEntry} END`,
    `CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${removeEntry} END`,
    `CREATE TRIGGER ${index}_update AFTER UPDATE OF ${names} ON ${table} BEGIN ${removeEntry} ${addEntry} END`,
  ];
}

/** These tables grow with time, so a search must not scan them. */
export const SEARCH_SCHEMA = [
  ...buildSearchSchema('incident', ['type', 'location', 'description']),
  ...buildSearchSchema('task', ['title', 'description']),
  ...buildSearchSchema('sighting', ['location', 'note']),
  ...buildSearchSchema('carcass', ['location', 'cause']),
];
