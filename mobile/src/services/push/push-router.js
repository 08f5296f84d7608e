import { createStore } from 'zustand';
import { pushTargetSchema } from '@dutytap/domain/schemas/push';
import { hasCompanyAccess, selectActiveCompany } from '../../stores/session-store';
import { invalidateCompanyQueries } from '../api/query-client';

/** Returns null for a push that this version of the app does not know. */
function parseTarget(push) {
  return pushTargetSchema.safeParse(push.data).data ?? null;
}

/**
 * Keeps a tapped push in the store as `target` until the recipient's navigator opens it, which can be after
 * a sign-in, an unlock or a company switch. `onOpenFailed({ code })` reports a push that cannot be opened.
 */
export function createPushRouter(runtime, onOpenFailed) {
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

  function selectTargetCompany() {
    const { target } = store.getState();
    if (target) {
      runInBackground(sessionService.selectCompany(target.companyId));
    }
  }

  function resolveTarget() {
    const { target } = store.getState();
    const session = sessionStore.getState();
    if (!target || !session.user || session.lock) {
      return;
    }
    if (session.user.id !== target.userId) {
      clearTarget();
    } else if (!hasCompanyAccess(session, target)) {
      clearTarget();
      onOpenFailed({ code: 'no_access' });
    } else if (!selectActiveCompany(session)?.hasAccess) {
      // While a company is open, PushCompanySwitch decides, because a form may have unsaved input.
      selectTargetCompany();
    }
  }

  async function openPush(push) {
    const target = parseTarget(push);
    if (!target) {
      return;
    }
    if (!hasCompanyAccess(sessionStore.getState(), target)) {
      try {
        // The recipient may have joined the company since the app last loaded the memberships.
        await sessionService.refreshMemberships();
      } catch (error) {
        onOpenFailed(error);
        throw error;
      }
    }
    refreshCompanyData(target);
    store.setState({ target });
    resolveTarget();
  }

  function handleSessionChange(session, previousSession) {
    // On a shared phone, the next user must not read the previous user's pushes.
    if (previousSession.user && previousSession.user.id !== session.user?.id) {
      runInBackground(pushService.dismissPushes());
    }
    resolveTarget();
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

  return { store, clearTarget, selectTargetCompany, startRouting };
}
