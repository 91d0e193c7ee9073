CREATE TABLE support_requests (
  id uuid PRIMARY KEY,
  language text NOT NULL,
  sender text NOT NULL,
  reply_address text NOT NULL,
  message text NOT NULL,
  requested_at timestamptz NOT NULL,
  state text NOT NULL
);

ALTER TABLE users ADD reset_code_hash text, ADD reset_code_expires_at timestamptz;
