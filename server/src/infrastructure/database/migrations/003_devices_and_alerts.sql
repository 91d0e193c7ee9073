CREATE TABLE devices (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  type text NOT NULL,
  serial text NOT NULL,
  ble_id text,
  name text NOT NULL,
  last_seen_at timestamptz,
  is_paired boolean NOT NULL DEFAULT true
);
CREATE INDEX ON devices (company_id) WHERE is_paired;
CREATE UNIQUE INDEX ON devices (vehicle_id, type, serial) WHERE is_paired;

CREATE TABLE violations (
  id text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  rule text NOT NULL,
  started_at timestamptz NOT NULL,
  state text NOT NULL,
  revision bigint NOT NULL
);
CREATE INDEX ON violations (driver_id, started_at);
CREATE INDEX ON violations (company_id, state, started_at);

ALTER TABLE users ADD violations_evaluated_at timestamptz;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  deduplication_key text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_received boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, seq) WHERE NOT is_received;

CREATE TABLE push_tokens (
  user_id uuid NOT NULL REFERENCES users,
  platform text NOT NULL,
  token text PRIMARY KEY
);
CREATE INDEX ON push_tokens (user_id);
