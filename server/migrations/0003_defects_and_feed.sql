-- A row is inserted before its files are written and deleted after they are removed, so no file is untracked.
CREATE TABLE photos (
  storage_key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  state text NOT NULL DEFAULT 'uploading' CHECK (state IN ('uploading', 'uploaded', 'attached', 'discarded')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (company_id, uploader_id) REFERENCES memberships (company_id, user_id)
);
CREATE INDEX photos_unattached_index ON photos (created_at) WHERE state <> 'attached';

CREATE TABLE defects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  title text NOT NULL,
  description text,
  location_id uuid,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'assigned', 'in_progress', 'resolved', 'closed')),
  reporter_id uuid NOT NULL,
  assignee_id uuid CHECK (assignee_id IS NOT NULL OR status IN ('open', 'closed')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3),
  FOREIGN KEY (company_id, reporter_id) REFERENCES memberships (company_id, user_id),
  FOREIGN KEY (company_id, assignee_id) REFERENCES memberships (company_id, user_id),
  CONSTRAINT defects_location_key FOREIGN KEY (company_id, location_id) REFERENCES locations (company_id, id)
);
CREATE INDEX defects_status_index ON defects (company_id, status, created_at, id);
CREATE INDEX defects_reporter_index ON defects (company_id, reporter_id, status, created_at, id);
CREATE INDEX defects_assignee_index ON defects (company_id, assignee_id, status, created_at, id);

CREATE TABLE defect_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  defect_id uuid NOT NULL REFERENCES defects,
  client_id uuid NOT NULL,
  storage_key uuid NOT NULL UNIQUE REFERENCES photos,
  taken_at timestamptz(3) NOT NULL,
  status_at_upload text NOT NULL
);
CREATE INDEX defect_photos_defect_index ON defect_photos (defect_id, sequence_number);

CREATE TABLE defect_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  defect_id uuid NOT NULL REFERENCES defects,
  client_id uuid NOT NULL,
  actor_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('created', 'assigned', 'status_changed', 'photo_added', 'comment')),
  from_status text,
  to_status text,
  assignee_id uuid REFERENCES users,
  text text,
  -- Unlike now(), this is read after the defect's lock was acquired, so times follow sequence_number.
  occurred_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX defect_events_defect_index ON defect_events (defect_id, sequence_number);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  author_id uuid NOT NULL,
  text text NOT NULL,
  photo_key uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  FOREIGN KEY (company_id, author_id) REFERENCES memberships (company_id, user_id)
);
CREATE INDEX comments_feed_index ON comments (company_id, created_at, id) WHERE deleted_at IS NULL;
