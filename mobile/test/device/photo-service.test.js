import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoService } from '../../src/services/device/photo-service';

const mockImageSizeByUri = new Map();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockImageSizeByUri.has(this.uri);
    }

    async move(destination) {
      mockImageSizeByUri.set(destination.uri, mockImageSizeByUri.get(this.uri));
      this.delete();
    }

    delete() {
      if (!mockImageSizeByUri.delete(this.uri)) {
        throw new Error(`File ${this.uri} does not exist`);
      }
    }
  },
}));

const ASSET = { uri: 'file:///cache/original.heic', width: 4000, height: 3000 };
const photoService = createPhotoService();

/** As in the native module, `uprightSize` has EXIF orientation applied, and `resize` also enlarges. */
function createManipulatorContext(uprightSize) {
  let size = uprightSize;

  async function saveAsync() {
    const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
    mockImageSizeByUri.set(uri, size);
    return { uri };
  }

  return {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

function setUprightSize(width, height) {
  ImageManipulator.manipulate.mockImplementation(() => createManipulatorContext({ width, height }));
}

beforeEach(() => {
  mockImageSizeByUri.clear();
  mockImageSizeByUri.set(ASSET.uri, { width: ASSET.width, height: ASSET.height });
  setUprightSize(4000, 3000);
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test.each([
  { description: 'a landscape photo', uprightSize: [4000, 3000], width: 2048, height: 1536 },
  { description: '4000x3000 with EXIF orientation 6', uprightSize: [3000, 4000], width: 1536, height: 2048 },
  { description: 'a small photo', uprightSize: [800, 600], width: 800, height: 600 },
])('$description is stored as $width by $height', async ({ uprightSize, width, height }) => {
  setUprightSize(...uprightSize);

  const [fileName] = await photoService.takePhoto();

  expect(mockImageSizeByUri.get(photoService.getPhotoUri(fileName))).toEqual({ width, height });
});

test('a photo is moved out of the purgeable cache, and the full-size copy is deleted', async () => {
  const [fileName] = await photoService.takePhoto();

  expect([...mockImageSizeByUri.keys()]).toEqual([`file:///documents/queued-photos/${fileName}`]);
});

test('a cancelled picker gives no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoService.pickFromLibrary(5)).toEqual([]);
});

test('the library gives at most maxCount photos when the picker ignores the limit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET, ASSET, ASSET] });

  expect(await photoService.pickFromLibrary(2)).toHaveLength(2);
});

test.each([
  { description: 'a pending photo', pendingResult: { canceled: false, assets: [ASSET] }, photoCount: 1 },
  { description: 'a pending error', pendingResult: { code: 'ERR_FAILED', message: 'Failed' }, photoCount: 0 },
  { description: 'no pending result', pendingResult: null, photoCount: 0 },
])('recovery with $description gives $photoCount photos', async ({ pendingResult, photoCount }) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoService.recoverPendingPhotos()).toHaveLength(photoCount);
});

test('deleting a photo twice is no error', async () => {
  const [fileName] = await photoService.takePhoto();

  photoService.deletePhoto(fileName);
  photoService.deletePhoto(fileName);

  expect(photoService.hasPhoto(fileName)).toBe(false);
});
