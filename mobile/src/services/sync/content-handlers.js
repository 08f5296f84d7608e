import { isPermanentRejection } from '@dutytap/domain/api-error';
import { cacheDefectDetail, cacheNewDefect, cacheNewPost } from '../api/content-cache';
import { invalidateCompanyQueries } from '../api/query-client';
import { DEFECT_COMMENT_KIND, DEFECT_PHOTOS_KIND, DEFECT_REPORT_KIND, FEED_POST_KIND } from './content-kinds';
import { createUploadAttempt } from './upload-attempt';

/**
 * Returns the queue handlers for defects and the feed. Each caches the server's record before it removes
 * the queue item, and screens merge both by `clientId`, so an item is visible exactly once at all times.
 */
export function createContentHandlers(dependencies) {
  const { photoService, queryClient, syncStorage } = dependencies;

  function deletePhotoFiles(photos) {
    photos.forEach(({ fileName }) => photoService.deletePhoto(fileName));
  }

  /** The files go first: after a crash in between, the item completes from its stored storage keys. */
  async function removeItem(item) {
    deletePhotoFiles(item.payload.photos);
    await syncStorage.removeItem(item);
  }

  /**
   * Attaches each photo in its own request, so a rejected photo does not hold back the others. Returns the
   * updated defect, or null without photos. After a rejection only the rejected photos stay in the item.
   */
  async function attachDefectPhotos(item, attempt, defectId) {
    const { photos } = item.payload;
    const errorByPhoto = new Map();
    let defect = null;
    for (const photo of photos) {
      const { clientId, takenAt } = photo;
      try {
        defect = await attempt.attachPhoto(photo, (storageKey) =>
          attempt.api.post(`/defects/${defectId}/photos`, { clientId, photos: [{ storageKey, takenAt }] }),
        );
        await cacheDefectDetail(queryClient, item, defect);
      } catch (error) {
        if (!isPermanentRejection(error)) {
          throw error;
        }
        errorByPhoto.set(photo, error);
      }
    }
    if (errorByPhoto.size > 0) {
      deletePhotoFiles(photos.filter((photo) => !errorByPhoto.has(photo)));
      await attempt.saveProgress({ photos: [...errorByPhoto.keys()] });
      const [firstError] = errorByPhoto.values();
      throw firstError;
    }
    return defect;
  }

  async function uploadDefectReport(item, attempt) {
    const createdDefect = await attempt.api.post('/defects', {
      ...item.payload.fields,
      clientId: item.clientId,
    });
    await attempt.saveProgress({ defectId: createdDefect.id });
    const defectWithPhotos = await attachDefectPhotos(item, attempt, createdDefect.id);
    await cacheNewDefect(queryClient, item, defectWithPhotos ?? createdDefect);
  }

  function uploadDefectPhotos(item, attempt) {
    return attachDefectPhotos(item, attempt, item.payload.defectId);
  }

  async function uploadDefectComment(item, { api }) {
    const { defectId, text } = item.payload;
    await api.post(`/defects/${defectId}/comments`, { clientId: item.clientId, text });
    // The item stays visible as pending until the cached detail contains its comment.
    try {
      await cacheDefectDetail(queryClient, item, await api.get(`/defects/${defectId}`));
    } catch (error) {
      const isDefectHidden = error.code === 'not_found';
      if (!isDefectHidden) {
        throw error;
      }
    }
  }

  async function uploadFeedPost(item, { api, attachPhoto }) {
    const { text, photos } = item.payload;
    const sendPost = (photoKey) => api.post('/comments', { clientId: item.clientId, text, photoKey });
    const post = photos.length > 0 ? await attachPhoto(photos[0], sendPost) : await sendPost(null);
    await cacheNewPost(queryClient, item, post);
  }

  function createHandler(uploadContent) {
    return {
      isOrdered: false,
      async uploadItem(item) {
        await uploadContent(item, createUploadAttempt(item, dependencies));
        await removeItem(item);
      },
      discardItem: removeItem,
      onSettled: (item) => invalidateCompanyQueries(queryClient, item),
    };
  }

  return {
    [DEFECT_REPORT_KIND]: createHandler(uploadDefectReport),
    [DEFECT_PHOTOS_KIND]: createHandler(uploadDefectPhotos),
    [DEFECT_COMMENT_KIND]: createHandler(uploadDefectComment),
    [FEED_POST_KIND]: createHandler(uploadFeedPost),
  };
}
