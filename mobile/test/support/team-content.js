import { pool } from './database';

/** Returns `{ title, status, photoCount }` for each defect that the real server has for the company. */
export async function listStoredDefects({ companyId }) {
  const { rows } = await pool.query(
    `SELECT title, status,
            (SELECT count(*)::integer FROM defect_photos WHERE defect_id = defects.id) AS "photoCount"
     FROM defects
     WHERE company_id = $1
     ORDER BY created_at`,
    [companyId],
  );
  return rows;
}

export async function countStoredPhotos({ companyId }) {
  const { rowCount } = await pool.query('SELECT FROM photos WHERE company_id = $1', [companyId]);
  return rowCount;
}
