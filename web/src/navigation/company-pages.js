import {
  mdiAccountGroupOutline,
  mdiCalendarMonthOutline,
  mdiChartBoxOutline,
  mdiDomain,
  mdiMapMarkerOutline,
  mdiNfcVariant,
} from '@mdi/js';
import { hasPermission } from '@dutytap/domain/permissions';
import { PlannerPage } from '../pages/planner/PlannerPage';

// The router loads the lazy pages, because React.lazy shows its fallback for at least 300 ms.
function toRouteProperties(pageModule) {
  return { Component: pageModule.default };
}

/** The routes and sidebar entries, in order. The first page that a role may open is its start page. */
export const COMPANY_PAGES = [
  {
    path: '/planner',
    titleKey: 'planner.title',
    icon: mdiCalendarMonthOutline,
    permission: 'editShifts',
    // The start page is not lazy, because its queries would wait for its script.
    Component: PlannerPage,
  },
  {
    path: '/timesheets',
    titleKey: 'timesheets.title',
    icon: mdiChartBoxOutline,
    permission: 'viewTeamHours',
    lazy: () => import('../pages/timesheets/TimesheetsPage').then(toRouteProperties),
  },
  {
    path: '/members',
    titleKey: 'members.title',
    icon: mdiAccountGroupOutline,
    permission: 'manageMembers',
    lazy: () => import('../pages/members/MembersPage').then(toRouteProperties),
  },
  {
    path: '/locations',
    titleKey: 'locations.title',
    icon: mdiMapMarkerOutline,
    permission: 'manageLocations',
    lazy: () => import('../pages/locations/LocationsPage').then(toRouteProperties),
  },
  {
    path: '/nfc-tags',
    titleKey: 'nfc.title',
    icon: mdiNfcVariant,
    permission: 'manageNfcTags',
    lazy: () => import('../pages/nfc-tags/NfcTagsPage').then(toRouteProperties),
  },
  {
    path: '/company',
    titleKey: 'company.title',
    icon: mdiDomain,
    permission: 'manageCompany',
    lazy: () => import('../pages/company/CompanyPage').then(toRouteProperties),
  },
];

export function listPermittedPages(role) {
  return COMPANY_PAGES.filter((page) => hasPermission(role, page.permission));
}
