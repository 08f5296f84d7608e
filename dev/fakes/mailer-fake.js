/** Collects messages in `sentMessages` instead of sending them, and passes each to `onMessage`. */
export function createMailerFake({ onMessage } = {}) {
  const sentMessages = [];

  async function sendMail(message) {
    sentMessages.push(message);
    onMessage?.(message);
  }

  return { sendMail, sentMessages };
}
