CREATE TABLE safety_events (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  driver_id uuid REFERENCES users,
  type text NOT NULL,
  at timestamptz NOT NULL,
  lat float8,
  lon float8,
  speed_mph float8,
  clip_key uuid,
  state text NOT NULL DEFAULT 'new',
  coaching_note text NOT NULL DEFAULT '',
  driver_comment text NOT NULL DEFAULT '',
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON safety_events (company_id, at);
CREATE INDEX ON safety_events (company_id, at) WHERE state = 'new';
CREATE INDEX ON safety_events (vehicle_id, at);
CREATE INDEX ON safety_events (driver_id, at);

CREATE TABLE sensor_readings (
  device_id uuid NOT NULL REFERENCES devices,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  value float8 NOT NULL,
  -- The minimum or maximum that the value was beyond.
  threshold float8,
  PRIMARY KEY (device_id, kind, at)
);

CREATE TABLE sensor_states (
  device_id uuid NOT NULL REFERENCES devices,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  value float8 NOT NULL,
  minimum float8,
  maximum float8,
  is_in_excursion boolean NOT NULL,
  PRIMARY KEY (device_id, kind)
);
