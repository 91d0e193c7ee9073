ALTER TABLE users
  ADD phone_number text NOT NULL DEFAULT '',
  ADD license_expires_on date,
  ADD medical_card_expires_on date,
  ADD receives_morning_summary boolean NOT NULL DEFAULT false,
  ADD last_summary_date date;
CREATE CONSTRAINT TRIGGER personal_details_changed
  AFTER UPDATE OF phone_number, license_expires_on, medical_card_expires_on, receives_morning_summary ON users
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('user', 'id', 'subject', 'managers');

CREATE FUNCTION normalize_shipment_number(number text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN upper(regexp_replace(number, '[[:space:][:punct:]]', '', 'g'));

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users,
  vehicle_id uuid REFERENCES vehicles,
  type text NOT NULL,
  date date NOT NULL,
  at timestamptz NOT NULL,
  location json,
  is_transcribed boolean NOT NULL,
  shipping_document text NOT NULL,
  note text NOT NULL,
  photo_keys uuid[] NOT NULL,
  received_at timestamptz NOT NULL,
  is_withdrawn boolean NOT NULL
);
CREATE INDEX ON documents (company_id, date);
CREATE INDEX ON documents (driver_id, date);
CREATE INDEX ON documents (company_id, normalize_shipment_number(shipping_document));
CREATE TRIGGER documents_immutable BEFORE DELETE OR TRUNCATE OR UPDATE OF id, company_id, driver_id, author_id,
  vehicle_id, type, date, at, location, is_transcribed, shipping_document, note, photo_keys, received_at
  ON documents EXECUTE FUNCTION reject_record_change();

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  sender_id uuid NOT NULL REFERENCES users,
  sender_name text NOT NULL,
  is_from_driver boolean NOT NULL,
  kind text NOT NULL,
  text text NOT NULL,
  photo_key uuid,
  answered_id uuid,
  written_at timestamptz NOT NULL,
  delivered_at timestamptz,
  read_at timestamptz,
  -- The driver's log revision at which this row last changed.
  revision bigint NOT NULL
);
CREATE INDEX ON messages (driver_id, seq);
CREATE INDEX ON messages (driver_id, revision);
CREATE INDEX ON messages (company_id, driver_id) WHERE is_from_driver AND read_at IS NULL;
CREATE TRIGGER messages_immutable BEFORE DELETE OR TRUNCATE OR UPDATE OF id, company_id, driver_id, sender_id,
  sender_name, is_from_driver, kind, text, photo_key, answered_id, written_at
  ON messages EXECUTE FUNCTION reject_record_change();
CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE ON messages INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');

CREATE TABLE speed_traces (
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  uploader_id uuid NOT NULL REFERENCES users,
  samples json NOT NULL,
  PRIMARY KEY (company_id, event_id),
  FOREIGN KEY (company_id, event_id) REFERENCES safety_events (company_id, id)
);
CREATE TRIGGER speed_traces_immutable BEFORE DELETE OR TRUNCATE OR UPDATE ON speed_traces
  EXECUTE FUNCTION reject_record_change();
CREATE INDEX ON safety_events (company_id, at) WHERE type = 'collision';
CREATE CONSTRAINT TRIGGER collision_reported AFTER INSERT ON safety_events INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW.type = 'collision') EXECUTE FUNCTION record_fleet_change('equipment', 'vehicle_id', 'subject');

CREATE INDEX ON duty_events (driver_id, start_at) WHERE recorded ->> 'edit' IS NOT NULL OR status = 'LOAD_CORRECTION';
