import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { startPushGatewayFake } from '../../../dev/fakes/push-gateway-fake.js';
import { createGatewayPushSender, InvalidDeviceTokenError } from '../../src/push/gateway-sender.js';

const PUSH = { token: 'token', platform: 'ios', title: 'Title', body: 'Text', data: { date: '2027-01-08' } };

let gateway;
let pushSender;

beforeEach(async () => {
  gateway = await startPushGatewayFake();
  pushSender = createGatewayPushSender(gateway.url);
});

afterEach(() => gateway.stopServer());

test('an iOS push has the bundle identifier as its topic and its data as an object', async () => {
  await pushSender.sendPush(PUSH);

  assert.deepEqual(gateway.sentNotifications, [
    {
      tokens: ['token'],
      platform: 1,
      title: 'Title',
      message: 'Text',
      topic: 'com.dutytap.app',
      push_type: 'alert',
      sound: 'default',
      data: { body: { date: '2027-01-08' } },
    },
  ]);
});

test('an Android push has no topic and its data as a JSON string', async () => {
  await pushSender.sendPush({ ...PUSH, platform: 'android' });

  assert.deepEqual(gateway.sentNotifications, [
    {
      tokens: ['token'],
      platform: 2,
      title: 'Title',
      message: 'Text',
      android: { priority: 'high', notification: { channel_id: 'default' } },
      data: { title: 'Title', message: 'Text', body: '{"date":"2027-01-08"}' },
    },
  ]);
});

const INVALID_TOKEN_ERRORS = [
  'Unregistered',
  'ExpiredToken',
  'NotRegistered',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
];

for (const gatewayError of INVALID_TOKEN_ERRORS) {
  test(`"${gatewayError}" identifies an invalid token`, async () => {
    gateway.errorsByToken.set(PUSH.token, gatewayError);

    await assert.rejects(pushSender.sendPush(PUSH), InvalidDeviceTokenError);
  });
}

for (const gatewayError of [
  'BadDeviceToken',
  'ExpiredProviderToken',
  'SenderId mismatch',
  'TooManyRequests',
]) {
  test(`"${gatewayError}" fails without invalidating the token`, async () => {
    gateway.errorsByToken.set(PUSH.token, gatewayError);

    await assert.rejects(pushSender.sendPush(PUSH), {
      constructor: Error,
      message: `Push gateway failed to send to platform ios: ${gatewayError}`,
    });
  });
}

test('an error status fails the push', async () => {
  gateway.status = 502;

  await assert.rejects(pushSender.sendPush(PUSH), /status 502/);
});

test('a platform that is disabled in the gateway fails the push', async () => {
  gateway.enabledPlatforms = [2];

  await assert.rejects(pushSender.sendPush(PUSH), /Platform ios is disabled/);
});

test('an unreachable gateway fails with the name of the variable', async () => {
  const stoppedGateway = await startPushGatewayFake();
  await stoppedGateway.stopServer();

  const sendPromise = createGatewayPushSender(stoppedGateway.url).sendPush(PUSH);

  await assert.rejects(sendPromise, { message: 'Request to PUSH_GATEWAY_URL failed (ECONNREFUSED)' });
});
