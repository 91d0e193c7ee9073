ALTER TABLE companies
  ADD required_inspections text NOT NULL DEFAULT 'none',
  ADD max_personal_miles integer NOT NULL DEFAULT 50;

CREATE TABLE findings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  -- The driver or the truck whose review produces this finding.
  subject_id uuid NOT NULL,
  kind text NOT NULL,
  key text NOT NULL,
  driver_id uuid REFERENCES users,
  vehicle_id uuid REFERENCES vehicles,
  date date NOT NULL,
  at timestamptz NOT NULL,
  evidence jsonb NOT NULL,
  state text NOT NULL DEFAULT 'open',
  decisions jsonb NOT NULL DEFAULT '[]',
  reminded_at timestamptz,
  UNIQUE (subject_id, kind, key)
);
CREATE INDEX ON findings (company_id, state, kind, at, id);
CREATE INDEX ON findings (driver_id, state);
CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE OF state ON findings INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');

CREATE INDEX ON fuel_receipts (vehicle_id, date);

-- It has no unique key, so that an upload never waits for a review or for another upload.
CREATE TABLE pending_reviews (
  company_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  -- The review covers the records from this time on.
  since_at timestamptz NOT NULL DEFAULT 'infinity',
  due_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON pending_reviews (subject_id);
CREATE INDEX ON pending_reviews (due_at);

INSERT INTO pending_reviews
SELECT company_id, id, least(now() - interval '30 days',
  (SELECT min(started_at) FROM violations WHERE driver_id = users.id AND state = 'open')), 'epoch'
FROM users WHERE role != 'manager';
INSERT INTO pending_reviews SELECT company_id, id, now() - interval '30 days', 'epoch' FROM vehicles;

-- The arguments are SQL expressions over a changed row: the subject's id, and the time that the change affects.
CREATE FUNCTION queue_record_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'INSERT INTO pending_reviews SELECT company_id, %1$s, min(%2$s) FROM changed_rows
     WHERE %1$s IS NOT NULL AND %2$s IS NOT NULL GROUP BY 1, 2', TG_ARGV[0], TG_ARGV[1]);
  RETURN NULL;
END $$;

CREATE TRIGGER review_inserted AFTER INSERT ON fuel_receipts REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION queue_record_reviews('vehicle_id', 'date');
CREATE TRIGGER review_updated AFTER UPDATE ON fuel_receipts REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION queue_record_reviews('vehicle_id', 'date');
CREATE TRIGGER review_replaced AFTER UPDATE ON fuel_receipts REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION queue_record_reviews('vehicle_id', 'date');

-- The arguments are column names: the subject's id and, optionally, the time that the change affects.
CREATE FUNCTION queue_row_review() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(NEW);
BEGIN
  INSERT INTO pending_reviews VALUES
    (NEW.company_id, (changed_row ->> TG_ARGV[0])::uuid, coalesce((changed_row ->> TG_ARGV[1])::timestamptz, 'infinity'));
  RETURN NULL;
END $$;

CREATE TRIGGER review_changed AFTER INSERT OR UPDATE ON violations
  FOR EACH ROW EXECUTE FUNCTION queue_row_review('driver_id', 'started_at');
CREATE TRIGGER review_changed AFTER INSERT OR UPDATE ON documents
  FOR EACH ROW EXECUTE FUNCTION queue_row_review('driver_id', 'at');
CREATE TRIGGER review_changed AFTER INSERT OR UPDATE ON unassigned_drives
  FOR EACH ROW EXECUTE FUNCTION queue_row_review('vehicle_id');
CREATE TRIGGER review_changed AFTER INSERT ON messages
  FOR EACH ROW WHEN (NEW.kind = 'malfunctionNotice') EXECUTE FUNCTION queue_row_review('driver_id');
CREATE TRIGGER review_changed AFTER UPDATE OF deactivated_at, license_expires_on, medical_card_expires_on ON users
  FOR EACH ROW WHEN (NEW.role != 'manager') EXECUTE FUNCTION queue_row_review('id');
CREATE TRIGGER review_reconnected AFTER UPDATE OF last_synced_at ON users
  FOR EACH ROW WHEN (NEW.last_synced_at - OLD.last_synced_at > interval '1 hour') EXECUTE FUNCTION queue_row_review('id');
CREATE TRIGGER review_changed AFTER UPDATE OF is_paired ON devices
  FOR EACH ROW EXECUTE FUNCTION queue_row_review('vehicle_id');
CREATE TRIGGER review_reconnected AFTER UPDATE OF last_seen_at ON devices
  FOR EACH ROW WHEN (NEW.last_seen_at - interval '1 hour' > coalesce(OLD.last_seen_at, '-infinity'))
  EXECUTE FUNCTION queue_row_review('vehicle_id');

-- A report also counts for the co-driver.
CREATE FUNCTION queue_dvir_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pending_reviews
  SELECT NEW.company_id, NEW.driver_id, NEW.signed_at
  UNION SELECT company_id, driver_id, NEW.signed_at FROM findings
  WHERE company_id = NEW.company_id AND state = 'open' AND kind = 'missing_dvir' AND vehicle_id = NEW.vehicle_id;
  RETURN NULL;
END $$;
CREATE TRIGGER review_inserted AFTER INSERT ON dvirs FOR EACH ROW EXECUTE FUNCTION queue_dvir_reviews();

CREATE FUNCTION queue_event_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The hourly record of a drive matters only to a violation in progress.
  INSERT INTO pending_reviews
  SELECT company_id, subject_id, min(coalesce((certification ->> 'date')::timestamptz, start_at))
  FROM changed_rows, unnest(ARRAY[driver_id, vehicle_id]) AS subject_id
  WHERE subject_id IS NOT NULL AND (status != 'INTERMEDIATE' OR driving_period_id IS NULL OR EXISTS (
    SELECT FROM violations WHERE violations.driver_id = subject_id AND started_at > start_at - interval '1 day'))
  GROUP BY 1, 2;

  -- These can concern a finding of another driver or truck.
  INSERT INTO pending_reviews
  SELECT DISTINCT company_id, subject_id FROM changed_rows JOIN findings USING (company_id)
  WHERE status IN ('MALFUNCTION_CLEARED', 'DRIVE_DECLINED') AND state = 'open'
    AND (kind = 'malfunction' OR key = recorded ->> 'annotatedEventId');
  RETURN NULL;
END $$;
CREATE TRIGGER review_inserted AFTER INSERT ON duty_events REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION queue_event_reviews();
CREATE TRIGGER review_updated AFTER UPDATE ON duty_events REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION queue_event_reviews();
