import { MIGRATIONS } from '../../../src/repo/sqlite/migrations';

/**
 * The migrations of a later release, which changes both the schema and the
 * data.
 */
export const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  [
    "ALTER TABLE elephant ADD COLUMN nickname TEXT NOT NULL DEFAULT ''",
    'UPDATE elephant SET nickname = lower(name)',
    'CREATE TABLE collar (id TEXT PRIMARY KEY) STRICT',
  ],
];
