import { getElapsedMs, HOUR_MS, MINUTE_MS } from './time.js';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
export const LONG_ENTRY_MS = 14 * HOUR_MS;

export const REVIEW_FLAGS = ['clock_skew', 'long_duration', 'self_reported_end', 'inactive_tag'];
export const ENTRY_FLAGS = [...REVIEW_FLAGS, 'recorded_offline'];

function exceedsTolerance(earlierInstant, laterInstant) {
  return getElapsedMs(earlierInstant, laterInstant) > CLOCK_TOLERANCE_MS;
}

/** Returns `entry` with each flag of `conditionByFlag` whose value is truthy. */
export function addFlags(entry, conditionByFlag) {
  const addedFlags = ENTRY_FLAGS.filter((flag) => conditionByFlag[flag]);
  return {
    ...entry,
    flags: [...new Set([...entry.flags, ...addedFlags])],
    needsReview: entry.needsReview || addedFlags.some((flag) => REVIEW_FLAGS.includes(flag)),
  };
}

/** Adds the flags that follow from comparing an uploaded action's device times with `receivedAt`. */
export function addUploadFlags(entry, clockAction, receivedAt) {
  const { occurredAt, sentAt, lastServerTime, isSelfReported } = clockAction;
  const isDeviceClockSkewed = exceedsTolerance(sentAt, receivedAt) || exceedsTolerance(receivedAt, sentAt);
  const isInFuture = exceedsTolerance(receivedAt, occurredAt);
  // A self-reported time is in the past by definition, and has its own flag.
  const isBackdated = !isSelfReported && lastServerTime && exceedsTolerance(occurredAt, lastServerTime);
  return addFlags(entry, {
    clock_skew: isDeviceClockSkewed || isInFuture || isBackdated,
    recorded_offline: !isSelfReported && exceedsTolerance(occurredAt, sentAt),
  });
}
