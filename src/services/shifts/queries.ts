import { assertAllowed, isOwnerOrManager } from '../../rules/permissions';
import type { LocalDate, Page, PageRequest } from '../../types/common';
import type { RosterRow, Shift, ShiftRow } from '../../types/staff';
import { groupBy, listIds } from '../../utils/collections';
import { getWeekPeriod, toInterval } from '../../utils/dates';
import type { QueryContext } from '../command';

/** A manager sees every active member of staff. A ranger sees one row. */
export async function listRoster(
  { repo, actor }: QueryContext,
  request: PageRequest,
  weekStart: LocalDate,
): Promise<Page<RosterRow>> {
  const { rows, nextCursor } =
    actor.role === 'manager'
      ? await repo.staff.listPage({ isActive: true }, request)
      : { rows: await repo.staff.listByIds([actor.id]), nextCursor: null };
  const shifts = await repo.shifts.listOverlapping(
    toInterval(getWeekPeriod(weekStart)),
    listIds(rows),
  );
  const shiftsByStaff = groupBy(shifts, ({ staffId }) => staffId);
  return {
    rows: rows.map((staff) => ({
      ...staff,
      shifts: shiftsByStaff.get(staff.id) ?? [],
    })),
    nextCursor,
  };
}

export async function listUpcomingShifts(
  { repo, actor, now }: QueryContext,
  request: PageRequest,
  staffId: string,
): Promise<Page<ShiftRow>> {
  assertAllowed(isOwnerOrManager(actor, staffId));
  return repo.shifts.listUpcoming(staffId, now, request);
}

export function findShift(
  { repo }: QueryContext,
  id: string,
): Promise<Shift | null> {
  return repo.shifts.find(id);
}
