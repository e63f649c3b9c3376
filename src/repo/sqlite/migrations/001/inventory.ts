export const INVENTORY_SCHEMA = [
  `CREATE TABLE inventoryItem (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    unit TEXT NOT NULL,
    qty INTEGER NOT NULL CHECK (qty >= 0),
    reorderLevel INTEGER NOT NULL CHECK (reorderLevel >= 0),
    expiry TEXT,
    lowStockEpisode INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    sortKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    lowStockAlerted ANY,
    expiryAlerted ANY
  ) STRICT`,
  'CREATE INDEX inventoryItem_by_name ON inventoryItem (category, sortKey, id, nameKey) WHERE deleted = 0',
  'CREATE INDEX inventoryItem_low ON inventoryItem (category, sortKey, id) WHERE deleted = 0 AND qty <= reorderLevel',
  'CREATE INDEX inventoryItem_by_expiry ON inventoryItem (expiry, id) WHERE deleted = 0 AND expiry IS NOT NULL',

  `CREATE TABLE stockMovement (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    itemId TEXT NOT NULL REFERENCES inventoryItem,
    delta INTEGER NOT NULL,
    balance INTEGER NOT NULL CHECK (balance >= 0),
    reason TEXT NOT NULL,
    origin TEXT,
    refId TEXT,
    elephantId TEXT REFERENCES elephant ON DELETE SET NULL,
    note TEXT NOT NULL,
    at TEXT NOT NULL,
    byId TEXT NOT NULL REFERENCES staff
  ) STRICT`,
  'CREATE INDEX stockMovement_by_item ON stockMovement (itemId)',
  'CREATE INDEX stockMovement_by_reason ON stockMovement (itemId, reason, at, delta, origin)',
  'CREATE INDEX stockMovement_by_ref ON stockMovement (refId) WHERE refId IS NOT NULL',
  'CREATE INDEX stockMovement_by_elephant ON stockMovement (elephantId) WHERE elephantId IS NOT NULL',
];
