import { sumEntries } from '@dutytap/domain/hours';

/**
 * Adds `reviewCount` to the `members` of GET /team/hours, and sorts them by it and then by name. That report
 * omits a member whose only entry is still open, so one who is in `reviewEntries` is added with zero totals.
 */
export function buildMemberRows(members, reviewEntries, language) {
  const rowByUserId = new Map(members.map((member) => [member.userId, { ...member, reviewCount: 0 }]));
  for (const { userId, displayName } of reviewEntries) {
    const row = rowByUserId.get(userId) ?? { userId, displayName, ...sumEntries([]), reviewCount: 0 };
    rowByUserId.set(userId, { ...row, reviewCount: row.reviewCount + 1 });
  }
  const collator = new Intl.Collator(language);
  return [...rowByUserId.values()].sort(
    (first, second) =>
      second.reviewCount - first.reviewCount || collator.compare(first.displayName, second.displayName),
  );
}
