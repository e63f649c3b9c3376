import type { Entity } from './common';

export const SEARCH_KINDS = [
  'elephant',
  'incident',
  'task',
  'item',
  'fence',
  'staff',
  'sighting',
  'course',
  'carcass',
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchHit extends Entity {
  kind: SearchKind;
  /** The record whose screen shows the hit. */
  targetId: string;
  /** A name or a title. For an incident it is the incident type. */
  title: string;
  detail: string;
}

export interface SearchScope {
  kinds: readonly SearchKind[];
  limitPerKind: number;
  /** Null includes everyone's tasks. */
  assigneeId: string | null;
}
