import { canViewDefect } from '@dutytap/domain/defects';
import { HttpError } from '../http/http-error.js';
import { runIdempotentWrite } from '../http/idempotency.js';
import { deleteDiscardedPhoto } from './cleanup.js';
import { encodePhoto } from './encoding.js';
import { writePhotoFiles } from './files.js';
import { findPhoto, insertPhoto, updatePhotoState } from './queries.js';

/** Stores `imageBuffer` and returns the write's outcome, which commits only after the files are on disk. */
export async function storePhoto({ pool, photoDirectory }, { actor, imageBuffer, idempotencyKey }) {
  const buffersBySize = await encodePhoto(imageBuffer);
  const storageKey = await insertPhoto(pool, actor);
  try {
    await writePhotoFiles(photoDirectory, storageKey, buffersBySize);
    return await runIdempotentWrite(pool, idempotencyKey, async (client) => {
      await updatePhotoState(client, storageKey, { fromState: 'uploading', toState: 'uploaded' });
      return { status: 201, body: { storageKey } };
    });
  } finally {
    // After a failed COMMIT only the row shows whether the write took effect.
    const wasRolledBack = await updatePhotoState(pool, storageKey, {
      fromState: 'uploading',
      toState: 'discarded',
    });
    if (wasRolledBack) {
      await deleteDiscardedPhoto({ pool, photoDirectory }, storageKey);
    }
  }
}

/** Marks an upload of `actor` as attached. A photo can be attached once, to one defect or comment. */
export async function markPhotoAttached(client, actor, storageKey) {
  const photo = await findPhoto(client, actor.companyId, storageKey);
  const isAttached =
    photo?.uploaderId === actor.userId &&
    (await updatePhotoState(client, storageKey, { fromState: 'uploaded', toState: 'attached' }));
  if (!isAttached) {
    throw new HttpError(404, 'not_found', `Photo ${storageKey} not found`, [
      { field: 'storageKey', message: 'Must identify an unattached upload of this user' },
    ]);
  }
}

export function canViewPhoto(actor, { state, uploaderId, defect }) {
  if (state !== 'attached') {
    return state === 'uploaded' && uploaderId === actor.userId;
  }
  // An attached photo without a defect belongs to a feed comment, which every member sees.
  return defect === null || canViewDefect(actor, defect);
}
