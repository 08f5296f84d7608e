import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5000;

export function createQueryClient() {
  return new QueryClient({
    // The phone's connection state is unreliable, so requests are always attempted. Loaded lists stay
    // cached until the company changes, so they remain readable without a signal.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Every key starts with the user and the company, so a late response never shows under another one. */
export function buildQueryKey({ userId, companyId }, ...keyParts) {
  return [userId, companyId, ...keyParts];
}

export function invalidateCompanyQueries(queryClient, scope) {
  return queryClient.invalidateQueries({ queryKey: buildQueryKey(scope) });
}
