import { t } from '../../i18n';
import type { RepoDatabase, TrackedResult } from '../../repo/Repo';
import { getAlertCutoffs } from '../../rules/alerts';
import { type ClockProblem, findClockProblem } from '../../rules/clock';
import type { Instant } from '../../types/common';
import { catchUpOccurrences, isCatchUpNeeded } from '../care/catchUp';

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
  const {
    value: { metadata, pendingKinds },
  } = await database.read(async (repo) => ({
    metadata: await repo.metadata.get(),
    pendingKinds: await repo.alerts.generator.listPendingKinds(cutoffs),
  }));
  const clockProblem = findClockProblem(metadata, now);
  const shouldCatchUp = clockProblem === null && isCatchUpNeeded(metadata, now);
  if (!shouldCatchUp && pendingKinds.length === 0) {
    return { value: clockProblem, tables: [] };
  }

  return database.write(async (repo) => {
    let kinds = pendingKinds;
    if (shouldCatchUp) {
      await catchUpOccurrences(repo, metadata, now);
      kinds = await repo.alerts.generator.listPendingKinds(cutoffs);
    } else {
      await repo.metadata.recordWrite(now, 0);
    }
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
