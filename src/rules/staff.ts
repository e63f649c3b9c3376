import { z } from 'zod';
import { ROLES, type Staff } from '../types/staff';
import { createId } from '../utils/ids';
import { recordId, requiredName, shortText } from './fields';

export const staffSchema = z.object({
  id: recordId,
  name: requiredName,
  role: z.enum(ROLES),
  callSign: shortText,
  active: z.boolean(),
});

type StaffValues = z.input<typeof staffSchema>;

export function toStaffValues(staff: Staff | null): StaffValues {
  return {
    id: staff?.id ?? createId(),
    name: staff?.name ?? '',
    role: staff?.role ?? 'ranger',
    callSign: staff?.callSign ?? '',
    active: staff?.active ?? true,
  };
}

/** A short call sign, or else the first letters of two words of the name. */
export function getInitials({
  name,
  callSign,
}: Pick<Staff, 'name' | 'callSign'>): string {
  if (callSign !== '' && callSign.length <= 3) {
    return callSign.toUpperCase();
  }
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
