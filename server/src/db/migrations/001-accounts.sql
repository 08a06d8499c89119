CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- A keyed hash of the e-mail address. It outlives erasure, so blocks and sanctions do too.
  auth_id text NOT NULL UNIQUE,
  email text,
  role text NOT NULL CHECK (role IN ('member', 'reviewer')),
  status text NOT NULL
    CHECK (status IN ('pending', 'approved', 'rejected', 'suspended', 'expelled', 'left')),
  -- Kept apart from the status so that leaving cannot clear it.
  sanction text CHECK (sanction IN ('suspended', 'expelled')),
  birth_date date,
  relationship_status text CHECK (relationship_status IN ('single', 'dating', 'married')),
  gender text CHECK (gender IN ('woman', 'man')),
  seeking_gender text CHECK (seeking_gender IN ('woman', 'man')),
  time_zone text NOT NULL,
  muted_topics text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  erase_at timestamptz
);
CREATE INDEX users_to_erase ON users (erase_at) WHERE erase_at IS NOT NULL;
CREATE INDEX users_suspended ON users (id) WHERE sanction = 'suspended';

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  user_id uuid REFERENCES users,
  -- A session with an address in place of a user is a sign-up ticket.
  ticket_email text,
  push_token text,
  expires_at timestamptz NOT NULL,
  CHECK ((user_id IS NULL) <> (ticket_email IS NULL))
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
CREATE INDEX sessions_by_ticket ON sessions (ticket_email) WHERE ticket_email IS NOT NULL;
CREATE INDEX sessions_by_push_token ON sessions (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sign_in_attempts (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  code_challenge text NOT NULL,
  grant_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  user_id uuid PRIMARY KEY REFERENCES users,
  plan text CHECK (plan IN ('one_month', 'three_month')),
  current_period_end timestamptz,
  auto_renew boolean NOT NULL DEFAULT false,
  external_subscription_id text,
  granted_until timestamptz,
  ask_billing_at timestamptz
);
CREATE INDEX memberships_to_check ON memberships (ask_billing_at) WHERE ask_billing_at IS NOT NULL;

-- Written on every request and worthless after a crash, so it skips the write-ahead log.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
