import { createContext, useContext } from 'react';

export const MemberContext = createContext(null);

/** Returns the user in the active company: `{ user, company, userId, companyId, role, timeZone, api }`. */
export function useMember() {
  return useContext(MemberContext);
}
