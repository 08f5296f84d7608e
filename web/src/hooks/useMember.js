import { createContext, useContext } from 'react';

export const MemberContext = createContext(null);

/** Returns the user's membership in the active company: `{ userId, companyId, companyName, role, timeZone, api }`. */
export function useMember() {
  return useContext(MemberContext);
}
