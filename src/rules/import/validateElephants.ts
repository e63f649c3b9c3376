import { t } from '../../i18n';
import { type Elephant, HEALTH_STATUSES } from '../../types/elephants';
import { normalizeIdTag } from '../../utils/text';
import { validateBirth } from '../elephants';
import type { FieldErrors } from '../fields';
import { linkMothers } from './linkMothers';
import type { ElephantCandidate } from './lists/elephants';
import type { PlanContext } from './PlanContext';

/** Sets the two fields that the elephant form lacks. */
function applyStatuses(
  context: PlanContext,
  { rowNumber, values, fields, existing }: ElephantCandidate,
): void {
  const healthStatus = HEALTH_STATUSES.find(
    (status) => status === values.healthStatus,
  );
  if (healthStatus && !existing) {
    fields.healthStatus = healthStatus;
  } else if (healthStatus && healthStatus !== existing?.healthStatus) {
    context.addWarning(
      rowNumber,
      'healthStatus',
      t('importing.warnings.healthKept'),
    );
  }

  if (values.deceasedOn && !values.lifeStatus) {
    fields.lifeStatus = 'deceased';
  }
  // As in the form, an elephant that becomes deceased without a date died
  // today.
  const defaultDate =
    existing &&
    (existing.lifeStatus === 'deceased' ? existing.deceasedOn : context.today);
  fields.deceasedOn =
    values.deceasedOn ??
    (fields.lifeStatus === 'deceased' ? defaultDate : null);
}

function validateDeath(
  { today }: PlanContext,
  { fields, existing }: ElephantCandidate,
): FieldErrors {
  const { deceasedOn, lifeStatus, birthDate, birthYear } = fields;
  if (deceasedOn && lifeStatus !== 'deceased') {
    return { deceasedOn: t('importing.reasons.notDeceased') };
  }
  if (!deceasedOn || deceasedOn === existing?.deceasedOn) {
    return {};
  }
  if (deceasedOn < (birthDate ?? String(birthYear ?? ''))) {
    return { deceasedOn: t('importing.reasons.deathBeforeBirth') };
  }
  return deceasedOn > today ? { deceasedOn: t('validation.future') } : {};
}

/** Applies the rules that the form's schema cannot: tags, dates and family. */
export async function validateElephants(
  context: PlanContext,
  candidates: readonly ElephantCandidate[],
  elephants: readonly Elephant[],
): Promise<ElephantCandidate[]> {
  const idsByTag = new Map<string, string>();
  await context.forEach(elephants, ({ id, idTag }) =>
    idsByTag.set(normalizeIdTag(idTag), id),
  );
  await context.forEach(candidates, (candidate) =>
    applyStatuses(context, candidate),
  );
  const validCandidates = await context.filterValidRows(
    candidates,
    (candidate) => {
      const { fields } = candidate;
      const tag = normalizeIdTag(fields.idTag);
      if ((idsByTag.get(tag) ?? fields.id) !== fields.id) {
        return { idTag: t('elephants.idTagUsed') };
      }
      idsByTag.set(tag, fields.id);
      return {
        ...validateBirth(fields, context.today),
        ...validateDeath(context, candidate),
      };
    },
  );
  return linkMothers(context, validCandidates, elephants);
}
