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
    const lineageIds = await repo.elephants.listLineageIds(elephant.motherId);
    if (lineageIds.includes(elephant.id)) {
      rejectField('motherId', t('family.loop'));
    }
    assertValid(
      validateMother(await repo.elephants.get(elephant.motherId), elephant),
    );
  }
  assertValid(
    validateMotherhood(elephant, await repo.elephants.listCalves(elephant.id)),
  );
}
