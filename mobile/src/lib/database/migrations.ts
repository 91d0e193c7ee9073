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

  `ALTER TABLE sync_queue ADD attempt_count INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE sync_queue ADD isolated_failure_count INTEGER NOT NULL DEFAULT 0;

   CREATE TABLE sent_records (
     seq INTEGER PRIMARY KEY,
     queue TEXT NOT NULL,
     kind TEXT NOT NULL,
     owner_id TEXT NOT NULL,
     record_id TEXT NOT NULL,
     occurred_at TEXT NOT NULL,
     payload TEXT NOT NULL,
     request_count INTEGER NOT NULL,
     sent_at TEXT NOT NULL
   );
   CREATE INDEX sent_records_by_time ON sent_records (sent_at);

   -- The events that this installation has already sent. A negative seq puts them before every queue row.
   INSERT INTO sent_records
   SELECT -row_number() OVER (ORDER BY recorded ->> 'seq' DESC), 'dutyLog', 'event', coalesce(driver_id, vehicle_id),
     id, start_at, recorded, 0, start_at
   FROM duty_events
   WHERE recorded ->> 'installationId' = (SELECT value ->> 'installationId' FROM stored_values WHERE key = 'eventCounters')
     AND recorded ->> 'edit' IS NULL AND id NOT IN (SELECT record_id FROM sync_queue);

   -- The session held each user's whole snapshot. The reader of each of these values takes its own fields from it.
   WITH snapshots AS (
     SELECT fields.value AS snapshot, fields.value ->> '$.user.id' AS user_id
     FROM stored_values, json_each(stored_values.value) AS fields
     WHERE stored_values.key = 'session' AND fields.type = 'object'
   )
   INSERT OR REPLACE INTO stored_values
   SELECT 'fleet.' || user_id, snapshot FROM snapshots
   UNION ALL SELECT 'alerts.' || user_id, snapshot FROM snapshots
   UNION ALL SELECT 'serverInfo', snapshot FROM snapshots;

   INSERT INTO stored_values
   SELECT replace(key, 'logCursor.', 'logCompleteSince.'), '"1970-01-01T00:00:00.000Z"' FROM stored_values
   WHERE key LIKE 'logCursor.%' AND value ->> 'hasHistory';
   DELETE FROM stored_values WHERE key LIKE 'logCursor.%';`,

  `CREATE INDEX duty_events_by_status ON duty_events (driver_id, status, start_at);`,

  `CREATE TABLE speed_history (start_ms INTEGER NOT NULL, vehicle_id TEXT NOT NULL, samples TEXT NOT NULL);
   CREATE INDEX speed_history_by_time ON speed_history (start_ms);`,
];
