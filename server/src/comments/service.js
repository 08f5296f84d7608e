import { canDeleteComment } from '@dutytap/domain/comments';
import { runInTransaction } from '../database/transaction.js';
import { createForbiddenError, createNotFoundError } from '../http/http-error.js';
import { deleteDiscardedPhoto } from '../photos/cleanup.js';
import { updatePhotoState } from '../photos/queries.js';
import { markPhotoAttached } from '../photos/service.js';
import { findComment, insertComment, markCommentDeleted } from './queries.js';

export async function createComment(client, actor, fields) {
  if (fields.photoKey) {
    await markPhotoAttached(client, actor, fields.photoKey);
  }
  return insertComment(client, actor, fields);
}

/** Succeeds for an already deleted comment, so a retry after a lost response is no error. */
export async function deleteComment({ pool, photoDirectory }, actor, commentId) {
  const comment = await findComment(pool, actor.companyId, commentId);
  if (!comment) {
    throw createNotFoundError('Comment');
  }
  if (!canDeleteComment(actor, comment)) {
    throw createForbiddenError('Only the author or a manager can delete a comment');
  }
  const isPhotoDiscarded = await runInTransaction(pool, async (client) => {
    await markCommentDeleted(client, commentId);
    return updatePhotoState(client, comment.photoKey, { fromState: 'attached', toState: 'discarded' });
  });
  if (isPhotoDiscarded) {
    await deleteDiscardedPhoto({ pool, photoDirectory }, comment.photoKey);
  }
}
