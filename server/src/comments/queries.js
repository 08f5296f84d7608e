const COMMENT_COLUMNS = `
  id,
  company_id AS "companyId",
  client_id AS "clientId",
  author_id AS "authorId",
  (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName",
  text,
  photo_key AS "photoKey",
  created_at AS "createdAt"`;

/** Returns the comments that are not deleted, newest first. */
export async function listComments(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${COMMENT_COLUMNS}
     FROM comments
     WHERE company_id = $1 AND deleted_at IS NULL
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [companyId, after?.createdAt, after?.id, rowLimit],
  );
  return rows;
}

/** Also finds a deleted comment. */
export async function findComment(database, companyId, commentId) {
  const { rows } = await database.query(
    `SELECT ${COMMENT_COLUMNS} FROM comments WHERE company_id = $1 AND id = $2`,
    [companyId, commentId],
  );
  return rows[0] ?? null;
}

export async function insertComment(database, { companyId, userId }, { clientId, text, photoKey }) {
  const { rows } = await database.query(
    `INSERT INTO comments (company_id, author_id, client_id, text, photo_key) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${COMMENT_COLUMNS}`,
    [companyId, userId, clientId, text, photoKey],
  );
  return rows[0];
}

export async function markCommentDeleted(database, commentId) {
  await database.query('UPDATE comments SET deleted_at = now() WHERE id = $1 AND deleted_at IS NULL', [
    commentId,
  ]);
}
