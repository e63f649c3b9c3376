import { getOccurrenceStatus } from '../../src/rules/occurrences';
import {
  listRoundOccurrences,
  listRounds,
} from '../../src/services/care/queries';
import { listElephants, listHerds } from '../../src/services/elephants/queries';
import { listFences } from '../../src/services/fences/queries';
import { listIncidents } from '../../src/services/incidents/queries';
import { listItems } from '../../src/services/inventory/queries';
import { getDashboard } from '../../src/services/reserve/queries';
import { listTasks } from '../../src/services/tasks/queries';
import { HEALTH_STATUSES } from '../../src/types/elephants';
import { groupBy, sumBy } from '../../src/utils/collections';
import { toLocalDate } from '../../src/utils/dates';
import { assertEqual, assertNone, isOpenTask } from './snapshot';

const ALL_ROWS = { limit: 100_000 };

function sumDeltas(movements = []) {
  return sumBy(movements, ({ delta }) => delta);
}

export function assertStockIsBalanced({
  inventoryItem,
  stockMovement,
  occurrences,
}) {
  const byItem = groupBy(stockMovement, ({ itemId }) => itemId);
  assertNone(
    'Stock is negative or differs from its movements',
    inventoryItem.filter(
      ({ id, qty }) => qty < 0 || qty !== sumDeltas(byItem.get(id)),
    ),
  );
  const usesByRef = groupBy(
    stockMovement.filter(({ reason }) => reason !== 'adjustment'),
    ({ refId }) => refId,
  );
  assertNone(
    'An occurrence is not deducted exactly once if done, and otherwise never',
    occurrences.filter(
      ({ id, qty, doneAt }) =>
        sumDeltas(usesByRef.get(id)) !== (doneAt ? -qty : 0),
    ),
  );
}

export function assertNoShiftsOverlap({ shift }) {
  for (const shifts of groupBy(shift, ({ staffId }) => staffId).values()) {
    shifts.sort((first, second) => (first.start < second.start ? -1 : 1));
    assertNone(
      'Shifts overlap',
      shifts.filter(
        ({ start }, index) => index > 0 && start < shifts[index - 1].end,
      ),
    );
  }
}

export function assertNothingIsOrphaned(snapshot, reserve) {
  const { byId, alert, photo, elephant, incident, task, feedingSchedule } =
    snapshot;
  assertNone(
    'A foreign key is broken',
    reserve.selectRows('PRAGMA foreign_key_check'),
  );
  assertNone(
    'An alert has no source record',
    alert.filter(({ refId }) => !byId.has(refId)),
  );
  assertEqual(
    'The stored photos differ from those that records show',
    photo
      .filter(({ draftId }) => !draftId)
      .map(({ id }) => `photo:${id}`)
      .sort(),
    [
      ...elephant.flatMap(({ photoUri }) => photoUri ?? []),
      ...incident.flatMap(({ photoUris }) => photoUris),
    ].sort(),
  );
  assertNone(
    'An open task has an inactive assignee',
    task.filter((row) => isOpenTask(row) && !byId.get(row.assigneeId).active),
  );
  assertNone(
    'An active schedule has a deleted item',
    feedingSchedule.filter(
      ({ active, itemId }) => active && byId.get(itemId).deleted,
    ),
  );
}

export function assertAlertGroupSizes({ alert }) {
  const groups = [...groupBy(alert, ({ groupId }) => groupId).values()];
  assertNone(
    'A group does not carry its size on its first alert alone',
    groups.filter((group) =>
      group.some(
        ({ groupSize }, index) =>
          groupSize !== (index === 0 ? group.length : null),
      ),
    ),
  );
}

async function countListedOccurrences(context, kind) {
  const statuses = [];
  for (const round of await listRounds(
    context,
    kind,
    toLocalDate(context.now),
  )) {
    const { rows } = await listRoundOccurrences(context, ALL_ROWS, kind, round);
    statuses.push(...rows.map((row) => getOccurrenceStatus(row, context.now)));
  }
  return [
    statuses.filter((status) => status !== 'done' && status !== 'skipped')
      .length,
    statuses.filter((status) => status === 'overdue').length,
  ];
}

export async function assertDashboardMatchesLists(context) {
  const countRows = async (query, filter) =>
    (await query(context, ALL_ROWS, filter)).rows.length;
  const counts = {
    herdCount: await countRows(listHerds),
    openIncidentCount: await countRows(listIncidents, { isOpen: true }),
    notOkFenceCount: await countRows(listFences, { isNotOk: true }),
    lowStockCount: await countRows(listItems, { isLow: true }),
    openTaskCount: await countRows(listTasks, {
      isOpen: true,
      assigneeId: context.actor.id,
    }),
  };
  for (const healthStatus of HEALTH_STATUSES) {
    counts[healthStatus] = await countRows(listElephants, {
      lifeStatus: 'active',
      healthStatus,
    });
  }
  [counts.pendingFeedingCount, counts.overdueFeedingCount] =
    await countListedOccurrences(context, 'feeding');
  [counts.pendingDoseCount, counts.overdueDoseCount] =
    await countListedOccurrences(context, 'dose');
  const dashboard = await getDashboard(context);
  for (const [name, count] of Object.entries(counts)) {
    assertEqual(
      `The Dashboard's ${name} differs from its list`,
      dashboard[name],
      count,
    );
  }
}
