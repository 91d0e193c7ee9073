-- `recorded` is the event as it was uploaded. The other recorded columns repeat the fields that queries need.
CREATE TABLE duty_events (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid REFERENCES users,
  vehicle_id uuid REFERENCES vehicles,
  seq bigint NOT NULL,
  status text NOT NULL,
  start_at timestamptz NOT NULL,
  driving_period_id uuid,
  certification json,
  prior_duty json,
  recorded json NOT NULL,
  record_state text NOT NULL,
  revision bigint NOT NULL
);
CREATE INDEX ON duty_events (driver_id, start_at);
CREATE INDEX ON duty_events (driver_id, revision);
CREATE INDEX ON duty_events (vehicle_id, start_at);
CREATE INDEX ON duty_events (driver_id, (certification ->> 'date')) WHERE certification IS NOT NULL;

CREATE TRIGGER duty_events_immutable
  BEFORE DELETE OR TRUNCATE
    OR UPDATE OF id, company_id, driver_id, vehicle_id, seq, status, start_at, driving_period_id,
    certification, prior_duty, recorded
  ON duty_events EXECUTE FUNCTION reject_record_change();

CREATE TABLE sync_watermarks (
  driver_id uuid NOT NULL REFERENCES users,
  installation_id uuid NOT NULL,
  watermark_at timestamptz NOT NULL,
  PRIMARY KEY (driver_id, installation_id)
);
