import { z } from 'zod';
import { t } from '../../i18n';
import { recordId, recordIdSchema } from '../../rules/fields';
import { assertAllowed, isOwnerOrManager } from '../../rules/permissions';
import {
  buildNewTask,
  getNextRepeatAt,
  getNextTaskStatus,
  isTaskOpen,
  taskSchema,
} from '../../rules/tasks';
import type { Task } from '../../types/tasks';
import { createId } from '../../utils/ids';
import {
  type CommandContext,
  defineCommand,
  rejectField,
  requireDeleteConfirmation,
} from '../command';
import { assertValidLinks, requireActiveStaff } from '../records';

export const saveTask = defineCommand({
  access: 'manager',
  schema: taskSchema,
  async execute(context, fields) {
    const { repo } = context;
    const existing = await repo.tasks.find(fields.id);
    if (existing?.assigneeId !== fields.assigneeId) {
      await requireActiveStaff(context, 'assigneeId', fields.assigneeId);
    }
    await assertValidLinks(context, fields, existing);
    if (existing) {
      const isRescheduled =
        existing.dueAt !== fields.dueAt || existing.repeat !== fields.repeat;
      await repo.tasks.update(fields.id, {
        ...fields,
        repeatFrom: isRescheduled ? fields.dueAt : existing.repeatFrom,
      });
    } else {
      await repo.tasks.insert(buildNewTask(fields));
    }
  },
});

/**
 * The repeat passes to the next task, so finishing this one twice adds only
 * one.
 */
async function finishTask(
  { repo, now }: CommandContext,
  task: Task,
): Promise<void> {
  const nextDueAt = getNextRepeatAt(task, now);
  if (nextDueAt) {
    await repo.tasks.insert({
      ...task,
      id: createId(),
      status: 'open',
      dueAt: nextDueAt,
    });
  }
  await repo.alerts.markRead({ refIds: [task.id] });
  await repo.tasks.update(task.id, {
    status: 'done',
    completedAt: now,
    repeat: 'never',
  });
}

/**
 * `fromStatus` is the status on screen, so a repeated tap advances only once.
 */
export const advanceTask = defineCommand({
  access: 'staff',
  schema: z.object({ id: recordId, fromStatus: z.string() }),
  async execute(context, { id, fromStatus }) {
    const task = await context.repo.tasks.get(id);
    assertAllowed(isOwnerOrManager(context.actor, task.assigneeId));
    const status = task.status === fromStatus ? getNextTaskStatus(task) : null;
    if (status === 'done') {
      await finishTask(context, task);
    } else if (status) {
      await context.repo.tasks.update(id, { status });
    }
  },
});

export const cancelTask = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute({ repo }, { id }) {
    if (isTaskOpen(await repo.tasks.get(id))) {
      await repo.tasks.update(id, { status: 'cancelled' });
    }
  },
});

export const reopenTask = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute({ repo }, { id }) {
    const task = await repo.tasks.get(id);
    if (isTaskOpen(task)) {
      return;
    }
    const { name, active } = await repo.staff.get(task.assigneeId);
    if (!active) {
      rejectField('root', t('tasks.assigneeGone', { name }));
    }
    await repo.tasks.update(id, { status: 'open', completedAt: null });
  },
});

export const deleteTask = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    await context.repo.tasks.get(id);
    requireDeleteConfirmation(context, {
      title: t('tasks.deleteTitle'),
      message: t('common.irreversible'),
    });
    await context.repo.alerts.removeByRef(id);
    await context.repo.tasks.remove(id);
  },
});
