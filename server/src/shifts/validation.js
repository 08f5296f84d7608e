import { findShiftOverlaps, findShiftViolation } from '@dutytap/domain/shift-rules';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { listLocationsById } from '../locations/queries.js';
import { listMembersById } from '../members/queries.js';
import { listOverlappingShifts } from './queries.js';

export function listDistinctValues(shifts, fieldName) {
  return [...new Set(shifts.map((shift) => shift[fieldName]))];
}

/** Returns `shifts` with their members' fields. Throws unless every `userId` is an active member. */
export async function attachActiveMembers(client, companyId, shifts) {
  const userIds = listDistinctValues(shifts, 'userId');
  const members = await listMembersById(client, companyId, userIds);
  if (members.length < userIds.length) {
    throw createNotFoundError('Member');
  }
  const inactiveMember = members.find(({ active }) => !active);
  if (inactiveMember) {
    throw new HttpError(422, 'member_inactive', `userId ${inactiveMember.id} is a deactivated member`);
  }
  const displayNames = new Map(members.map(({ id, displayName }) => [id, displayName]));
  return shifts.map((shift) => ({
    ...shift,
    displayName: displayNames.get(shift.userId),
    isMemberActive: true,
  }));
}

export async function assertActiveLocations(client, companyId, shifts) {
  const locationIds = listDistinctValues(shifts, 'locationId');
  const locations = await listLocationsById(client, companyId, locationIds);
  if (locations.length < locationIds.length) {
    throw createNotFoundError('Location');
  }
  const inactiveLocation = locations.find(({ active }) => !active);
  if (inactiveLocation) {
    throw new HttpError(
      422,
      'location_inactive',
      `locationId ${inactiveLocation.id} is an archived location`,
    );
  }
}

function describeOverlap({ shift, otherShift }) {
  return {
    userId: shift.userId,
    displayName: shift.displayName,
    shift: { startsAt: shift.startsAt, endsAt: shift.endsAt },
    // `id` is null when the other shift is part of the same request.
    otherShift: { id: otherShift.id ?? null, startsAt: otherShift.startsAt, endsAt: otherShift.endsAt },
  };
}

export async function assertNoOverlaps(client, companyId, shifts) {
  const overlaps = findShiftOverlaps(shifts, await listOverlappingShifts(client, companyId, shifts));
  if (overlaps.length > 0) {
    throw new HttpError(
      409,
      'shift_overlap',
      'Shifts of one member must not overlap',
      overlaps.map(describeOverlap),
    );
  }
}

/** A daylight-saving transition can make a copy last 25 hours, or move a break past its end. */
export function assertValidCopies(copies) {
  const details = copies.flatMap((copy) => {
    const { userId, displayName, startsAt, endsAt } = copy;
    const violation = findShiftViolation(copy);
    return violation ? [{ userId, displayName, shift: { startsAt, endsAt }, code: violation.code }] : [];
  });
  if (details.length > 0) {
    const message = 'A daylight-saving transition makes the wall-clock times of a copied shift invalid';
    throw new HttpError(422, 'invalid_shift_copy', message, details);
  }
}
