export const ELEPHANT_SCHEMA = [
  `CREATE TABLE elephant (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    idTag TEXT NOT NULL,
    sex TEXT NOT NULL,
    birthYear INTEGER,
    birthDate TEXT,
    herd TEXT NOT NULL COLLATE NOCASE,
    photoUri TEXT,
    healthStatus TEXT NOT NULL,
    lifeStatus TEXT NOT NULL,
    lastContactAt TEXT,
    motherId TEXT REFERENCES elephant ON DELETE SET NULL,
    seekCode TEXT NOT NULL,
    deceasedOn TEXT,
    createdAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    idTagKey TEXT NOT NULL UNIQUE,
    criticalEpisode INTEGER NOT NULL DEFAULT 0,
    criticalAlerted ANY,
    marks TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX elephant_by_name ON elephant (sortKey, id, nameKey, idTagKey, lifeStatus, sex, healthStatus)',
  "CREATE INDEX elephant_by_health ON elephant (healthStatus, sortKey, id) WHERE lifeStatus = 'active'",
  'CREATE INDEX elephant_by_herd ON elephant (herd, sortKey, id, lifeStatus, sex, healthStatus)',
  "CREATE INDEX elephant_by_contact ON elephant (coalesce(lastContactAt, ''), id) WHERE lifeStatus = 'active'",
  'CREATE INDEX elephant_by_cohort ON elephant (birthYear, sex, healthStatus, lifeStatus)',
  'CREATE INDEX elephant_by_birth ON elephant (birthDate) WHERE birthDate IS NOT NULL',
  'CREATE INDEX elephant_by_death ON elephant (deceasedOn) WHERE deceasedOn IS NOT NULL',
  'CREATE INDEX elephant_by_mother ON elephant (motherId) WHERE motherId IS NOT NULL',

  `CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    elephantId TEXT REFERENCES elephant ON DELETE CASCADE,
    incidentId TEXT REFERENCES incident (id) ON DELETE CASCADE,
    draftId TEXT REFERENCES draft ON DELETE CASCADE,
    dataUri TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX photo_by_draft ON photo (draftId) WHERE draftId IS NOT NULL',
  'CREATE INDEX photo_by_elephant ON photo (elephantId) WHERE elephantId IS NOT NULL',
  'CREATE INDEX photo_by_incident ON photo (incidentId) WHERE incidentId IS NOT NULL',

  `CREATE TABLE sighting (
    searchRowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    elephantId TEXT NOT NULL REFERENCES elephant ON DELETE CASCADE,
    at TEXT NOT NULL,
    location TEXT NOT NULL,
    note TEXT NOT NULL,
    byId TEXT NOT NULL REFERENCES staff
  ) STRICT`,
  'CREATE INDEX sighting_by_elephant ON sighting (elephantId, at, id)',
  'CREATE INDEX sighting_by_time ON sighting (at)',

  `CREATE TABLE medicalRecord (
    id TEXT PRIMARY KEY,
    elephantId TEXT NOT NULL REFERENCES elephant ON DELETE CASCADE,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    statusAfter TEXT NOT NULL,
    weightKg REAL,
    bodyCondition INTEGER,
    findings TEXT NOT NULL,
    treatment TEXT NOT NULL,
    vetName TEXT NOT NULL,
    authorId TEXT NOT NULL REFERENCES staff,
    weightAlerted ANY
  ) STRICT`,
  'CREATE INDEX medicalRecord_by_elephant ON medicalRecord (elephantId, date, id)',
  'CREATE INDEX medicalRecord_by_date ON medicalRecord (date, id)',

  `CREATE TABLE medicineUse (
    id TEXT PRIMARY KEY,
    medicalRecordId TEXT NOT NULL REFERENCES medicalRecord ON DELETE CASCADE,
    itemId TEXT NOT NULL REFERENCES inventoryItem,
    qty INTEGER NOT NULL CHECK (qty > 0)
  ) STRICT`,
  'CREATE INDEX medicineUse_by_record ON medicineUse (medicalRecordId)',
];
