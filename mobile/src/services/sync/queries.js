export async function listQueueItems(transaction, userId) {
  const rows = await transaction.getAllAsync(
    `SELECT client_id AS clientId, user_id AS userId, company_id AS companyId, kind, payload, status,
            error_code AS errorCode, created_at AS createdAt
     FROM queue_items
     WHERE user_id = ?
     ORDER BY sequence_number`,
    [userId],
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

export async function insertQueueItem(
  transaction,
  { clientId, userId, companyId, kind, payload, createdAt },
) {
  await transaction.runAsync(
    'INSERT INTO queue_items (client_id, user_id, company_id, kind, payload, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    [clientId, userId, companyId, kind, JSON.stringify(payload), createdAt],
  );
}

export async function updateQueueItemStatus(transaction, clientId, status, errorCode) {
  await transaction.runAsync('UPDATE queue_items SET status = ?, error_code = ? WHERE client_id = ?', [
    status,
    errorCode,
    clientId,
  ]);
}

export async function updateQueueItemPayload(transaction, clientId, payload) {
  await transaction.runAsync('UPDATE queue_items SET payload = ? WHERE client_id = ?', [
    JSON.stringify(payload),
    clientId,
  ]);
}

export async function deleteQueueItem(transaction, clientId) {
  await transaction.runAsync('DELETE FROM queue_items WHERE client_id = ?', [clientId]);
}

export async function loadSnapshotsByCompanyId(transaction, userId) {
  const rows = await transaction.getAllAsync(
    'SELECT company_id AS companyId, snapshot FROM clock_snapshots WHERE user_id = ?',
    [userId],
  );
  return Object.fromEntries(rows.map(({ companyId, snapshot }) => [companyId, JSON.parse(snapshot)]));
}

export async function saveSnapshot(transaction, { userId, companyId }, snapshot) {
  await transaction.runAsync(
    'INSERT OR REPLACE INTO clock_snapshots (user_id, company_id, snapshot) VALUES (?, ?, ?)',
    [userId, companyId, JSON.stringify(snapshot)],
  );
}
