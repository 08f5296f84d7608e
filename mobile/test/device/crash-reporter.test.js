import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios/dist/node/axios.cjs';
import { createCrashReporter } from '../../src/services/device/crash-reporter';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK with an in-memory transport, and without the integration that calls the Metro server.
jest.mock('@sentry/react-native', () => {
  // The SDK starts cleanup intervals that Sentry.close() does not stop, which would keep Jest from exiting.
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const sentry = jest.requireActual('@sentry/react-native');
  const testOptions = {
    enableNative: false,
    enableNativeNagger: false,
    transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
  };
  return { ...sentry, init: (options) => sentry.init({ ...options, ...testOptions }) };
});

const DSN = 'https://key@sentry.invalid/1';
const PASSWORD = 'correct "horse", battery';
const ACCESS_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl';
const REFRESH_TOKEN = 'Zm9vYmFyLXJlZnJlc2gtdG9rZW4tb2YtMzItYnl0ZXM';

afterEach(async () => {
  await Sentry.close();
  Sentry.getIsolationScope().clear();
  mockSendEnvelope.mockClear();
});

async function listSentEvents() {
  await Sentry.flush();
  const items = mockSendEnvelope.mock.calls.flatMap(([[, envelopeItems]]) => envelopeItems);
  return items.filter(([header]) => header.type === 'event').map(([, event]) => event);
}

async function expectOneEventWithoutSecrets() {
  const events = await listSentEvents();
  expect(events).toHaveLength(1);
  expect(JSON.stringify(events)).not.toMatch(new RegExp(`horse|battery|${ACCESS_TOKEN}|${REFRESH_TOKEN}`));
}

test('without a DSN nothing is sent', async () => {
  createCrashReporter(undefined).reportError(new Error('Upload failed'));

  expect(await listSentEvents()).toEqual([]);
});

test('a report has the error message and the tags', async () => {
  createCrashReporter(DSN).reportError(new Error('Upload failed'), { operation: 'upload_clock' });

  const [event] = await listSentEvents();
  expect(event.exception.values[0].value).toBe('Upload failed');
  expect(event.tags.operation).toBe('upload_clock');
});

test('an axios error is sent without its headers and body', async () => {
  const config = {
    headers: { Authorization: `Bearer ${ACCESS_TOKEN}` },
    data: JSON.stringify({ password: PASSWORD }),
  };

  createCrashReporter(DSN).reportError(new AxiosError('Network Error', 'ERR_NETWORK', config));

  await expectOneEventWithoutSecrets();
});

test('a thrown response object is sent without its content', async () => {
  createCrashReporter(DSN).reportError({ status: 200, data: { refreshToken: REFRESH_TOKEN } });

  await expectOneEventWithoutSecrets();
});

test('secrets in the messages of an error and its cause are redacted', async () => {
  const cause = new Error(`Cannot parse ${JSON.stringify({ password: PASSWORD })}`);

  createCrashReporter(DSN).reportError(new Error(`Cannot store ${ACCESS_TOKEN} ${REFRESH_TOKEN}`, { cause }));

  await expectOneEventWithoutSecrets();
});

test('console breadcrumbs are dropped', async () => {
  const crashReporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: PASSWORD, data: { arguments: [PASSWORD] } });

  crashReporter.reportError(new Error('Upload failed'));

  await expectOneEventWithoutSecrets();
});

test('a request breadcrumb that bypassed beforeBreadcrumb keeps only its method, status and path', async () => {
  createCrashReporter(DSN);
  const data = { method: 'GET', status_code: 401, url: `/me?key=${REFRESH_TOKEN}`, body: PASSWORD };

  Sentry.captureEvent({ message: 'Upload failed', breadcrumbs: [{ category: 'http', data }] });

  const [event] = await listSentEvents();
  expect(event.breadcrumbs[0].data).toEqual({ method: 'GET', status_code: 401, url: '/me' });
});
