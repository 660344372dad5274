-- One row for each phone that signs in by fingerprint.
CREATE TABLE fingerprints (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_hash text NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON fingerprints (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  fingerprint_id uuid REFERENCES fingerprints ON DELETE SET NULL,
  -- The part that all of the session's refresh tokens share, the newest token and the one before.
  family_hash text NOT NULL UNIQUE,
  token_hash text NOT NULL,
  previous_token_hash text,
  -- False while the token is one that the phone stored before fingerprint was turned on.
  allows_retry boolean NOT NULL DEFAULT true,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (fingerprint_id);

-- A phone with no account gets a row too, so that it meets the same tries and waits.
CREATE TABLE reset_requests (
  phone_hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code_hash text,
  tries_left integer NOT NULL DEFAULT 0,
  expires_at timestamptz,
  next_allowed_at timestamptz NOT NULL,
  last_sent_on date,
  sends_today integer NOT NULL DEFAULT 0,
  sending_until timestamptz,
  token_hash text UNIQUE,
  token_expires_at timestamptz
);
CREATE INDEX ON reset_requests (user_id);

-- The columns are rate-limiter-flexible's, which also deletes the old rows.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
