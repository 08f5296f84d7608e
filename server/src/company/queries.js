/** The work dates of existing time entries are payroll records, so a new `timezone` does not change them. */
export async function updateCompany(database, companyId, { name, timezone }) {
  const { rows } = await database.query(
    `UPDATE companies
     SET name = COALESCE($2, name), timezone = COALESCE($3, timezone)
     WHERE id = $1
     RETURNING id, name, timezone`,
    [companyId, name, timezone],
  );
  return rows[0];
}

/** Returns the new company's ID. */
export async function insertCompany(database, { name, timezone }) {
  const { rows } = await database.query(
    'INSERT INTO companies (name, timezone) VALUES ($1, $2) RETURNING id',
    [name, timezone],
  );
  return rows[0].id;
}
