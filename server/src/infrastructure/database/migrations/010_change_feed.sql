CREATE SEQUENCE fleet_revision;

-- The last change of each subject that phones keep a copy of.
CREATE TABLE fleet_changes (
  company_id uuid NOT NULL,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  revision bigint NOT NULL DEFAULT nextval('fleet_revision'),
  PRIMARY KEY (kind, subject_id)
);
CREATE INDEX ON fleet_changes (company_id, revision);

INSERT INTO fleet_changes SELECT company_id, 'vehicle', id FROM vehicles;
INSERT INTO fleet_changes SELECT company_id, 'user', id FROM users;
INSERT INTO fleet_changes SELECT company_id, 'equipment', id FROM vehicles;
INSERT INTO fleet_changes SELECT DISTINCT company_id, 'unsafeDefect', vehicle_id FROM defects WHERE is_unsafe;

-- The lock lasts until the commit, so one company's revisions become visible in increasing order.
-- Call it only from a deferred trigger: the lock is then the last one of its transaction, and cannot deadlock.
CREATE FUNCTION save_fleet_change(changed_company_id uuid, changed_kind text, changed_subject_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('fleet changes'), hashtext(changed_company_id::text));
  -- A transaction writes a subject's row once (xmin is the row's last writer), because each write scans its earlier ones.
  INSERT INTO fleet_changes VALUES (changed_company_id, changed_kind, changed_subject_id)
  ON CONFLICT (kind, subject_id) DO UPDATE SET revision = excluded.revision
  WHERE fleet_changes.xmin <> pg_current_xact_id()::xid;
END $$;

-- The arguments are the kind of change, the column that has the subject's id, and the sockets to signal:
-- 'everyone' in the company, its 'managers', or those that follow the 'subject'.
CREATE FUNCTION record_fleet_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(NEW);
  subject_id text := changed_row ->> TG_ARGV[1];
  company_id text := coalesce(changed_row ->> 'company_id', subject_id);
  audience text;
BEGIN
  PERFORM save_fleet_change(company_id::uuid, TG_ARGV[0], subject_id::uuid);
  FOREACH audience IN ARRAY TG_ARGV[2:] LOOP
    PERFORM pg_notify('change_signals', company_id || ' ' || CASE audience WHEN 'subject' THEN subject_id ELSE audience END);
  END LOOP;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER companies_changed AFTER UPDATE ON companies
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('company', 'id', 'everyone');

CREATE CONSTRAINT TRIGGER users_changed
  AFTER INSERT OR UPDATE OF role, email, token_version, first_name, last_name, license_number, license_state, language,
    exempt_flag, exempt_reason, allows_personal_conveyance, allows_yard_moves, deactivated_at, inspection_pin ON users
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('user', 'id', 'subject', 'managers');

CREATE CONSTRAINT TRIGGER vehicles_changed AFTER INSERT OR UPDATE ON vehicles
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('vehicle', 'id', 'subject', 'everyone');

CREATE CONSTRAINT TRIGGER devices_changed AFTER INSERT OR UPDATE OF serial, ble_id, name, is_paired ON devices
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('equipment', 'vehicle_id', 'subject', 'managers');

CREATE CONSTRAINT TRIGGER defects_changed AFTER INSERT OR UPDATE ON defects
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('equipment', 'vehicle_id', 'subject', 'managers');

-- Every phone gets these at its next pull, because a driver can choose that truck while offline.
CREATE CONSTRAINT TRIGGER unsafe_defects_changed AFTER INSERT OR UPDATE OF state ON defects
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.is_unsafe) EXECUTE FUNCTION record_fleet_change('unsafeDefect', 'vehicle_id');

CREATE CONSTRAINT TRIGGER unassigned_drives_changed AFTER INSERT OR UPDATE ON unassigned_drives
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('equipment', 'vehicle_id', 'subject');

CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE ON unassigned_drives
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');
CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE ON violations
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');
CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE ON edit_requests
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');
CREATE CONSTRAINT TRIGGER alerts_changed AFTER INSERT OR UPDATE ON safety_events
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_fleet_change('alerts', 'company_id', 'managers');

-- An ordinary reading signals nobody. A screen that shows readings pulls them while it is open.
CREATE FUNCTION record_sensor_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  device devices := (SELECT devices FROM devices WHERE id = NEW.device_id);
BEGIN
  PERFORM save_fleet_change(device.company_id, 'equipment', device.vehicle_id);
  IF (NEW.minimum, NEW.maximum, NEW.is_in_excursion) IS DISTINCT FROM (OLD.minimum, OLD.maximum, OLD.is_in_excursion) THEN
    PERFORM pg_notify('change_signals', device.company_id || ' ' || device.vehicle_id);
    PERFORM pg_notify('change_signals', device.company_id || ' managers');
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER sensor_states_changed AFTER UPDATE ON sensor_states
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_sensor_change();

CREATE FUNCTION signal_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('change_signals', NEW.company_id || ' ' || NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER log_changed AFTER UPDATE OF log_revision ON users FOR EACH ROW EXECUTE FUNCTION signal_log_change();

-- A phone that knows a higher count than this table has seen history that the database has lost.
CREATE TABLE sync_checkpoints (id uuid PRIMARY KEY, request_count bigint NOT NULL) WITH (fillfactor = 70);
