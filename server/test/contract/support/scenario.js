import { randomBytes, randomUUID } from 'node:crypto';
import { insertCompany, insertMember } from '../../../../dev/fixtures/accounts.js';
import { insertRejectedEntry } from '../../../../dev/fixtures/clock-conflicts.js';
import { insertDefect } from '../../../../dev/fixtures/defects.js';
import {
  insertLocation,
  insertShift,
  insertTag,
  insertTimeEntry,
} from '../../../../dev/fixtures/time-tracking.js';
import { generateSecretToken } from '../../../src/auth/secret-tokens.js';
import { listConflicts } from '../../../src/clock-conflicts/queries.js';
import { insertComment } from '../../../src/comments/queries.js';
import { setInvitationToken, upsertInvitations } from '../../../src/invitations/queries.js';
import { upsertResetToken } from '../../../src/password-reset/queries.js';
import { buildInvitee } from '../../support/accounts.js';
import { buildTimes } from '../../support/entry-writes.js';
import { uploadPhoto } from '../../support/photos.js';

const TAG_UID_BYTE_COUNT = 7;

async function insertTimeTracking(pool, company, member) {
  const times = buildTimes('08:00', '16:00');
  const location = await insertLocation(pool, company);
  const tagUid = randomBytes(TAG_UID_BYTE_COUNT).toString('hex').toUpperCase();
  const tag = await insertTag(pool, location, { tagUid });
  const shift = await insertShift(pool, member, location, {
    startsAt: times.clockInAt,
    endsAt: times.clockOutAt,
  });
  const entry = await insertTimeEntry(pool, member, {
    ...times,
    shiftId: shift.id,
    tag,
    flags: ['clock_skew'],
  });
  await insertRejectedEntry(pool, member, times);
  const [conflict] = await listConflicts(pool, company.id, { rowLimit: 1 });
  return {
    locationId: location.id,
    tagId: tag.id,
    tagUid,
    shiftId: shift.id,
    entryId: entry.id,
    conflictId: conflict.id,
  };
}

async function insertTeamContent(pool, member) {
  const defect = await insertDefect(pool, member, { status: 'assigned', assignee: member });
  const comment = await insertComment(pool, member, { clientId: randomUUID(), text: 'The pool opens at 9' });
  return { defectId: defect.id, commentId: comment.id, storageKey: await uploadPhoto(member) };
}

async function insertInvitation(pool, company) {
  const [invitation] = await upsertInvitations(pool, company.id, [buildInvitee()], 'en');
  const { token, tokenHash } = generateSecretToken();
  await setInvitationToken(pool, invitation.id, { tokenHash, deliveryChannel: 'email' });
  return { invitationId: invitation.id, invitationToken: token };
}

async function insertResetToken(pool, { email }) {
  const { token, tokenHash } = generateSecretToken();
  await upsertResetToken(pool, { email, tokenHash, lifetimeMinutes: 60 });
  return token;
}

/**
 * Creates a company with one resource of each kind. Returns their IDs and tokens, and the signed-in `member`
 * who has `role` and owns them. Display names are unique, so they identify the company in a CSV file.
 */
export async function createScenario({ pool, createMember }, role = 'admin') {
  const company = await insertCompany(pool);
  const member = await createMember(company, { role, displayName: `Member ${randomUUID()}` });
  const colleague = await insertMember(pool, company, { role: 'admin' });
  await insertTimeEntry(pool, colleague, { clockInAt: new Date() });
  return {
    member,
    companyId: company.id,
    userId: member.userId,
    displayName: member.displayName,
    colleagueId: colleague.userId,
    resetToken: await insertResetToken(pool, member),
    ...(await insertTimeTracking(pool, company, member)),
    ...(await insertTeamContent(pool, member)),
    ...(await insertInvitation(pool, company)),
  };
}
