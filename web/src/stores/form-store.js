import { create } from 'zustand';

/** `hasUnsavedInput` is true while a DiscardGuard is mounted. */
export const useFormStore = create(() => ({ hasUnsavedInput: false }));
