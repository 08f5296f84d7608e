import { createStore } from 'zustand';
import { pushTargetSchema } from '@dutytap/domain/schemas/push';
import { hasCompanyAccess } from '../../stores/session-store';
import { invalidateCompanyQueries } from '../api/query-client';

/** Returns null for a push that this version of the app does not know. */
function parseTarget(push) {
  return pushTargetSchema.safeParse(push.data).data ?? null;
}

/**
 * Selects the company of a tapped push. The push stays in the store as `target` until the recipient's
 * navigator is mounted, which can be after a sign-in or an unlock.
 */
export function createPushRouter(runtime) {
  const { clockService, pushService, queryClient, runInBackground, sessionService, sessionStore } = runtime;
  const store = createStore(() => ({ target: null }));

  function clearTarget() {
    store.setState({ target: null });
  }

  function refreshCompanyData(target) {
    if (!target || !hasCompanyAccess(sessionStore.getState(), target)) {
      return;
    }
    const scope = { userId: target.userId, companyId: target.companyId };
    invalidateCompanyQueries(queryClient, scope);
    runInBackground(clockService.refreshSnapshot(scope));
  }

  async function selectTargetCompany() {
    const { target } = store.getState();
    const session = sessionStore.getState();
    if (!target || !session.user) {
      return;
    }
    if (!hasCompanyAccess(session, target)) {
      clearTarget();
    } else if (session.activeCompanyId !== target.companyId) {
      await sessionService.selectCompany(target.companyId);
    }
  }

  async function openPush(push) {
    const target = parseTarget(push);
    if (!target) {
      return;
    }
    if (!hasCompanyAccess(sessionStore.getState(), target)) {
      // The recipient may have joined the company since the app last loaded the memberships.
      await sessionService.refreshMemberships();
    }
    refreshCompanyData(target);
    store.setState({ target });
    await selectTargetCompany();
  }

  function handleSessionChange(session, previousSession) {
    // On a shared phone, the next user must not read the previous user's pushes.
    if (previousSession.user && previousSession.user.id !== session.user?.id) {
      runInBackground(pushService.dismissPushes());
    }
    runInBackground(selectTargetCompany());
  }

  /** Returns its stop function. */
  function startRouting() {
    const stopFunctions = [
      sessionStore.subscribe(handleSessionChange),
      pushService.onReceive((push) => refreshCompanyData(parseTarget(push))),
      pushService.onOpen((push) => runInBackground(openPush(push))),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store, clearTarget, startRouting };
}
