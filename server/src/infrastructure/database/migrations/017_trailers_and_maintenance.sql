-- A trailer is a row of `vehicles`, so that devices, defects and positions can belong to it.
ALTER TABLE vehicles
  ADD kind text NOT NULL DEFAULT 'truck',
  ADD description text NOT NULL DEFAULT '',
  -- False for a trailer that only drivers' reports name.
  ADD is_in_fleet boolean NOT NULL DEFAULT true;

DROP INDEX vehicles_unit_number, vehicles_vin;
CREATE UNIQUE INDEX vehicles_unit_number ON vehicles (company_id, kind, lower(unit_number)) WHERE NOT deleted;
CREATE UNIQUE INDEX vehicles_vin ON vehicles (company_id, vin) WHERE NOT deleted AND vin != '';

DROP TRIGGER vehicles_changed ON vehicles;

CREATE INDEX ON duty_events (company_id, start_at) WHERE status = 'PC';

CREATE TABLE trailer_uses (
  company_id uuid NOT NULL REFERENCES companies,
  trailer_number text NOT NULL,
  driver_id uuid NOT NULL REFERENCES users,
  last_event_at timestamptz NOT NULL,
  dropped_at timestamptz,
  vehicle_id uuid,
  truck_odometer float8,
  truck_odometer_at timestamptz NOT NULL,
  towed_miles float8 NOT NULL,
  PRIMARY KEY (company_id, trailer_number)
);
CREATE INDEX ON trailer_uses (driver_id) WHERE dropped_at IS NULL;

INSERT INTO trailer_uses
SELECT company_id, trailer_number, driver_id, coalesce(dropped_at, start_at), dropped_at, vehicle_id, NULL, start_at, 0
FROM (
  SELECT DISTINCT ON (company_id, trailer_number) company_id, trailer_number, driver_id, vehicle_id, start_at
  FROM duty_events, unnest(string_to_array(upper(recorded ->> 'trailerNumbers'), ' ')) AS trailer_number
  WHERE driver_id IS NOT NULL AND record_state = 'active' AND trailer_number != ''
  ORDER BY company_id, trailer_number, start_at DESC
) AS last_uses
CROSS JOIN LATERAL (
  SELECT min(start_at) AS dropped_at FROM duty_events
  WHERE driver_id = last_uses.driver_id AND start_at > last_uses.start_at AND record_state = 'active'
) AS next_event;

INSERT INTO vehicles (id, company_id, kind, unit_number, vin, plate, base_jurisdiction, is_ifta_qualified)
SELECT gen_random_uuid(), company_id, 'trailer', trailer_number, '', '', '', false
FROM (
  SELECT company_id, trailer_number FROM trailer_uses
  UNION SELECT company_id, unnest(string_to_array(recorded ->> 'trailerNumbers', ' ')) FROM dvirs
) AS numbers
ON CONFLICT DO NOTHING;
INSERT INTO fleet_changes SELECT company_id, 'vehicle', id FROM vehicles WHERE kind = 'trailer';

CREATE CONSTRAINT TRIGGER vehicles_changed AFTER INSERT OR UPDATE ON vehicles
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.is_in_fleet)
  EXECUTE FUNCTION record_fleet_change('vehicle', 'id', 'subject', 'everyone');
-- An archived vehicle's defects leave every phone, and return when it is restored.
CREATE CONSTRAINT TRIGGER vehicles_archived AFTER UPDATE OF deleted ON vehicles
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('sharedEquipment', 'id');

-- The phone of a driver who hooks a trailer gets its defects and readings.
CREATE FUNCTION record_trailer_hookup() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_fleet_change(company_id, 'equipment', id) FROM vehicles
  WHERE company_id = NEW.company_id AND kind = 'trailer' AND lower(unit_number) = lower(NEW.trailer_number) AND NOT deleted;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER trailer_first_hooked AFTER INSERT ON trailer_uses
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_trailer_hookup();
CREATE CONSTRAINT TRIGGER trailer_hooked AFTER UPDATE ON trailer_uses
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.driver_id != OLD.driver_id OR OLD.dropped_at IS NOT NULL)
  EXECUTE FUNCTION record_trailer_hookup();

-- A report keeps the unit number and the VIN of the truck's last event before it.
ALTER TABLE dvirs ADD header json, ADD trailer_ids uuid[], DISABLE TRIGGER dvirs_immutable;
UPDATE dvirs SET (header, trailer_ids) = (
  SELECT
    json_build_object(
      'carrierName', companies.name,
      'dotNumber', dot_number,
      'unitNumber', coalesce(last_event.recorded ->> 'unitNumber', unit_number),
      'vin', coalesce(last_event.recorded ->> 'vin', vin),
      'trailers', coalesce(trailers.list, '[]')
    ),
    coalesce(trailers.ids, '{}')
  FROM vehicles
  JOIN companies ON companies.id = vehicles.company_id
  LEFT JOIN LATERAL (
    SELECT recorded FROM duty_events
    WHERE vehicle_id = vehicles.id AND start_at BETWEEN dvirs.signed_at - interval '1 day' AND dvirs.signed_at
    ORDER BY start_at DESC LIMIT 1
  ) AS last_event ON true
  CROSS JOIN LATERAL (
    SELECT json_agg(json_build_object('id', id, 'unitNumber', unit_number, 'vin', '')) AS list, array_agg(id) AS ids
    FROM vehicles AS trailer
    WHERE trailer.company_id = dvirs.company_id AND kind = 'trailer' AND NOT deleted
      AND lower(unit_number) = ANY (string_to_array(lower(dvirs.recorded ->> 'trailerNumbers'), ' '))
  ) AS trailers
  WHERE vehicles.id = dvirs.vehicle_id
);
ALTER TABLE dvirs ALTER header SET NOT NULL, ALTER trailer_ids SET NOT NULL, ENABLE TRIGGER dvirs_immutable;
CREATE INDEX ON dvirs USING gin (trailer_ids);

