import { groupItems } from '@dutytap/domain/grouping';
import { toShiftFormValues } from '@dutytap/domain/shift-times';

const MAX_FREQUENT_TIME_COUNT = 4;

/** Returns the most common wall-clock times of `shifts` as `{ startTime, endTime, breaks }`, sorted by start. */
export function listFrequentTimes(shifts, timeZone) {
  // Time zone conversion is slow, so shifts with equal instants are converted once.
  const countedTimes = groupItems(shifts, ({ startsAt, endsAt }) => startsAt + endsAt).map((group) => ({
    ...toShiftFormValues(group[0], timeZone),
    shiftCount: group.length,
  }));
  const countShifts = (group) => group.reduce((total, { shiftCount }) => total + shiftCount, 0);
  return groupItems(countedTimes, ({ startTime, endTime }) => startTime + endTime)
    .sort((first, second) => countShifts(second) - countShifts(first))
    .slice(0, MAX_FREQUENT_TIME_COUNT)
    .map(([{ startTime, endTime, breaks }]) => ({
      startTime,
      endTime,
      breaks: breaks.map(({ savedStartsAt, ...plannedBreak }) => plannedBreak),
    }))
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

/** Lists the active members, and the one with `savedUserId` even if deactivated. */
export function listMemberOptions(members, savedUserId) {
  return members
    .filter(({ userId, active }) => active || userId === savedUserId)
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }));
}

/** Returns the first of `preferredIds` that is among `locationOptions`, else the only option, else null. */
export function findDefaultLocationId(locationOptions, preferredIds) {
  const optionIds = locationOptions.map(({ value }) => value);
  return preferredIds.find((id) => optionIds.includes(id)) ?? (optionIds.length === 1 ? optionIds[0] : null);
}
