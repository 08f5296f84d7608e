import { hasPermission } from './permissions.js';

export const MAX_COMMENT_LENGTH = 2000;

export function canDeleteComment({ userId, role }, { authorId }) {
  return authorId === userId || hasPermission(role, 'moderateFeed');
}
