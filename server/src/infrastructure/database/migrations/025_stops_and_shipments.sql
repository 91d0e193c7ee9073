ALTER TABLE latest_positions ADD stopped_at timestamptz;

CREATE TABLE sites (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  radius_miles float8 NOT NULL,
  free_minutes integer NOT NULL
);
CREATE INDEX ON sites (company_id);

-- When each driver's log or documents name a shipping document, by its spelling.
CREATE TABLE shipment_uses (
  company_id uuid NOT NULL REFERENCES companies,
  driver_id uuid NOT NULL REFERENCES users,
  number text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  normalized_number text GENERATED ALWAYS AS (normalize_shipment_number(number)) STORED,
  PRIMARY KEY (driver_id, number)
);
CREATE INDEX ON shipment_uses (company_id, normalized_number);

INSERT INTO shipment_uses
SELECT company_id, driver_id, recorded ->> 'shippingDocument', min(start_at), max(start_at) FROM duty_events
WHERE status IN ('OFF', 'SB', 'D', 'ON', 'PC', 'YM', 'EQUIPMENT_CHANGE', 'LOAD_CORRECTION')
  AND driver_id IS NOT NULL AND import_id IS NULL AND recorded ->> 'shippingDocument' != ''
GROUP BY 1, 2, 3;

-- These two let the clocks of a whole fleet be read without the events' JSON.
CREATE INDEX ON duty_events (driver_id, start_at) INCLUDE (seq, id, status)
  WHERE record_state = 'active' AND status IN ('OFF', 'SB', 'D', 'ON', 'PC', 'YM');
CREATE INDEX ON duty_events (driver_id, start_at) WHERE status IN
  ('ADVERSE_CONDITIONS', 'SIXTEEN_HOUR', 'RULE_SET_CHANGE', 'EXEMPTION_START', 'EXEMPTION_END', 'PRIOR_DUTY', 'IMPORTED_DAY');