DROP TRIGGER defects_immutable ON defects;
ALTER TABLE defects
  ADD trailer_number text,
  ADD later_reports jsonb NOT NULL DEFAULT '[]',
  ADD earlier_certifications jsonb NOT NULL DEFAULT '[]',
  ADD needs_manager_check boolean NOT NULL DEFAULT false;
CREATE INDEX ON defects (vehicle_id);
CREATE INDEX ON defects (company_id) WHERE needs_manager_check;

-- The feed's triggers run at once, because a table with deferred events cannot be altered.
SET CONSTRAINTS ALL IMMEDIATE;

-- Only this part tells that a defect was the trailer's. Any other defect stays with the truck.
UPDATE defects SET vehicle_id = trailer_ids[1], trailer_number = header -> 'trailers' -> 0 ->> 'unitNumber'
FROM dvirs WHERE dvirs.id = dvir_id AND part = 'trailerBody' AND cardinality(trailer_ids) = 1;

-- The open copies of one defect become later reports of the first.
WITH copies AS (
  DELETE FROM defects USING (
    SELECT id, first_value(id) OVER (PARTITION BY vehicle_id, part ORDER BY reported_at, id) AS first_id
    FROM defects WHERE state = 'open'
  ) AS open_defects
  WHERE defects.id = open_defects.id AND defects.id != first_id
  RETURNING first_id, defects.*
)
UPDATE defects SET is_unsafe = defects.is_unsafe OR merged.is_unsafe, later_reports = merged.reports
FROM (
  SELECT first_id, bool_or(is_unsafe) AS is_unsafe,
    jsonb_agg(jsonb_build_object('defectId', id, 'dvirId', dvir_id, 'note', note) ORDER BY reported_at) AS reports
  FROM copies GROUP BY first_id
) AS merged
WHERE id = first_id;

UPDATE defects SET later_reports = later_reports || confirmations.reports
FROM (
  SELECT defects.id, jsonb_agg(jsonb_build_object('defectId', defects.id, 'dvirId', dvirs.id, 'note', '')) AS reports
  FROM dvirs
  CROSS JOIN json_to_recordset(recorded -> 'defectAnswers') AS answers ("defectId" text, answer text)
  JOIN defects ON defects.id = "defectId"
  WHERE answer = 'still_there'
    AND NOT EXISTS (SELECT FROM defects AS repeated WHERE dvir_id = dvirs.id AND part = defects.part)
  GROUP BY defects.id
) AS confirmations
WHERE defects.id = confirmations.id;

UPDATE devices SET is_paired = false WHERE is_paired AND vehicle_id IN (SELECT id FROM vehicles WHERE deleted);

CREATE TRIGGER defects_immutable
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, company_id, dvir_id, vehicle_id, trailer_number, part, note, reported_at
  ON defects EXECUTE FUNCTION reject_record_change();

CREATE TABLE service_schedules (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  name text NOT NULL,
  interval_miles integer,
  interval_engine_hours integer,
  interval_months integer,
  -- Applies until the history has a later record.
  last_service json NOT NULL,
  -- What `core` last computed. A job keeps it current.
  state text NOT NULL DEFAULT 'ok',
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON service_schedules (vehicle_id);
CREATE CONSTRAINT TRIGGER alerts_changed AFTER UPDATE ON service_schedules
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');

CREATE TABLE service_records (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  schedule_id uuid,
  defect_id text REFERENCES defects,
  part text,
  name text NOT NULL,
  date date NOT NULL,
  odometer float8,
  engine_hours float8,
  performed_by text NOT NULL,
  recorded_by text NOT NULL,
  note text NOT NULL,
  cost numeric(9, 2),
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON service_records (vehicle_id, date);

INSERT INTO service_records (company_id, id, vehicle_id, defect_id, part, name, date, performed_by, recorded_by, note)
SELECT company_id, gen_random_uuid(), vehicle_id, defects.id, part, defects.note,
  "signedAt" AT TIME ZONE timezone, "signerName", "signerName", signature.note
FROM defects
JOIN companies ON companies.id = company_id
CROSS JOIN json_to_record(certification) AS signature ("signedAt" timestamptz, "signerName" text, note text)
WHERE state = 'repaired';
