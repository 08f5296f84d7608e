import path from 'node:path';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/dutytap_dev';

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
