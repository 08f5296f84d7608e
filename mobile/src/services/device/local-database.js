import { openDatabaseAsync } from 'expo-sqlite';

// SQLite's default `synchronous = FULL` is kept: a committed action must survive a power loss.
export const localDatabase = {
  openConnection: () => openDatabaseAsync('dutytap.db'),
};
