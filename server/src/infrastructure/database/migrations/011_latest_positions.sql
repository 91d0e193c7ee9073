CREATE TABLE latest_positions (
  vehicle_id uuid PRIMARY KEY,
  at timestamptz NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  speed_mph float8 NOT NULL,
  is_personal boolean NOT NULL,
  odometer_at timestamptz
) WITH (fillfactor = 70);

INSERT INTO latest_positions
SELECT DISTINCT ON (vehicle_id) vehicle_id, fix.*, (state -> 'baseline' ->> 'at')::timestamptz
FROM track_checkpoints,
  json_to_record(state -> 'lastFix') AS fix (at timestamptz, lat float8, lon float8, "speedMph" float8, "isPersonal" boolean)
WHERE fix.at IS NOT NULL
ORDER BY vehicle_id, date DESC;
