// The server's development entry point: the production app with fakes, sample data and CORS for the preview.
import cors from 'cors';
import express from 'express';
import { API_RESPONSE_HEADER } from '@dutytap/domain/api-protocol';
import { createApp } from '../server/src/app.js';
import { loadConfig } from '../server/src/config.js';
import { connectToDatabase } from '../server/src/database/pool.js';
import { createLogger } from '../server/src/logger.js';
import { runCommand } from '../server/src/operator-error.js';
import { startServer } from '../server/src/start-server.js';
import { prepareDatabase } from './databases.js';
import { getDevEnvironment } from './environment.js';
import { createMailerFake } from './fakes/mailer-fake.js';
import { createPushSenderFake } from './fakes/push-sender-fake.js';
import { seedEmptyDatabase } from './seed/index.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function printMail({ to, subject, text }) {
  console.log(`E-mail to ${to}: ${subject}\n${text}`);
}

await runCommand(async () => {
  const config = loadConfig(getDevEnvironment());
  const logger = createLogger({ level: 'warn' });
  await prepareDatabase(config.databaseUrl);
  const pool = await connectToDatabase(config.databaseUrl, logger);
  await seedEmptyDatabase(pool, { now: new Date(), photoDirectory: config.photoDirectory });

  const pushSender = createPushSenderFake();
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: [API_RESPONSE_HEADER], maxAge: 600 }));
  app.post('/dev/devices/:token/take-pushes', (request, response) => {
    response.json(pushSender.takePushes(request.params.token));
  });
  app.use(createApp({ pool, config, logger, mailer: createMailerFake({ onMessage: printMail }) }));
  await startServer({ app, pool, config, logger, pushSender });
});
