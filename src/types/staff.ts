import type { Entity, Interval, NamedRecord } from './common';

export const ROLES = ['ranger', 'manager'] as const;
export type Role = (typeof ROLES)[number];

/** The manager that exists from first run, outside the staff list. */
export const BUILT_IN_MANAGER_ID = 'manager';

export interface Staff extends NamedRecord {
  role: Role;
  callSign: string;
  active: boolean;
  deleted: boolean;
}

export interface StaffFilter {
  search?: string;
  isActive?: boolean;
}

/** The user on whose behalf a command or query runs. */
export interface Actor extends Entity {
  role: Role;
  /** `verified` means that the PIN was entered for this one action. */
  pinState: 'locked' | 'unlocked' | 'verified';
}

export const VERIFIED_MANAGER: Actor = {
  id: BUILT_IN_MANAGER_ID,
  role: 'manager',
  pinState: 'verified',
};

export interface Shift extends Entity, Interval {
  staffId: string;
  area: string;
}

export interface ShiftRow extends Shift {
  staffName: string;
}

export interface RosterRow extends Staff {
  shifts: Shift[];
}
