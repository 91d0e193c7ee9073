ALTER TABLE companies ADD is_suspended boolean NOT NULL DEFAULT false;

-- A deactivated user's address can be used at another carrier.
DROP INDEX users_email;
CREATE UNIQUE INDEX users_email ON users (email) WHERE deactivated_at IS NULL;
CREATE INDEX ON users (email);

ALTER TABLE users
  ADD access_level text NOT NULL DEFAULT 'full',
  ADD invite_code text,
  -- Authentication reads only this row, so the sessions that were ended one by one are listed here.
  ADD ended_session_ids uuid[] NOT NULL DEFAULT '{}';

ALTER TABLE invites
  ADD access_level text NOT NULL DEFAULT 'full',
  ADD author_id uuid REFERENCES users,
  ADD author_name text;

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  installation_id uuid,
  phone_name text NOT NULL,
  started_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  UNIQUE (user_id, installation_id)
);

-- The tokens of version 1.0 name no session. They share one, which has their user's id.
INSERT INTO sessions SELECT id, id, NULL, '', now(), now() FROM users;

ALTER TABLE push_tokens ADD session_id uuid;
UPDATE push_tokens SET session_id = user_id;

CREATE TABLE account_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  author_name text NOT NULL,
  detail text NOT NULL
);
CREATE INDEX ON account_events (user_id, at);
CREATE TRIGGER account_events_immutable BEFORE DELETE OR TRUNCATE OR UPDATE ON account_events
  EXECUTE FUNCTION reject_record_change();

CREATE TABLE api_keys (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  author_id uuid NOT NULL REFERENCES users,
  author_name text NOT NULL,
  name text NOT NULL,
  scope text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX ON api_keys (company_id);

ALTER TABLE devices ADD refused_at timestamptz;
CREATE INDEX ON devices (company_id, serial);

CREATE INDEX ON duty_events (vehicle_id, start_at) WHERE status = 'PC';
CREATE INDEX ON duty_events USING gin (string_to_array(recorded ->> 'trailerNumbers', ' ')) WHERE status = 'PC';

-- Set when a position that was dated in the future has been considered at its own time.
ALTER TABLE misdated_positions ADD is_reviewed boolean NOT NULL DEFAULT true;
ALTER TABLE misdated_positions ALTER is_reviewed SET DEFAULT false;
CREATE INDEX ON misdated_positions (at) WHERE NOT is_reviewed;
CREATE OR REPLACE TRIGGER misdated_positions_immutable
  BEFORE DELETE OR TRUNCATE
    OR UPDATE OF vehicle_id, at, lat, lon, speed_mph, heading, odometer, driver_id, is_personal, is_from_tracker
  ON misdated_positions EXECUTE FUNCTION reject_record_change();
