import type { Entity, Instant, NamedRecord } from './common';

export const FENCE_STATUSES = [
  'ok',
  'damaged',
  'breached',
  'electrified_off',
] as const;
export type FenceStatus = (typeof FENCE_STATUSES)[number];

export interface FenceSection extends NamedRecord {
  lengthKm: number;
  notes: string;
  currentStatus: FenceStatus;
  lastInspectedAt: Instant | null;
  lastVoltageKv: number | null;
  minVoltageKv: number;
  inspectionIntervalDays: number | null;
  /** The interval after the last inspection, or after `createdAt`. */
  inspectionDueAt: Instant | null;
  createdAt: Instant;
  deleted: boolean;
}

export type FenceSegment = Pick<
  FenceSection,
  'id' | 'name' | 'lengthKm' | 'currentStatus' | 'minVoltageKv'
>;

export interface FenceFilter {
  search?: string;
  isNotOk?: boolean;
}

export interface FenceInspection extends Entity {
  fenceId: string;
  status: FenceStatus;
  voltageKv: number | null;
  note: string;
  at: Instant;
  byId: string;
}

export interface FenceInspectionRow extends FenceInspection {
  byName: string;
  fenceName: string;
}
