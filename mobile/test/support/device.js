// Under jest-expo, the default build of axios has no working network adapter.
import { getAdapter } from 'axios/dist/node/axios.cjs';
import { createFakeServices } from '../../../dev/fake-services';
import { createLocalDatabaseFake } from '../../../dev/fakes/local-database-fake';

/** Returns the fake services of one phone. By default its requests go to the real server. */
export function createTestDevice({ sendRequest = getAdapter('http'), languageCodes = ['en'] } = {}) {
  return createFakeServices({
    apiUrl: process.env.TEST_API_URL,
    sendRequest,
    localDatabase: createLocalDatabaseFake(),
    deviceLocale: { getLanguageCodes: () => languageCodes },
  });
}
