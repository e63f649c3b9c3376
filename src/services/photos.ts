import type { PhotoOwner } from '../types/elephants';
import type { CommandContext, QueryContext } from './command';

const PHOTO_URI_PREFIX = 'photo:';

export function toPhotoUri(photoId: string): string {
  return PHOTO_URI_PREFIX + photoId;
}

function toPhotoId(photoUri: string): string {
  return photoUri.slice(PHOTO_URI_PREFIX.length);
}

export async function findPhotoData(
  { repo }: QueryContext,
  photoUri: string,
): Promise<string | null> {
  const photo = await repo.photos.find(toPhotoId(photoUri));
  return photo?.dataUri ?? null;
}

export function replacePhotos(
  { repo }: CommandContext,
  owner: PhotoOwner,
  ownerId: string,
  photoUris: readonly string[],
): Promise<void> {
  return repo.photos.replaceForOwner(owner, ownerId, photoUris.map(toPhotoId));
}
