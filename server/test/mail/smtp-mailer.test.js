import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInvitationMessage } from '../../src/mail/messages.js';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.js';
import { startSmtpServer } from '../support/smtp-server.js';

test('a message with Polish letters and a long URL reaches the SMTP server unchanged', async (context) => {
  const { smtpUrl, receivedMessages, stopServer } = await startSmtpServer();
  context.after(stopServer);
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'Dutytap <no-reply@example.com>' });
  const message = buildInvitationMessage(
    { email: 'lukasz@example.com', displayName: 'Łukasz Wójcik', language: 'pl' },
    {
      companyName: 'Wisła Facility',
      url: `https://example.com/web/accept-invitation?token=${'a'.repeat(43)}`,
    },
  );

  await mailer.sendMail(message);

  const [{ from, to, subject, text }] = receivedMessages;
  assert.equal(from.address, 'no-reply@example.com');
  assert.deepEqual({ to: to[0].address, subject, text: text.trim() }, message);
});
