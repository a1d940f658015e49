-- Jobs whose payload names no workspace share the nil id.
ALTER TABLE jobs ADD COLUMN workspace_id uuid NOT NULL GENERATED ALWAYS AS (
    coalesce(payload ->> 'workspace_id', '00000000-0000-0000-0000-000000000000')::uuid
) STORED;
CREATE INDEX ON jobs (workspace_id, run_at, id) WHERE is_head;
