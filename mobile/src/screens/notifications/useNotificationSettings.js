import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useMember } from '../../hooks/useMember';
import { usePush } from '../../hooks/usePush';
import { buildQueryKey } from '../../services/api/query-client';

function usePreferencesQueryKey() {
  return buildQueryKey(useMember(), '/me', 'notificationPreferences');
}

/** `data` maps each push type to a boolean. */
export function usePreferencesQuery() {
  const { api } = useMember();
  return useQuery({
    queryKey: usePreferencesQueryKey(),
    queryFn: async () => (await api.get('/me')).notificationPreferences,
  });
}

/** `mutate(isEnabled)` saves the preference for the push `type`. */
export function usePreferenceMutation(type, { onError }) {
  const queryClient = useQueryClient();
  const queryKey = usePreferencesQueryKey();

  async function savePreference(isEnabled, { api }) {
    const changes = { [type]: isEnabled };
    await api.patch('/me', { notificationPreferences: changes });
    queryClient.setQueryData(queryKey, (preferences) => preferences && { ...preferences, ...changes });
  }

  return useCompanyMutation(savePreference, { onError });
}

export function useIsPermissionDenied() {
  return useStore(usePush().pushRegistration.store, ({ permission }) => permission?.isGranted === false);
}
