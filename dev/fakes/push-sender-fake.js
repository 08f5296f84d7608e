/** Holds pushes until their device collects them with `takePushes`, as APNs and FCM do. */
export function createPushSenderFake() {
  let pendingPushes = [];

  async function sendPush(push) {
    pendingPushes.push(push);
  }

  function takePushes(token) {
    const devicePushes = pendingPushes.filter((push) => push.token === token);
    pendingPushes = pendingPushes.filter((push) => push.token !== token);
    return devicePushes;
  }

  return { sendPush, takePushes };
}
