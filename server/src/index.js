import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { connectToDatabase } from './database/pool.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { runCommand } from './operator-error.js';
import { createGatewayPushSender } from './push/gateway-sender.js';
import { startServer } from './start-server.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger();
  const pool = await connectToDatabase(config.databaseUrl, logger);
  const mailer = config.smtpUrl ? createSmtpMailer(config) : null;
  const pushSender = config.pushGatewayUrl ? createGatewayPushSender(config.pushGatewayUrl) : null;
  if (!pushSender) {
    logger.warn('PUSH_GATEWAY_URL is not set, so pushes are discarded');
  }
  const app = createApp({ pool, config, logger, mailer });
  await startServer({ app, pool, config, logger, pushSender });
});
