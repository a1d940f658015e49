-- The files in object storage. A message holds a copy of `attachment`.
CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    attachment jsonb NOT NULL,
    -- Set while no message refers to the file, which is then deleted at this time.
    expires_at timestamptz,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON attachments (conversation_id);
CREATE INDEX ON attachments (expires_at) WHERE expires_at IS NOT NULL;
