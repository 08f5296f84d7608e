/** In ascending order: each role has the permissions of the roles before it. */
export const ROLES = ['staff', 'manager', 'admin'];

const MINIMUM_ROLE_BY_PERMISSION = {
  viewMembers: 'manager',
  viewTeamHours: 'manager',
  editTimeEntries: 'manager',
  editShifts: 'manager',
  manageDefects: 'manager',
  moderateFeed: 'manager',
  useWebPlatform: 'manager',
  manageMembers: 'admin',
  manageLocations: 'admin',
  manageNfcTags: 'admin',
  manageCompany: 'admin',
};

export function hasPermission(role, permission) {
  const minimumRole = MINIMUM_ROLE_BY_PERMISSION[permission];
  if (!minimumRole) {
    throw new Error(`Unknown permission "${permission}"`);
  }
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
