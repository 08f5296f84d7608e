import { useQuery } from '@tanstack/react-query';
import { MAX_PAGE_SIZE } from '@dutytap/domain/schemas/common';
import { useMember } from './useMember';

async function fetchAllItems(api, path, params, cursor) {
  const { items, nextCursor } = await api.get(path, { ...params, cursor, limit: MAX_PAGE_SIZE });
  return nextCursor ? [...items, ...(await fetchAllItems(api, path, params, nextCursor))] : items;
}

/** Caches the result of `fetchData(api)` under `keyParts`, separately for each user and company. */
export function useCompanyQuery(keyParts, fetchData, options) {
  const { userId, companyId, api } = useMember();
  return useQuery({ queryKey: [userId, companyId, ...keyParts], queryFn: () => fetchData(api), ...options });
}

/** GET every page of a list that does not grow with history, such as members. `data` is all items. */
export function useFullListQuery(path, params, options) {
  return useCompanyQuery([path, params], (api) => fetchAllItems(api, path, params), options);
}
