import { createContext, useContext } from 'react';

export const PushContext = createContext(null);

/** Returns `{ pushRegistration, pushRouter }`. */
export function usePush() {
  return useContext(PushContext);
}
