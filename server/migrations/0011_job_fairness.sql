-- Jobs whose payload names no workspace share the nil id.
CREATE FUNCTION get_job_workspace_id(payload jsonb) RETURNS uuid LANGUAGE sql IMMUTABLE
RETURN coalesce(payload ->> 'workspace_id', '00000000-0000-0000-0000-000000000000')::uuid;

ALTER TABLE jobs
    ADD COLUMN workspace_id uuid NOT NULL GENERATED ALWAYS AS (get_job_workspace_id(payload)) STORED;
CREATE INDEX ON jobs (workspace_id, run_at, id) WHERE is_head;
