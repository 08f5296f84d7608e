import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port. It collects the parsed messages in `receivedMessages`. */
export async function startSmtpServer() {
  const receivedMessages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledgeMessage) {
      receivedMessages.push(await PostalMime.parse(await buffer(stream)));
      acknowledgeMessage();
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${tcpServer.address().port}`,
    receivedMessages,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
