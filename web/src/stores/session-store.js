import { create } from 'zustand';

/** `isRestored` is false until the server has said whether the browser has a session. */
export const useSessionStore = create(() => ({ isRestored: false, user: null, accessToken: null }));
