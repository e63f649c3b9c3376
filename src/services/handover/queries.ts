import { canSeeAllTasks } from '../../rules/permissions';
import type { FeedingConcern } from '../../types/care';
import type { Instant, Page, PageRequest } from '../../types/common';
import type { ElephantSummary } from '../../types/elephants';
import type { FenceInspectionRow } from '../../types/fences';
import type { IncidentRow } from '../../types/incidents';
import type { MedicalRecordRow } from '../../types/medical';
import type { ShiftRow } from '../../types/staff';
import type { TaskRow } from '../../types/tasks';
import { addMilliseconds, HOUR_MS } from '../../utils/dates';
import type { QueryContext } from '../command';

/** A shift that starts this soon belongs to the handover. */
const INCOMING_SHIFT_MS = 2 * HOUR_MS;

function subtractHours(now: Instant, hourCount: number): Instant {
  return addMilliseconds(now, -hourCount * HOUR_MS);
}

export function listStaffOnDuty(
  { repo, now }: QueryContext,
  request: PageRequest,
): Promise<Page<ShiftRow>> {
  return repo.shifts.listOnDuty(
    { start: now, end: addMilliseconds(now, INCOMING_SHIFT_MS) },
    request,
  );
}

export function listElephantsToWatch(
  { repo }: QueryContext,
  request: PageRequest,
): Promise<Page<ElephantSummary>> {
  return repo.elephants.listUnwell(request);
}

export function listRecentFeedingConcerns(
  { repo, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<FeedingConcern>> {
  return repo.feedingLogs.listConcerns(subtractHours(now, hourCount), request);
}

export function listRecentIncidents(
  { repo, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<IncidentRow>> {
  return repo.incidents.listPage(
    { since: subtractHours(now, hourCount) },
    request,
  );
}

/**
 * Open incidents from before the handover period, so that none is listed twice.
 */
export function listOlderOpenIncidents(
  { repo, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<IncidentRow>> {
  return repo.incidents.listPage(
    { isOpen: true, before: subtractHours(now, hourCount) },
    request,
  );
}

export function listRecentMedicalRecords(
  { repo, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<MedicalRecordRow>> {
  return repo.medicalRecords.listPage(
    { since: subtractHours(now, hourCount) },
    request,
  );
}

export function listRecentFenceFaults(
  { repo, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<FenceInspectionRow>> {
  return repo.fenceInspections.listFaults(
    subtractHours(now, hourCount),
    request,
  );
}

/** Open tasks that are overdue or fall due within `hourCount` hours. */
export function listPressingTasks(
  { repo, actor, now }: QueryContext,
  request: PageRequest,
  hourCount: number,
): Promise<Page<TaskRow>> {
  return repo.tasks.listPage(
    {
      isOpen: true,
      assigneeId: canSeeAllTasks(actor) ? undefined : actor.id,
      dueBefore: addMilliseconds(now, hourCount * HOUR_MS),
    },
    request,
  );
}
