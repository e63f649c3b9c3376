import { z } from 'zod';
import { t } from '../../i18n';
import { formatList } from '../../i18n/format';
import {
  buildNewElephant,
  elephantSchema,
  formatAge,
  isCalf,
  validateBirth,
} from '../../rules/elephants';
import { localDate, recordId, recordIdSchema } from '../../rules/fields';
import { CARE_KINDS } from '../../types/care';
import type { Elephant, ElephantRecordCounts } from '../../types/elephants';
import { listIds } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import { regenerateToday, requireCurrentOccurrences } from '../care/catchUp';
import {
  assertNotFuture,
  assertValid,
  type CommandContext,
  defineCommand,
  rejectField,
  requireConfirmation,
  requireDeleteConfirmation,
} from '../command';
import { replacePhotos } from '../photos';
import { assertValidFamily } from './family';

const REMOVED_RECORDS = [
  'medicalRecords',
  'schedules',
  'feedings',
  'courses',
  'sightings',
] as const;
const UNLINKED_RECORDS = ['incidents', 'tasks', 'calves'] as const;

/**
 * Pauses or resumes the elephants' plans without writing the plans' own flags.
 */
export async function changeLifeStatuses(
  context: CommandContext,
  changes: readonly Pick<Elephant, 'id' | 'lifeStatus' | 'deceasedOn'>[],
): Promise<void> {
  await requireCurrentOccurrences(context);
  await context.repo.elephants.updateMany(
    changes.map(({ id, lifeStatus, deceasedOn }) => ({
      id,
      lifeStatus,
      deceasedOn: lifeStatus === 'deceased' ? deceasedOn : null,
    })),
  );
  for (const kind of CARE_KINDS) {
    await regenerateToday(context, kind, { elephantIds: listIds(changes) });
  }
}

/**
 * The active calves under five that `mother` leaves, or null if there are none.
 */
async function describeOrphans(
  { repo, now }: CommandContext,
  mother: Elephant,
): Promise<string | null> {
  const today = toLocalDate(now);
  const calves = await repo.elephants.listCalves(mother.id);
  const orphans = calves.filter(
    (calf) => calf.lifeStatus === 'active' && isCalf(calf, today),
  );
  if (orphans.length === 0) {
    return null;
  }
  return t('elephants.orphans', {
    count: orphans.length,
    list: formatList(
      orphans,
      (calf) => `${calf.name}, ${formatAge(calf, today)}`,
    ),
  });
}

function confirmDeath(
  context: CommandContext,
  { name }: Elephant,
  orphanNotice: string | null,
): void {
  requireConfirmation(context, 'deceased', {
    title: t('elephants.deceasedTitle', { name }),
    message: [t('elephants.deceasedMessage'), orphanNotice]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: t('elephants.markDeceased'),
    isDestructive: true,
  });
}

export const saveElephant = defineCommand({
  access: 'manager',
  schema: elephantSchema,
  async execute(context, fields) {
    const { repo, now } = context;
    const { id, lifeStatus, photoUri } = fields;
    const tagOwner = await repo.elephants.findByIdTag(fields.idTag);
    if (tagOwner && tagOwner.id !== id) {
      rejectField('idTag', t('elephants.idTagUsed'));
    }
    assertValid(validateBirth(fields, toLocalDate(now)));
    await assertValidFamily(context, fields);

    const existing = tagOwner ?? (await repo.elephants.find(id));
    if (existing && existing.lifeStatus !== lifeStatus) {
      const orphanNotice =
        lifeStatus === 'deceased' && (await describeOrphans(context, existing));
      if (orphanNotice) {
        confirmDeath(context, existing, orphanNotice);
      }
      await changeLifeStatuses(context, [
        { id, lifeStatus, deceasedOn: toLocalDate(now) },
      ]);
    }
    if (existing) {
      await repo.elephants.update(id, fields);
    } else {
      await repo.elephants.insert(buildNewElephant(fields, now));
    }
    if (photoUri !== (existing?.photoUri ?? null)) {
      await replacePhotos(
        context,
        'elephantId',
        id,
        photoUri ? [photoUri] : [],
      );
    }
  },
});

export const markElephantDeceased = defineCommand({
  access: 'manager',
  schema: z.object({ id: recordId, deceasedOn: localDate }),
  async execute(context, { id, deceasedOn }) {
    const elephant = await context.repo.elephants.get(id);
    assertNotFuture('deceasedOn', deceasedOn, toLocalDate(context.now));
    confirmDeath(context, elephant, await describeOrphans(context, elephant));
    await changeLifeStatuses(context, [
      { id, lifeStatus: 'deceased', deceasedOn },
    ]);
  },
});

function describeDeletion(counts: ElephantRecordCounts): string {
  const describeRecords = (
    heading: string,
    kinds: readonly (keyof ElephantRecordCounts)[],
  ): string[] => {
    const presentKinds = kinds.filter((kind) => counts[kind] > 0);
    const list = formatList(presentKinds, (kind) =>
      t(`elephants.recordCounts.${kind}`, { count: counts[kind] }),
    );
    return presentKinds.length > 0 ? [`${heading}\n${list}`] : [];
  };
  return [
    ...describeRecords(t('elephants.deleteRemoves'), REMOVED_RECORDS),
    ...describeRecords(t('elephants.deleteUnlinks'), UNLINKED_RECORDS),
    t('elephants.deleteAdvice'),
  ].join('\n\n');
}

export const deleteElephant = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { name } = await repo.elephants.get(id);
    const counts = await repo.elephants.countRecords(id);
    const hasRecords = Object.values(counts).some((count) => count > 0);
    requireDeleteConfirmation(context, {
      title: t('common.deleteNamed', { name }),
      message: describeDeletion(counts),
      requiredText: hasRecords ? name : undefined,
    });
    await repo.alerts.removeByElephant(id);
    await repo.elephants.remove(id);
  },
});
