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
  'CREATE INDEX stockMovement_by_ref ON stockMovement (refId) WHERE refId IS NOT NULL',
  'CREATE INDEX stockMovement_by_elephant ON stockMovement (elephantId) WHERE elephantId IS NOT NULL',

  // Totals for reports and the outlook: one row for a whole round's movements.
  `CREATE TABLE stockOutflow (
    itemId TEXT NOT NULL REFERENCES inventoryItem,
    at TEXT NOT NULL,
    usedQty INTEGER NOT NULL,
    lostQty INTEGER NOT NULL,
    PRIMARY KEY (itemId, at)
  ) STRICT, WITHOUT ROWID`,
  // Use is feedings, treatments and deductions entered by hand, net of undo.
  // A movement's quantity is never updated or deleted, so one trigger suffices.
  `CREATE TRIGGER stockOutflow_insert AFTER INSERT ON stockMovement
    WHEN new.reason IN ('feeding', 'treatment', 'loss')
      OR (new.reason = 'adjustment' AND new.origin IS NULL AND new.delta < 0)
    BEGIN
      INSERT INTO stockOutflow VALUES (new.itemId, new.at,
        iif(new.reason = 'loss', 0, -new.delta), iif(new.reason = 'loss', -new.delta, 0))
      ON CONFLICT DO UPDATE
        SET usedQty = usedQty + excluded.usedQty, lostQty = lostQty + excluded.lostQty;
    END`,
];
