// An in-memory API for the sync tests: sessions and the clock routes only, as an axios adapter.
// mobile/test/sync/api-contract.test.js holds it to the real server's behavior.
import { applyClockAction, findClockConflict } from '@dutytap/domain/clock';
import { addEntryToSnapshot, EMPTY_CLOCK_SNAPSHOT } from '@dutytap/domain/clock-snapshot';
import { addUploadFlags } from '@dutytap/domain/entry-flags';
import { clockActionSchema } from '@dutytap/domain/schemas/clock';
import { buildApiResponse } from './api-response.js';
import { TEST_PASSWORD } from './test-logins.js';

function buildError(status, code) {
  return { status, body: { code, message: code } };
}

function applyAction(membership, clockAction) {
  const { snapshot, company } = membership;
  const receivedAt = new Date();
  const lastClockOutAt = snapshot.recentEntries[0]?.clockOutAt;
  const conflictCode = findClockConflict({ ...snapshot, lastClockOutAt }, clockAction, receivedAt);
  if (conflictCode) {
    return buildError(409, conflictCode);
  }
  const appliedEntry = applyClockAction(snapshot.openEntry, clockAction, {
    timeZone: company.timezone,
    shifts: [],
  });
  const entry = {
    id: crypto.randomUUID(),
    ...addUploadFlags(appliedEntry, clockAction, receivedAt),
    syncState: 'synced',
  };
  membership.snapshot = addEntryToSnapshot(snapshot, entry, clockAction);
  return { status: clockAction.action === 'clock_in' ? 201 : 200, body: entry };
}

function recordAction(membership, body) {
  const { data: clockAction } = clockActionSchema.safeParse(body);
  if (!clockAction) {
    return buildError(400, 'validation_failed');
  }
  // The fake's companies have no tags.
  if (clockAction.tagUid) {
    return buildError(422, 'tag_not_registered');
  }
  const { outcomeByClientId } = membership;
  if (!outcomeByClientId.has(clockAction.clientId)) {
    outcomeByClientId.set(clockAction.clientId, applyAction(membership, clockAction));
  }
  return outcomeByClientId.get(clockAction.clientId);
}

export function createApiFake() {
  const memberships = [];
  const userByAccessToken = new Map();
  const userByRefreshToken = new Map();

  function findUser(email) {
    return memberships.find(({ user }) => user.email === email)?.user;
  }

  /** Adds `email` to a new company. Tests read `snapshot` and set `active` on the returned membership. */
  function addMembership(email) {
    const membership = {
      user: findUser(email) ?? { id: crypto.randomUUID(), email, displayName: email, locale: 'system' },
      company: {
        id: crypto.randomUUID(),
        name: `Company ${memberships.length + 1}`,
        timezone: 'Europe/Berlin',
        role: 'staff',
      },
      active: true,
      snapshot: EMPTY_CLOCK_SNAPSHOT,
      outcomeByClientId: new Map(),
    };
    memberships.push(membership);
    return membership;
  }

  function issueTokens(user) {
    const body = { accessToken: crypto.randomUUID(), refreshToken: crypto.randomUUID(), user };
    userByAccessToken.set(body.accessToken, user);
    userByRefreshToken.set(body.refreshToken, user);
    return { status: 200, body };
  }

  function handleAuthRequest(url, { email, password, refreshToken }) {
    if (url === '/auth/login') {
      const user = findUser(email);
      return user && password === TEST_PASSWORD ? issueTokens(user) : buildError(401, 'invalid_credentials');
    }
    if (url === '/auth/refresh') {
      const user = userByRefreshToken.get(refreshToken);
      return user ? issueTokens(user) : buildError(401, 'unauthorized');
    }
    userByRefreshToken.delete(refreshToken);
    return { status: 204 };
  }

  function handleUserRequest({ url, headers }, body) {
    const user = userByAccessToken.get(headers.get('Authorization')?.replace('Bearer ', ''));
    if (!user) {
      return buildError(401, 'unauthorized');
    }
    const activeMemberships = memberships.filter(
      (membership) => membership.user === user && membership.active,
    );
    if (url === '/me/companies') {
      return {
        status: 200,
        body: { items: activeMemberships.map(({ company }) => company), nextCursor: null },
      };
    }
    const membership = activeMemberships.find(({ company }) => company.id === headers.get('X-Company-Id'));
    if (!membership) {
      return buildError(403, 'no_access');
    }
    if (url === '/clock') {
      return { status: 200, body: { ...membership.snapshot, serverTime: new Date() } };
    }
    return url === '/time-entries' ? recordAction(membership, body) : buildError(404, 'not_found');
  }

  async function sendRequest(config) {
    const requestBody = JSON.parse(config.data ?? '{}');
    const { status, body } = config.url.startsWith('/auth/')
      ? handleAuthRequest(config.url, requestBody)
      : handleUserRequest(config, requestBody);
    return buildApiResponse(status, body);
  }

  return {
    sendRequest,
    addMembership,
    expireAccessTokens: () => userByAccessToken.clear(),
    expireRefreshTokens: () => userByRefreshToken.clear(),
  };
}
