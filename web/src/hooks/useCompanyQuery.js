import { useQuery } from '@tanstack/react-query';
import { collectAllItems } from '@dutytap/domain/pagination';
import { useMember } from './useMember';

/** Caches the result of `fetchData(api)` under `keyParts`, separately for each user and company. */
export function useCompanyQuery(keyParts, fetchData, options) {
  const { userId, companyId, api } = useMember();
  return useQuery({ queryKey: [userId, companyId, ...keyParts], queryFn: () => fetchData(api), ...options });
}

/** GET every page of a list that does not grow with history, such as members. `data` is all items. */
export function useFullListQuery(path, params, options) {
  return useCompanyQuery(
    [path, params],
    (api) => collectAllItems((page) => api.get(path, { ...params, ...page })),
    options,
  );
}
