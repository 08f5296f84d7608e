import { once } from 'node:events';
import express from 'express';

/**
 * Serves Gorush's POST /api/push on a free loopback port, as with `core.sync: true`. Tests set `status` for
 * an outage, add to `errorsByToken` for a failure at APNs or FCM, and read `sentNotifications`.
 */
export async function startPushGatewayFake() {
  const gateway = { status: 200, enabledPlatforms: [1, 2], errorsByToken: new Map(), sentNotifications: [] };

  function handlePushRequest(request, response) {
    if (gateway.status !== 200) {
      response.sendStatus(gateway.status);
      return;
    }
    const notifications = request.body.notifications.filter(({ platform }) =>
      gateway.enabledPlatforms.includes(platform),
    );
    const logs = [];
    for (const notification of notifications) {
      const error = gateway.errorsByToken.get(notification.tokens[0]);
      if (error) {
        logs.push({ type: 'failed-push', error });
      } else {
        gateway.sentNotifications.push(notification);
      }
    }
    response.json({ success: 'ok', counts: notifications.length, logs });
  }

  const httpServer = express().post('/api/push', express.json(), handlePushRequest).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  gateway.url = `http://127.0.0.1:${httpServer.address().port}`;
  gateway.stopServer = () => once(httpServer.close(), 'close');
  return gateway;
}
