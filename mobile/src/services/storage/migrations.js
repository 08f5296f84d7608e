// The schema version (PRAGMA user_version) is the number of applied migrations.
// Append only: a released migration is never edited.
export const MIGRATIONS = [
  `CREATE TABLE queue_items (
     sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
     client_id TEXT NOT NULL UNIQUE,
     user_id TEXT NOT NULL,
     company_id TEXT NOT NULL,
     kind TEXT NOT NULL,
     payload TEXT NOT NULL,
     status TEXT NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'failed', 'conflict')),
     error_code TEXT,
     created_at TEXT NOT NULL
   );
   CREATE TABLE clock_snapshots (
     user_id TEXT NOT NULL,
     company_id TEXT NOT NULL,
     snapshot TEXT NOT NULL,
     PRIMARY KEY (user_id, company_id)
   );
   CREATE TABLE key_values (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );`,
];
