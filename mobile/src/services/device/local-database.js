import { openDatabaseAsync } from 'expo-sqlite';

// A recreated Android Activity mounts App again while the previous runtime may still finish an upload. On
// the library's cached connection, that runtime's transaction would roll back one of the new runtime.
const OPEN_OPTIONS = { useNewConnection: true };

// SQLite's default `synchronous = FULL` is kept: a committed action must survive a power loss.
export const localDatabase = {
  openConnection: () => openDatabaseAsync('dutytap.db', OPEN_OPTIONS),
};
