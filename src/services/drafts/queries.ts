import type { Draft } from '../../types/reserve';
import type { QueryContext } from '../command';

export function listMyDrafts({ repo, actor }: QueryContext): Promise<Draft[]> {
  return repo.drafts.listByAuthor(actor.id);
}

export function findDraft(
  { repo }: QueryContext,
  id: string,
): Promise<Draft | null> {
  return repo.drafts.find(id);
}
