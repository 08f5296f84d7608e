import { QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5000;

/** The key of every authenticated query starts with the user's ID. */
export function buildCompaniesQueryKey(userId) {
  return [userId, '/me/companies'];
}

// A 403 means that the role or the membership has changed.
function refetchCompaniesIfForbidden(error, { queryKey: [userId] }) {
  if (error.status === 403) {
    queryClient.invalidateQueries({ queryKey: buildCompaniesQueryKey(userId) });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refetchCompaniesIfForbidden }),
  // Without a connection a request fails with a message, instead of waiting with no feedback.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
