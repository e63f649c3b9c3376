import type { Page, PageRequest } from '../../types/common';
import type { Sighting, SightingRow } from '../../types/elephants';
import type { QueryContext } from '../command';

export function listSightings(
  { repo }: QueryContext,
  request: PageRequest,
  elephantId: string,
): Promise<Page<SightingRow>> {
  return repo.sightings.listByElephant(elephantId, request);
}

export function findSighting(
  { repo }: QueryContext,
  id: string,
): Promise<Sighting | null> {
  return repo.sightings.find(id);
}
