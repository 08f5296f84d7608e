import path from 'node:path';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/dutytap_dev';

/** Keeps the Expo CLI from calling its online services. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the process environment with development defaults for the server's required variables. */
export function getDevEnvironment() {
  const port = process.env.PORT ?? '3000';
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    JWT_SECRET: 'development-secret-not-for-production-use',
    PUBLIC_URL: `http://localhost:${port}`,
    PHOTO_DIRECTORY: path.join(import.meta.dirname, '.data/photos'),
    PORT: port,
    PREVIEW_PORT: '8081',
    ...process.env,
  };
}
