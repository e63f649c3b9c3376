import { t } from '../i18n';
import type { ElephantSummary } from '../types/elephants';
import type { FieldErrors } from './fields';

type Relative = Pick<ElephantSummary, 'name' | 'sex' | 'birthYear'>;

/** True only when both birth years are known. */
function isTooYoung(mother: Relative, calf: Relative): boolean {
  return (
    mother.birthYear !== null &&
    calf.birthYear !== null &&
    mother.birthYear >= calf.birthYear
  );
}

/** Errors for the calf's form. */
export function validateMother(mother: Relative, calf: Relative): FieldErrors {
  if (mother.sex === 'M') {
    return { motherId: t('family.maleMother', { name: mother.name }) };
  }
  return isTooYoung(mother, calf)
    ? { motherId: t('family.youngMother', { name: mother.name }) }
    : {};
}

/** Errors for the mother's form. */
export function validateMotherhood(
  mother: Relative,
  calves: readonly Relative[],
): FieldErrors {
  if (mother.sex === 'M' && calves[0]) {
    return { sex: t('family.motherOf', { name: calves[0].name }) };
  }
  const olderCalf = calves.find((calf) => isTooYoung(mother, calf));
  return olderCalf
    ? { birthYear: t('family.olderCalf', { name: olderCalf.name }) }
    : {};
}
