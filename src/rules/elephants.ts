import dayjs from 'dayjs';
import { z } from 'zod';
import { t } from '../i18n';
import type { Instant, LocalDate } from '../types/common';
import {
  type Elephant,
  type ElephantSummary,
  LIFE_STATUSES,
  SEXES,
} from '../types/elephants';
import { listUnique } from '../utils/collections';
import { getYear } from '../utils/dates';
import { createId } from '../utils/ids';
import {
  buildOptionalNumber,
  type FieldErrors,
  instant,
  localDate,
  longText,
  recordId,
  requiredName,
  shortText,
  toNumberText,
} from './fields';
import { seekCodeSchema } from './seek';

const MIN_BIRTH_YEAR = 1940;
const CALF_AGE_LIMIT_YEARS = 5;

type Birth = Pick<ElephantSummary, 'birthYear' | 'birthDate'>;

export const elephantSchema = z
  .object({
    id: recordId,
    name: requiredName,
    idTag: shortText.min(1, t('elephants.idTagRequired')),
    sex: z.enum(SEXES),
    birthYear: buildOptionalNumber(z.number().int(t('validation.notInteger'))),
    birthDate: localDate.nullable(),
    herd: shortText,
    marks: longText,
    photoUris: z.array(z.string()).max(1),
    notes: longText,
    lifeStatus: z.enum(LIFE_STATUSES),
    motherId: recordId.nullable(),
    seekCode: seekCodeSchema,
  })
  .transform(({ photoUris, ...fields }) => ({
    ...fields,
    photoUri: photoUris[0] ?? null,
    birthYear:
      fields.birthYear ?? (fields.birthDate ? getYear(fields.birthDate) : null),
  }));

export type ElephantValues = z.input<typeof elephantSchema>;
export type ElephantFields = z.output<typeof elephantSchema>;

export const sightingSchema = z.object({
  id: recordId,
  elephantIds: z
    .array(recordId)
    .min(1, t('sightings.elephantRequired'))
    .transform(listUnique),
  at: instant,
  location: shortText,
  note: longText,
});

export function toElephantValues(elephant: Elephant | null): ElephantValues {
  return {
    id: elephant?.id ?? createId(),
    name: elephant?.name ?? '',
    idTag: elephant?.idTag ?? '',
    sex: elephant?.sex ?? 'unknown',
    birthYear: toNumberText(elephant?.birthYear),
    birthDate: elephant?.birthDate ?? null,
    herd: elephant?.herd ?? '',
    marks: elephant?.marks ?? '',
    photoUris: elephant?.photoUri ? [elephant.photoUri] : [],
    notes: elephant?.notes ?? '',
    lifeStatus: elephant?.lifeStatus ?? 'active',
    motherId: elephant?.motherId ?? null,
    seekCode: elephant?.seekCode ?? '',
  };
}

export function buildNewElephant(
  fields: ElephantFields,
  now: Instant,
): Elephant {
  return {
    ...fields,
    healthStatus: 'healthy',
    lastContactAt: null,
    deceasedOn: null,
    createdAt: now,
  };
}

export function validateBirth(
  { birthYear, birthDate }: Birth,
  today: LocalDate,
): FieldErrors {
  const currentYear = getYear(today);
  if (birthDate && birthDate > today) {
    return { birthDate: t('validation.future') };
  }
  if (
    birthYear !== null &&
    (birthYear < MIN_BIRTH_YEAR || birthYear > currentYear)
  ) {
    return {
      birthYear: t('validation.outOfRange', {
        min: MIN_BIRTH_YEAR,
        max: currentYear,
      }),
    };
  }
  if (birthDate && getYear(birthDate) !== birthYear) {
    return {
      birthYear: t('elephants.birthMismatch', { year: getYear(birthDate) }),
    };
  }
  return {};
}

export function getAgeYears(
  { birthYear }: Pick<Birth, 'birthYear'>,
  today: LocalDate,
): number | null {
  return birthYear === null ? null : getYear(today) - birthYear;
}

/** Null unless the birth date is known and the elephant is a calf. */
function getCalfAgeMonths(
  { birthDate }: Birth,
  today: LocalDate,
): number | null {
  const months = birthDate ? dayjs(today).diff(birthDate, 'month') : Infinity;
  return months < CALF_AGE_LIMIT_YEARS * 12 ? months : null;
}

export function isCalf(birth: Birth, today: LocalDate): boolean {
  return birth.birthDate
    ? getCalfAgeMonths(birth, today) !== null
    : (getAgeYears(birth, today) ?? Infinity) < CALF_AGE_LIMIT_YEARS;
}

export function formatAge(birth: Birth, today: LocalDate): string {
  const years = getAgeYears(birth, today);
  if (years === null) {
    return '—';
  }
  const months = getCalfAgeMonths(birth, today);
  const age = t('elephants.ageYears', { count: years });
  return months === null ? age : t('elephants.ageWithMonths', { age, months });
}
