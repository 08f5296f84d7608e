// Each module maps 'METHOD /path' to an operation:
//   summary, role       `role` is 'none', 'user' or the minimum role in the company
//   params, query, body the zod schemas that the route parses
//   responses           the body's schema by success status, or null for no body
//   errors              error codes by status, in addition to those that errors.js derives
//   bodyType, responseType  media types other than JSON
import { ACCOUNT_OPERATIONS } from './accounts.js';
import { CLOCK_OPERATIONS } from './clock.js';
import { COMPANY_OPERATIONS } from './company.js';
import { DEFECT_AND_FEED_OPERATIONS } from './defects-and-feed.js';
import { HOURS_OPERATIONS } from './hours.js';
import { SCHEDULE_OPERATIONS } from './schedule.js';
import { TIME_ENTRY_OPERATIONS } from './time-entries.js';

export const OPERATIONS_BY_TAG = {
  Accounts: ACCOUNT_OPERATIONS,
  Company: COMPANY_OPERATIONS,
  Clock: CLOCK_OPERATIONS,
  'Time entries': TIME_ENTRY_OPERATIONS,
  Hours: HOURS_OPERATIONS,
  Schedule: SCHEDULE_OPERATIONS,
  'Defects and feed': DEFECT_AND_FEED_OPERATIONS,
};
