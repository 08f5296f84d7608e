import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../../../dev/test-logins.js';
import { buildInvitee, NEW_PASSWORD } from '../../support/accounts.js';
import { buildClockAction, getInstantMinutesAgo } from '../../support/clock-actions.js';
import {
  buildBreak,
  buildTimes,
  EDIT_REASON,
  getBerlinInstant,
  JANUARY,
  WORK_DATE,
} from '../../support/entry-writes.js';
import { SMALL_JPEG } from '../../support/photos.js';

function buildEmptyRequest() {
  return {};
}

function buildList(query) {
  return { query: { limit: 10, ...query } };
}

function buildWrite(fields, params) {
  return { params, body: { clientId: randomUUID(), ...fields } };
}

function buildShift({ userId, locationId }) {
  return {
    userId,
    locationId,
    startsAt: getBerlinInstant('17:00'),
    endsAt: getBerlinInstant('23:00'),
    breaks: [{ startsAt: getBerlinInstant('20:00'), minutes: 30 }],
    note: 'Banquet',
  };
}

function buildEntryFields({ conflictId }) {
  return {
    ...buildTimes('17:00', '23:00'),
    breaks: [buildBreak('20:00', '20:30')],
    editReason: EDIT_REASON,
    resolvedConflictIds: [conflictId],
  };
}

function buildTransition({ member, colleagueId }) {
  return member.role === 'staff'
    ? { fromStatus: 'assigned', toStatus: 'in_progress' }
    : { fromStatus: 'assigned', toStatus: 'assigned', assigneeId: colleagueId };
}

const ANONYMOUS_REQUESTS = {
  'GET /health': buildEmptyRequest,
  'GET /auth/capabilities': buildEmptyRequest,
  'POST /auth/login': ({ member }) => ({ body: { email: member.email, password: TEST_PASSWORD } }),
  'POST /auth/refresh': ({ member }) => ({ body: { refreshToken: member.refreshToken } }),
  'POST /auth/logout': ({ member }) => ({ body: { refreshToken: member.refreshToken } }),
  'POST /auth/look-up-invitation': ({ invitationToken }) => ({ body: { invitationToken } }),
  'POST /auth/accept-invitation': ({ invitationToken }) => ({
    body: { invitationToken, password: NEW_PASSWORD },
  }),
  'POST /auth/request-password-reset': ({ member }) => ({ body: { email: member.email, language: 'de' } }),
  'POST /auth/reset-password': ({ resetToken }) => ({ body: { resetToken, password: NEW_PASSWORD } }),
};

const USER_REQUESTS = {
  'GET /me': buildEmptyRequest,
  'PATCH /me': () => ({
    body: { displayName: 'Anna Roth', locale: 'pl', notificationPreferences: { shiftChanged: false } },
  }),
  'GET /me/companies': buildEmptyRequest,
  'POST /device-tokens': () => ({ body: { token: 'device-token', platform: 'ios', locale: 'de' } }),
  'DELETE /device-tokens': () => ({ body: { token: 'device-token' } }),
};

const STAFF_REQUESTS = {
  'GET /locations': () => buildList(),
  'GET /clock': buildEmptyRequest,
  'POST /time-entries': ({ tagUid }) => ({
    body: buildClockAction('clock_in', { tagUid, lastServerTime: getInstantMinutesAgo(1) }),
  }),
  'GET /time-entries': () => buildList(JANUARY),
  'GET /time-entries/:id': ({ entryId }) => ({ params: { id: entryId } }),
  'GET /on-duty': () => buildList(),
  'GET /hours': () => buildList({ ...JANUARY, groupBy: 'shift' }),
  'GET /shifts': ({ userId }) => buildList({ ...JANUARY, userId }),
  'GET /defects': () => buildList({ filter: 'all', status: 'assigned' }),
  'POST /defects': ({ locationId }) =>
    buildWrite({ title: 'Broken lamp', description: 'It flickers', locationId, priority: 'high' }),
  'GET /defects/:id': ({ defectId }) => ({ params: { id: defectId } }),
  'POST /defects/:id/transition': (scenario) =>
    buildWrite(buildTransition(scenario), { id: scenario.defectId }),
  'POST /defects/:id/comments': ({ defectId }) => buildWrite({ text: 'Part ordered' }, { id: defectId }),
  'POST /defects/:id/photos': ({ defectId, storageKey }) =>
    buildWrite({ photos: [{ storageKey, takenAt: getBerlinInstant('09:00') }] }, { id: defectId }),
  'POST /photos': () => ({ ...buildWrite(), photo: SMALL_JPEG }),
  'GET /photos/:storageKey': ({ storageKey }) => ({ params: { storageKey }, query: { size: 'thumbnail' } }),
  'GET /comments': () => buildList(),
  'POST /comments': ({ storageKey }) => buildWrite({ text: 'New menu', photoKey: storageKey }),
  'DELETE /comments/:id': ({ commentId }) => ({ params: { id: commentId } }),
};

