import { useMemo } from 'react';
import { useStore } from 'zustand';
import { EMPTY_CLOCK_SNAPSHOT } from '@dutytap/domain/clock-snapshot';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

/** Returns a name lookup and the active locations as SelectField options. Works offline. */
export function useLocations() {
  const { companyId } = useMember();
  const locations = useStore(
    useRuntime().syncStorage.store,
    (state) => (state.snapshotsByCompanyId[companyId] ?? EMPTY_CLOCK_SNAPSHOT).locations,
  );
  return useMemo(
    () => ({
      getLocationName: (locationId) => locations.find(({ id }) => id === locationId)?.name ?? null,
      locationOptions: locations
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ value: id, label: name })),
    }),
    [locations],
  );
}
