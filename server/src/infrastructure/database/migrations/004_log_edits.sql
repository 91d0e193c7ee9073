-- The ids of applied edits, which make their upload idempotent.
CREATE TABLE log_edits (
  driver_id uuid NOT NULL REFERENCES users,
  id uuid NOT NULL,
  PRIMARY KEY (driver_id, id)
);

CREATE TABLE edit_requests (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  event_ids uuid[] NOT NULL,
  driving_period_id uuid,
  proposed_by uuid NOT NULL REFERENCES users,
  proposer_name text NOT NULL,
  proposed_at timestamptz NOT NULL,
  proposed json NOT NULL,
  annotation text NOT NULL,
  state text NOT NULL,
  revision bigint NOT NULL
);
CREATE INDEX ON edit_requests (driver_id, revision);
CREATE INDEX ON edit_requests (company_id, driver_id) WHERE state = 'pending';

-- Numbers the records that the server creates. It starts at F000, far from a phone's sequence ids.
ALTER TABLE users ADD back_office_sequence_id integer NOT NULL DEFAULT 61440;

CREATE TABLE unassigned_drives (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  points json NOT NULL,
  state text NOT NULL,
  driver_id uuid REFERENCES users,
  annotation text NOT NULL
);
CREATE INDEX ON unassigned_drives (company_id, state, start_at);
CREATE INDEX ON unassigned_drives (company_id, end_at);
CREATE INDEX ON duty_events (driving_period_id) WHERE driver_id IS NULL;
