import { z } from 'zod';
import { recordId, recordIdSchema } from '../../rules/fields';
import { createId } from '../../utils/ids';
import { defineCommand } from '../command';
import { toPhotoUri } from '../photos';

export const saveDraft = defineCommand({
  access: 'anyone',
  isBookkeeping: true,
  schema: z.object({
    id: recordId,
    title: z.string(),
    routeName: z.string(),
    routeParams: z.custom<object>(),
    formValues: z.custom<object>(),
  }),
  async execute({ repo, actor }, draft) {
    if (await repo.drafts.find(draft.id)) {
      await repo.drafts.update(draft.id, draft);
    } else {
      await repo.drafts.insert({ ...draft, authorId: actor.id });
    }
  },
});

/** Also removes the draft's photos that no record has taken. */
export const discardDraft = defineCommand({
  access: 'anyone',
  isBookkeeping: true,
  schema: recordIdSchema,
  execute: ({ repo }, { id }) => repo.drafts.remove(id),
});

/** Returns the photo's URI, for the form to hold until it saves. */
export const addDraftPhoto = defineCommand({
  access: 'anyone',
  isBookkeeping: true,
  schema: z.object({
    draftId: recordId,
    dataUri: z.string().startsWith('data:image/'),
  }),
  async execute({ repo }, { draftId, dataUri }) {
    const id = createId();
    await repo.photos.insert({
      id,
      draftId,
      dataUri,
      elephantId: null,
      incidentId: null,
    });
    return toPhotoUri(id);
  },
});
