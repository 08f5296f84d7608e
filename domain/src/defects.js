import { hasPermission } from './permissions.js';

export const DEFECT_STATUSES = ['open', 'assigned', 'in_progress', 'resolved', 'closed'];
export const DEFECT_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const DEFECT_FILTERS = ['all', 'assigned', 'reported'];

const TRANSITIONS = [
  { action: 'assign', fromStatuses: ['open'], toStatus: 'assigned', allowedActors: ['manager'] },
  { action: 'start', fromStatuses: ['assigned'], toStatus: 'in_progress', allowedActors: ['assignee'] },
  { action: 'resolve', fromStatuses: ['in_progress'], toStatus: 'resolved', allowedActors: ['assignee'] },
  {
    action: 'reassign',
    fromStatuses: ['assigned', 'in_progress'],
    toStatus: 'assigned',
    allowedActors: ['manager'],
  },
  {
    action: 'reopen',
    fromStatuses: ['resolved'],
    toStatus: 'in_progress',
    allowedActors: ['reporter', 'manager'],
  },
  { action: 'close', fromStatuses: ['resolved'], toStatus: 'closed', allowedActors: ['reporter', 'manager'] },
  {
    action: 'close',
    fromStatuses: ['open', 'assigned', 'in_progress'],
    toStatus: 'closed',
    allowedActors: ['manager'],
  },
];

/** Returns the statuses in which `role` sees every defect of the company, not only its own. */
export function listCompanyWideStatuses(role) {
  return hasPermission(role, 'manageDefects') ? DEFECT_STATUSES : ['open'];
}

export function canViewDefect({ userId, role }, { status, reporterId, assigneeId }) {
  return listCompanyWideStatuses(role).includes(status) || reporterId === userId || assigneeId === userId;
}

/** Returns true when at least one kind of actor may change `fromStatus` to `toStatus`. */
export function isValidTransition(fromStatus, toStatus) {
  return TRANSITIONS.some(
    (transition) => transition.fromStatuses.includes(fromStatus) && transition.toStatus === toStatus,
  );
}

/** Returns `{ action, toStatus }` for each transition of `defect` that the member may make. */
export function listAllowedTransitions({ userId, role }, defect) {
  const matchesByActor = {
    manager: hasPermission(role, 'manageDefects'),
    reporter: defect.reporterId === userId,
    assignee: defect.assigneeId === userId,
  };
  return TRANSITIONS.filter(({ fromStatuses }) => fromStatuses.includes(defect.status))
    .filter(({ allowedActors }) => allowedActors.some((actor) => matchesByActor[actor]))
    .map(({ action, toStatus }) => ({ action, toStatus }));
}
