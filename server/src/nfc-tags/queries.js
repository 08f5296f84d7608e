// Both subqueries read one index entry, however many scans the tag has.
const TAG_COLUMNS = `
  id,
  company_id AS "companyId",
  tag_uid AS "tagUid",
  location_id AS "locationId",
  (SELECT name FROM locations WHERE locations.id = nfc_tags.location_id) AS "locationName",
  label,
  active,
  (SELECT max(scanned_at) FROM tag_scans WHERE tag_scans.tag_id = nfc_tags.id) AS "lastUsedAt"`;

export async function listTags(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${TAG_COLUMNS}
     FROM nfc_tags
     WHERE company_id = $1 AND ($2::text IS NULL OR (label, id) > ($2, $3::uuid))
     ORDER BY label, id
     LIMIT $4`,
    [companyId, after?.label, after?.id, rowLimit],
  );
  return rows;
}

export async function findTagByUid(database, companyId, tagUid) {
  const { rows } = await database.query(
    `SELECT ${TAG_COLUMNS} FROM nfc_tags WHERE company_id = $1 AND tag_uid = $2`,
    [companyId, tagUid],
  );
  return rows[0] ?? null;
}

/** Returns null when the company already has a tag with `tagUid`. */
export async function insertTag(database, companyId, { tagUid, locationId, label, active }) {
  const { rows } = await database.query(
    `INSERT INTO nfc_tags (company_id, tag_uid, location_id, label, active) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT ON CONSTRAINT nfc_tags_unique_uid DO NOTHING
     RETURNING ${TAG_COLUMNS}`,
    [companyId, tagUid, locationId, label, active],
  );
  return rows[0] ?? null;
}

/** Returns null when the company has no tag with `tagId`. */
export async function updateTag(database, companyId, tagId, { locationId, label, active }) {
  const { rows } = await database.query(
    `UPDATE nfc_tags
     SET location_id = COALESCE($3, location_id), label = COALESCE($4, label), active = COALESCE($5, active)
     WHERE company_id = $1 AND id = $2
     RETURNING ${TAG_COLUMNS}`,
    [companyId, tagId, locationId, label, active],
  );
  return rows[0] ?? null;
}
