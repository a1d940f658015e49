CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

-- The conversations whose escalation mail is scheduled, so that repeated handoffs send one.
CREATE TABLE pending_escalations (
    conversation_id uuid PRIMARY KEY REFERENCES conversations ON DELETE CASCADE
);
