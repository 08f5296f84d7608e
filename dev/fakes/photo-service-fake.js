import { createStore } from 'zustand';
import { SAMPLE_PICTURES } from '../fixtures/sample-pictures.js';

const FILE_NAME_PREFIX = 'photo-';
const LIBRARY_SELECTION_COUNT = 2;
const MULTIPART_BOUNDARY = 'dutytap-photo-boundary';
const CORRUPT_FILE_URI = `data:image/jpeg;base64,${btoa('not an image')}`;
const SINGLE_PIXEL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Returns a data URI. Jest has no canvas, so there every picture is a single pixel. */
async function rasterizePicture(svg) {
  if (typeof document === 'undefined') {
    return SINGLE_PIXEL_URI;
  }
  const image = document.createElement('img');
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width,
    height: image.height,
  });
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

// Jest's FormData and the browser's have no common file part, so the body is encoded here.
function encodeMultipartBody(clientId, dataUri) {
  const binaryText = [
    `--${MULTIPART_BOUNDARY}`,
    'Content-Disposition: form-data; name="clientId"',
    '',
    clientId,
    `--${MULTIPART_BOUNDARY}`,
    'Content-Disposition: form-data; name="photo"; filename="photo.jpg"',
    '',
    atob(dataUri.split(',')[1]),
    `--${MULTIPART_BOUNDARY}--`,
  ].join('\r\n');
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0)).buffer;
}

/** Stores each photo as a data URI in `persistentValues`. */
export function createPhotoServiceFake(persistentValues) {
  const store = createStore(() => ({
    isCameraAllowed: true,
    isNextPhotoCorrupt: false,
    isNextCaptureInterrupted: false,
  }));
  const pictures = Object.values(SAMPLE_PICTURES);
  let createdPhotoCount = 0;
  let imageCacheClearCount = 0;

  async function createPhotos(photoCount) {
    const fileNames = Array.from(
      { length: photoCount },
      () => `${FILE_NAME_PREFIX}${crypto.randomUUID()}.jpg`,
    );
    for (const fileName of fileNames) {
      const picture = pictures[createdPhotoCount % pictures.length];
      persistentValues[fileName] = store.getState().isNextPhotoCorrupt
        ? CORRUPT_FILE_URI
        : await rasterizePicture(picture);
      store.setState({ isNextPhotoCorrupt: false });
      createdPhotoCount += 1;
    }
    return fileNames;
  }

  /** An interrupted capture never settles, as when Android ends the app. Its photo is recoverable. */
  function takePhoto() {
    if (!store.getState().isNextCaptureInterrupted) {
      return createPhotos(1);
    }
    persistentValues.hasPendingCapture = 'true';
    store.setState({ isNextCaptureInterrupted: false });
    return new Promise(() => {});
  }

  function recoverPendingPhotos() {
    const photoCount = persistentValues.hasPendingCapture ? 1 : 0;
    delete persistentValues.hasPendingCapture;
    return createPhotos(photoCount);
  }

  return {
    requestCameraPermission: async () => store.getState().isCameraAllowed,
    takePhoto,
    pickFromLibrary: (maxCount) => createPhotos(Math.min(maxCount, LIBRARY_SELECTION_COUNT)),
    recoverPendingPhotos,
    getPhotoUri: (fileName) => persistentValues[fileName],
    hasPhoto: (fileName) => fileName in persistentValues,
    buildUploadRequest: (fileName, clientId) => ({
      data: encodeMultipartBody(clientId, persistentValues[fileName]),
      headers: { 'Content-Type': `multipart/form-data; boundary=${MULTIPART_BOUNDARY}` },
    }),
    deletePhoto(fileName) {
      delete persistentValues[fileName];
    },
    async clearImageCache() {
      imageCacheClearCount += 1;
    },

    store,
    getImageCacheClearCount: () => imageCacheClearCount,
    setBehavior: (behavior) => store.setState(behavior),
    listFileNames: () => Object.keys(persistentValues).filter((key) => key.startsWith(FILE_NAME_PREFIX)),
  };
}
