import type { Alert, AlertGroupRow, AlertSummary } from '../../types/alerts';
import type { TreatmentCourse } from '../../types/care';
import type { Page, PageRequest, Period } from '../../types/common';
import { AlertGenerator } from './AlertGenerator';
import { matchDueIn } from './OccurrenceGenerator';
import { joinConditions, type Sql, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Alert> = {
  name: 'alert',
  columns: {
    id: 'text',
    kind: 'text',
    refId: 'text',
    message: 'text',
    subject: 'text',
    createdAt: 'instant',
    read: 'boolean',
    dedupeKey: 'text',
    priority: 'internal',
    groupId: 'internal',
    groupSize: 'internal',
  },
  csv: { fileName: 'alerts', periodInstant: 'createdAt' },
};

/** Each field narrows the selection, so an empty object selects every alert. */
interface AlertSelection {
  id?: string;
  groupId?: string;
  refIds?: readonly string[];
}

export class AlertRepo extends Table<Alert> {
  readonly generator: AlertGenerator;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
    this.generator = new AlertGenerator(db);
  }

  /** The gravest unread alert, with the unread count. */
  findSummary(): Promise<AlertSummary | null> {
    return this.selectFirst(sql`
      SELECT ${this.columns},
        (SELECT count(*) FROM (SELECT 1 FROM alert WHERE read = 0 LIMIT 100)) AS unreadCount
      FROM alert WHERE read = 0 ORDER BY priority DESC, createdAt DESC LIMIT 1`);
  }

  /** Newest first, and gravest first within one pass. */
  listGroups(
    isUnreadOnly: boolean,
    request: PageRequest,
  ): Promise<Page<AlertGroupRow>> {
    return this.selectPage(
      {
        select: sql`
          SELECT ${this.columns}, EXISTS (
            SELECT 1 FROM alert AS member INDEXED BY alert_unread_by_group
            WHERE member.groupId = alert.groupId AND member.read = 0) AS hasUnread
          FROM alert`,
        where: [
          sql`groupSize IS NOT NULL`,
          isUnreadOnly &&
            sql`id IN (
              SELECT (SELECT min(id) FROM alert WHERE groupId = unread.groupId)
              FROM (SELECT DISTINCT groupId FROM alert WHERE read = 0) AS unread)`,
        ],
        orderBy: ['createdAt', 'priority', 'id'],
        descending: true,
      },
      request,
    );
  }

  listByGroup(groupId: string, request: PageRequest): Promise<Page<Alert>> {
    return this.selectPage(
      {
        select: sql`SELECT ${this.columns} FROM alert`,
        where: [sql`groupId = ${groupId}`],
        orderBy: ['id'],
        descending: true,
      },
      request,
    );
  }

  markRead({ id, groupId, refIds }: AlertSelection): Promise<void> {
    const condition = joinConditions([
      sql`read = 0`,
      id && sql`id = ${id}`,
      groupId && sql`groupId = ${groupId}`,
      refIds && sql`refId IN ${refIds}`,
    ]);
    return this.db.execute(sql`UPDATE alert SET read = 1 WHERE ${condition}`);
  }

  removeByRef(refId: string): Promise<void> {
    return this.removeWhere(sql`refId = ${refId}`);
  }

  removeByDedupeKeys(keys: readonly string[]): Promise<void> {
    return this.removeWhere(sql`dedupeKey IN ${keys}`);
  }

  /** Removes the alerts of an elephant and of its feedings and doses. */
  removeByElephant(elephantId: string): Promise<void> {
    return this.removeWhere(sql`refId IN (
      SELECT ${elephantId}
      UNION ALL SELECT id FROM feedingLog WHERE elephantId = ${elephantId}
      UNION ALL SELECT id FROM dose WHERE elephantId = ${elephantId})`);
  }

  removeByCourse({ id, elephantId }: TreatmentCourse): Promise<void> {
    return this.removeWhere(sql`refId IN (
      SELECT id FROM dose WHERE elephantId = ${elephantId} AND scheduleId = ${id})`);
  }

  /** Removes the alerts of the pending feedings and doses in `period`. */
  removeByPendingOccurrences(period: Period): Promise<void> {
    const isPending = sql`loggedAt IS NULL AND ${matchDueIn(period)}`;
    return this.removeWhere(sql`refId IN (
      SELECT id FROM feedingLog WHERE ${isPending}
      UNION ALL SELECT id FROM dose WHERE ${isPending})`);
  }

  /** Also recounts each affected group on its first remaining alert. */
  private async removeWhere(condition: Sql): Promise<void> {
    const groupIds = await this.db.selectValues(
      sql`SELECT DISTINCT +groupId AS value FROM alert WHERE ${condition}`,
    );
    if (groupIds.length === 0) {
      return;
    }
    await this.db.execute(sql`DELETE FROM alert WHERE ${condition}`);
    await this.db.execute(sql`
      UPDATE alert SET groupSize = remaining.size
      FROM (SELECT min(id) AS firstId, count(*) AS size FROM alert
        WHERE groupId IN ${groupIds} GROUP BY groupId) AS remaining
      WHERE id = remaining.firstId`);
  }
}
