import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** Returns a mailer whose `sendMail({ to, subject, text })` resolves once the SMTP server has accepted it. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
}
