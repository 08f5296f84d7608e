// A file's columns, in order. Each key names a header in exports.json, and each value computes the cell
// from `(row, { labels, locale, timeZone })`, where `labels` is the content of that file.
import { escapeNumericText, formatDecimalHours, formatTimestamp } from './csv-format.js';

const MEMBER_COLUMNS = {
  name: (row) => escapeNumericText(row.displayName),
  email: (row) => row.email,
};

const DURATION_COLUMNS = {
  breakMinutes: (row) => row.breakDurationMinutes,
  workedMinutes: (row) => row.workedMinutes,
  workedHours: (row, { locale }) => formatDecimalHours(row.workedMinutes, locale),
};

export const ENTRY_COLUMNS = {
  ...MEMBER_COLUMNS,
  date: (entry) => entry.workDate,
  start: (entry, { timeZone }) => formatTimestamp(entry.clockInAt, timeZone),
  end: (entry, { timeZone }) => entry.clockOutAt && formatTimestamp(entry.clockOutAt, timeZone),
  ...DURATION_COLUMNS,
  status: (entry, { labels }) => labels.statuses[entry.status],
  location: (entry) => escapeNumericText(entry.locationName),
  source: (entry, { labels }) => labels.sources[entry.source],
  flags: (entry, { labels }) => entry.flags.map((flag) => labels.flags[flag]).join(', '),
  needsReview: (entry, { labels }) => (entry.needsReview ? labels.yes : labels.no),
  editedBy: (entry) => escapeNumericText(entry.editorName),
  editReason: (entry) => escapeNumericText(entry.editReason),
};

export const MEMBER_TOTAL_COLUMNS = {
  ...MEMBER_COLUMNS,
  from: (totals) => totals.from,
  to: (totals) => totals.to,
  entryCount: (totals) => totals.entryCount,
  ...DURATION_COLUMNS,
  reviewCount: (totals) => totals.reviewCount,
};
