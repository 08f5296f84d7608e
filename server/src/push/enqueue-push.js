export const SEND_PUSH_TASK = 'send_push';

/**
 * Enqueues a push to `recipientId` in the transaction of `client`. The actor never gets their own push.
 * `event.type` is a key of the user's notificationPreferences:
 * `{ type: 'defectAssigned' | 'defectResolved', defectId, defectTitle }` or `{ type: 'shiftChanged', date }`.
 */
export async function enqueuePush(client, actor, recipientId, event) {
  if (recipientId === actor.userId) {
    return;
  }
  const payload = { companyId: actor.companyId, recipientId, event };
  await client.query('SELECT graphile_worker.add_job($1, $2)', [SEND_PUSH_TASK, JSON.stringify(payload)]);
}
