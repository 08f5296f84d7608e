import { exportQuerySchema } from '@dutytap/domain/schemas/exports';
import { ENTRY_COLUMNS, MEMBER_TOTAL_COLUMNS } from './columns.js';
import { sendCsv } from './csv-response.js';
import { listMembersWithEntries } from './queries.js';
import { generateEntries, listMemberTotals } from './service.js';

export function registerExportRoutes(app, { pool, guards }) {
  const requireViewPermission = guards.requirePermission('viewTeamHours');

  app.get('/team/time-entries.csv', requireViewPermission, async (request, response) => {
    const { locale, ...range } = exportQuerySchema.parse(request.query);
    const members = await listMembersWithEntries(pool, request.actor.companyId, range);
    const rows = generateEntries(pool, request.actor, members, range);
    await sendCsv(response, { fileNameKey: 'entries', columns: ENTRY_COLUMNS, rows, range, locale });
  });

  app.get('/team/hours.csv', requireViewPermission, async (request, response) => {
    const { locale, ...range } = exportQuerySchema.parse(request.query);
    const rows = await listMemberTotals(pool, request.actor.companyId, range);
    await sendCsv(response, { fileNameKey: 'totals', columns: MEMBER_TOTAL_COLUMNS, rows, range, locale });
  });
}
