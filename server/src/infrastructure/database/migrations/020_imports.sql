CREATE TABLE table_imports (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  author_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  file_name text NOT NULL,
  imported_at timestamptz NOT NULL,
  record_count integer NOT NULL,
  undone_at timestamptz,
  kept_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON table_imports (company_id, imported_at);

-- A company's answers for the files that have one header.
CREATE TABLE import_layouts (
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL,
  header_hash text NOT NULL,
  layout json NOT NULL,
  PRIMARY KEY (company_id, kind, header_hash)
);

-- A refunded purchase is deleted and keeps its import key, so that no later file adds it again.
ALTER TABLE fuel_receipts
  ADD import_id uuid REFERENCES table_imports,
  ADD refund_key text,
  ADD refund_import_id uuid REFERENCES table_imports,
  DROP CONSTRAINT fuel_receipts_company_id_import_key_key;
CREATE UNIQUE INDEX ON fuel_receipts (company_id, import_key) WHERE NOT deleted OR refund_key IS NOT NULL;

ALTER TABLE vehicles ADD import_id uuid REFERENCES table_imports;
ALTER TABLE invites ADD import_id uuid REFERENCES table_imports, ADD invitee json, ADD email_state text;

CREATE TABLE log_imports (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  author_name text NOT NULL,
  imported_at timestamptz NOT NULL,
  state text NOT NULL,
  source json NOT NULL,
  timezone text NOT NULL,
  days json NOT NULL,
  end_at timestamptz NOT NULL,
  original_file bytea NOT NULL
);
CREATE INDEX ON log_imports (driver_id);
CREATE INDEX ON log_imports (company_id, seq);

ALTER TABLE duty_events ADD import_id uuid;

ALTER TABLE users ADD has_pending_log_import boolean NOT NULL DEFAULT false;
CREATE CONSTRAINT TRIGGER pending_log_import_changed AFTER UPDATE OF has_pending_log_import ON users
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('user', 'id', 'subject', 'managers');
