import dayjs from 'dayjs';
import { z } from 'zod';
import { t } from '../i18n';
import type { Instant } from '../types/common';
import type { Actor } from '../types/staff';
import {
  type Task,
  TASK_PRIORITIES,
  TASK_REPEATS,
  type TaskStatus,
} from '../types/tasks';
import {
  buildRequiredId,
  instant,
  longText,
  recordId,
  shortText,
} from './fields';
import { isOwnerOrManager } from './permissions';

const NEXT_STATUSES: Partial<Record<TaskStatus, TaskStatus>> = {
  open: 'in_progress',
  in_progress: 'done',
};

const REPEAT_UNITS = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
} as const;

export const taskSchema = z.object({
  id: recordId,
  title: shortText.min(1, t('tasks.titleRequired')),
  description: longText,
  assigneeId: buildRequiredId(t('tasks.assigneeRequired')),
  dueAt: instant,
  priority: z.enum(TASK_PRIORITIES),
  elephantId: recordId.nullable(),
  fenceId: recordId.nullable(),
  repeat: z.enum(TASK_REPEATS),
});

export function buildNewTask(fields: z.output<typeof taskSchema>): Task {
  return {
    ...fields,
    status: 'open',
    completedAt: null,
    repeatFrom: fields.dueAt,
  };
}

/** Null for a done or cancelled task. */
export function getNextTaskStatus({ status }: Task): TaskStatus | null {
  return NEXT_STATUSES[status] ?? null;
}

export function isTaskOpen(task: Task): boolean {
  return getNextTaskStatus(task) !== null;
}

export function canAdvanceTask(actor: Actor, task: Task): boolean {
  return isTaskOpen(task) && isOwnerOrManager(actor, task.assigneeId);
}

export function isTaskOverdue(task: Task, now: Instant): boolean {
  return isTaskOpen(task) && task.dueAt < now;
}

/** The first repeat after both the task's deadline and `now`. */
export function getNextRepeatAt(
  { repeat, repeatFrom, dueAt }: Task,
  now: Instant,
): Instant | null {
  if (repeat === 'never') {
    return null;
  }
  const unit = REPEAT_UNITS[repeat];
  const after = dayjs(dueAt > now ? dueAt : now);
  let repeatCount = after.diff(repeatFrom, unit);
  while (!dayjs(repeatFrom).add(repeatCount, unit).isAfter(after)) {
    repeatCount += 1;
  }
  return dayjs(repeatFrom).add(repeatCount, unit).toISOString();
}
