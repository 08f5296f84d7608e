import { MINUTE_MS } from '@dutytap/domain/time';
import { useCompanyQuery, useFullListQuery } from '../../hooks/useCompanyQuery';

const PREVIEW_MEMBER_COUNT = 4;
const REFRESH_INTERVAL_MS = MINUTE_MS;

/** `data` is the first few members on duty as `items`, and the `totalCount`. */
export function useOnDutyPreview(isEnabled) {
  return useCompanyQuery(
    '/on-duty',
    { limit: PREVIEW_MEMBER_COUNT },
    { enabled: isEnabled, refetchInterval: REFRESH_INTERVAL_MS },
  );
}

export function useOnDutyMembers() {
  return useFullListQuery('/on-duty', {}, { refetchInterval: REFRESH_INTERVAL_MS });
}
