import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COOKIE_SESSION_HEADER } from '@dutytap/domain/web-platform';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { startTestServer } from '../support/test-server.js';

const { anonymous, createTeam } = await startTestServer();
const { manager } = await createTeam();
const credentials = { email: manager.email, password: TEST_PASSWORD };

function postFromBrowser(url, body) {
  return anonymous.post(url, body).set(COOKIE_SESSION_HEADER, '1');
}

function getCookie(response) {
  return response.get('Set-Cookie')[0].split(';')[0];
}

test('a browser receives the refresh token only in a protected cookie', async () => {
  const response = await postFromBrowser('/auth/login', credentials);

  assert.deepEqual(Object.keys(response.body), ['accessToken', 'user']);
  assert.match(response.get('Set-Cookie')[0], /; Path=\/auth; .*HttpOnly; Secure; SameSite=Strict$/);
});

test('the app receives no cookie', async () => {
  const response = await anonymous.post('/auth/login', credentials);

  assert.equal(response.get('Set-Cookie'), undefined);
});

test('a refresh rotates the cookie', async () => {
  const cookie = getCookie(await postFromBrowser('/auth/login', credentials));

  const response = await postFromBrowser('/auth/refresh').set('Cookie', cookie);

  assert.equal(response.body.user.id, manager.userId);
  assert.notEqual(getCookie(response), cookie);
});

test('the cookie is ignored without the cookie session header', async () => {
  const cookie = getCookie(await postFromBrowser('/auth/login', credentials));

  const response = await anonymous.post('/auth/refresh', {}).set('Cookie', cookie);

  assert.equal(response.status, 400);
});

test('a malformed cookie gives a 401', async () => {
  const response = await postFromBrowser('/auth/refresh').set('Cookie', 'dutytap_refresh_token=j:{}');

  assert.equal(response.status, 401);
});

test('signing out revokes the session and clears the cookie', async () => {
  const cookie = getCookie(await postFromBrowser('/auth/login', credentials));

  const response = await postFromBrowser('/auth/logout').set('Cookie', cookie);

  assert.equal(getCookie(response), 'dutytap_refresh_token=');
  assert.equal((await postFromBrowser('/auth/refresh').set('Cookie', cookie)).status, 401);
});
