import { randomBytes } from 'node:crypto';
import {
  addDraftPhoto,
  saveDraft,
} from '../../../src/services/drafts/commands';

/** Adds a photo of random bytes to a draft, and resolves to its URI. */
export async function addPhoto(reserve) {
  const draftId = 'elephant-form';
  await reserve.saveCommand(saveDraft, {
    id: draftId,
    title: 'Unsaved elephant',
    routeName: 'ElephantForm',
    routeParams: {},
    formValues: {},
  });
  return reserve.saveCommand(addDraftPhoto, {
    draftId,
    dataUri: `data:image/jpeg;base64,${randomBytes(20_000).toString('base64')}`,
  });
}
