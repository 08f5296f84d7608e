-- Editing or deleting a shift looks up the entries that are linked to it.
CREATE INDEX time_entries_linked_shift_index ON time_entries (shift_id) WHERE shift_id IS NOT NULL;
