import type { Entity, Instant, LocalDate } from './common';
import type { Sex } from './elephants';

export const INCIDENT_TYPES = [
  'poaching_sign',
  'injury',
  'human_wildlife_conflict',
  'fence_breach',
  'death',
  'other',
] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const INCIDENT_STATUSES = ['open', 'investigating', 'resolved'] as const;
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number];

export interface Incident extends Entity {
  type: IncidentType;
  severity: Severity;
  occurredAt: Instant;
  location: string;
  elephantId: string | null;
  fenceId: string | null;
  description: string;
  photoUris: string[];
  status: IncidentStatus;
  reporterId: string;
  resolvedAt: Instant | null;
  /** Incremented each time the severity is raised, to key its alerts. */
  escalationCount: number;
}

export interface IncidentRow extends Incident {
  reporterName: string;
  elephantName: string | null;
  fenceName: string | null;
}

export interface IncidentFilter {
  isOpen?: boolean;
  elephantId?: string;
  since?: Instant;
  before?: Instant;
}

export const AGE_CLASSES = [
  'juvenile',
  'sub_adult',
  'adult',
  'unknown',
] as const;
export const DECAY_STAGES = ['fresh', 'recent', 'old', 'very_old'] as const;
export const DEATH_TYPES = [
  'natural',
  'illegal',
  'management',
  'unknown',
] as const;
export const IVORY_STATUSES = [
  'intact',
  'recovered',
  'missing',
  'tuskless',
  'unknown',
] as const;

/** The fields of a CITES MIKE carcass report. */
export interface Carcass extends Entity {
  incidentId: string;
  elephantId: string | null;
  foundOn: LocalDate;
  location: string;
  sex: Sex;
  ageClass: (typeof AGE_CLASSES)[number];
  decay: (typeof DECAY_STAGES)[number];
  deathType: (typeof DEATH_TYPES)[number];
  cause: string;
  ivory: (typeof IVORY_STATUSES)[number];
  byId: string;
}
