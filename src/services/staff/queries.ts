import type { Page, PageRequest } from '../../types/common';
import type { Staff, StaffFilter } from '../../types/staff';
import type { QueryContext } from '../command';

export function listStaff(
  { repo }: QueryContext,
  request: PageRequest,
  filter: StaffFilter,
): Promise<Page<Staff>> {
  return repo.staff.listPage(filter, request);
}

export function listStaffByIds(
  { repo }: QueryContext,
  ids: readonly string[],
): Promise<Staff[]> {
  return repo.staff.listByIds(ids);
}

export function findStaff(
  { repo }: QueryContext,
  id: string,
): Promise<Staff | null> {
  return repo.staff.find(id);
}
