/** Inserts a photo in state `uploading` and returns its storage key. */
export async function insertPhoto(database, { companyId, userId }) {
  const { rows } = await database.query(
    'INSERT INTO photos (company_id, uploader_id) VALUES ($1, $2) RETURNING storage_key AS "storageKey"',
    [companyId, userId],
  );
  return rows[0].storageKey;
}

/** Returns false, changing nothing, unless the photo is in `fromState`. */
export async function updatePhotoState(database, storageKey, { fromState, toState }) {
  const { rowCount } = await database.query(
    'UPDATE photos SET state = $3 WHERE storage_key = $1 AND state = $2',
    [storageKey, fromState, toState],
  );
  return rowCount > 0;
}

/** Returns `{ state, uploaderId, defect }` or null. `defect` is null unless the photo is attached to one. */
export async function findPhoto(database, companyId, storageKey) {
  const { rows } = await database.query(
    `SELECT state, uploader_id AS "uploaderId",
            (SELECT json_build_object('status', status, 'reporterId', reporter_id, 'assigneeId', assignee_id)
             FROM defect_photos
             JOIN defects ON defects.id = defect_photos.defect_id
             WHERE defect_photos.storage_key = photos.storage_key) AS defect
     FROM photos
     WHERE company_id = $1 AND storage_key = $2`,
    [companyId, storageKey],
  );
  return rows[0] ?? null;
}

/** Discards photos that stayed unattached for `retentionDays`. Returns the keys of all discarded photos. */
export async function discardExpiredPhotos(database, retentionDays) {
  const { rows } = await database.query(
    `UPDATE photos SET state = 'discarded'
     WHERE state <> 'attached' AND (state = 'discarded' OR created_at < now() - make_interval(days => $1))
     RETURNING storage_key AS "storageKey"`,
    [retentionDays],
  );
  return rows.map((row) => row.storageKey);
}

export async function deletePhotoRow(database, storageKey) {
  await database.query('DELETE FROM photos WHERE storage_key = $1', [storageKey]);
}
