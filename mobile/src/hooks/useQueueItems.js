import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Returns the signed-in user's queue items of all companies, oldest first. */
export function useQueueItems() {
  return useStore(useRuntime().syncStorage.store, (state) => state.items);
}
