-- A token belongs to the user of its session, so signing out also ends the pushes.
CREATE TABLE device_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  -- The device's language. It applies when the user's locale is 'system'.
  locale text NOT NULL CHECK (locale IN ('en', 'de', 'pl'))
);
CREATE INDEX device_tokens_session_index ON device_tokens (session_id);
