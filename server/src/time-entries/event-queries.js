function serializeValues(entry) {
  if (!entry) {
    return null;
  }
  const { clockInAt, clockOutAt, breaks, workedMinutes } = entry;
  return JSON.stringify({ clockInAt, clockOutAt, breaks, workedMinutes });
}

export async function insertEntryEvent(
  database,
  { entryId, actorId, type, reason, previousEntry, newEntry },
) {
  await database.query(
    `INSERT INTO time_entry_events (entry_id, actor_id, type, reason, previous_values, new_values)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [entryId, actorId, type, reason, serializeValues(previousEntry), serializeValues(newEntry)],
  );
}

/** Returns the entry's history, oldest first. */
export async function listEntryEvents(database, entryId) {
  const { rows } = await database.query(
    `SELECT events.id, type, actor_id AS "actorId", users.display_name AS "actorName", reason,
            previous_values AS "previousValues", new_values AS "newValues", events.created_at AS at
     FROM time_entry_events AS events
     JOIN users ON users.id = actor_id
     WHERE entry_id = $1
     ORDER BY sequence_number`,
    [entryId],
  );
  return rows;
}
