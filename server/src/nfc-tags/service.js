import { runInTransaction } from '../database/transaction.js';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { findTagByUid, insertTag, updateTag } from './queries.js';

function rethrowUnknownLocation(error) {
  throw error.constraint === 'nfc_tags_location_key' ? createNotFoundError('Location') : error;
}

export async function registerTag(client, companyId, fields) {
  const tag = await insertTag(client, companyId, fields).catch(rethrowUnknownLocation);
  if (tag) {
    return tag;
  }
  const existingTag = await findTagByUid(client, companyId, fields.tagUid);
  const message = `The company already has a tag with tagUid ${fields.tagUid}`;
  throw new HttpError(409, 'tag_already_registered', message, existingTag);
}

export function editTag(pool, companyId, tagId, changes) {
  return runInTransaction(pool, async (client) => {
    const tag = await updateTag(client, companyId, tagId, changes).catch(rethrowUnknownLocation);
    if (!tag) {
      throw createNotFoundError('Tag');
    }
    // Scans that are still queued on a phone identify the tag by its UID, and would be rejected.
    if (changes.tagUid && changes.tagUid !== tag.tagUid) {
      const message = 'tagUid cannot change: deactivate this tag and register the new one';
      throw new HttpError(422, 'tag_uid_immutable', message);
    }
    return tag;
  });
}
