-- Accepting or revoking an invitation deletes its row.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  email text NOT NULL CHECK (email = lower(email)),
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('staff', 'manager', 'admin')),
  language text NOT NULL CHECK (language IN ('en', 'de', 'pl')),
  -- Both are null until the URL is issued.
  token_hash text UNIQUE,
  delivery_channel text CHECK (delivery_channel IN ('email', 'admin', 'operator')),
  has_email_failed boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, email)
);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
