ALTER TABLE transfers
  ALTER driver_id DROP NOT NULL,
  ADD vehicle_id uuid REFERENCES vehicles,
  ADD requested_by uuid REFERENCES users,
  ADD completed_at timestamptz;

ALTER TABLE edit_requests ADD restores_rest boolean NOT NULL DEFAULT false;

CREATE INDEX ON unassigned_drives (vehicle_id, end_at);
CREATE INDEX ON duty_events ((recorded ->> 'annotatedEventId')) WHERE status = 'DRIVE_DECLINED';
