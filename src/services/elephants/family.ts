import { t } from '../../i18n';
import type { ElephantFields } from '../../rules/elephants';
import { validateMother, validateMotherhood } from '../../rules/family';
import { assertValid, type CommandContext, rejectField } from '../command';

/** Checks the elephant against its mother and against its own calves. */
export async function assertValidFamily(
  { repo }: CommandContext,
  elephant: ElephantFields,
): Promise<void> {
  if (elephant.motherId) {
    const mother = await repo.elephants.find(elephant.motherId);
    if (!mother) {
      rejectField('motherId', t('validation.elephantDeleted'));
    }
    const lineageIds = await repo.elephants.listLineageIds(mother.id);
    if (lineageIds.includes(elephant.id)) {
      rejectField('motherId', t('family.loop'));
    }
    assertValid(validateMother(mother, elephant));
  }
  assertValid(
    validateMotherhood(elephant, await repo.elephants.listCalves(elephant.id)),
  );
}
