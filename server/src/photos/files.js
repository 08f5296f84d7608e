import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_SIZES } from '@dutytap/domain/photos';

// 256 subdirectories keep each directory small.
function getShardDirectory(photoDirectory, storageKey) {
  return path.join(photoDirectory, storageKey.slice(0, 2));
}

function getFilePath(photoDirectory, storageKey, size) {
  return path.join(getShardDirectory(photoDirectory, storageKey), `${storageKey}-${size}.jpg`);
}

/** Flushes to disk, because the phone deletes its copy once the photo is attached. */
export async function writePhotoFiles(photoDirectory, storageKey, buffersBySize) {
  await mkdir(getShardDirectory(photoDirectory, storageKey), { recursive: true });
  for (const size of PHOTO_SIZES) {
    await writeFile(getFilePath(photoDirectory, storageKey, size), buffersBySize[size], { flush: true });
  }
}

/** Returns null for a missing file. */
export async function readPhotoFile(photoDirectory, storageKey, size) {
  try {
    return await readFile(getFilePath(photoDirectory, storageKey, size));
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

export async function deletePhotoFiles(photoDirectory, storageKey) {
  for (const size of PHOTO_SIZES) {
    await rm(getFilePath(photoDirectory, storageKey, size), { force: true });
  }
}
