import { z } from 'zod';
import { t } from '../i18n';
import { SEXES } from '../types/elephants';
import {
  AGE_CLASSES,
  DEATH_TYPES,
  DECAY_STAGES,
  type Incident,
  INCIDENT_STATUSES,
  INCIDENT_TYPES,
  type IncidentStatus,
  IVORY_STATUSES,
  SEVERITIES,
  type Severity,
} from '../types/incidents';
import type { Actor } from '../types/staff';
import {
  buildRequiredChoice,
  instant,
  localDate,
  longText,
  recordId,
  shortText,
} from './fields';

export const MAX_INCIDENT_PHOTOS = 12;

export const incidentSchema = z.object({
  id: recordId,
  type: buildRequiredChoice(INCIDENT_TYPES, t('incidents.typeRequired')),
  severity: z.enum(SEVERITIES),
  occurredAt: instant,
  location: shortText,
  elephantId: recordId.nullable(),
  fenceId: recordId.nullable(),
  description: longText,
  photoUris: z.array(z.string()).max(MAX_INCIDENT_PHOTOS),
});

export const carcassSchema = z.object({
  incidentId: recordId,
  elephantId: recordId.nullable(),
  foundOn: localDate,
  location: shortText,
  sex: z.enum(SEXES),
  ageClass: z.enum(AGE_CLASSES),
  decay: buildRequiredChoice(DECAY_STAGES, t('carcasses.decayRequired')),
  deathType: z.enum(DEATH_TYPES),
  cause: shortText,
  ivory: z.enum(IVORY_STATUSES),
});

export function buildNewIncident(
  fields: z.output<typeof incidentSchema>,
  reporterId: string,
): Incident {
  return {
    ...fields,
    status: 'open',
    reporterId,
    resolvedAt: null,
    escalationCount: 0,
  };
}

export function isMoreSevere(severity: Severity, other: Severity): boolean {
  return SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(other);
}

/** A ranger can only start an investigation. */
export function listAllowedStatuses(
  { role }: Actor,
  { status }: Incident,
): IncidentStatus[] {
  if (role === 'manager') {
    return INCIDENT_STATUSES.filter((other) => other !== status);
  }
  return status === 'open' ? ['investigating'] : [];
}
