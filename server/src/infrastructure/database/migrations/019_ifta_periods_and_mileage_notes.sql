-- A truck's earlier IFTA membership, from first_date up to but not including end_date.
CREATE TABLE past_ifta_periods (
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  first_date date NOT NULL,
  end_date date NOT NULL,
  was_qualified boolean NOT NULL,
  ended_by uuid NOT NULL REFERENCES users,
  PRIMARY KEY (vehicle_id, first_date)
);

ALTER TABLE daily_mileage ADD estimated_miles double precision NOT NULL DEFAULT 0;
CREATE INDEX ON daily_mileage (vehicle_id) WHERE jurisdiction = '';

UPDATE track_checkpoints SET state = jsonb_set(state::jsonb, '{baseline,unscaledEntries}', (
  SELECT jsonb_agg(entry || '{"estimatedMiles": 0}')
  FROM jsonb_array_elements(state::jsonb #> '{baseline,unscaledEntries}') AS entry))
WHERE json_array_length(state #> '{baseline,unscaledEntries}') > 0;

CREATE TABLE mileage_notes (
  vehicle_id uuid NOT NULL,
  at timestamptz NOT NULL,
  kind text NOT NULL,
  first_date date NOT NULL,
  last_date date NOT NULL,
  miles double precision NOT NULL,
  PRIMARY KEY (vehicle_id, at)
);

-- Miles without GPS on a truck's first day of a quarter can belong to the quarter before. The job adds their notes.
INSERT INTO pending_mileage
SELECT company_id, vehicle_id, min(date)::timestamptz
FROM daily_mileage JOIN vehicles ON vehicles.id = vehicle_id
WHERE jurisdiction = '' AND NOT EXISTS (
  SELECT FROM track_checkpoints AS earlier
  WHERE earlier.vehicle_id = daily_mileage.vehicle_id
    AND earlier.date >= date_trunc('quarter', daily_mileage.date) AND earlier.date < daily_mileage.date)
GROUP BY company_id, vehicle_id;

ALTER TABLE mileage_adjustments ADD is_locked boolean NOT NULL DEFAULT false;
UPDATE mileage_adjustments SET is_locked = true FROM ifta_filings
WHERE ifta_filings.company_id = mileage_adjustments.company_id AND quarter = to_char(date, 'YYYY-"Q"Q');

-- A locked receipt is one that a filed return counts. Where the receipts of IFTA trucks explain the filed gallons,
-- those of the other trucks were not counted.
UPDATE fuel_receipts SET is_locked = false FROM vehicles, ifta_filings
WHERE is_locked AND vehicles.id = vehicle_id AND NOT is_ifta_qualified
  AND ifta_filings.company_id = fuel_receipts.company_id AND quarter = to_char(date, 'YYYY-"Q"Q')
  AND (filed_return ->> 'totalGallons')::numeric < 1 + (
    SELECT coalesce(sum(counted.gallons), 0)
    FROM fuel_receipts AS counted JOIN vehicles AS trucks ON trucks.id = counted.vehicle_id
    WHERE counted.company_id = ifta_filings.company_id AND counted.is_locked AND trucks.is_ifta_qualified
      AND to_char(counted.date, 'YYYY-"Q"Q') = quarter);
