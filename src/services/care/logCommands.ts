import { z } from 'zod';
import { t } from '../../i18n';
import { instant, localDate, localTime, recordId } from '../../rules/fields';
import { canUndoOccurrence } from '../../rules/occurrences';
import { assertAllowed } from '../../rules/permissions';
import {
  CARE_KINDS,
  type CareKind,
  DUNG_TYPES,
  type FeedingObservation,
  INTAKE_PERCENTS,
  type Occurrence,
} from '../../types/care';
import type { Instant } from '../../types/common';
import { listIds } from '../../utils/collections';
import { DAY_MS, getElapsedMs } from '../../utils/dates';
import {
  assertNotFuture,
  type CommandContext,
  defineCommand,
  rejectField,
  requireConfirmation,
} from '../command';
import { applyStockChanges, reverseStockChanges } from '../inventory/stock';
import { getOccurrenceRepo, replanUndone } from './catchUp';

type LogEntry = Pick<Occurrence, 'doneAt' | 'skipped' | 'byId' | 'loggedAt'> &
  FeedingObservation;

const ALL_EATEN: FeedingObservation = { eatenPercent: 100, dung: null };
const EMPTY_ENTRY: LogEntry = {
  doneAt: null,
  skipped: false,
  byId: null,
  loggedAt: null,
  eatenPercent: null,
  dung: null,
};

const careKind = z.enum(CARE_KINDS);
const roundSchema = z.object({
  kind: careKind,
  dueDate: localDate,
  dueTime: localTime,
});

/** The dose table has no observation columns, and ignores those fields. */
async function writeEntry(
  { repo }: CommandContext,
  kind: CareKind,
  occurrences: readonly Occurrence[],
  entry: LogEntry,
): Promise<void> {
  await getOccurrenceRepo(repo, kind).updateByIds(listIds(occurrences), entry);
  await repo.elephants.refreshLastContact(
    occurrences.map(({ elephantId }) => elephantId),
  );
  if (entry.loggedAt) {
    await repo.alerts.markRead({ refIds: listIds(occurrences) });
  }
}

/** Logs those of `occurrences` that are pending, and returns their ids. */
async function completePending(
  context: CommandContext,
  kind: CareKind,
  occurrences: readonly Occurrence[],
  doneAt: Instant,
  observation: FeedingObservation,
): Promise<string[]> {
  const { actor, now } = context;
  const pending = occurrences.filter(({ loggedAt }) => loggedAt === null);
  assertNotFuture('doneAt', doneAt, now);
  if (pending.some(({ dueAt }) => getElapsedMs(doneAt, dueAt) > DAY_MS)) {
    rejectField('doneAt', t('care.tooEarly'));
  }
  const reason = kind === 'feeding' ? 'feeding' : 'treatment';
  await applyStockChanges(
    context,
    pending.map(({ id, itemId, qty, elephantId }) => ({
      itemId,
      delta: -qty,
      reason,
      refId: id,
      elephantId,
      at: doneAt,
    })),
  );
  await writeEntry(context, kind, pending, {
    doneAt,
    skipped: false,
    byId: actor.id,
    loggedAt: now,
    ...observation,
  });
  return listIds(pending);
}

async function undoEntries(
  context: CommandContext,
  kind: CareKind,
  occurrences: readonly Occurrence[],
): Promise<void> {
  await reverseStockChanges(context, listIds(occurrences));
  await writeEntry(context, kind, occurrences, EMPTY_ENTRY);
  await replanUndone(context, kind, occurrences);
}

/**
 * Marks a feeding or dose done. On a logged feeding it amends the observation.
 */
export const completeOccurrence = defineCommand({
  access: 'staff',
  schema: z.object({
    kind: careKind,
    id: recordId,
    doneAt: instant.nullish(),
    eatenPercent: z.literal(INTAKE_PERCENTS).optional(),
    dung: z.enum(DUNG_TYPES).optional(),
  }),
  async execute(context, { kind, id, doneAt, eatenPercent, dung }) {
    const { repo, actor, now } = context;
    const occurrence = await getOccurrenceRepo(repo, kind).get(id);
    const hasObservation = eatenPercent !== undefined || dung !== undefined;
    if (kind === 'feeding' && occurrence.doneAt && hasObservation) {
      assertAllowed(canUndoOccurrence(actor, occurrence, now));
      await repo.feedingLogs.update(id, { eatenPercent, dung });
      return [];
    }
    return completePending(context, kind, [occurrence], doneAt ?? now, {
      eatenPercent: eatenPercent ?? 100,
      dung: dung ?? null,
    });
  },
});

export const skipOccurrence = defineCommand({
  access: 'staff',
  schema: z.object({ kind: careKind, id: recordId }),
  async execute(context, { kind, id }) {
    const occurrence = await getOccurrenceRepo(context.repo, kind).get(id);
    if (occurrence.loggedAt) {
      return [];
    }
    await writeEntry(context, kind, [occurrence], {
      ...EMPTY_ENTRY,
      skipped: true,
      byId: context.actor.id,
      loggedAt: context.now,
    });
    return [id];
  },
});

export const completeRound = defineCommand({
  access: 'staff',
  schema: roundSchema.extend({ doneAt: instant.nullish() }),
  async execute(context, { kind, doneAt, ...round }) {
    const occurrences = await getOccurrenceRepo(context.repo, kind).listInRound(
      round,
    );
    return completePending(
      context,
      kind,
      occurrences,
      doneAt ?? context.now,
      ALL_EATEN,
    );
  },
});

export const undoOccurrences = defineCommand({
  access: 'staff',
  schema: z.object({ kind: careKind, ids: z.array(recordId) }),
  async execute(context, { kind, ids }) {
    const occurrences = await getOccurrenceRepo(context.repo, kind).listByIds(
      ids,
    );
    const logged = occurrences.filter(({ loggedAt }) => loggedAt !== null);
    assertAllowed(
      logged.every((occurrence) =>
        canUndoOccurrence(context.actor, occurrence, context.now),
      ),
    );
    await undoEntries(context, kind, logged);
  },
});

/** Undoes every entry of the round that the actor may undo. */
export const undoRound = defineCommand({
  access: 'staff',
  schema: roundSchema,
  async execute(context, { kind, ...round }) {
    const occurrences = await getOccurrenceRepo(context.repo, kind).listInRound(
      round,
    );
    const undoable = occurrences.filter((occurrence) =>
      canUndoOccurrence(context.actor, occurrence, context.now),
    );
    assertAllowed(undoable.length > 0 || context.actor.role === 'manager');
    requireConfirmation(context, 'undoRound', {
      title: t('care.undoRoundTitle'),
      message: t('care.undoRoundMessage', { count: undoable.length }),
      confirmLabel: t('care.undoRound'),
    });
    await undoEntries(context, kind, undoable);
  },
});
