import { t } from '../../i18n';
import type { Repo, RepoDatabase, TrackedResult } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import {
  type ClockProblem,
  findClockProblem,
  hasRecentWrite,
} from '../../rules/clock';
import type { AlertCutoffs, AlertKind } from '../../types/alerts';
import type { Instant } from '../../types/common';
import type { Metadata } from '../../types/reserve';
import { catchUpOccurrences, isCatchUpNeeded } from '../care/catchUp';

function shouldCatchUp(metadata: Metadata, now: Instant): boolean {
  return (
    findClockProblem(metadata, now) === null && isCatchUpNeeded(metadata, now)
  );
}

async function insertAlerts(
  repo: Repo,
  kinds: readonly AlertKind[],
  cutoffs: AlertCutoffs,
): Promise<void> {
  for (const kind of kinds) {
    await repo.alerts.generator.insertPending(
      kind,
      cutoffs,
      t(`alerts.messages.${kind}`, { returnObjects: true }),
    );
  }
}

/**
 * Reads the metadata anew, because a restore may have come between two queued
 * jobs.
 */
async function catchUpAndAlert(
  repo: Repo,
  cutoffs: AlertCutoffs,
): Promise<ClockProblem | null> {
  const metadata = await repo.metadata.get();
  if (shouldCatchUp(metadata, cutoffs.now)) {
    await catchUpOccurrences(repo, metadata, cutoffs.now);
  }
  await insertAlerts(
    repo,
    await repo.alerts.generator.listPendingKinds(cutoffs),
    cutoffs,
  );
  return findClockProblem(metadata, cutoffs.now);
}

/**
 * Records the feedings and doses that have fallen due, then inserts an alert
 * for each new episode. A pass with nothing new runs two statements and writes
 * nothing. While the date is in doubt, no occurrence is filled in.
 */
export async function generateAlerts(
  database: Pick<RepoDatabase, 'read' | 'write'>,
  now: Instant,
): Promise<TrackedResult<ClockProblem | null>> {
  const cutoffs = getAlertCutoffs(now);
  const { value: metadata } = await database.read((repo) =>
    repo.metadata.get(),
  );
  if (shouldCatchUp(metadata, now)) {
    return database.write((repo) => catchUpAndAlert(repo, cutoffs));
  }

  const clockProblem = findClockProblem(metadata, now);
  const { value: kinds } = await database.read((repo) =>
    repo.alerts.generator.listPendingKinds(cutoffs),
  );
  if (kinds.length === 0) {
    return { value: clockProblem, tables: [] };
  }
  return database.write(async (repo) => {
    if (!hasRecentWrite(metadata, now)) {
      await repo.metadata.recordWrite(now, 0);
    }
    await insertAlerts(repo, kinds, cutoffs);
    return clockProblem;
  });
}
