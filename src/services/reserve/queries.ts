import { getDueWindow } from '../../rules/occurrences';
import { canSeeAllTasks } from '../../rules/permissions';
import type { Instant } from '../../types/common';
import type { DashboardCounts } from '../../types/dashboard';
import {
  SEARCH_KINDS,
  type SearchHit,
  type SearchKind,
} from '../../types/search';
import { toLocalDate } from '../../utils/dates';
import { normalizeText } from '../../utils/text';
import type { QueryContext } from '../command';

export const SEARCH_PREVIEW_LIMIT = 5;
export const SEARCH_KIND_LIMIT = 100;

export interface ReserveInfo {
  name: string;
  hasRecoveryCode: boolean;
  lastBackupAt: Instant | null;
}

export async function getReserveInfo({
  repo,
}: QueryContext): Promise<ReserveInfo> {
  const { name, recoveryHash } = await repo.reserve.getCurrent();
  const { lastBackupAt } = await repo.metadata.get();
  return { name, hasRecoveryCode: recoveryHash !== '', lastBackupAt };
}

export function getDashboard({
  repo,
  actor,
  now,
}: QueryContext): Promise<DashboardCounts> {
  return repo.dashboard.getCounts(actor.id, getDueWindow(now));
}

/**
 * A few hits of every kind, or many of one. Only an unlocked manager finds
 * others' tasks.
 */
export async function searchRecords(
  { repo, actor, now }: QueryContext,
  search: string,
  kind: SearchKind | null,
): Promise<SearchHit[]> {
  if (normalizeText(search) === '') {
    return [];
  }
  return repo.search.listHits(
    search.trim(),
    {
      kinds: kind ? [kind] : SEARCH_KINDS,
      limitPerKind: kind ? SEARCH_KIND_LIMIT : SEARCH_PREVIEW_LIMIT,
      assigneeId: canSeeAllTasks(actor) ? null : actor.id,
    },
    toLocalDate(now),
  );
}
