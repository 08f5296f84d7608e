// The check-in workflow. `runtime` is the result of createRuntime, `scope` is `{ userId, companyId, timeZone }`.
import { buildScanAction, findActiveTag, resolveCheckInScan } from '@dutytap/domain/tag-scan';
import { SECOND_MS } from '@dutytap/domain/time';
import { listAccessibleCompanies } from '../../stores/session-store';

const TAG_LIST_TIMEOUT_MS = 2 * SECOND_MS;

/** Resolves with true when `refreshPromise` fulfills within TAG_LIST_TIMEOUT_MS, else with false. */
function waitForRefresh(refreshPromise) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), TAG_LIST_TIMEOUT_MS);
    refreshPromise
      .then(() => resolve(true))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the first of the user's companies in which `tagUid` is active, or null. */
function findTagCompany({ sessionStore, syncStorage }, tagUid) {
  const { snapshotsByCompanyId } = syncStorage.store.getState();
  const hasTag = (company) => findActiveTag(snapshotsByCompanyId[company.id]?.tags ?? [], tagUid);
  return listAccessibleCompanies(sessionStore.getState()).find(hasTag) ?? null;
}

/** Commits `actionInputs` for the scan of `outcome`, and resolves with the final outcome. */
export async function recordScanActions({ clockService, crashReporter }, scope, outcome, actionInputs) {
  try {
    const { clockActions, conflictCode } = await clockService.recordActions(scope, actionInputs);
    return conflictCode ? { code: 'clock_state_changed' } : { ...outcome, code: 'accepted', clockActions };
  } catch (error) {
    crashReporter.reportError(error, { operation: 'record_scan' });
    return { code: 'not_saved' };
  }
}

/** Starts refreshing the tag list. Returns the function that turns the scanned UID into an outcome. */
export function beginCheckIn(runtime, scope) {
  const { clockService, deviceClock, runInBackground } = runtime;
  const refreshPromise = clockService.refreshSnapshot(scope);
  runInBackground(refreshPromise);

  return async function processTag(tagUid) {
    const { tags, serverTime } = clockService.getClockState(scope);
    const scan = { tagUid, scannedAt: deviceClock.getNow(), lastServerTime: serverTime };
    // A known tag never waits for the network. Any other tag may have been registered a moment ago.
    const isKnownTag = findActiveTag(tags, tagUid) !== null;
    const isTagListCurrent = isKnownTag || (await waitForRefresh(refreshPromise));

    const outcome = resolveCheckInScan(clockService.getClockState(scope), scan);
    if (outcome.code === 'tag_not_registered') {
      return { ...outcome, isTagListCurrent, tagCompany: findTagCompany(runtime, tagUid) };
    }
    if (outcome.code === 'accepted') {
      return recordScanActions(runtime, scope, outcome, [buildScanAction(scan, outcome.openEntry)]);
    }
    return outcome;
  };
}
