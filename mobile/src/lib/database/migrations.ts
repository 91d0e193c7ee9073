/** Append only: the index of a migration, plus 1, is the `user_version` that it produces. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE stored_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);

   CREATE TABLE duty_events (
     id TEXT PRIMARY KEY,
     driver_id TEXT,
     vehicle_id TEXT,
     status TEXT NOT NULL,
     start_at TEXT NOT NULL,
     record_state TEXT NOT NULL,
     certified_date TEXT,
     recorded TEXT NOT NULL
   );
   CREATE INDEX duty_events_by_driver ON duty_events (driver_id, start_at);
   CREATE INDEX duty_events_by_certified_date ON duty_events (driver_id, certified_date);

   CREATE TABLE pulled_records (
     kind TEXT NOT NULL,
     owner_id TEXT NOT NULL,
     id TEXT NOT NULL,
     occurred_at TEXT NOT NULL,
     payload TEXT NOT NULL,
     PRIMARY KEY (kind, owner_id, id)
   );

   CREATE TABLE sync_queue (
     seq INTEGER PRIMARY KEY AUTOINCREMENT,
     queue TEXT NOT NULL,
     kind TEXT NOT NULL,
     owner_id TEXT NOT NULL,
     record_id TEXT NOT NULL,
     occurred_at TEXT NOT NULL,
     payload TEXT NOT NULL,
     state TEXT NOT NULL DEFAULT 'local',
     error_code TEXT,
     error_message TEXT
   );
   CREATE INDEX sync_queue_by_owner ON sync_queue (queue, state, owner_id);`,
];
