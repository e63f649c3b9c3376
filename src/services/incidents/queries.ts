import type { Page, PageRequest } from '../../types/common';
import type { Elephant } from '../../types/elephants';
import type {
  Carcass,
  IncidentFilter,
  IncidentRow,
} from '../../types/incidents';
import type { QueryContext } from '../command';

const RECENT_LOCATION_COUNT = 6;

export interface IncidentDetail extends IncidentRow {
  /** Both are loaded for a death only. */
  carcass: Carcass | null;
  elephant: Elephant | null;
}

export function listIncidents(
  { repo }: QueryContext,
  request: PageRequest,
  filter: IncidentFilter,
): Promise<Page<IncidentRow>> {
  return repo.incidents.listPage(filter, request);
}

export async function findIncident(
  { repo }: QueryContext,
  id: string,
): Promise<IncidentDetail | null> {
  const incident = await repo.incidents.findRow(id);
  if (incident?.type !== 'death') {
    return incident && { ...incident, carcass: null, elephant: null };
  }
  return {
    ...incident,
    carcass: await repo.carcasses.findByIncident(id),
    elephant: incident.elephantId
      ? await repo.elephants.find(incident.elephantId)
      : null,
  };
}

export function listRecentLocations({ repo }: QueryContext): Promise<string[]> {
  return repo.incidents.listRecentLocations(RECENT_LOCATION_COUNT);
}
