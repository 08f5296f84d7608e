import { ApiError } from '@dutytap/domain/api-error';

const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

function isUnknownStorageKey(error) {
  return error.status === 404 && error.details?.[0].field === 'storageKey';
}

/** One attempt to upload the queue `item`. Progress is stored in its payload, so the next attempt resumes. */
export function createUploadAttempt(item, { apiClient, createUuid, photoService, syncStorage }) {
  const api = apiClient.createScopedApi(item);
  let { payload } = item;

  async function saveProgress(changes) {
    payload = { ...payload, ...changes };
    await syncStorage.setItemPayload(item, payload);
  }

  function savePhoto(changedPhoto) {
    return saveProgress({
      photos: payload.photos.map((photo) =>
        photo.clientId === changedPhoto.clientId ? changedPhoto : photo,
      ),
    });
  }

  async function uploadPhoto(photo) {
    // Android reports a missing file as a network error, which would be retried forever.
    if (!photoService.hasPhoto(photo.fileName)) {
      throw new ApiError({ code: 'photo_missing', message: `File ${photo.fileName} does not exist` });
    }
    const { data, headers } = photoService.buildUploadRequest(photo.fileName, photo.uploadClientId);
    const { storageKey } = await api.post('/photos', data, { headers, timeout: PHOTO_UPLOAD_TIMEOUT_MS });
    await savePhoto({ ...photo, storageKey });
    return storageKey;
  }

  /** Uploads `photo` unless the server has it, and returns the result of `sendAttachment(storageKey)`. */
  async function attachPhoto(photo, sendAttachment) {
    try {
      return await sendAttachment(photo.storageKey ?? (await uploadPhoto(photo)));
    } catch (error) {
      if (!isUnknownStorageKey(error)) {
        throw error;
      }
      // The server deletes an unattached upload after 7 days, and the old clientId would return its key.
      const resetPhoto = { ...photo, uploadClientId: createUuid(), storageKey: null };
      await savePhoto(resetPhoto);
      return sendAttachment(await uploadPhoto(resetPhoto));
    }
  }

  return { api, saveProgress, attachPhoto };
}
