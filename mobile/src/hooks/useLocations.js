import { useMemo } from 'react';
import { useSnapshotList } from './useSnapshotList';

/** Returns a name lookup and the active locations as SelectField options. Works offline. */
export function useLocations() {
  const locations = useSnapshotList('locations');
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
