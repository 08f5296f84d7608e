import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('the root URL redirects to the uncached page of the web platform', async ({ request, server }) => {
  const response = await request.get(server.url);

  expect(response.url()).toBe(`${server.url}/web/`);
  expect(response.headers()['cache-control']).toBe('no-store');
});

test('an asset is cached as immutable', async ({ request, server }) => {
  const html = await (await request.get(`${server.url}/web/`)).text();
  const [assetPath] = html.match(/\/web\/assets\/[^"]+\.js/);

  const response = await request.get(`${server.url}${assetPath}`);

  expect(response.headers()['cache-control']).toContain('immutable');
});

test('a missing asset gives a 404 instead of the page', async ({ request, server }) => {
  const response = await request.get(`${server.url}/web/assets/missing.js`);

  expect(response.status()).toBe(404);
});

test('with an http PUBLIC_URL, requests are not upgraded to HTTPS', async ({ request, server }) => {
  const response = await request.get(`${server.url}/web/`);

  expect(response.headers()['content-security-policy']).not.toContain('upgrade-insecure-requests');
});
