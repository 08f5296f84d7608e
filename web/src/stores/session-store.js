import { create } from 'zustand';

/**
 * `isRestored` is false until the server has said whether the browser has a session.
 * A `user` without an `accessToken` has an expired session.
 */
export const useSessionStore = create(() => ({ isRestored: false, user: null, accessToken: null }));
