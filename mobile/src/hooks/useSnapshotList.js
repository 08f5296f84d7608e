import { useStore } from 'zustand';
import { EMPTY_CLOCK_SNAPSHOT } from '@dutytap/domain/clock-snapshot';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

/** Returns the stored 'locations', 'shifts' or 'tags'. Unlike useClockState, a clock action causes no render. */
export function useSnapshotList(listName) {
  const { companyId } = useMember();
  return useStore(
    useRuntime().syncStorage.store,
    (state) => (state.snapshotsByCompanyId[companyId] ?? EMPTY_CLOCK_SNAPSHOT)[listName],
  );
}
