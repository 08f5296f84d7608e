import { useQuery } from '@tanstack/react-query';
import { sendRequest } from '../services/http-client';

/** `data` is `{ canSendEmail }`. */
export function useCapabilitiesQuery() {
  return useQuery({
    queryKey: ['/auth/capabilities'],
    queryFn: () => sendRequest({ url: '/auth/capabilities' }),
    staleTime: Infinity,
  });
}
