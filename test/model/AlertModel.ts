import { SEVERITIES } from '../../src/types/incidents';
import { addDays, addMilliseconds, HOUR_MS } from '../../src/utils/dates';
import { assertNone, isOpenTask } from './snapshot';

const MIN_VOLTAGE_KV = 5;

const isLow = ({ qty, reorderLevel }) => qty <= reorderLevel;
const isCritical = ({ healthStatus }) => healthStatus === 'critical';
const isPoorFeed = ({ doneAt, eatenPercent }) => doneAt && eatenPercent < 50;
const getRank = ({ severity }) => SEVERITIES.indexOf(severity);

/** For each table, whether a change to a row starts a new episode. */
const EPISODE_STARTS = {
  incident: (before, after) => getRank(after) > getRank(before),
  elephant: (before, after) => !isCritical(before) && isCritical(after),
  inventoryItem: (before, after) => !isLow(before) && isLow(after),
};

/** For each timed kind, the latest deadline that has been missed. */
function getCutoffs({ now, today }) {
  const hourAgo = addMilliseconds(now, -HOUR_MS);
  return {
    overdue_feeding: hourAgo,
    overdue_dose: hourAgo,
    overdue_task: addMilliseconds(now, -1),
    overdue_inspection: now,
    expiry: addDays(today, 30),
  };
}

function isWeightLoss(record, { medicalRecord }) {
  const getOrder = ({ date, id }) => date + id;
  const [previous] = medicalRecord
    .filter(
      (other) =>
        other.elephantId === record.elephantId &&
        other.weightKg &&
        getOrder(other) < getOrder(record),
    )
    .sort((first, second) => (getOrder(first) < getOrder(second) ? 1 : -1));
  return record.weightKg * 100 <= previous?.weightKg * 95;
}

/**
 * A run of poor feeds is named by the good feed before it. Null for a poor feed
 * on its own.
 */
function findPoorRun({ elephantId, dueAt }, { feedingLog }) {
  const feeds = feedingLog.filter(
    (feed) => feed.elephantId === elephantId && feed.doneAt,
  );
  const listInstants = (rows) => rows.map((feed) => feed.dueAt).sort();
  const earlier = feeds.filter((feed) => feed.dueAt < dueAt);
  const neighbours = [
    listInstants(earlier).at(-1),
    listInstants(feeds).find((other) => other > dueAt),
  ];
  return feeds.some(
    (feed) => isPoorFeed(feed) && neighbours.includes(feed.dueAt),
  )
    ? (listInstants(earlier.filter((feed) => !isPoorFeed(feed))).at(-1) ??
        'first')
    : null;
}

/**
 * Every condition that holds, or will at its `deadline`. A condition is judged
 * once, by the first pass that meets it, and a silent one raises no alert.
 */
function listConditions(snapshot, episodeCounts) {
  const { byId, fenceInspection, feedingLog } = snapshot;
  const items = snapshot.inventoryItem.filter(({ deleted }) => !deleted);
  const inspections = fenceInspection.filter(
    ({ fenceId }) => !byId.get(fenceId).deleted,
  );
  const toCounted = ({ id }) => ({
    refId: id,
    episode: episodeCounts.get(id) ?? 0,
  });
  const listTimed = (rows, column) =>
    rows
      .filter((row) => row[column])
      .map((row) => ({
        refId: row.id,
        episode: row[column],
        deadline: row[column],
      }));
  const listPending = (rows, isStopped) =>
    rows
      .filter(({ loggedAt }) => !loggedAt)
      .map(({ id, dueAt, scheduleId, itemId, elephantId }) => ({
        refId: id,
        deadline: dueAt,
        isSilent:
          isStopped(byId.get(scheduleId)) ||
          byId.get(itemId).deleted ||
          byId.get(elephantId).lifeStatus !== 'active',
      }));
  return {
    incident: snapshot.incident
      .filter((row) => getRank(row) >= 2)
      .map(toCounted),
    critical_health: snapshot.elephant
      .filter((row) => isCritical(row) && row.lifeStatus === 'active')
      .map(toCounted),
    low_stock: items.filter(isLow).map(toCounted),
    expiry: listTimed(items, 'expiry'),
    overdue_task: listTimed(snapshot.task.filter(isOpenTask), 'dueAt'),
    overdue_inspection: listTimed(
      snapshot.fenceSection.filter(({ deleted }) => !deleted),
      'inspectionDueAt',
    ),
    overdue_feeding: listPending(feedingLog, ({ deleted }) => deleted),
    overdue_dose: listPending(snapshot.dose, ({ active }) => !active),
    fence: inspections
      .filter(({ status }) => status !== 'ok')
      .map(({ id, fenceId, status }) => ({
        refId: fenceId,
        episode: id + status,
      })),
    low_voltage: inspections
      .filter(
        ({ voltageKv }) => voltageKv !== null && voltageKv < MIN_VOLTAGE_KV,
      )
      .map(({ id, fenceId, status }) => ({
        refId: fenceId,
        episode: id,
        isSilent: status !== 'ok',
      })),
    weight_loss: snapshot.medicalRecord
      .filter(({ weightKg }) => weightKg)
      .map((row) => ({
        refId: row.elephantId,
        episode: row.id,
        isSilent: !isWeightLoss(row, snapshot),
      })),
    low_intake: feedingLog.filter(isPoorFeed).map((row) => {
      const episode = findPoorRun(row, snapshot);
      return {
        refId: row.elephantId,
        entry: row.id + row.loggedAt,
        episode,
        isSilent: !episode,
      };
    }),
  };
}

