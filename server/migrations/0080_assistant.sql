CREATE TYPE handoff_reason AS ENUM (
    'unknown_item', 'unanswered_question', 'unreadable_message', 'voice_note', 'booking_request',
    'payment_request', 'payment_claim', 'person_requested', 'complaint', 'refund_or_discount',
    'health', 'misunderstood', 'keyword'
);
CREATE TYPE ai_tone AS ENUM ('friendly', 'formal', 'brief');

ALTER TABLE conversations
    ADD COLUMN handoff_reason handoff_reason,
    -- When the AI, switched off by a human reply, switches itself on again.
    ADD COLUMN ai_resume_at timestamptz;
CREATE INDEX conversations_by_ai_resume_time ON conversations (ai_resume_at) WHERE ai_resume_at IS NOT NULL;

CREATE TABLE ai_settings (
    workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    enabled boolean NOT NULL,
    tone ai_tone NOT NULL,
    business_hours_text text NOT NULL,
    booking_enabled boolean NOT NULL,
    payment_links_enabled boolean NOT NULL,
    handoff_rules jsonb NOT NULL,
    handoff_keywords text[] NOT NULL,
    resume_after_min integer
);

CREATE TABLE faq_entries (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    question text NOT NULL,
    answer jsonb NOT NULL
);
CREATE INDEX faq_entries_by_workspace ON faq_entries (workspace_id, id);

CREATE TABLE dialogues (
    conversation_id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    -- The messages.sequence of the last inbound message that the assistant processed.
    processed_sequence bigint NOT NULL,
    -- The messages.sequence at which the customer's current request begins.
    request_sequence bigint NOT NULL,
    state jsonb NOT NULL,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
) WITH (fillfactor = 70);

-- Refers to the customer's messages and copies none, so that unsending one erases it here too.
CREATE TABLE handoffs (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    conversation_id uuid NOT NULL,
    reason handoff_reason NOT NULL,
    first_sequence bigint NOT NULL,
    last_sequence bigint NOT NULL,
    service_names text NOT NULL,
    is_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX handoffs_by_conversation ON handoffs (conversation_id, id);
CREATE INDEX handoffs_by_workspace ON handoffs (workspace_id, id) WHERE NOT is_dismissed;

CREATE FUNCTION get_handoff_question(handoff handoffs) RETURNS text LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(left(string_agg(text, E'\n' ORDER BY sequence), 1000), '') FROM messages
    WHERE conversation_id = handoff.conversation_id AND origin = 'platform' AND text <> ''
      AND button_payload IS NULL AND sequence BETWEEN handoff.first_sequence AND handoff.last_sequence
);
