CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Foreign keys that include company_id make a reference to another company's row impossible.

CREATE TABLE locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text COLLATE name_order NOT NULL,
  active boolean NOT NULL DEFAULT true,
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX locations_unique_name ON locations (company_id, lower(name));

CREATE TABLE nfc_tags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  tag_uid text NOT NULL,
  location_id uuid NOT NULL,
  label text COLLATE name_order NOT NULL,
  active boolean NOT NULL DEFAULT true,
  CONSTRAINT nfc_tags_unique_uid UNIQUE (company_id, tag_uid),
  CONSTRAINT nfc_tags_location_key FOREIGN KEY (company_id, location_id) REFERENCES locations (company_id, id)
);

CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  location_id uuid NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  breaks jsonb NOT NULL DEFAULT '[]',
  note text,
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  CONSTRAINT shifts_member_key FOREIGN KEY (company_id, user_id) REFERENCES memberships (company_id, user_id),
  CONSTRAINT shifts_location_key FOREIGN KEY (company_id, location_id) REFERENCES locations (company_id, id),
  CONSTRAINT shifts_no_overlap
    EXCLUDE USING gist (user_id WITH =, company_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX shifts_company_start_index ON shifts (company_id, starts_at, id);
CREATE INDEX shifts_member_start_index ON shifts (company_id, user_id, starts_at);

CREATE TABLE time_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  client_id uuid NOT NULL,
  shift_id uuid REFERENCES shifts ON DELETE SET NULL,
  work_date date NOT NULL,
  clock_in_at timestamptz(3) NOT NULL,
  clock_out_at timestamptz(3) CHECK (clock_out_at >= clock_in_at),
  breaks jsonb NOT NULL DEFAULT '[]',
  -- Both durations are NULL while the entry is open.
  worked_minutes integer CHECK (worked_minutes >= 0),
  break_duration_minutes integer,
  source text NOT NULL CHECK (source IN ('manual', 'nfc')),
  tag_id uuid REFERENCES nfc_tags,
  location_id uuid REFERENCES locations,
  clock_out_tag_id uuid REFERENCES nfc_tags,
  clock_out_location_id uuid REFERENCES locations,
  flags text[] NOT NULL DEFAULT '{}',
  needs_review boolean NOT NULL DEFAULT false,
  is_voided boolean NOT NULL DEFAULT false,
  edited_by uuid REFERENCES users,
  edit_reason text,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT time_entries_member_key
    FOREIGN KEY (company_id, user_id) REFERENCES memberships (company_id, user_id),
  -- An open entry's range has no upper bound.
  CONSTRAINT time_entries_no_overlap
    EXCLUDE USING gist (user_id WITH =, company_id WITH =, tstzrange(clock_in_at, clock_out_at) WITH &&)
    WHERE (NOT is_voided)
);
CREATE UNIQUE INDEX time_entries_one_open_entry ON time_entries (company_id, user_id)
  WHERE clock_out_at IS NULL AND NOT is_voided;
CREATE INDEX time_entries_member_date_index ON time_entries (company_id, user_id, work_date);
CREATE INDEX time_entries_member_end_index ON time_entries (company_id, user_id, clock_out_at)
  WHERE NOT is_voided;
CREATE INDEX time_entries_company_date_index ON time_entries (company_id, work_date);
CREATE INDEX time_entries_needs_review_index ON time_entries (company_id, work_date) WHERE needs_review;
-- Deleting a shift sets shift_id to NULL in its entries.
CREATE INDEX time_entries_shift_index ON time_entries (shift_id) WHERE shift_id IS NOT NULL;

-- One row per manager's write. Rows are only ever inserted.
CREATE TABLE time_entry_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  entry_id uuid NOT NULL REFERENCES time_entries,
  actor_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('created', 'edited', 'voided', 'restored', 'reviewed')),
  reason text,
  -- { clockInAt, clockOutAt, breaks, workedMinutes } before and after the write.
  previous_values jsonb,
  new_values jsonb,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX time_entry_events_entry_index ON time_entry_events (entry_id, sequence_number);

-- One row per accepted scan: the source of the debounce and of each tag's last use.
CREATE TABLE tag_scans (
  id bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  tag_id uuid NOT NULL REFERENCES nfc_tags,
  scanned_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, user_id, id)
);
CREATE INDEX tag_scans_tag_index ON tag_scans (tag_id, scanned_at);

CREATE TABLE clock_conflicts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  client_id uuid NOT NULL,
  -- Equals client_id for a clock_in, so all actions of one entry share this value.
  entry_client_id uuid NOT NULL,
  action text NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  tag_uid text,
  is_self_reported boolean NOT NULL,
  code text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  dismissed_at timestamptz(3),
  dismissed_by uuid REFERENCES users,
  FOREIGN KEY (company_id, user_id) REFERENCES memberships (company_id, user_id)
);
CREATE INDEX clock_conflicts_undismissed_index ON clock_conflicts (company_id, occurred_at, id)
  WHERE dismissed_at IS NULL;
