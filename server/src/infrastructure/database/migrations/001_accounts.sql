-- Attach with BEFORE DELETE OR TRUNCATE, and BEFORE UPDATE OF each recorded column.
CREATE FUNCTION reject_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% of recorded data in % is not allowed', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  dot_number text NOT NULL,
  timezone text NOT NULL,
  cycle_rule text NOT NULL,
  previous_cycle_rules jsonb NOT NULL DEFAULT '[]',
  is_timezone_locked boolean NOT NULL DEFAULT false,
  allows_personal_conveyance boolean NOT NULL DEFAULT false,
  allows_yard_moves boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  role text NOT NULL,
  email text NOT NULL CONSTRAINT users_email UNIQUE,
  password_hash text NOT NULL,
  token_version integer NOT NULL DEFAULT 0,
  first_name text NOT NULL,
  last_name text NOT NULL,
  eld_username text NOT NULL,
  support_username text,
  license_number text,
  license_state text,
  language text NOT NULL DEFAULT 'en',
  exempt_flag boolean NOT NULL DEFAULT false,
  exempt_reason text,
  allows_personal_conveyance boolean NOT NULL DEFAULT true,
  allows_yard_moves boolean NOT NULL DEFAULT true,
  deactivated_at timestamptz,
  active boolean NOT NULL GENERATED ALWAYS AS (deactivated_at IS NULL) STORED,
  log_revision bigint NOT NULL DEFAULT 0,
  last_synced_at timestamptz,
  UNIQUE (company_id, eld_username),
  CONSTRAINT users_license UNIQUE (company_id, license_state, license_number)
);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  code text NOT NULL UNIQUE,
  role text NOT NULL,
  invitee_name text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (company_id, expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  unit_number text NOT NULL,
  vin text NOT NULL,
  plate text NOT NULL,
  base_jurisdiction text NOT NULL,
  deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON vehicles (company_id);
CREATE UNIQUE INDEX vehicles_unit_number ON vehicles (company_id, lower(unit_number)) WHERE NOT deleted;
CREATE UNIQUE INDEX vehicles_vin ON vehicles (company_id, vin) WHERE NOT deleted;
