import { once } from 'node:events';
import { after } from 'node:test';
import supertest from 'supertest';
import { insertCompany, insertMember } from '../../../dev/fixtures/accounts.js';
import { createTemporaryEnvironment } from '../../../dev/server-process.js';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';

/** Each method returns a supertest request that has `headers` set. */
function createHttpClient(httpServer, headers = {}) {
  const sendRequest = (method, url, body) => supertest(httpServer)[method](url).set(headers).send(body);
  return {
    get: (url, query = {}) => sendRequest('get', url).query(query),
    post: (url, body) => sendRequest('post', url, body),
    patch: (url, body) => sendRequest('patch', url, body),
    delete: (url, body) => sendRequest('delete', url, body),
  };
}

/** Serves the app on a temporary database until the calling test file ends. */
export async function startTestServer({ mailer = null, logger = createLogger({ level: 'error' }) } = {}) {
  const temporary = await createTemporaryEnvironment();
  const environment = { ...temporary.environment, PUBLIC_URL: 'https://dutytap.example.com' };
  const config = loadConfig(environment);
  const pool = createPool(config.databaseUrl, logger);
  const app = createApp({ pool, config, logger, mailer });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const anonymous = createHttpClient(httpServer);

  after(async () => {
    await once(httpServer.close(), 'close');
    await pool.end();
    await temporary.deleteEnvironment();
  });

  /** Returns `member` with its tokens and with HTTP methods that act as that member. */
  async function signInMember(member) {
    const { body } = await anonymous.post('/auth/login', { email: member.email, password: TEST_PASSWORD });
    const { accessToken, refreshToken } = body;
    const headers = { Authorization: `Bearer ${accessToken}`, 'X-Company-Id': member.companyId };
    return { ...member, accessToken, refreshToken, ...createHttpClient(httpServer, headers) };
  }

  async function createMember(company, options) {
    return signInMember(await insertMember(pool, company, options));
  }

  /** Returns a new company with one signed-in member of each role. */
  async function createTeam(companyOptions) {
    const company = await insertCompany(pool, companyOptions);
    const [staff, manager, admin] = await Promise.all([
      createMember(company, { role: 'staff', displayName: 'Anna Neumann' }),
      createMember(company, { role: 'manager', displayName: 'Marta Wagner' }),
      createMember(company, { role: 'admin', displayName: 'Katrin Schröder' }),
    ]);
    return { company, staff, manager, admin };
  }

  return { app, pool, config, environment, logger, anonymous, signInMember, createMember, createTeam };
}
