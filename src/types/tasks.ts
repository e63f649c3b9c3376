import type { Entity, Instant } from './common';

export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
type TaskPriority = (typeof TASK_PRIORITIES)[number];

export const TASK_REPEATS = ['never', 'daily', 'weekly', 'monthly'] as const;
type TaskRepeat = (typeof TASK_REPEATS)[number];

export type TaskStatus = 'open' | 'in_progress' | 'done' | 'cancelled';

export interface Task extends Entity {
  title: string;
  description: string;
  assigneeId: string;
  dueAt: Instant;
  priority: TaskPriority;
  status: TaskStatus;
  elephantId: string | null;
  fenceId: string | null;
  completedAt: Instant | null;
  repeat: TaskRepeat;
  /** Repeats count from here, so a task on the 31st returns to the 31st. */
  repeatFrom: Instant;
}

export interface TaskRow extends Task {
  assigneeName: string;
  elephantName: string | null;
  fenceName: string | null;
}

export interface TaskFilter {
  isOpen: boolean;
  assigneeId?: string;
  dueBefore?: Instant;
}
