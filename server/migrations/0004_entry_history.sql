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

CREATE INDEX time_entries_company_date_index ON time_entries (company_id, work_date);
CREATE INDEX time_entries_needs_review_index ON time_entries (company_id, work_date) WHERE needs_review;
-- Deleting a shift sets shift_id to NULL in its entries.
CREATE INDEX time_entries_shift_index ON time_entries (shift_id) WHERE shift_id IS NOT NULL;