const MANAGER_REQUESTS = {
  'GET /members': () => buildList(),
  'GET /team/time-entries': ({ userId }) => buildList({ ...JANUARY, userId, needsReview: true }),
  'POST /team/time-entries': (scenario) =>
    buildWrite({ ...buildEntryFields(scenario), userId: scenario.userId }),
  'PATCH /time-entries/:id': (scenario) =>
    buildWrite({ ...buildEntryFields(scenario), version: 1, isVoided: false }, { id: scenario.entryId }),
  'POST /time-entries/:id/review': ({ entryId }) => ({ params: { id: entryId }, body: { version: 1 } }),
  'GET /team/hours': ({ userId }) => buildList({ ...JANUARY, userId, groupBy: 'shift' }),
  'GET /team/review-count': () => ({ query: JANUARY }),
  'GET /team/time-entries.csv': () => ({ query: { ...JANUARY, locale: 'de' } }),
  'GET /team/hours.csv': () => ({ query: { ...JANUARY, locale: 'de' } }),
  'GET /team/clock-conflicts': () => buildList(),
  'POST /team/clock-conflicts/:id/dismiss': ({ conflictId }) => ({ params: { id: conflictId } }),
  'POST /shifts': (scenario) => buildWrite(buildShift(scenario)),
  'POST /shifts/bulk': (scenario) => buildWrite({ shifts: [buildShift(scenario)] }),
  'POST /shifts/copy-week': () => buildWrite({ sourceWeekStart: WORK_DATE, targetWeekStart: '2026-01-12' }),
  'PATCH /shifts/:id': (scenario) => ({ params: { id: scenario.shiftId }, body: buildShift(scenario) }),
  'DELETE /shifts/:id': ({ shiftId }) => ({ params: { id: shiftId } }),
};

const ADMIN_REQUESTS = {
  'PATCH /company': () => ({ body: { name: 'Hotel Wisła', timezone: 'Europe/Warsaw' } }),
  'PATCH /members/:userId': ({ colleagueId }) => ({
    params: { userId: colleagueId },
    body: { role: 'staff', active: false },
  }),
  'GET /invitations': () => buildList(),
  'POST /invitations': () => buildWrite({ ...buildInvitee(), language: 'pl' }),
  'POST /invitations/bulk': () => buildWrite({ invitations: [buildInvitee()], language: 'pl' }),
  'POST /invitations/:id/reissue': ({ invitationId }) => ({ params: { id: invitationId } }),
  'DELETE /invitations/:id': ({ invitationId }) => ({ params: { id: invitationId } }),
  'POST /locations': () => buildWrite({ name: 'Spa', active: true }),
  'POST /locations/bulk': () => buildWrite({ names: ['Spa', 'Lobby'] }),
  'PATCH /locations/:id': ({ locationId }) => ({
    params: { id: locationId },
    body: { name: 'Foyer', active: false },
  }),
  'GET /nfc-tags': () => buildList(),
  'POST /nfc-tags': ({ locationId }) =>
    buildWrite({ tagUid: '04A23B1C5D6E80', locationId, label: 'Side door', active: true }),
  'PATCH /nfc-tags/:id': ({ tagId, tagUid, locationId }) => ({
    params: { id: tagId },
    body: { tagUid, locationId, label: 'Side door', active: false },
  }),
};

const REQUESTS_BY_MINIMUM_ROLE = {
  none: ANONYMOUS_REQUESTS,
  user: USER_REQUESTS,
  staff: STAFF_REQUESTS,
  manager: MANAGER_REQUESTS,
  admin: ADMIN_REQUESTS,
};

/**
 * One case per route. `minimumRole` is the contract, so it is not derived from the server's permissions.
 * `buildRequest(scenario)` returns a `{ params, query, body, photo }` that succeeds in a new scenario.
 */
export const ROUTE_CASES = Object.entries(REQUESTS_BY_MINIMUM_ROLE).flatMap(([minimumRole, requests]) =>
  Object.entries(requests).map(([route, buildRequest]) => ({
    route,
    minimumRole,
    buildRequest,
    isWrite: !route.startsWith('GET '),
  })),
);
