-- The main terminal has its company's id, and no row until it is edited.
CREATE TABLE terminals (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  address text NOT NULL,
  timezone text NOT NULL,
  day_start_minute integer NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  setting_changes jsonb NOT NULL DEFAULT '[]'
);
CREATE INDEX ON terminals (company_id);
CREATE UNIQUE INDEX terminals_name ON terminals (company_id, lower(name)) WHERE NOT deleted;

CREATE CONSTRAINT TRIGGER terminals_changed AFTER INSERT OR UPDATE ON terminals INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION record_fleet_change('company', 'company_id', 'everyone');

ALTER TABLE companies ADD setting_changes jsonb NOT NULL DEFAULT '[]';

ALTER TABLE users
  ADD terminal_id uuid REFERENCES terminals,
  ADD cycle_rule text,
  ADD other_cycle_rules text[] NOT NULL DEFAULT '{}',
  ADD short_haul jsonb,
  ADD allowed_exemptions text[] NOT NULL DEFAULT '{}',
  ADD emergency jsonb,
  ADD setting_changes jsonb NOT NULL DEFAULT '[]';

CREATE CONSTRAINT TRIGGER user_settings_changed AFTER UPDATE OF setting_changes ON users INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION record_fleet_change('user', 'id', 'subject', 'managers');

ALTER TABLE duty_events ADD claim text;
CREATE INDEX ON duty_events (driver_id, claim, start_at) WHERE claim IS NOT NULL;
CREATE TRIGGER duty_event_claims_immutable BEFORE UPDATE OF claim ON duty_events
  EXECUTE FUNCTION reject_record_change();
