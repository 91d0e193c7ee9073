-- A deleted user's row stays for the records that name them. Their address and licence can be used again.
ALTER TABLE users
  ADD is_deleted boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT users_email,
  DROP CONSTRAINT users_license;
CREATE UNIQUE INDEX users_email ON users (email) WHERE NOT is_deleted;
CREATE UNIQUE INDEX users_license ON users (company_id, license_state, license_number) WHERE NOT is_deleted;
