import type { Entity, Instant, LocalDate } from './common';

export type AlertKind =
  | 'incident'
  | 'fence'
  | 'low_stock'
  | 'expiry'
  | 'overdue_feeding'
  | 'overdue_task'
  | 'critical_health'
  | 'overdue_dose'
  | 'low_intake'
  | 'weight_loss'
  | 'low_voltage'
  | 'overdue_inspection';

export interface Alert extends Entity {
  kind: AlertKind;
  refId: string;
  /** What happened, such as "Fence breached". */
  message: string;
  /** What it happened to, such as the fence section's name. */
  subject: string;
  createdAt: Instant;
  read: boolean;
  dedupeKey: string;
  /** 1 (routine) to 4 (emergency). */
  priority: number;
  groupId: string;
  /** Set on the first alert of a group, which stands for it in the list. */
  groupSize: number | null;
}

export interface AlertGroupRow extends Alert {
  groupSize: number;
  /** 1 if any alert of the group is unread. */
  hasUnread: number;
}

export interface AlertSummary extends Alert {
  /** Counting stops at 100. */
  unreadCount: number;
}

/** The time limits that one alert pass compares records with. */
export interface AlertCutoffs {
  now: Instant;
  today: LocalDate;
  overdueAt: Instant;
  expiryDate: LocalDate;
}