/**
 * Predicts the alerts from the records alone, and checks that each episode has
 * exactly one.
 */
export class AlertModel {
  constructor(original) {
    this.episodeCounts = new Map(original?.episodeCounts);
    /** By condition: its kind, its deadline and the id of its alert. */
    this.judgements = new Map(original?.judgements);
  }

  assertTransition(transition) {
    this.countEpisodes(transition);
    this.assertRemovals(transition);
    const { before, after, isPassFinished } = transition;
    const newAlerts = after.alert.filter(({ id }) => !before.byId.has(id));
    if (isPassFinished) {
      this.claimExpectedAlerts(after, newAlerts);
    }
    assertNone('An alert has no new episode', newAlerts);
  }

  countEpisodes({ before, after }) {
    for (const [table, isStart] of Object.entries(EPISODE_STARTS)) {
      for (const row of after[table]) {
        if (before.byId.has(row.id) && isStart(before.byId.get(row.id), row)) {
          this.episodeCounts.set(
            row.id,
            (this.episodeCounts.get(row.id) ?? 0) + 1,
          );
        }
      }
    }
  }

  /**
   * An alert goes only with its record, or because a fast clock raised it
   * early.
   */
  assertRemovals({ before, after, isClockConfirmed }) {
    const cutoffs = getCutoffs(after);
    for (const [key, { kind, refId, deadline, alertId }] of this.judgements) {
      const isPremature = isClockConfirmed && deadline > cutoffs[kind];
      const isVoid = isPremature || !after.byId.has(refId);
      const dueDate = before.byId.get(refId)?.dueDate;
      const isReplanned =
        dueDate > after.today || dueDate > before.generatedThrough;
      const isRemoved = alertId && !after.byId.has(alertId);
      if (
        isRemoved ? !isVoid && !isReplanned : alertId && isPremature && dueDate
      ) {
        throw new Error(`The alert of ${key} has isRemoved=${isRemoved}`);
      }
      if (alertId ? isRemoved : isVoid) {
        this.judgements.delete(key);
      }
    }
  }

  /** Takes the alert of each new episode out of `newAlerts`. */
  claimExpectedAlerts(snapshot, newAlerts) {
    const cutoffs = getCutoffs(snapshot);
    for (const [kind, conditions] of Object.entries(
      listConditions(snapshot, this.episodeCounts),
    )) {
      for (const { refId, episode, deadline, isSilent, entry } of conditions) {
        const key = `${kind} ${refId} ${episode}`;
        if (deadline > cutoffs[kind] || this.judgements.has(entry ?? key)) {
          continue;
        }
        const isExpected = !isSilent && !this.judgements.has(key);
        this.judgements.set(entry ?? key, { kind, refId, deadline });
        if (isExpected) {
          const index = newAlerts.findIndex(
            (alert) => alert.kind === kind && alert.refId === refId,
          );
          assertNone('An episode has no alert', index < 0 ? [key] : []);
          const [{ id: alertId }] = newAlerts.splice(index, 1);
          this.judgements.set(key, { kind, refId, deadline, alertId });
        }
      }
    }
  }
}
