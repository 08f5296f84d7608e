import { DEV_ENTRY_POINT, startTemporaryServer } from '../../../dev/server-process.js';

export default async function startApiServer() {
  globalThis.apiServer = await startTemporaryServer(DEV_ENTRY_POINT);
  process.env.TEST_API_URL = globalThis.apiServer.url;
  process.env.TEST_DATABASE_URL = globalThis.apiServer.environment.DATABASE_URL;
  // Every test runs with the device in another time zone than the company.
  process.env.TZ = 'Europe/Kyiv';
}
