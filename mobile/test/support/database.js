import { insertCompany, insertMember } from '../../../dev/fixtures/accounts';
import { createPool } from '../../../server/src/database/pool';
import { TIME_ENTRY_COLUMNS } from '../../../server/src/time-entries/queries';

/** The real server's database. Test files share it, so each test creates its own company. */
export const pool = createPool(process.env.TEST_DATABASE_URL, console);

afterAll(() => pool.end());

export async function insertCompanyWithMember(memberOptions, companyOptions) {
  const company = await insertCompany(pool, companyOptions);
  return { company, member: await insertMember(pool, company, memberOptions) };
}

export async function listStoredEntries({ companyId, userId }) {
  const { rows } = await pool.query(
    `SELECT ${TIME_ENTRY_COLUMNS} FROM time_entries WHERE company_id = $1 AND user_id = $2 ORDER BY clock_in_at`,
    [companyId, userId],
  );
  return rows;
}
