import {
  mdiAccountGroupOutline,
  mdiCalendarMonthOutline,
  mdiChartBoxOutline,
  mdiDomain,
  mdiMapMarkerOutline,
  mdiNfcVariant,
} from '@mdi/js';
import { lazy } from 'react';
import { hasPermission } from '@dutytap/domain/permissions';
import { PlannerPage } from '../pages/planner/PlannerPage';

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
    Component: lazy(() => import('../pages/timesheets/TimesheetsPage')),
  },
  {
    path: '/members',
    titleKey: 'members.title',
    icon: mdiAccountGroupOutline,
    permission: 'manageMembers',
    Component: lazy(() => import('../pages/members/MembersPage')),
  },
  {
    path: '/locations',
    titleKey: 'locations.title',
    icon: mdiMapMarkerOutline,
    permission: 'manageLocations',
    Component: lazy(() => import('../pages/locations/LocationsPage')),
  },
  {
    path: '/nfc-tags',
    titleKey: 'nfc.title',
    icon: mdiNfcVariant,
    permission: 'manageNfcTags',
    Component: lazy(() => import('../pages/nfc-tags/NfcTagsPage')),
  },
  {
    path: '/company',
    titleKey: 'company.title',
    icon: mdiDomain,
    permission: 'manageCompany',
    Component: lazy(() => import('../pages/company/CompanyPage')),
  },
];

export function listPermittedPages(role) {
  return COMPANY_PAGES.filter((page) => hasPermission(role, page.permission));
}
