import { ALERT_SCHEMA } from './001/alerts';
import { CARE_SCHEMA } from './001/care';
import { ELEPHANT_SCHEMA } from './001/elephants';
import { INVENTORY_SCHEMA } from './001/inventory';
import { PATROL_SCHEMA } from './001/patrol';
import { RESERVE_SCHEMA } from './001/reserve';
import { SEARCH_SCHEMA } from './001/search';
import { TEAM_SCHEMA } from './001/team';

/** The statements of one schema version. */
export type Migration = readonly string[];

/** Element N takes schema N to N + 1. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...RESERVE_SCHEMA,
    ...TEAM_SCHEMA,
    ...ELEPHANT_SCHEMA,
    ...INVENTORY_SCHEMA,
    ...CARE_SCHEMA,
    ...PATROL_SCHEMA,
    ...ALERT_SCHEMA,
    ...SEARCH_SCHEMA,
  ],
];
