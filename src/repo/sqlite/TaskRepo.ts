import type { Page, PageRequest } from '../../types/common';
import type { Task, TaskFilter, TaskRow } from '../../types/tasks';
import { selectName, sql } from './sql';
import type { SqlExecutor } from './SqlExecutor';
import { Table } from './Table';
import type { TableDefinition } from './TableDefinition';

const DEFINITION: TableDefinition<Task> = {
  name: 'task',
  columns: {
    id: 'text',
    title: 'text',
    description: 'text',
    assigneeId: { references: 'staff' },
    dueAt: 'instant',
    priority: 'text',
    status: 'text',
    elephantId: { references: 'elephant' },
    fenceId: { references: 'fenceSection' },
    completedAt: 'instant',
    repeat: 'text',
    repeatFrom: 'internal',
  },
  derivedColumns: {
    isOpen: {
      source: 'status',
      compute: (status) => Number(['open', 'in_progress'].includes(status)),
    },
    priorityRank: {
      source: 'priority',
      compute: (priority) => ['high', 'normal', 'low'].indexOf(priority),
    },
  },
  csv: { fileName: 'tasks', periodInstant: 'dueAt' },
};

export class TaskRepo extends Table<Task> {
  private readonly selectRows = sql`
    SELECT ${this.columns}, priorityRank,
      ${selectName('staff', 'assigneeId')} AS assigneeName,
      ${selectName('elephant', 'elephantId')} AS elephantName,
      ${selectName('fenceSection', 'fenceId')} AS fenceName
    FROM task`;

  constructor(db: SqlExecutor) {
    super(db, DEFINITION);
  }

  findRow(id: string): Promise<TaskRow | null> {
    return this.selectFirst(sql`${this.selectRows} WHERE id = ${id}`);
  }

  /** Open tasks come most urgent first, closed ones newest first. */
  listPage(
    { isOpen, assigneeId, dueBefore }: TaskFilter,
    request: PageRequest,
  ): Promise<Page<TaskRow>> {
    return this.selectPage(
      {
        select: this.selectRows,
        where: [
          sql`isOpen = ${isOpen}`,
          assigneeId && sql`assigneeId = ${assigneeId}`,
          dueBefore && sql`dueAt < ${dueBefore}`,
        ],
        orderBy: ['dueAt', 'priorityRank', 'id'],
        descending: !isOpen,
      },
      request,
    );
  }

  async countOpen(assigneeId: string): Promise<number> {
    const { count } = await this.db.selectOne<{ count: number }>(sql`
      SELECT count(*) AS count FROM task
      WHERE assigneeId = ${assigneeId} AND isOpen = 1`);
    return count;
  }

  listOpenAssigneeIds(): Promise<string[]> {
    // The plus keeps the planner on the index of open tasks.
    return this.db.selectValues(
      sql`SELECT DISTINCT +assigneeId AS value FROM task WHERE isOpen = 1`,
    );
  }

  reassignOpen(fromStaffId: string, toStaffId: string): Promise<void> {
    return this.db.execute(sql`
      UPDATE task SET assigneeId = ${toStaffId}
      WHERE assigneeId = ${fromStaffId} AND isOpen = 1`);
  }
}
