export const RESERVE_SCHEMA = [
  `CREATE TABLE reserve (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    pinHash TEXT NOT NULL,
    pinSalt TEXT NOT NULL,
    recoveryHash TEXT NOT NULL,
    recoverySalt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE metadata (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastWriteAt TEXT,
    lastBackupAt TEXT,
    changesSinceBackup INTEGER NOT NULL DEFAULT 0,
    generatedThrough TEXT,
    utcOffsetMinutes INTEGER
  ) STRICT`,
  'INSERT INTO metadata (id) VALUES (1)',

  `CREATE TABLE draft (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    routeName TEXT NOT NULL,
    routeParams TEXT NOT NULL,
    formValues TEXT NOT NULL,
    authorId TEXT NOT NULL
  ) STRICT`,
];
