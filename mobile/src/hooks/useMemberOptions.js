import { useMemo } from 'react';
import { useFullListQuery } from './useCompanyQuery';

/** Returns the company's members as options for OptionSheet, and their `membersQuery`. For managers only. */
export function useMemberOptions({ includesInactive = false } = {}) {
  const membersQuery = useFullListQuery('/members');
  const members = membersQuery.data;
  const memberOptions = useMemo(
    () =>
      (members ?? [])
        .filter((member) => member.active || includesInactive)
        .map(({ userId, displayName }) => ({ value: userId, label: displayName })),
    [members, includesInactive],
  );
  return { memberOptions, membersQuery };
}
