import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function postPhoto(member, imageBuffer = SMALL_JPEG, clientId = randomUUID()) {
  return member.post('/photos').field('clientId', clientId).attach('photo', imageBuffer, 'photo.jpg');
}

/** Returns the storage key. */
export async function uploadPhoto(member, imageBuffer) {
  const { body } = await postPhoto(member, imageBuffer).expect(201);
  return body.storageKey;
}

export function attachPhotos(member, defect, storageKeys, clientId = randomUUID()) {
  const photos = storageKeys.map((storageKey) => ({ storageKey, takenAt: '2027-01-08T09:00:00Z' }));
  return member.post(`/defects/${defect.id}/photos`, { clientId, photos });
}

/** Counts the files of `storageKey`, or of all photos. */
export async function countPhotoFiles({ photoDirectory }, storageKey = '') {
  const filePaths = await readdir(photoDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.endsWith('.jpg') && filePath.includes(storageKey)).length;
}
