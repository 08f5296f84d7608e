import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '@dutytap/domain/photos';
import { insertDefect } from '../../../dev/fixtures/defects.js';
import { deleteUnattachedPhotos } from '../../src/photos/cleanup.js';
import { deletePhotoFiles } from '../../src/photos/files.js';
import { storePhoto } from '../../src/photos/service.js';
import {
  attachPhotos,
  countPhotoFiles,
  createImage,
  postPhoto,
  SMALL_JPEG,
  uploadPhoto,
} from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';

const { pool, config, createTeam } = await startTestServer();
const { staff, manager } = await createTeam();
const photoStorage = { pool, photoDirectory: config.photoDirectory };

async function downloadMetadata(storageKey, query) {
  const { body } = await staff.get(`/photos/${storageKey}`, query).expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

async function uploadBackdatedPhoto(ageDays) {
  const storageKey = await uploadPhoto(staff);
  await pool.query(
    'UPDATE photos SET created_at = now() - make_interval(days => $2) WHERE storage_key = $1',
    [storageKey, ageDays],
  );
  return storageKey;
}

test('4000x3000 with EXIF orientation 6 is stored upright as 1536x2048', async () => {
  const image = await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, orientation } = await downloadMetadata(await uploadPhoto(staff, image));

  assert.deepEqual([width, height, orientation], [1536, 2048, undefined]);
});

test('EXIF data is removed', async () => {
  const image = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { exif } = await downloadMetadata(await uploadPhoto(staff, image));

  assert.equal(exif, undefined);
});

test('a small PNG becomes a JPEG of the same size', async () => {
  const image = await createImage(300, 200).png().toBuffer();

  const { format, width, height } = await downloadMetadata(await uploadPhoto(staff, image));

  assert.deepEqual([format, width, height], ['jpeg', 300, 200]);
});

test('a thumbnail has 480 px on its long edge', async () => {
  const storageKey = await uploadPhoto(staff, await createImage(1200, 900).jpeg().toBuffer());

  const { width, height } = await downloadMetadata(storageKey, { size: 'thumbnail' });

  assert.deepEqual([width, height], [480, 360]);
});

const INVALID_PHOTO = [422, 'invalid_photo'];
const TOO_LARGE = [413, 'payload_too_large'];

for (const { description, createFile, expected } of [
  { description: 'an empty file', createFile: () => Buffer.alloc(0), expected: INVALID_PHOTO },
  { description: 'a text file', createFile: () => Buffer.from('Room 214'), expected: INVALID_PHOTO },
  {
    description: 'an SVG file',
    createFile: () => Buffer.from('<svg width="9" height="9"></svg>'),
    expected: INVALID_PHOTO,
  },
  {
    description: 'a truncated JPEG',
    createFile: async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
    expected: INVALID_PHOTO,
  },
  {
    description: 'a file above 10 MB',
    createFile: () => Buffer.alloc(MAX_PHOTO_BYTES + 1),
    expected: TOO_LARGE,
  },
  {
    description: 'an image above 50 megapixels',
    createFile: () => createImage(8000, 6300).jpeg().toBuffer(),
    expected: TOO_LARGE,
  },
]) {
  test(`${description} gives ${expected.join(' ')}`, async () => {
    const { status, body } = await postPhoto(staff, await createFile());

    assert.deepEqual([status, body.code], expected);
  });
}

test('a request without a file names the field photo', async () => {
  const { body } = await staff.post('/photos', { clientId: randomUUID() });

  assert.equal(body.details[0].field, 'photo');
});

test('an incomplete multipart body gives 400', async () => {
  const { status } = await staff.post('/photos').type('multipart/form-data; boundary=x').send('--x\r\n');

  assert.equal(status, 400);
});

test('concurrent repeats of an upload leave only the files of the acknowledged photo', async () => {
  const initialFileCount = await countPhotoFiles(config);
  const clientId = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => postPhoto(staff, SMALL_JPEG, clientId)),
  );

  assert.equal(new Set(responses.map(({ body }) => body.storageKey)).size, 1);
  assert.equal(await countPhotoFiles(config, responses[0].body.storageKey), 2);
  assert.equal(await countPhotoFiles(config), initialFileCount + 2);
});

test('an upload whose transaction fails leaves no file', async () => {
  const initialFileCount = await countPhotoFiles(config);
  const unstorableKey = { ...staff, clientId: randomUUID(), route: null };

  await assert.rejects(
    storePhoto(photoStorage, { actor: staff, imageBuffer: SMALL_JPEG, idempotencyKey: unstorableKey }),
    /not-null/,
  );

  assert.equal(await countPhotoFiles(config), initialFileCount);
});

test('an unattached photo is not served to other members', async () => {
  const storageKey = await uploadPhoto(staff);

  assert.equal((await manager.get(`/photos/${storageKey}`)).status, 404);
});

test('a photo whose file is missing gives 404', async () => {
  const storageKey = await uploadPhoto(staff);

  await deletePhotoFiles(config.photoDirectory, storageKey);

  assert.equal((await staff.get(`/photos/${storageKey}`)).status, 404);
});

test('cleanup deletes only photos that stayed unattached for 7 days', async () => {
  const expiredKey = await uploadBackdatedPhoto(8);
  const recentKey = await uploadBackdatedPhoto(6);
  const attachedKey = await uploadBackdatedPhoto(8);
  await attachPhotos(staff, await insertDefect(pool, staff), [attachedKey]);

  await deleteUnattachedPhotos(photoStorage);

  assert.equal(await countPhotoFiles(config, expiredKey), 0);
  assert.equal(await countPhotoFiles(config, recentKey), 2);
  assert.equal(await countPhotoFiles(config, attachedKey), 2);
});
