import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { startPushGatewayFake } from '../../../dev/fakes/push-gateway-fake.js';
import { insertCompany, updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertDefect } from '../../../dev/fixtures/defects.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { listDeviceTokenIds } from '../../src/device-tokens/queries.js';
import { startJobRunner } from '../../src/jobs/job-runner.js';
import { createLogger } from '../../src/logger.js';
import { enqueuePush } from '../../src/push/enqueue-push.js';
import { createGatewayPushSender } from '../../src/push/gateway-sender.js';
import {
  ASSIGNMENT_EVENT,
  enqueuePushTo,
  registerDevice,
  waitUntilJobsAttempted,
  waitUntilQueueEmpty,
} from '../support/push-delivery.js';
import { startTestServer } from '../support/test-server.js';

const SHIFT_EVENT = { type: 'shiftChanged', date: '2027-01-08' };

const { pool, config, createMember, signInMember } = await startTestServer();
const company = await insertCompany(pool);
let gateway;
let jobRunner;

beforeEach(async () => {
  gateway = await startPushGatewayFake();
  const pushSender = createGatewayPushSender(gateway.url);
  jobRunner = startJobRunner({ pool, config, logger: createLogger({ level: 'silent' }), pushSender });
});

afterEach(async () => {
  await jobRunner.stopJobRunner();
  await gateway.stopServer();
});

async function createRecipient({ locale = 'system', deviceLanguage = 'en' } = {}) {
  const member = await createMember(company, { locale });
  return { ...member, token: await registerDevice(member, { locale: deviceLanguage }) };
}

async function attemptPush(recipient, event) {
  await enqueuePushTo(pool, recipient, event);
  await waitUntilJobsAttempted(pool);
}

const listSentTokens = () => gateway.sentNotifications.flatMap(({ tokens }) => tokens);
const listSentTexts = () => gateway.sentNotifications.map(({ title, message }) => `${title}: ${message}`);

test('a push names the defect and the company', async () => {
  await attemptPush(await createRecipient());

  assert.deepEqual(listSentTexts(), ['Defect assigned to you: Leaking tap · Hotel Seeblick']);
});

test('the data of a push identifies its recipient, company and item', async () => {
  const recipient = await createRecipient();

  await attemptPush(recipient);

  assert.deepEqual(gateway.sentNotifications[0].data.body, {
    type: 'defectAssigned',
    userId: recipient.userId,
    companyId: company.id,
    defectId: ASSIGNMENT_EVENT.defectId,
  });
});

test("a push uses the recipient's language setting", async () => {
  await attemptPush(await createRecipient({ locale: 'de', deviceLanguage: 'pl' }), SHIFT_EVENT);

  assert.deepEqual(listSentTexts(), ['Dein Dienstplan wurde geändert: Freitag, 8. Januar · Hotel Seeblick']);
});

test("a push uses the device's language when the setting follows the device", async () => {
  await attemptPush(await createRecipient({ deviceLanguage: 'pl' }), SHIFT_EVENT);

  assert.deepEqual(listSentTexts(), ['Twój grafik się zmienił: piątek, 8 stycznia · Hotel Seeblick']);
});

test('a disabled preference suppresses only its own type', async () => {
  const recipient = await createRecipient();
  await recipient.patch('/me', { notificationPreferences: { defectAssigned: false } }).expect(200);

  await attemptPush(recipient, ASSIGNMENT_EVENT);
  await attemptPush(recipient, { ...ASSIGNMENT_EVENT, type: 'defectResolved' });

  assert.deepEqual(listSentTexts(), ['Your reported defect is resolved: Leaking tap · Hotel Seeblick']);
});

test('the actor gets no push', async () => {
  const actor = await createRecipient();

  await enqueuePush(pool, actor, actor.userId, ASSIGNMENT_EVENT);
  await waitUntilQueueEmpty(pool);

  assert.deepEqual(listSentTokens(), []);
});

test('a rolled-back transaction sends no push', async () => {
  const recipient = await createRecipient();

  const transactionPromise = runInTransaction(pool, async (client) => {
    await enqueuePushTo(client, recipient);
    throw new Error('Rollback');
  });
  await assert.rejects(transactionPromise, /Rollback/);
  await waitUntilQueueEmpty(pool);

  assert.deepEqual(listSentTokens(), []);
});

test('a deactivated member gets no push', async () => {
  const recipient = await createRecipient();
  await updateMembership(pool, recipient, { active: false });

  await attemptPush(recipient);

  assert.deepEqual(listSentTokens(), []);
});

test('a device with an expired session gets no push', async () => {
  const recipient = await createRecipient();
  await pool.query("UPDATE sessions SET expires_at = '2020-01-01' WHERE user_id = $1", [recipient.userId]);

  await attemptPush(recipient);

  assert.deepEqual(listSentTokens(), []);
});

test('an invalid token is deleted', async () => {
  const recipient = await createRecipient();
  gateway.errorsByToken.set(recipient.token, 'Unregistered');

  await attemptPush(recipient);

  assert.deepEqual(await listDeviceTokenIds(pool, recipient.userId), []);
});

test('an assignment succeeds during a gateway outage, and its push is sent once afterwards', async () => {
  const recipient = await createRecipient();
  const manager = await createMember(company, { role: 'manager' });
  const defect = await insertDefect(pool, manager);
  const transition = { clientId: randomUUID(), toStatus: 'assigned', assigneeId: recipient.userId };
  gateway.status = 503;

  const { body } = await manager.post(`/defects/${defect.id}/transition`, transition);
  await waitUntilJobsAttempted(pool);
  gateway.status = 200;
  await waitUntilQueueEmpty(pool);

  assert.equal(body.status, 'assigned');
  assert.deepEqual(listSentTokens(), [recipient.token]);
});

test("a retry for one device does not repeat the push on the recipient's other device", async () => {
  const recipient = await createRecipient();
  const failingToken = await registerDevice(await signInMember(recipient));
  gateway.errorsByToken.set(failingToken, 'TooManyRequests');
  await attemptPush(recipient);

  gateway.errorsByToken.clear();
  await waitUntilQueueEmpty(pool);

  assert.deepEqual(listSentTokens(), [recipient.token, failingToken]);
});

test('a retry is not sent to a device that has moved to another user', async () => {
  const recipient = await createRecipient();
  gateway.status = 503;
  await attemptPush(recipient);

  await registerDevice(await createMember(company), { token: recipient.token });
  gateway.status = 200;
  await waitUntilQueueEmpty(pool);

  assert.deepEqual(listSentTokens(), []);
});
