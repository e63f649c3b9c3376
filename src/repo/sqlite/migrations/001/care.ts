const PLAN_COLUMNS = `id TEXT PRIMARY KEY,
    elephantId TEXT NOT NULL REFERENCES elephant ON DELETE CASCADE,
    itemId TEXT NOT NULL REFERENCES inventoryItem,
    qty INTEGER NOT NULL CHECK (qty > 0),
    times TEXT NOT NULL,
    active INTEGER NOT NULL`;

function buildOccurrenceSchema(
  table: string,
  planTable: string,
  extraColumns = '',
): string[] {
  return [
    `CREATE UNIQUE INDEX ${planTable}_by_elephant ON ${planTable} (elephantId, id)`,
    `CREATE INDEX ${planTable}_by_item ON ${planTable} (itemId)`,
    `CREATE TABLE ${table} (
      id TEXT PRIMARY KEY CHECK (id = dueDate || 'T' || dueTime || '/' || scheduleId),
      scheduleId TEXT NOT NULL,
      elephantId TEXT NOT NULL,
      itemId TEXT NOT NULL REFERENCES inventoryItem,
      qty INTEGER NOT NULL,
      dueDate TEXT NOT NULL,
      dueTime TEXT NOT NULL,
      dueAt TEXT NOT NULL,
      doneAt TEXT,
      skipped INTEGER NOT NULL DEFAULT 0,
      byId TEXT REFERENCES staff,
      loggedAt TEXT,
      movedTo TEXT,
      overdueAlerted ANY,
      ${extraColumns}
      FOREIGN KEY (elephantId, scheduleId)
        REFERENCES ${planTable} (elephantId, id) ON DELETE CASCADE
    ) STRICT`,
    `CREATE INDEX ${table}_by_elephant ON ${table} (elephantId, id)`,
    `CREATE INDEX ${table}_done ON ${table} (elephantId, dueAt) WHERE doneAt IS NOT NULL`,
    `CREATE INDEX ${table}_pending ON ${table} (id, dueAt) WHERE loggedAt IS NULL`,
    // A report reads months of this index, so a logged row's entry holds no
    // instant.
    `CREATE INDEX ${table}_by_round ON ${table}
      (dueDate, dueTime, skipped, iif(loggedAt IS NULL, dueAt, NULL))`,
  ];
}

export const CARE_SCHEMA = [
  `CREATE TABLE feedingSchedule (
    ${PLAN_COLUMNS},
    days TEXT NOT NULL,
    deleted INTEGER NOT NULL
  ) STRICT`,
  ...buildOccurrenceSchema(
    'feedingLog',
    'feedingSchedule',
    'eatenPercent INTEGER, dung TEXT, intakeAlerted ANY,',
  ),
  `CREATE INDEX feedingLog_abnormal ON feedingLog (doneAt, id)
    WHERE (eatenPercent < 50 OR dung IN ('loose', 'diarrhoea', 'none'))`,

  `CREATE TABLE treatmentCourse (
    ${PLAN_COLUMNS},
    medicalRecordId TEXT REFERENCES medicalRecord ON DELETE SET NULL,
    startDate TEXT NOT NULL,
    dayCount INTEGER NOT NULL,
    lastDoseDate TEXT NOT NULL,
    lastDoseTime TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX treatmentCourse_by_record ON treatmentCourse (medicalRecordId)',
  'CREATE INDEX treatmentCourse_by_end ON treatmentCourse (lastDoseDate)',
  ...buildOccurrenceSchema('dose', 'treatmentCourse'),
];
