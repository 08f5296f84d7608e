// Calls the server's queries rather than its workflows, so that seeding enqueues no push.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addMilliseconds, MINUTE_MS } from '@dutytap/domain/time';
import { insertComment } from '../../server/src/comments/queries.js';
import { insertDefectEvent, insertDefectPhoto } from '../../server/src/defects/history-queries.js';
import { findDefect, insertDefect, updateDefectStatus } from '../../server/src/defects/queries.js';
import { encodePhoto } from '../../server/src/photos/encoding.js';
import { writePhotoFiles } from '../../server/src/photos/files.js';
import { insertPhoto, updatePhotoState } from '../../server/src/photos/queries.js';
import { SAMPLE_PICTURES } from '../fixtures/sample-pictures.js';
import { FACILITY_CONTENT, HOTEL_CONTENT } from './team-content-samples.js';

const STEP_INTERVAL_MS = 14 * MINUTE_MS;

function findMember({ members }, firstName) {
  return members.find(({ displayName }) => displayName.startsWith(`${firstName} `));
}

async function seedPhoto({ database, photoDirectory }, uploader, pictureName) {
  const imageBuffer = await sharp(Buffer.from(SAMPLE_PICTURES[pictureName])).png().toBuffer();
  const storageKey = await insertPhoto(database, uploader);
  await writePhotoFiles(photoDirectory, storageKey, await encodePhoto(imageBuffer));
  await updatePhotoState(database, storageKey, { fromState: 'uploading', toState: 'attached' });
  return storageKey;
}

async function seedEvent({ database }, actor, event, occurredAt) {
  const { id } = await insertDefectEvent(database, actor, { ...event, clientId: randomUUID() });
  await database.query('UPDATE defect_events SET occurred_at = $2 WHERE id = $1', [id, occurredAt]);
}

/** Returns the fields of the step's event. */
async function applyStep(context, defect, { actor, picture, text, toStatus, assignee }) {
  if (text) {
    return { type: 'comment', text };
  }
  if (picture) {
    const storageKey = await seedPhoto(context, findMember(context, actor), picture);
    await insertDefectPhoto(context.database, defect, {
      clientId: randomUUID(),
      storageKey,
      takenAt: defect.updatedAt,
    });
    return { type: 'photo_added' };
  }
  const assigneeId = assignee ? findMember(context, assignee).userId : null;
  await updateDefectStatus(context.database, defect.id, { toStatus, assigneeId });
  return { type: assignee ? 'assigned' : 'status_changed', fromStatus: defect.status, toStatus, assigneeId };
}

async function seedDefect(context, sample) {
  const { database, company, locationByName, now } = context;
  const reporter = findMember(context, sample.reporter);
  const createdAt = addMilliseconds(now, -sample.minutesAgo * MINUTE_MS);
  const locationId = locationByName.get(sample.location).id;
  const defectId = await insertDefect(database, reporter, { ...sample, locationId, clientId: randomUUID() });
  await database.query('UPDATE defects SET created_at = $2 WHERE id = $1', [defectId, createdAt]);
  await seedEvent(context, reporter, { defectId, type: 'created', toStatus: 'open' }, createdAt);

  for (const [index, step] of sample.steps.entries()) {
    const occurredAt = addMilliseconds(createdAt, index * STEP_INTERVAL_MS);
    await database.query('UPDATE defects SET updated_at = $2 WHERE id = $1', [defectId, occurredAt]);
    const event = await applyStep(context, await findDefect(database, company.id, defectId), step);
    await seedEvent(context, findMember(context, step.actor), { ...event, defectId }, occurredAt);
  }
}

async function seedPost(context, { author, minutesAgo, text, picture }) {
  const { database, now } = context;
  const member = findMember(context, author);
  const photoKey = picture ? await seedPhoto(context, member, picture) : null;
  const { id } = await insertComment(database, member, { clientId: randomUUID(), text, photoKey });
  const createdAt = addMilliseconds(now, -minutesAgo * MINUTE_MS);
  await database.query('UPDATE comments SET created_at = $2 WHERE id = $1', [id, createdAt]);
}

async function seedCompanyContent(context, { defects, posts }) {
  for (const defect of defects) {
    await seedDefect(context, defect);
  }
  for (const post of posts) {
    await seedPost(context, post);
  }
}

export async function seedTeamContent(database, { hotel, facility }, { now, photoDirectory }) {
  await seedCompanyContent({ ...hotel, database, now, photoDirectory }, HOTEL_CONTENT);
  await seedCompanyContent({ ...facility, database, now, photoDirectory }, FACILITY_CONTENT);
}
