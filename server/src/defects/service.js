import { canViewDefect, isValidTransition, listAllowedTransitions } from '@dutytap/domain/defects';
import { MAX_PHOTOS_PER_DEFECT } from '@dutytap/domain/photos';
import { createForbiddenError, createNotFoundError, HttpError } from '../http/http-error.js';
import { isActiveMember } from '../members/queries.js';
import { markPhotoAttached } from '../photos/service.js';
import { enqueuePush } from '../push/enqueue-push.js';
import {
  insertDefectEvent,
  insertDefectPhoto,
  listDefectEvents,
  listDefectPhotos,
} from './history-queries.js';
import { findDefect, insertDefect, lockDefect, updateDefectStatus } from './queries.js';

async function getVisibleDefect(database, actor, defectId) {
  const defect = await findDefect(database, actor.companyId, defectId);
  if (!defect || !canViewDefect(actor, defect)) {
    throw createNotFoundError('Defect');
  }
  return defect;
}

async function lockVisibleDefect(client, actor, defectId) {
  await lockDefect(client, actor.companyId, defectId);
  return getVisibleDefect(client, actor, defectId);
}

export async function getDefectDetail(database, actor, defectId) {
  const defect = await getVisibleDefect(database, actor, defectId);
  const photos = await listDefectPhotos(database, defectId);
  const events = await listDefectEvents(database, defectId);
  return { ...defect, photos, events };
}

export async function createDefect(client, actor, fields) {
  const defectId = await insertDefect(client, actor, fields).catch((error) => {
    throw error.constraint === 'defects_location_key' ? createNotFoundError('Location') : error;
  });
  await insertDefectEvent(client, actor, {
    defectId,
    clientId: fields.clientId,
    type: 'created',
    toStatus: 'open',
  });
  return getDefectDetail(client, actor, defectId);
}

function createTransitionError(message) {
  return new HttpError(409, 'invalid_transition', message);
}

function assertTransitionAllowed(actor, defect, { fromStatus = defect.status, toStatus, assigneeId }) {
  if (fromStatus !== defect.status) {
    throw createTransitionError(`Status is ${defect.status}, but fromStatus is ${fromStatus}`);
  }
  if (!isValidTransition(fromStatus, toStatus)) {
    throw createTransitionError(`Status cannot change from ${fromStatus} to ${toStatus}`);
  }
  if (!listAllowedTransitions(actor, defect).some((transition) => transition.toStatus === toStatus)) {
    throw createForbiddenError(`This user cannot change the status from ${fromStatus} to ${toStatus}`);
  }
  if (fromStatus === toStatus && assigneeId === defect.assigneeId) {
    throw createTransitionError(`Defect is already assigned to user ${assigneeId}`);
  }
}

export async function transitionDefect(client, actor, transition) {
  const { defectId, clientId, toStatus } = transition;
  const defect = await lockVisibleDefect(client, actor, defectId);
  assertTransitionAllowed(actor, defect, transition);
  const isAssignment = toStatus === 'assigned';
  const assigneeId = isAssignment ? transition.assigneeId : null;
  if (isAssignment && !(await isActiveMember(client, actor.companyId, assigneeId))) {
    throw createNotFoundError('Assignee');
  }

  await updateDefectStatus(client, defectId, { toStatus, assigneeId });
  const type = isAssignment ? 'assigned' : 'status_changed';
  await insertDefectEvent(client, actor, {
    defectId,
    clientId,
    type,
    fromStatus: defect.status,
    toStatus,
    assigneeId,
  });

  const pushDetails = { defectId, defectTitle: defect.title };
  if (isAssignment) {
    await enqueuePush(client, actor, assigneeId, { type: 'defectAssigned', ...pushDetails });
  }
  if (toStatus === 'resolved') {
    await enqueuePush(client, actor, defect.reporterId, { type: 'defectResolved', ...pushDetails });
  }
  return getDefectDetail(client, actor, defectId);
}

/** Returns the new event. */
export async function addDefectComment(client, actor, { defectId, clientId, text }) {
  await lockVisibleDefect(client, actor, defectId);
  return insertDefectEvent(client, actor, { defectId, clientId, type: 'comment', text });
}

export async function attachDefectPhotos(client, actor, { defectId, clientId, photos }) {
  const defect = await lockVisibleDefect(client, actor, defectId);
  const existingPhotos = await listDefectPhotos(client, defectId);
  if (existingPhotos.length + photos.length > MAX_PHOTOS_PER_DEFECT) {
    throw new HttpError(
      422,
      'photo_limit_exceeded',
      `Defect has ${existingPhotos.length} photos; ${photos.length} more would exceed ${MAX_PHOTOS_PER_DEFECT}`,
    );
  }
  for (const photo of photos) {
    await markPhotoAttached(client, actor, photo.storageKey);
    await insertDefectPhoto(client, defect, { ...photo, clientId });
    await insertDefectEvent(client, actor, { defectId, clientId, type: 'photo_added' });
  }
  return getDefectDetail(client, actor, defectId);
}
