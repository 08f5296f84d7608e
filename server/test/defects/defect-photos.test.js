import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DEFECT_STATUSES } from '@dutytap/domain/defects';
import { insertDefect } from '../../../dev/fixtures/defects.js';
import { attachPhotos, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();
const { staff, manager } = await createTeam();

function uploadPhotos(photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(staff)));
}

for (const status of DEFECT_STATUSES) {
  test(`a photo added in status ${status} records that status`, async () => {
    const defect = await insertDefect(pool, manager, { status, assignee: staff });

    const { body } = await attachPhotos(staff, defect, await uploadPhotos(1));

    assert.equal(body.photos[0].statusAtUpload, status);
  });
}

test('concurrent attachments cannot exceed 20 photos', async () => {
  const defect = await insertDefect(pool, staff);
  const batches = await Promise.all(Array.from({ length: 6 }, () => uploadPhotos(5)));

  const responses = await Promise.all(batches.map((storageKeys) => attachPhotos(staff, defect, storageKeys)));

  assert.equal(responses.filter(({ body }) => body.code === 'photo_limit_exceeded').length, 2);
  assert.equal((await staff.get(`/defects/${defect.id}`)).body.photos.length, 20);
});

test('one request attaches at most 5 photos', async () => {
  const { status } = await attachPhotos(staff, await insertDefect(pool, staff), await uploadPhotos(6));

  assert.equal(status, 400);
});

test('a repeated attachment adds its photos once', async () => {
  const defect = await insertDefect(pool, staff);
  const storageKeys = await uploadPhotos(2);
  const clientId = randomUUID();

  await attachPhotos(staff, defect, storageKeys, clientId).expect(201);
  await attachPhotos(staff, defect, storageKeys, clientId).expect(201);

  const { photos } = (await staff.get(`/defects/${defect.id}`)).body;
  assert.deepEqual(
    photos.map(({ storageKey }) => storageKey),
    storageKeys,
  );
});

test('only the uploader can attach a photo', async () => {
  const { status } = await attachPhotos(manager, await insertDefect(pool, staff), await uploadPhotos(1));

  assert.equal(status, 404);
});

test('a photo cannot be attached to a second defect', async () => {
  const storageKeys = await uploadPhotos(1);
  await attachPhotos(staff, await insertDefect(pool, staff), storageKeys);

  const { status } = await attachPhotos(staff, await insertDefect(pool, staff), storageKeys);

  assert.equal(status, 404);
});

test('a photo is served to a member only while the defect is visible to them', async () => {
  const defect = await insertDefect(pool, manager);
  const storageKey = await uploadPhoto(manager);
  await attachPhotos(manager, defect, [storageKey]);
  await staff.get(`/photos/${storageKey}`).expect(200);

  await manager.post(`/defects/${defect.id}/transition`, { clientId: randomUUID(), toStatus: 'closed' });

  assert.equal((await staff.get(`/photos/${storageKey}`)).status, 404);
});
