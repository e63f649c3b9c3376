export const ALERT_SCHEMA = [
  `CREATE TABLE alert (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    refId TEXT NOT NULL,
    message TEXT NOT NULL,
    subject TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    read INTEGER NOT NULL DEFAULT 0,
    dedupeKey TEXT NOT NULL UNIQUE,
    priority INTEGER NOT NULL,
    groupId TEXT NOT NULL,
    groupSize INTEGER
  ) STRICT`,
  'CREATE INDEX alert_groups ON alert (createdAt, priority, id) WHERE groupSize IS NOT NULL',
  'CREATE INDEX alert_by_group ON alert (groupId, id)',
  'CREATE INDEX alert_by_ref ON alert (refId)',
  'CREATE INDEX alert_unread ON alert (priority, createdAt) WHERE read = 0',
  'CREATE INDEX alert_unread_by_group ON alert (groupId) WHERE read = 0',

  // One index per alert kind, holding only the rows that no pass has handled.
  `CREATE INDEX unalerted_incident ON incident (occurredAt)
    WHERE severity IN ('high', 'critical') AND severityAlerted IS NOT escalationCount`,
  `CREATE INDEX unalerted_fence ON fenceInspection (at)
    WHERE status <> 'ok' AND statusAlerted IS NOT status`,
  `CREATE INDEX unalerted_low_voltage ON fenceInspection (at)
    WHERE voltageKv IS NOT NULL AND voltageAlerted IS NOT voltageKv`,
  `CREATE INDEX unalerted_overdue_inspection ON fenceSection (inspectionDueAt)
    WHERE deleted = 0 AND overdueAlerted IS NOT inspectionDueAt`,
  `CREATE INDEX unalerted_low_stock ON inventoryItem (id)
    WHERE deleted = 0 AND qty <= reorderLevel AND lowStockAlerted IS NOT lowStockEpisode`,
  `CREATE INDEX unalerted_expiry ON inventoryItem (expiry)
    WHERE deleted = 0 AND expiryAlerted IS NOT expiry`,
  `CREATE INDEX unalerted_overdue_feeding ON feedingLog (dueAt)
    WHERE loggedAt IS NULL AND overdueAlerted IS NOT 1`,
  `CREATE INDEX unalerted_overdue_dose ON dose (dueAt)
    WHERE loggedAt IS NULL AND overdueAlerted IS NOT 1`,
  `CREATE INDEX unalerted_low_intake ON feedingLog (dueAt)
    WHERE eatenPercent < 50 AND intakeAlerted IS NOT loggedAt`,
  `CREATE INDEX unalerted_overdue_task ON task (dueAt)
    WHERE isOpen = 1 AND overdueAlerted IS NOT dueAt`,
  `CREATE INDEX unalerted_critical_health ON elephant (id)
    WHERE healthStatus = 'critical' AND lifeStatus = 'active'
      AND criticalAlerted IS NOT criticalEpisode`,
  `CREATE INDEX unalerted_weight_loss ON medicalRecord (date)
    WHERE weightKg IS NOT NULL AND weightAlerted IS NOT weightKg`,
];
