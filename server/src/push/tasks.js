import { deleteUserDeviceToken, listDeviceTokenIds } from '../device-tokens/queries.js';
import { buildPush } from './build-push.js';
import { SEND_PUSH_TASK } from './enqueue-push.js';
import { InvalidDeviceTokenError } from './gateway-sender.js';
import { findPushRecipient } from './queries.js';

const SEND_DEVICE_PUSH_TASK = 'send_device_push';

/** Returns the push tasks for graphile-worker. When `pushSender` is null, they discard their jobs. */
export function createPushTasks({ pool, pushSender }) {
  // One job per device, so that a retry for one device does not repeat the push on the others.
  async function enqueueDevicePushes(payload, { job, addJobs }) {
    const deviceTokenIds = await listDeviceTokenIds(pool, payload.recipientId);
    await addJobs(
      deviceTokenIds.map((deviceTokenId) => ({
        identifier: SEND_DEVICE_PUSH_TASK,
        payload: { ...payload, deviceTokenId },
        jobKey: `${job.id}:${deviceTokenId}`,
      })),
    );
  }

  // Every attempt reads the recipient again: the token's user, membership or preferences may have changed.
  async function sendDevicePush(payload) {
    const recipient = await findPushRecipient(pool, payload);
    if (!pushSender || !recipient?.notificationPreferences[payload.event.type]) {
      return;
    }
    try {
      await pushSender.sendPush(buildPush(recipient, payload.event));
    } catch (error) {
      if (!(error instanceof InvalidDeviceTokenError)) {
        throw error;
      }
      await deleteUserDeviceToken(pool, recipient.userId, recipient.token);
    }
  }

  return { [SEND_PUSH_TASK]: enqueueDevicePushes, [SEND_DEVICE_PUSH_TASK]: sendDevicePush };
}
