import type { Instant } from './common';
import type { HealthStatus } from './elephants';

export interface DashboardCounts extends Record<HealthStatus, number> {
  reserveName: string;
  reserveCreatedAt: Instant;
  hasRecoveryCode: number;
  lastBackupAt: Instant | null;
  changesSinceBackup: number;
  herdCount: number;
  hasSchedules: number;
  pendingFeedingCount: number;
  overdueFeedingCount: number;
  nextFeedingAt: Instant | null;
  pendingDoseCount: number;
  overdueDoseCount: number;
  nextDoseAt: Instant | null;
  openIncidentCount: number;
  severeIncidentCount: number;
  hasFences: number;
  notOkFenceCount: number;
  breachedFenceCount: number;
  hasItems: number;
  lowStockCount: number;
  firstLowStockName: string | null;
  openTaskCount: number;
  nextTaskDueAt: Instant | null;
}
