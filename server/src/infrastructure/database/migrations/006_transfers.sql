ALTER TABLE users ADD inspection_pin text;

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  method text NOT NULL,
  comment_key text NOT NULL,
  first_date date NOT NULL,
  last_date date NOT NULL,
  requested_at timestamptz NOT NULL,
  state text NOT NULL,
  response text NOT NULL,
  submission_id text,
  -- While it is in the future, one process is submitting this transfer.
  leased_until timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX ON transfers (company_id, requested_at);
CREATE INDEX ON transfers (driver_id, requested_at);

-- One row: the state of the periodic transfer self-test.
CREATE TABLE transfer_self_test (due_at timestamptz NOT NULL, failure_count integer NOT NULL);
INSERT INTO transfer_self_test VALUES ('epoch', 0);
