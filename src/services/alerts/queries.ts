import type { Alert, AlertGroupRow, AlertSummary } from '../../types/alerts';
import type { Page, PageRequest } from '../../types/common';
import type { QueryContext } from '../command';

export function findAlertSummary({
  repo,
}: QueryContext): Promise<AlertSummary | null> {
  return repo.alerts.findSummary();
}

export function listAlertGroups(
  { repo }: QueryContext,
  request: PageRequest,
  isUnreadOnly: boolean,
): Promise<Page<AlertGroupRow>> {
  return repo.alerts.listGroups(isUnreadOnly, request);
}

export function listAlertsInGroup(
  { repo }: QueryContext,
  request: PageRequest,
  groupId: string,
): Promise<Page<Alert>> {
  return repo.alerts.listByGroup(groupId, request);
}
