export const TEAM_SCHEMA = [
  `CREATE TABLE staff (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL,
    callSign TEXT NOT NULL,
    active INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sortKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    callSignKey TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX staff_by_name ON staff (sortKey, id) WHERE deleted = 0',
  // The built-in manager is flagged as deleted: named in history, in no list.
  "INSERT INTO staff VALUES ('manager', 'Manager', 'manager', '', 1, 1, '', '', '')",

  `CREATE TABLE shift (
    id TEXT PRIMARY KEY,
    staffId TEXT NOT NULL REFERENCES staff,
    start TEXT NOT NULL,
    end TEXT NOT NULL CHECK (end > start),
    area TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX shift_by_staff ON shift (staffId, end, start)',
  'CREATE INDEX shift_by_end ON shift (end, start, id)',

  `CREATE TABLE task (
    searchRowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    assigneeId TEXT NOT NULL REFERENCES staff,
    dueAt TEXT NOT NULL,
    priority TEXT NOT NULL,
    status TEXT NOT NULL,
    elephantId TEXT REFERENCES elephant ON DELETE SET NULL,
    fenceId TEXT REFERENCES fenceSection,
    completedAt TEXT,
    repeat TEXT NOT NULL,
    repeatFrom TEXT NOT NULL,
    isOpen INTEGER NOT NULL,
    priorityRank INTEGER NOT NULL,
    overdueAlerted ANY
  ) STRICT`,
  'CREATE INDEX task_by_urgency ON task (isOpen, dueAt, priorityRank, id)',
  'CREATE INDEX task_by_assignee ON task (assigneeId, isOpen, dueAt, priorityRank, id)',
  'CREATE INDEX task_by_due ON task (dueAt, status)',
  'CREATE INDEX task_by_elephant ON task (elephantId) WHERE elephantId IS NOT NULL',
];
