import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PX } from '@dutytap/domain/photos';

const PHOTO_DIRECTORY_NAME = 'queued-photos';
const JPEG_QUALITY = 0.8;

// Callers store only the file name, because the absolute path changes when iOS updates the app.
function getPhotoFile(fileName) {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

function deleteFile(file) {
  if (file.exists) {
    file.delete();
  }
}

/** Measures the rendered image, which is upright. The picker's dimensions can ignore EXIF orientation. */
async function renderWithinMaxEdge(context) {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) {
    return image;
  }
  image.release();
  context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  return context.renderAsync();
}

/** Always re-encodes, which converts HEIC and drops EXIF data. Returns a file in the purgeable cache. */
async function encodeJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    image = await renderWithinMaxEdge(context);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    image?.release();
    context.release();
  }
}

async function storePickerResult(result) {
  const cacheFiles = [];
  // Serially, because each decoded photo takes about 50 MB of memory.
  for (const asset of result?.assets ?? []) {
    cacheFiles.push(await encodeJpeg(asset.uri));
    // `asset.uri` is the picker's full-size copy in the app's cache, which can contain GPS data.
    deleteFile(new File(asset.uri));
  }
  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  await Promise.all(cacheFiles.map((file) => file.move(getPhotoFile(file.name))));
  return cacheFiles.map((file) => file.name);
}

async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

async function takePhoto() {
  return storePickerResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

async function pickFromLibrary(maxCount) {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Android's fallback for phones without the system photo picker ignores selectionLimit.
  return storePickerResult({ assets: assets?.slice(0, maxCount) });
}

/** Returns the result of a picker that was open when Android destroyed the app's activity. */
async function recoverPendingPhotos() {
  return storePickerResult(await ImagePicker.getPendingResultAsync());
}

/** Returns the axios `data` and `headers` for POST /photos. */
function buildUploadRequest(fileName, clientId) {
  const data = new FormData();
  data.append('clientId', clientId);
  data.append('photo', { uri: getPhotoFile(fileName).uri, name: fileName, type: 'image/jpeg' });
  return { data, headers: { 'Content-Type': 'multipart/form-data' } };
}

/** Removes downloaded photos. Queued photos are files of their own and remain. */
async function clearImageCache() {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/**
 * `takePhoto`, `pickFromLibrary` and `recoverPendingPhotos` resolve with the names of resized JPEG files,
 * which exist until `deletePhoto`. A cancelled picker gives an empty list.
 */
export function createPhotoService() {
  return {
    requestCameraPermission,
    takePhoto,
    pickFromLibrary,
    recoverPendingPhotos,
    getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
    hasPhoto: (fileName) => getPhotoFile(fileName).exists,
    buildUploadRequest,
    deletePhoto: (fileName) => deleteFile(getPhotoFile(fileName)),
    clearImageCache,
  };
}
