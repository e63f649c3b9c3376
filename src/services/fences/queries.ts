import type { Page, PageRequest, TimeSeriesPoint } from '../../types/common';
import type {
  FenceFilter,
  FenceInspection,
  FenceInspectionRow,
  FenceSection,
  FenceSegment,
} from '../../types/fences';
import type { QueryContext } from '../command';

const VOLTAGE_CHART_POINTS = 30;

export function listFences(
  { repo }: QueryContext,
  request: PageRequest,
  filter: FenceFilter,
): Promise<Page<FenceSection>> {
  return repo.fences.listPage(filter, request);
}

export function listFenceSegments({
  repo,
}: QueryContext): Promise<FenceSegment[]> {
  return repo.fences.listSegments();
}

export function findFence(
  { repo }: QueryContext,
  id: string,
): Promise<FenceSection | null> {
  return repo.fences.find(id);
}

export function listInspections(
  { repo }: QueryContext,
  request: PageRequest,
  fenceId: string,
): Promise<Page<FenceInspectionRow>> {
  return repo.fenceInspections.listByFence(fenceId, request);
}

export function findInspection(
  { repo }: QueryContext,
  id: string,
): Promise<FenceInspection | null> {
  return repo.fenceInspections.find(id);
}

export function listVoltages(
  { repo }: QueryContext,
  fenceId: string,
): Promise<TimeSeriesPoint[]> {
  return repo.fenceInspections.listVoltages(fenceId, VOLTAGE_CHART_POINTS);
}
