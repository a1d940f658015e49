CREATE TYPE platform AS ENUM ('whatsapp', 'instagram', 'messenger');
CREATE TYPE channel_status AS ENUM ('connected', 'error', 'disconnected');

CREATE TABLE channels (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    platform platform NOT NULL,
    external_id text NOT NULL,
    business_account_id text,
    display_name text NOT NULL,
    status channel_status NOT NULL,
    -- Null once the channel is disconnected.
    encrypted_access_token bytea,
    -- Null if the token does not expire or its expiry is unknown.
    token_expires_at timestamptz,
    token_checked_at timestamptz,
    -- When the platform rejected the token.
    error_at timestamptz,
    -- Null selects the workspace's default department.
    default_department_id uuid,
    connected_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    UNIQUE (workspace_id, platform, external_id),
    FOREIGN KEY (workspace_id, default_department_id) REFERENCES departments (workspace_id, id)
        ON DELETE SET NULL (default_department_id)
);
CREATE UNIQUE INDEX channels_one_workspace_per_account ON channels (platform, external_id)
    WHERE status <> 'disconnected';

-- Signed webhook events that no parser accepted, kept for inspection.
CREATE TABLE unparsed_webhook_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    payload bytea NOT NULL,
    error text NOT NULL,
    received_at timestamptz NOT NULL
);

-- A copy of the platform's templates; each language is its own row.
CREATE TABLE message_templates (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    channel_id uuid NOT NULL,
    name text NOT NULL,
    -- The platform's locale code, such as `pt_BR`.
    language text NOT NULL,
    status text NOT NULL,
    category text NOT NULL,
    layout jsonb NOT NULL,
    UNIQUE (channel_id, name, language),
    FOREIGN KEY (workspace_id, channel_id) REFERENCES channels (workspace_id, id) ON DELETE CASCADE
);
