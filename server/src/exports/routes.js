import { exportQuerySchema } from '@dutytap/domain/schemas/exports';
import { ENTRY_COLUMNS, MEMBER_TOTAL_COLUMNS } from './columns.js';
import { sendCsv } from './csv-response.js';
import { listMembersWithEntries } from './queries.js';
import { createSerialDatabase } from './serial-database.js';
import { generateEntryBatches, listMemberTotals } from './service.js';

export function registerExportRoutes(app, { pool, guards }) {
  const requireViewPermission = guards.requirePermission('viewTeamHours');
  const database = createSerialDatabase(pool);

  app.get('/team/time-entries.csv', requireViewPermission, async (request, response) => {
    const { locale, ...range } = exportQuerySchema.parse(request.query);
    const { companyId, timeZone } = request.actor;
    const members = await listMembersWithEntries(database, companyId, range);
    const batches = generateEntryBatches(database, companyId, members, range);
    await sendCsv(response, {
      fileNameKey: 'entries',
      columns: ENTRY_COLUMNS,
      batches,
      range,
      locale,
      timeZone,
    });
  });

  app.get('/team/hours.csv', requireViewPermission, async (request, response) => {
    const { locale, ...range } = exportQuerySchema.parse(request.query);
    const batches = [await listMemberTotals(database, request.actor.companyId, range)];
    await sendCsv(response, { fileNameKey: 'totals', columns: MEMBER_TOTAL_COLUMNS, batches, range, locale });
  });
}
