import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidateCompanyQueries } from '../services/api/query-client';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

/**
 * A write that needs a connection: `sendRequest(variables, { api, clientId })`. The company's data is
 * refetched afterwards. `clientId` stays the same until the same variables succeed, so a retry after a
 * lost response has one effect.
 */
export function useCompanyMutation(sendRequest, options) {
  const member = useMember();
  const { clockService, createUuid, queryClient, runInBackground } = useRuntime();
  const attemptRef = useRef(null);

  async function sendAttempt(variables) {
    const serializedVariables = JSON.stringify([variables]);
    if (attemptRef.current?.serializedVariables !== serializedVariables) {
      attemptRef.current = { serializedVariables, clientId: createUuid() };
    }
    const result = await sendRequest(variables, { api: member.api, clientId: attemptRef.current.clientId });
    attemptRef.current = null;
    return result;
  }

  function refetchCompanyData() {
    invalidateCompanyQueries(queryClient, member);
    runInBackground(clockService.refreshSnapshot(member));
  }

  return useMutation({ mutationFn: sendAttempt, onSettled: refetchCompanyData, ...options });
}
