import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** `sheetIds` is in opening order, so its last element is the topmost sheet. */
const useSheetStore = create(() => ({ sheetIds: [] }));

export function useHasOpenSheet() {
  return useSheetStore(({ sheetIds }) => sheetIds.length > 0);
}

/** Registers the calling sheet as open while it is mounted. `isCovered` is true below another sheet. */
export function useSheetRegistration() {
  const sheetId = useId();
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));

  useEffect(() => {
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
    };
  }, [sheetId]);

  return { isCovered };
}
