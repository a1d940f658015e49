CREATE TYPE notification_category AS ENUM
    ('messages', 'handoffs', 'mentions', 'appointments', 'reminders', 'sales');

ALTER TABLE users ADD COLUMN muted_categories notification_category[] NOT NULL DEFAULT '{}';

-- The assignee of each conversation, else every member who can see it.
CREATE VIEW conversation_recipients AS
SELECT id AS conversation_id, customer_id, last_inbound_sequence, user_id
FROM conversations JOIN visible_departments USING (workspace_id, department_id)
WHERE user_id = coalesce(assignee_id, user_id);

-- The latest notification of each user about each subject, apart from those about new messages.
CREATE TABLE notifications (
    -- Changes when the row is replaced, which cancels the pending push of the older content.
    id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    workspace_id uuid NOT NULL,
    user_id uuid NOT NULL,
    collapse_key text NOT NULL,
    category notification_category NOT NULL,
    target jsonb NOT NULL,
    customer_id uuid NOT NULL,
    conversation_id uuid,
    -- The notification replaces those about the conversation's messages up to this one.
    last_inbound_sequence bigint,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, collapse_key),
    FOREIGN KEY (workspace_id, user_id) REFERENCES users (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notifications (customer_id);
CREATE INDEX ON notifications (conversation_id);
