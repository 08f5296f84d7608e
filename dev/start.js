// npm run dev
import { concurrently } from 'concurrently';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { runCommand } from '../server/src/operator-error.js';
import { prepareDatabase } from './databases.js';
import { EXPO_ENVIRONMENT, getDevEnvironment } from './environment.js';
import { formatTestLogins } from './test-logins.js';

await runCommand(async () => {
  const { DATABASE_URL, PORT, PREVIEW_PORT } = getDevEnvironment();
  const apiUrl = `http://localhost:${PORT}`;
  // The server does this too. Doing it first reports an unreachable database before anything starts.
  await prepareDatabase(DATABASE_URL);

  console.log(`Phone preview  http://localhost:${PREVIEW_PORT}`);
  console.log(`Web platform   ${apiUrl}${WEB_BASE_PATH}/`);
  console.log(`API            ${apiUrl}`);
  console.log(`\n${formatTestLogins()}\n`);

  const commands = [
    { name: 'api', command: 'node server.js' },
    { name: 'web', command: 'vite build ../web --watch --logLevel warn' },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ];
  const { result } = concurrently(commands, {
    cwd: import.meta.dirname,
    killOthersOn: ['failure', 'success'],
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
});
