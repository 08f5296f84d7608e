import { deletePhotoFiles } from './files.js';
import { deletePhotoRow, discardExpiredPhotos } from './queries.js';

const UNATTACHED_RETENTION_DAYS = 7;

/** The row is deleted last, so deleteUnattachedPhotos completes an interrupted deletion. */
export async function deleteDiscardedPhoto({ pool, photoDirectory }, storageKey) {
  await deletePhotoFiles(photoDirectory, storageKey);
  await deletePhotoRow(pool, storageKey);
}

export async function deleteUnattachedPhotos({ pool, photoDirectory }) {
  for (const storageKey of await discardExpiredPhotos(pool, UNATTACHED_RETENTION_DAYS)) {
    await deleteDiscardedPhoto({ pool, photoDirectory }, storageKey);
  }
}
