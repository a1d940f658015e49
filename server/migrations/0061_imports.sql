-- An uploaded spreadsheet and the state of its import. Rows are deleted after a day.
CREATE TABLE imports (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    -- UTF-8 text; emptied when the import ends.
    content bytea NOT NULL,
    status text NOT NULL DEFAULT 'uploaded'
        CHECK (status IN ('uploaded', 'running', 'completed', 'failed')),
    progress_pct integer NOT NULL DEFAULT 0,
    created_count integer NOT NULL DEFAULT 0,
    matched_count integer NOT NULL DEFAULT 0,
    error_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
