import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertDefect } from '../../../dev/fixtures/defects.js';
import { insertLocation } from '../../../dev/fixtures/time-tracking.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

function postDefect(member, fields) {
  return member.post('/defects', { clientId: randomUUID(), title: 'Shower is leaking', ...fields });
}

async function createTeamWithDefects() {
  const team = await createTeam();
  const { staff, manager, admin } = team;
  const defects = [
    { title: 'unrelated', reporter: manager, status: 'assigned', assignee: admin },
    { title: 'assigned', reporter: manager, status: 'in_progress', assignee: staff },
    { title: 'reported', reporter: staff, status: 'closed' },
    { title: 'open', reporter: manager },
    { title: 'reported and open', reporter: staff },
  ];
  for (const [index, { reporter, ...options }] of defects.entries()) {
    await insertDefect(pool, reporter, { ...options, createdAt: `2027-01-08T09:0${index}:00Z` });
  }
  return team;
}

test('a report needs only a title', async () => {
  const { staff } = await createTeam();

  const { status, body } = await postDefect(staff, { title: '  Shower is leaking ' });

  assert.equal(status, 201);
  assert.deepEqual([body.title, body.status, body.priority], ['Shower is leaking', 'open', 'normal']);
  assert.deepEqual(
    body.events.map(({ type }) => type),
    ['created'],
  );
});

test('concurrent repeats of a report create one defect', async () => {
  const { company, staff } = await createTeam();
  const clientId = randomUUID();

  const responses = await Promise.all(Array.from({ length: 4 }, () => postDefect(staff, { clientId })));

  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  assert.equal(await countCompanyRows(pool, 'defects', company.id), 1);
});

for (const { description, field, value } of [
  { description: 'a title of 2 characters', field: 'title', value: ' ab ' },
  { description: 'a title of 121 characters', field: 'title', value: 'a'.repeat(121) },
  { description: 'a NUL character', field: 'description', value: 'a\0b' },
  { description: 'an unknown priority', field: 'priority', value: 'critical' },
]) {
  test(`a report with ${description} is rejected`, async () => {
    const { staff } = await createTeam();

    const { status, body } = await postDefect(staff, { [field]: value });

    assert.deepEqual([status, body.details[0].field], [400, field]);
  });
}

test('a report keeps a location that was deactivated before the upload', async () => {
  const { company, staff } = await createTeam();
  const location = await insertLocation(pool, company, { name: 'Room 214', active: false });

  const { body } = await postDefect(staff, { locationId: location.id });

  assert.equal(body.locationName, 'Room 214');
});

for (const { role, query, expectedTitles } of [
  { role: 'staff', query: '', expectedTitles: ['reported and open', 'open', 'reported', 'assigned'] },
  { role: 'staff', query: '?filter=assigned', expectedTitles: ['assigned'] },
  { role: 'staff', query: '?filter=reported', expectedTitles: ['reported and open', 'reported'] },
  { role: 'staff', query: '?filter=reported&status=closed', expectedTitles: ['reported'] },
  { role: 'staff', query: '?status=assigned', expectedTitles: [] },
  { role: 'manager', query: '?status=assigned', expectedTitles: ['unrelated'] },
  {
    role: 'admin',
    query: '',
    expectedTitles: ['reported and open', 'open', 'reported', 'assigned', 'unrelated'],
  },
]) {
  test(`GET /defects${query} lists the matching defects that ${role} may see, newest first`, async () => {
    const team = await createTeamWithDefects();

    const { body } = await team[role].get(`/defects${query}`);

    assert.deepEqual(
      body.items.map(({ title }) => title),
      expectedTitles,
    );
  });
}

test('the next page continues after the cursor', async () => {
  const { staff } = await createTeamWithDefects();
  const { nextCursor } = (await staff.get('/defects', { limit: 3 })).body;

  const { body } = await staff.get('/defects', { limit: 3, cursor: nextCursor });

  assert.deepEqual(
    body.items.map(({ title }) => title),
    ['assigned'],
  );
  assert.equal(body.nextCursor, null);
});

test("another company's defect gives 404", async () => {
  const { admin } = await createTeam();
  const defect = await insertDefect(pool, (await createTeam()).staff);

  assert.equal((await admin.get(`/defects/${defect.id}`)).status, 404);
});

test('a repeated comment appears once in the history', async () => {
  const { staff } = await createTeam();
  const defect = await insertDefect(pool, staff, { status: 'closed' });
  const comment = { clientId: randomUUID(), text: 'Needs a new cartridge.' };

  await staff.post(`/defects/${defect.id}/comments`, comment).expect(201);
  await staff.post(`/defects/${defect.id}/comments`, comment).expect(201);

  const { events } = (await staff.get(`/defects/${defect.id}`)).body;
  assert.deepEqual(
    events.map(({ actorName, text }) => [actorName, text]),
    [['Anna Neumann', comment.text]],
  );
});

test('a comment on an invisible defect gives 404', async () => {
  const { staff, manager } = await createTeam();
  const defect = await insertDefect(pool, manager, { status: 'closed' });

  const { status } = await staff.post(`/defects/${defect.id}/comments`, {
    clientId: randomUUID(),
    text: 'Hello',
  });

  assert.equal(status, 404);
});
