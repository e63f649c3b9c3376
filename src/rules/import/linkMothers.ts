import { t } from '../../i18n';
import type { Elephant } from '../../types/elephants';
import { normalizeIdTag, normalizeText } from '../../utils/text';
import { validateMother, validateMotherhood } from '../family';
import type { FieldErrors } from '../fields';
import type { ElephantCandidate, ImportedElephant } from './lists/elephants';
import type { PlanContext } from './PlanContext';
import { RecordIndex } from './RecordIndex';

/** Every elephant by id, as it would be after the import. */
type Population = Map<string, Elephant | ImportedElephant>;

/**
 * Sets each `motherId` from a record id, a tag or a name. Returns the rows that
 * found none.
 */
async function resolveMothers(
  context: PlanContext,
  candidates: readonly ElephantCandidate[],
  population: Population,
): Promise<ElephantCandidate[]> {
  const calves = candidates.filter(({ values }) => values.motherId);
  if (calves.length === 0) {
    return [];
  }
  // An export from another phone has other ids for the elephants that both
  // hold.
  const idsByFileId = new Map(
    candidates.map(({ values, fields }) => [values.id, fields.id]),
  );
  const idsByTag = new Map<string, string>();
  const idsByName = new RecordIndex<string>();
  await context.forEach([...population.values()], ({ id, idTag, name }) => {
    idsByTag.set(normalizeIdTag(idTag), id);
    idsByName.add(normalizeText(name), id);
  });
  // The file's name for an elephant counts even if her record is not updated.
  await context.forEach(
    candidates.filter((candidate) => !context.isWritable(candidate)),
    ({ fields }) => idsByName.add(normalizeText(fields.name), fields.id),
  );
  const unresolved: ElephantCandidate[] = [];
  await context.forEach(calves, (calf) => {
    const reference = calf.values.motherId ?? '';
    const motherId =
      population.get(reference)?.id ??
      idsByFileId.get(reference) ??
      idsByTag.get(normalizeIdTag(reference)) ??
      idsByName.findUnique(normalizeText(reference));
    calf.fields.motherId = motherId ?? calf.existing?.motherId ?? null;
    if (!motherId) {
      unresolved.push(calf);
    }
  });
  return unresolved;
}

/**
 * The ids of the elephants that descend from themselves. Visits each elephant
 * once.
 */
function findCycleIds(population: Population): Set<string> {
  const cycleIds = new Set<string>();
  const visitedIds = new Set<string>();
  for (const startId of population.keys()) {
    const path: string[] = [];
    let id: string | null | undefined = startId;
    while (id && !visitedIds.has(id)) {
      visitedIds.add(id);
      path.push(id);
      id = population.get(id)?.motherId;
    }
    if (id && path.includes(id)) {
      path.slice(path.indexOf(id)).forEach((cycleId) => cycleIds.add(cycleId));
    }
  }
  return cycleIds;
}

/**
 * Errors by elephant id. A bad link is the calf's fault if its row changed the
 * link or its birth.
 */
async function findFamilyErrors(
  context: PlanContext,
  population: Population,
  storedById: ReadonlyMap<string, Elephant>,
): Promise<Map<string, FieldErrors>> {
  const errorsById = new Map<string, FieldErrors>();
  const cycleIds = findCycleIds(population);
  await context.forEach([...population.values()], (calf) => {
    const mother = population.get(calf.motherId ?? '');
    if (!mother) {
      return;
    }
    const stored = storedById.get(calf.id);
    const isNewLink = calf.motherId !== stored?.motherId;
    if (isNewLink && cycleIds.has(calf.id)) {
      errorsById.set(calf.id, { motherId: t('family.loop') });
      return;
    }
    const isCalfChanged =
      isNewLink ||
      calf.birthYear !== stored?.birthYear ||
      calf.birthDate !== stored?.birthDate;
    const errors = isCalfChanged
      ? validateMother(mother, calf)
      : validateMotherhood(mother, [calf]);
    if (Object.keys(errors).length > 0) {
      errorsById.set(isCalfChanged ? calf.id : mother.id, errors);
    }
  });
  return errorsById;
}

/**
 * Links calves to mothers in any row order, and refuses the rows that break a
 * family rule.
 */
export async function linkMothers(
  context: PlanContext,
  candidates: readonly ElephantCandidate[],
  elephants: readonly Elephant[],
): Promise<ElephantCandidate[]> {
  const storedById = new Map(
    elephants.map((elephant) => [elephant.id, elephant]),
  );
  const population: Population = new Map(storedById);
  for (const candidate of candidates) {
    if (context.isWritable(candidate)) {
      population.set(candidate.fields.id, candidate.fields);
    }
  }
  const unresolved = await resolveMothers(context, candidates, population);
  const errorsById = await findFamilyErrors(context, population, storedById);
  const validCandidates = await context.filterValidRows(
    candidates,
    ({ fields }) => errorsById.get(fields.id) ?? {},
  );
  if (validCandidates.length < candidates.length) {
    // The remaining rows were checked against rows that are now refused.
    return linkMothers(context, validCandidates, elephants);
  }
  for (const { rowNumber, values } of unresolved) {
    context.addWarning(
      rowNumber,
      'motherId',
      t('importing.warnings.motherNotFound', { text: values.motherId ?? '' }),
    );
  }
  return validCandidates;
}
