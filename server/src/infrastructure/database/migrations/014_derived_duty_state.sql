-- The active statuses that have no effect, because they lie inside automatic driving. The server stores what core computes.
CREATE TABLE overridden_statuses (event_id uuid PRIMARY KEY REFERENCES duty_events);

WITH periods AS (
  SELECT driver_id, min(start_at) FILTER (WHERE status = 'D' AND record_state = 'active') AS start_at, max(start_at) AS end_at
  FROM duty_events
  WHERE driving_period_id IS NOT NULL AND record_state IN ('active', 'inactive_changed')
  GROUP BY driver_id, driving_period_id
)
INSERT INTO overridden_statuses
SELECT DISTINCT events.id
FROM periods
JOIN duty_events AS events
  ON events.driver_id = periods.driver_id AND events.start_at >= periods.start_at AND events.start_at < periods.end_at
WHERE record_state = 'active' AND status IN ('OFF', 'SB', 'D', 'ON', 'PC', 'YM')
  AND NOT (status = 'D' AND driving_period_id IS NOT NULL);

CREATE INDEX ON duty_events (company_id, start_at) WHERE status IN ('MALFUNCTION', 'MALFUNCTION_CLEARED');

CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT ON duty_events
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status IN ('MALFUNCTION', 'MALFUNCTION_CLEARED'))
  EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');

ALTER TABLE violations ADD started_while_stopped boolean NOT NULL DEFAULT false;
