import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countPhotoFiles, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';

const { config, createTeam } = await startTestServer();

function postComment(member, fields) {
  return member.post('/comments', { clientId: randomUUID(), text: 'Keys are in the safe.', ...fields });
}

async function listTexts(member, query) {
  const { body } = await member.get('/comments', query);
  return body.items.map(({ text }) => text);
}

test('the feed is paginated newest first', async () => {
  const { staff, manager } = await createTeam();
  for (const text of ['first', 'second', 'third']) {
    await postComment(manager, { text });
  }

  const { nextCursor } = (await staff.get('/comments', { limit: 1 })).body;

  assert.deepEqual(await listTexts(staff, { cursor: nextCursor }), ['second', 'first']);
});

test('a repeated comment with a photo is stored once', async () => {
  const { staff } = await createTeam();
  const fields = { clientId: randomUUID(), photoKey: await uploadPhoto(staff) };

  await postComment(staff, fields).expect(201);
  await postComment(staff, fields).expect(201);

  assert.equal((await listTexts(staff)).length, 1);
});

test('text has 1 to 2,000 characters', async () => {
  const { staff } = await createTeam();

  const responses = await Promise.all(
    [' ', 'a'.repeat(2000), 'a'.repeat(2001)].map((text) => postComment(staff, { text })),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [400, 201, 400],
  );
});

for (const { description, role } of [
  { description: 'the author', role: 'staff' },
  { description: 'a manager', role: 'manager' },
]) {
  test(`${description} can delete a comment`, async () => {
    const team = await createTeam();
    const { body } = await postComment(team.staff);

    await team[role].delete(`/comments/${body.id}`).expect(204);

    assert.deepEqual(await listTexts(team.staff), []);
  });
}

test("staff cannot delete another member's comment", async () => {
  const { staff, manager } = await createTeam();
  const { body } = await postComment(manager);

  assert.equal((await staff.delete(`/comments/${body.id}`)).status, 403);
});

test('a repeated deletion succeeds', async () => {
  const { staff } = await createTeam();
  const { body } = await postComment(staff);
  await staff.delete(`/comments/${body.id}`);

  assert.equal((await staff.delete(`/comments/${body.id}`)).status, 204);
});

test("a deleted comment's photo is no longer served or stored", async () => {
  const { staff, manager } = await createTeam();
  const photoKey = await uploadPhoto(manager);
  const { body } = await postComment(manager, { photoKey });
  await staff.get(`/photos/${photoKey}`).expect(200);

  await manager.delete(`/comments/${body.id}`);

  assert.equal((await manager.get(`/photos/${photoKey}`)).status, 404);
  assert.equal(await countPhotoFiles(config, photoKey), 0);
});

test("another company's comment and its photo are inaccessible", async () => {
  const { staff } = await createTeam();
  const { admin: otherAdmin } = await createTeam();

  const { body } = await postComment(staff, { photoKey: await uploadPhoto(staff) });

  assert.deepEqual(await listTexts(otherAdmin), []);
  assert.equal((await otherAdmin.get(`/photos/${body.photoKey}`)).status, 404);
  assert.equal((await otherAdmin.delete(`/comments/${body.id}`)).status, 404);
});
