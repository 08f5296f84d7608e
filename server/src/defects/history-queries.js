const EVENT_COLUMNS = `
  id,
  defect_id AS "defectId",
  client_id AS "clientId",
  actor_id AS "actorId",
  (SELECT display_name FROM users WHERE users.id = actor_id) AS "actorName",
  type,
  from_status AS "fromStatus",
  to_status AS "toStatus",
  assignee_id AS "assigneeId",
  (SELECT display_name FROM users WHERE users.id = assignee_id) AS "assigneeName",
  text,
  occurred_at AS "at"`;

/** Oldest first. */
export async function listDefectEvents(database, defectId) {
  const { rows } = await database.query(
    `SELECT ${EVENT_COLUMNS} FROM defect_events WHERE defect_id = $1 ORDER BY sequence_number`,
    [defectId],
  );
  return rows;
}

export async function insertDefectEvent(database, actor, event) {
  const { defectId, clientId, type, fromStatus, toStatus, assigneeId, text } = event;
  const { rows } = await database.query(
    `INSERT INTO defect_events (defect_id, client_id, actor_id, type, from_status, to_status, assignee_id, text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${EVENT_COLUMNS}`,
    [defectId, clientId, actor.userId, type, fromStatus, toStatus, assigneeId, text],
  );
  return rows[0];
}

/** Oldest first. */
export async function listDefectPhotos(database, defectId) {
  const { rows } = await database.query(
    `SELECT defect_photos.id, defect_id AS "defectId", client_id AS "clientId", storage_key AS "storageKey",
            taken_at AS "takenAt", uploader_id AS "uploaderId", users.display_name AS "uploaderName",
            status_at_upload AS "statusAtUpload"
     FROM defect_photos
     JOIN photos USING (storage_key)
     JOIN users ON users.id = photos.uploader_id
     WHERE defect_id = $1
     ORDER BY sequence_number`,
    [defectId],
  );
  return rows;
}

export async function insertDefectPhoto(database, defect, { clientId, storageKey, takenAt }) {
  await database.query(
    `INSERT INTO defect_photos (defect_id, client_id, storage_key, taken_at, status_at_upload)
     VALUES ($1, $2, $3, $4, $5)`,
    [defect.id, clientId, storageKey, takenAt, defect.status],
  );
}
