import { assertAllowed, isOwnerOrManager } from '../../rules/permissions';
import type { Page, PageRequest } from '../../types/common';
import type { TaskFilter, TaskRow } from '../../types/tasks';
import type { QueryContext } from '../command';

export async function listTasks(
  { repo, actor }: QueryContext,
  request: PageRequest,
  filter: TaskFilter,
): Promise<Page<TaskRow>> {
  assertAllowed(isOwnerOrManager(actor, filter.assigneeId));
  return repo.tasks.listPage(filter, request);
}

/** Open to every role, because each alert opens its source record. */
export function findTask(
  { repo }: QueryContext,
  id: string,
): Promise<TaskRow | null> {
  return repo.tasks.findRow(id);
}
