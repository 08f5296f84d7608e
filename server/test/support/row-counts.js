import { escapeIdentifier } from 'pg';

export async function countCompanyRows(pool, tableName, companyId) {
  const { rowCount } = await pool.query(`SELECT FROM ${escapeIdentifier(tableName)} WHERE company_id = $1`, [
    companyId,
  ]);
  return rowCount;
}
