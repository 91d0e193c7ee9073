-- These columns tell an exact repeat of a request from a repeat with corrected values.
ALTER TABLE vehicles ADD created_fields json;
ALTER TABLE edit_requests ADD proposal_id uuid, ADD intent json;
