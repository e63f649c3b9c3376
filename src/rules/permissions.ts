import type { Actor } from '../types/staff';

/**
 * - `anyone`: no check, for actions that change no record.
 * - `staff`: a ranger, or an unlocked manager.
 * - `manager`: an unlocked manager.
 * - `pin`: a manager who has just entered the PIN for this action.
 */
export type Access = 'anyone' | 'staff' | 'manager' | 'pin';

export type DenialReason = 'role' | 'pinRequired';

export class ForbiddenError extends Error {
  constructor(readonly reason: DenialReason) {
    super(`Access denied: reason=${reason}`);
  }
}

/** Whether the role qualifies. Buttons are hidden by this test. */
export function isRoleAllowed({ role }: Actor, access: Access): boolean {
  return role === 'manager' || access === 'anyone' || access === 'staff';
}

export function isPinRequired(
  { role, pinState }: Actor,
  access: Access,
): boolean {
  if (role === 'ranger' || access === 'anyone') {
    return false;
  }
  return access === 'pin' ? pinState !== 'verified' : pinState === 'locked';
}

/** For permissions that depend on the record, such as whose task it is. */
export function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) {
    throw new ForbiddenError('role');
  }
}

export function assertAccess(actor: Actor, access: Access): void {
  assertAllowed(isRoleAllowed(actor, access));
  if (isPinRequired(actor, access)) {
    throw new ForbiddenError('pinRequired');
  }
}

/** Tasks and shifts are visible to their owner and to managers. */
export function isOwnerOrManager(
  actor: Actor,
  ownerId: string | null | undefined,
): boolean {
  return actor.role === 'manager' || actor.id === ownerId;
}

export function canSeeAllTasks({ role, pinState }: Actor): boolean {
  return role === 'manager' && pinState !== 'locked';
}
