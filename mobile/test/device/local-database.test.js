import { openDatabaseAsync } from 'expo-sqlite';
import { localDatabase } from '../../src/services/device/local-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test("opening the database bypasses the library's connection cache", async () => {
  await localDatabase.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('dutytap.db', { useNewConnection: true });
});
