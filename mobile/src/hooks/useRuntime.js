import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the result of createRuntime: the device services, stores, clients and queue. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
