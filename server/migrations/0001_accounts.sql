-- Sorts "Łukasz" among the L's and "Room 2" before "Room 10", whatever the locale of the database is.
CREATE COLLATION name_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text COLLATE name_order NOT NULL,
  password_hash text NOT NULL,
  -- True when an admin saw the invitation URL and so could have chosen the password.
  is_password_untrusted boolean NOT NULL DEFAULT false,
  locale text NOT NULL DEFAULT 'system' CHECK (locale IN ('en', 'de', 'pl', 'system')),
  notification_preferences jsonb NOT NULL
    DEFAULT '{"defectAssigned": true, "defectResolved": true, "shiftChanged": true}',
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text COLLATE name_order NOT NULL,
  timezone text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('staff', 'manager', 'admin')),
  active boolean NOT NULL DEFAULT true,
  -- Incremented by every write to the member's time entries, which serializes those writes.
  clock_version integer NOT NULL DEFAULT 0,
  UNIQUE (company_id, user_id)
);
CREATE INDEX memberships_user_index ON memberships (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The most recently used refresh token. Only this token and its direct successors are valid.
  current_token_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  parent_token_hash text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX refresh_tokens_session_index ON refresh_tokens (session_id);

-- The column layout is defined by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Rows are never deleted, because a phone can repeat a write after any time offline.
CREATE TABLE idempotent_writes (
  user_id uuid NOT NULL,
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  route text NOT NULL,
  response_status smallint NOT NULL,
  response_body json NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (client_id, user_id, company_id, route)
);
