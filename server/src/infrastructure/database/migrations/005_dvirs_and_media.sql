CREATE TABLE dvirs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  driver_id uuid NOT NULL REFERENCES users,
  signed_at timestamptz NOT NULL,
  recorded json NOT NULL
);
CREATE INDEX ON dvirs (company_id, signed_at);
CREATE INDEX ON dvirs (vehicle_id, signed_at);
CREATE INDEX ON dvirs (driver_id, signed_at);
CREATE TRIGGER dvirs_immutable BEFORE DELETE OR TRUNCATE OR UPDATE ON dvirs EXECUTE FUNCTION reject_record_change();

CREATE TABLE defects (
  id text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  dvir_id uuid NOT NULL REFERENCES dvirs,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  part text NOT NULL,
  note text NOT NULL,
  is_unsafe boolean NOT NULL,
  reported_at timestamptz NOT NULL,
  state text NOT NULL,
  certification json,
  review json
);
CREATE INDEX ON defects (dvir_id);
CREATE INDEX ON defects (company_id, vehicle_id) WHERE review IS NULL;
CREATE TRIGGER defects_immutable
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, company_id, dvir_id, vehicle_id, part, note, is_unsafe, reported_at
  ON defects EXECUTE FUNCTION reject_record_change();

CREATE TABLE media (
  company_id uuid NOT NULL REFERENCES companies,
  key uuid NOT NULL,
  -- A user or a device.
  uploader_id uuid NOT NULL,
  content_type text NOT NULL,
  PRIMARY KEY (company_id, key)
);
