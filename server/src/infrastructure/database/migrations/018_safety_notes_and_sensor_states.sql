CREATE TABLE safety_notes (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  company_id uuid NOT NULL,
  event_id uuid NOT NULL,
  -- The only driver who may read it.
  driver_id uuid REFERENCES users,
  kind text NOT NULL,
  author_name text NOT NULL,
  written_at timestamptz,
  text text NOT NULL,
  FOREIGN KEY (company_id, event_id) REFERENCES safety_events,
  UNIQUE NULLS NOT DISTINCT (company_id, event_id, driver_id, kind, text)
);

INSERT INTO safety_notes (company_id, event_id, driver_id, kind, author_name, text)
SELECT company_id, id, driver_id, kind, '', text
FROM safety_events, LATERAL (VALUES ('coaching', coaching_note), ('comment', driver_comment)) AS notes (kind, text)
WHERE text != '';

ALTER TABLE safety_events
  DROP coaching_note,
  DROP driver_comment,
  ADD is_driver_corrected boolean NOT NULL DEFAULT false,
  -- They can still upload a comment that they wrote offline.
  ADD former_driver_ids uuid[] NOT NULL DEFAULT '{}',
  ADD is_from_camera boolean NOT NULL DEFAULT false,
  -- The id under which another source reported the same incident.
  ADD merged_id uuid;

ALTER TABLE sensor_states
  ADD in_range_since timestamptz,
  ADD is_silent boolean NOT NULL DEFAULT false,
  -- Oldest first. A reading that arrives late is recorded against the limits of its time.
  ADD limit_changes jsonb NOT NULL DEFAULT '[]';

CREATE INDEX ON devices (vehicle_id);

-- Every phone gets a trailer's sensors and their limits, because a driver can hook it while offline.
CREATE FUNCTION share_trailer_sensor() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM save_fleet_change(vehicles.company_id, 'sharedEquipment', vehicles.id)
  FROM devices JOIN vehicles ON vehicles.id = vehicle_id
  WHERE devices.id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND kind = 'trailer';
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER trailer_sensors_changed AFTER INSERT OR UPDATE OF name, is_paired ON devices
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.type = 'sensor') EXECUTE FUNCTION share_trailer_sensor('id');
CREATE CONSTRAINT TRIGGER trailer_limits_changed AFTER UPDATE OF minimum, maximum ON sensor_states
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION share_trailer_sensor('device_id');
