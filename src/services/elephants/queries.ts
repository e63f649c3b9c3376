import { type Candidate, toCandidate } from '../../rules/identification';
import type { Page, PageRequest } from '../../types/common';
import type {
  Elephant,
  ElephantFilter,
  ElephantSummary,
  Family,
  Herd,
} from '../../types/elephants';
import type { QueryContext } from '../command';

export function listElephants(
  { repo }: QueryContext,
  request: PageRequest,
  filter: ElephantFilter,
): Promise<Page<ElephantSummary>> {
  return repo.elephants.listPage(filter, request);
}

export function listElephantsByIds(
  { repo }: QueryContext,
  ids: readonly string[],
): Promise<Elephant[]> {
  return repo.elephants.listByIds(ids);
}

export function listElephantsByLastContact(
  { repo }: QueryContext,
  request: PageRequest,
): Promise<Page<ElephantSummary>> {
  return repo.elephants.listByLastContact(request);
}

export function findElephant(
  { repo }: QueryContext,
  id: string,
): Promise<Elephant | null> {
  return repo.elephants.find(id);
}

export function countActiveElephants({ repo }: QueryContext): Promise<number> {
  return repo.elephants.countActive();
}

export function listHerdNames({ repo }: QueryContext): Promise<string[]> {
  return repo.elephants.listHerdNames();
}

export function listHerds(
  { repo }: QueryContext,
  request: PageRequest,
): Promise<Page<Herd>> {
  return repo.elephants.listHerds(request);
}

export function listHerdMemberIds(
  { repo }: QueryContext,
  herd: string,
): Promise<string[]> {
  return repo.elephants.listHerdMemberIds(herd);
}

export async function getFamily(
  { repo }: QueryContext,
  id: string,
  motherId: string | null,
): Promise<Family> {
  const { elephants } = repo;
  const mother = motherId ? await elephants.find(motherId) : null;
  const mothersCalves = mother ? await elephants.listCalves(mother.id) : [];
  return {
    grandmother: mother?.motherId
      ? await elephants.find(mother.motherId)
      : null,
    mother,
    siblings: mothersCalves.filter((sibling) => sibling.id !== id),
    calves: await elephants.listCalves(id),
  };
}

export async function listIdentityCandidates({
  repo,
}: QueryContext): Promise<Candidate[]> {
  const records = await repo.elephants.listIdentityRecords();
  return records.map(toCandidate);
}
