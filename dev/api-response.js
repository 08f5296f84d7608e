import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';

/** Returns what an axios adapter resolves with when the API answers `status` and `body`. */
export function buildApiResponse(status, body) {
  return { status, headers: { [API_RESPONSE_HEADER]: '1' }, data: JSON.stringify(body) };
}
