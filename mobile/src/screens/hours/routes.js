import { EntryDetailScreen } from './EntryDetailScreen';
import { EntryFormScreen } from './EntryFormScreen';
import { NeedsReviewScreen } from './NeedsReviewScreen';

export const HOURS_ROUTES = [
  { name: 'EntryDetail', component: EntryDetailScreen },
  { name: 'EntryForm', component: EntryFormScreen, permission: 'editTimeEntries' },
  { name: 'NeedsReview', component: NeedsReviewScreen, permission: 'viewTeamHours' },
];
