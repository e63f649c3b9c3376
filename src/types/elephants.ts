import type { Entity, Instant, LocalDate, NamedRecord } from './common';

export const SEXES = ['F', 'M', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const HEALTH_STATUSES = [
  'healthy',
  'monitor',
  'sick',
  'injured',
  'critical',
] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

export const LIFE_STATUSES = ['active', 'deceased', 'relocated'] as const;
export type LifeStatus = (typeof LIFE_STATUSES)[number];

/** The columns that a list row needs. */
export interface ElephantSummary extends NamedRecord {
  idTag: string;
  sex: Sex;
  birthYear: number | null;
  birthDate: LocalDate | null;
  herd: string;
  photoUri: string | null;
  healthStatus: HealthStatus;
  lifeStatus: LifeStatus;
  /** The latest sighting, medical record, feeding, dose or incident. */
  lastContactAt: Instant | null;
}

export interface Elephant extends ElephantSummary {
  marks: string;
  notes: string;
  createdAt: Instant;
  motherId: string | null;
  /** Canonical SEEK code, or an empty string. */
  seekCode: string;
  deceasedOn: LocalDate | null;
}

export interface ElephantFilter {
  search?: string;
  sex?: Sex;
  herd?: string;
  healthStatus?: HealthStatus;
  lifeStatus?: LifeStatus;
}

/** A herd is the active elephants that share a `herd` value. */
export interface Herd extends NamedRecord {
  elephantCount: number;
  femaleCount: number;
  maleCount: number;
  unwellCount: number;
}

export interface Family {
  grandmother: ElephantSummary | null;
  mother: ElephantSummary | null;
  siblings: ElephantSummary[];
  calves: ElephantSummary[];
}

export interface Sighting extends Entity {
  elephantId: string;
  at: Instant;
  location: string;
  note: string;
  byId: string;
}

export interface SightingRow extends Sighting {
  byName: string;
}

export type IdentityRecord = Pick<
  Elephant,
  'id' | 'sex' | 'birthYear' | 'seekCode'
>;

/** What deleting an elephant removes or unlinks. */
export type ElephantRecordCounts = Record<
  | 'medicalRecords'
  | 'schedules'
  | 'feedings'
  | 'courses'
  | 'sightings'
  | 'incidents'
  | 'tasks'
  | 'calves',
  number
>;

export type PhotoOwner = 'elephantId' | 'incidentId';

/** A photo belongs to a form's draft until the form's record is saved. */
export interface Photo extends Entity, Record<PhotoOwner, string | null> {
  draftId: string | null;
  dataUri: string;
}
