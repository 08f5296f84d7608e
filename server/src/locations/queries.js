const LOCATION_COLUMNS = 'id, company_id AS "companyId", name, active';

export async function listLocations(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${LOCATION_COLUMNS}
     FROM locations
     WHERE company_id = $1 AND ($2::text IS NULL OR name > $2)
     ORDER BY name
     LIMIT $3`,
    [companyId, after?.name, rowLimit],
  );
  return rows;
}

export async function insertLocation(database, companyId, { name, active }) {
  const { rows } = await database.query(
    `INSERT INTO locations (company_id, name, active) VALUES ($1, $2, $3) RETURNING ${LOCATION_COLUMNS}`,
    [companyId, name, active],
  );
  return rows[0];
}

/** Inserts those `names` that the company does not have yet. Of equal names, the first is inserted. */
export async function insertMissingLocations(database, companyId, names) {
  // Concurrent calls take their index locks in the same order, so they cannot deadlock.
  const { rows } = await database.query(
    `INSERT INTO locations (company_id, name)
     SELECT $1, name FROM unnest($2::text[]) WITH ORDINALITY AS names (name, name_index)
     ORDER BY lower(name COLLATE name_order), name_index
     ON CONFLICT (company_id, lower(name)) DO NOTHING
     RETURNING ${LOCATION_COLUMNS}`,
    [companyId, names],
  );
  return rows;
}

/** Returns null when the company has no location with `locationId`. */
export async function updateLocation(database, companyId, locationId, { name, active }) {
  const { rows } = await database.query(
    `UPDATE locations SET name = COALESCE($3, name), active = COALESCE($4, active)
     WHERE company_id = $1 AND id = $2
     RETURNING ${LOCATION_COLUMNS}`,
    [companyId, locationId, name, active],
  );
  return rows[0] ?? null;
}

export async function listLocationsById(database, companyId, locationIds) {
  const { rows } = await database.query(
    'SELECT id, active FROM locations WHERE company_id = $1 AND id = ANY ($2)',
    [companyId, locationIds],
  );
  return rows;
}
