import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { collectAllItems } from '@dutytap/domain/pagination';
import { buildQueryKey } from '../services/api/query-client';
import { useMember } from './useMember';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** A query is subscribed only while its screen is focused, so returning to the screen refetches stale data. */
function useSharedOptions(queryType, path, params) {
  return { queryKey: buildQueryKey(useMember(), path, queryType, params), subscribed: useIsFocused() };
}

/** GET `path` in the active company. `data` is the response body. */
export function useCompanyQuery(path, params, options) {
  const { api } = useMember();
  return useQuery({
    ...useSharedOptions('resource', path, params),
    queryFn: () => api.get(path, params),
    ...options,
  });
}

/** GET a list page by page, for PagedList. `data` is the items of the pages loaded so far. */
export function usePagedQuery(path, params, options) {
  const { api } = useMember();
  return useInfiniteQuery({
    ...useSharedOptions('pages', path, params),
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/** GET every page of a list that does not grow with history, such as members. `data` is all items. */
export function useFullListQuery(path, params, options) {
  const { api } = useMember();
  return useQuery({
    ...useSharedOptions('full-list', path, params),
    queryFn: () => collectAllItems((page) => api.get(path, { ...params, ...page })),
    ...options,
  });
}
