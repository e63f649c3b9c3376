import { t } from '../../i18n';
import type { Repo, RepoDatabase, TrackedResult } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import { type ClockProblem, findClockProblem } from '../../rules/clock';
import type { AlertCutoffs, AlertKind } from '../../types/alerts';
import type { Instant } from '../../types/common';
import { catchUpOccurrences, isCatchUpNeeded } from '../care/catchUp';

interface PendingWork {
  clockProblem: ClockProblem | null;
  shouldCatchUp: boolean;
  kinds: AlertKind[];
}

async function findPendingWork(
  repo: Repo,
  cutoffs: AlertCutoffs,
): Promise<PendingWork> {
  const metadata = await repo.metadata.get();
  const clockProblem = findClockProblem(metadata, cutoffs.now);
  return {
    clockProblem,
    shouldCatchUp:
      clockProblem === null && isCatchUpNeeded(metadata, cutoffs.now),
    kinds: await repo.alerts.generator.listPendingKinds(cutoffs),
  };
}

/**
 * Records the feedings and doses that have fallen due, then inserts an alert for
 * each new episode. A pass with nothing new runs two statements and writes nothing.
 * While the date is in doubt, no occurrence is filled in.
 */
export async function generateAlerts(
  database: Pick<RepoDatabase, 'read' | 'write'>,
  now: Instant,
): Promise<TrackedResult<ClockProblem | null>> {
  const cutoffs = getAlertCutoffs(now);
  const { value: work } = await database.read((repo) =>
    findPendingWork(repo, cutoffs),
  );
  if (!work.shouldCatchUp && work.kinds.length === 0) {
    return { value: work.clockProblem, tables: [] };
  }

  return database.write(async (repo) => {
    // A restore may have replaced the database since the read.
    const {
      clockProblem,
      shouldCatchUp,
      kinds: knownKinds,
    } = await findPendingWork(repo, cutoffs);
    if (shouldCatchUp) {
      await catchUpOccurrences(repo, now);
    } else {
      await repo.metadata.recordWrite(now, 0);
    }
    const kinds = shouldCatchUp
      ? await repo.alerts.generator.listPendingKinds(cutoffs)
      : knownKinds;
    for (const kind of kinds) {
      await repo.alerts.generator.insertPending(
        kind,
        cutoffs,
        t(`alerts.messages.${kind}`, { returnObjects: true }),
      );
    }
    return clockProblem;
  });
}
