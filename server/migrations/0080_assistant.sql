CREATE TYPE handoff_reason AS ENUM ('unknown_item', 'unanswered_question', 'unreadable_message');

ALTER TABLE conversations ADD COLUMN handoff_reason handoff_reason;

CREATE TABLE ai_settings (
    workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    enabled boolean NOT NULL DEFAULT true
);

CREATE TABLE dialogues (
    conversation_id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    -- The messages.sequence of the last inbound message that the assistant processed.
    processed_sequence bigint NOT NULL,
    state jsonb NOT NULL,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
);
