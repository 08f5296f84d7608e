import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { createClientId } from '../services/client-id';
import { useMember } from './useMember';

/**
 * A write in the active company: `sendRequest(variables, { api, clientId })`. A retry with equal variables
 * reuses `clientId`, so it has one effect. The visible queries are refetched before `onSuccess` or `onError`.
 */
export function useCompanyMutation(sendRequest, options) {
  const { userId, api } = useMember();
  const queryClient = useQueryClient();
  const attemptRef = useRef(null);

  async function sendAndRefetch(variables) {
    const variablesHash = hashKey([variables]);
    if (attemptRef.current?.variablesHash !== variablesHash) {
      attemptRef.current = { variablesHash, clientId: createClientId() };
    }
    try {
      const result = await sendRequest(variables, { api, clientId: attemptRef.current.clientId });
      attemptRef.current = null;
      return result;
    } finally {
      await queryClient.invalidateQueries({ queryKey: [userId] });
    }
  }

  return useMutation({ mutationFn: sendAndRefetch, ...options });
}
