import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@dutytap/domain/time';
import { createApiFake } from '../../../dev/api-fake';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { createHttpClient } from '../../src/services/api/http-client';
import { insertCompanyWithMember } from '../support/database';
import { createTestDevice } from '../support/device';

async function setUpRealServer() {
  const { member } = await insertCompanyWithMember();
  return { email: member.email, device: createTestDevice() };
}

function setUpApiFake() {
  const api = createApiFake();
  const { user } = api.addMembership('worker@example.com');
  return { email: user.email, device: createTestDevice({ sendRequest: api.sendRequest }) };
}

describe.each([
  { name: 'the real server', setUpApi: setUpRealServer },
  { name: 'api-fake.js', setUpApi: setUpApiFake },
])('$name', ({ setUpApi }) => {
  async function signIn(password = TEST_PASSWORD) {
    const { email, device } = await setUpApi();
    const { sendRequest } = createHttpClient(device.apiConfig);
    const login = await sendRequest({ method: 'POST', url: '/auth/login', data: { email, password } });
    const authorization = { Authorization: `Bearer ${login.accessToken}` };
    const { items: companies } = await sendRequest({ url: '/me/companies', headers: authorization });
    const headers = { ...authorization, 'X-Company-Id': companies[0].id };

    function postClockIn(overrides) {
      const now = new Date().toISOString();
      const data = { clientId: randomUUID(), action: 'clock_in', occurredAt: now, sentAt: now, ...overrides };
      return sendRequest({ method: 'POST', url: '/time-entries', headers, data });
    }

    return {
      postClockIn,
      getClock: (headerOverrides) =>
        sendRequest({ url: '/clock', headers: { ...headers, ...headerOverrides } }),
      postRefresh: () =>
        sendRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken: login.refreshToken } }),
    };
  }

  test('rejects a wrong password', async () => {
    await expect(signIn('wrong password')).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });
  });

  test('rejects an unknown access token', async () => {
    const { getClock } = await signIn();

    await expect(getClock({ Authorization: 'Bearer unknown' })).rejects.toMatchObject({
      status: 401,
      code: 'unauthorized',
    });
  });

  test('rejects a company without a membership', async () => {
    const { getClock } = await signIn();

    await expect(getClock({ 'X-Company-Id': randomUUID() })).rejects.toMatchObject({
      status: 403,
      code: 'no_access',
    });
  });

  test('accepts a refresh token again after a lost response', async () => {
    const { postRefresh } = await signIn();
    await postRefresh();

    await expect(postRefresh()).resolves.toHaveProperty('accessToken');
  });

  test('returns the open entry in the snapshot', async () => {
    const { getClock, postClockIn } = await signIn();

    const entry = await postClockIn();

    await expect(getClock()).resolves.toMatchObject({ openEntry: entry, recentEntries: [entry] });
  });

  test('answers a repeated clientId with the same entry', async () => {
    const { postClockIn } = await signIn();
    const entry = await postClockIn();

    await expect(postClockIn({ clientId: entry.clientId })).resolves.toEqual(entry);
  });

  test('answers a second clock_in with a conflict', async () => {
    const { postClockIn } = await signIn();
    await postClockIn();

    await expect(postClockIn()).rejects.toMatchObject({ status: 409, code: 'already_clocked_in' });
  });

  test('flags a device clock that is 6 minutes slow', async () => {
    const { postClockIn } = await signIn();
    const deviceTime = addMilliseconds(new Date(), -6 * MINUTE_MS);

    const entry = await postClockIn({ occurredAt: deviceTime, sentAt: deviceTime });

    expect(entry.flags).toEqual(['clock_skew']);
  });
});
