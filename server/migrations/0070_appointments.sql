CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE appointment_status AS ENUM ('booked', 'rescheduled', 'cancelled', 'done', 'noshow');

CREATE TABLE appointments (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    catalog_item_id uuid,
    owner_id uuid NOT NULL,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at - start_at = make_interval(mins => duration_min)),
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 5 AND 480),
    status appointment_status NOT NULL DEFAULT 'booked',
    note text NOT NULL DEFAULT '',
    -- The conversation in which it was booked; reminders prefer its channel.
    conversation_id uuid,
    deal_id uuid,
    -- Increases when the time changes, which invalidates earlier reminders and their buttons.
    revision integer NOT NULL DEFAULT 1,
    -- The start that the customer was last told.
    announced_start_at timestamptz,
    reminder_sent_at timestamptz,
    confirmed_at timestamptz,
    is_paid boolean NOT NULL DEFAULT false,
    -- Null when the AI booked the appointment.
    booked_by_id uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, catalog_item_id) REFERENCES catalog_items (workspace_id, id)
        ON DELETE SET NULL (catalog_item_id),
    FOREIGN KEY (workspace_id, owner_id) REFERENCES users (workspace_id, id) DEFERRABLE,
    FOREIGN KEY (workspace_id, booked_by_id) REFERENCES users (workspace_id, id) DEFERRABLE,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id)
        ON DELETE SET NULL (conversation_id),
    FOREIGN KEY (workspace_id, deal_id) REFERENCES deals (workspace_id, id) ON DELETE SET NULL (deal_id),
    CONSTRAINT appointments_no_overlap
        EXCLUDE USING gist (owner_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status IN ('booked', 'rescheduled'))
);
CREATE INDEX ON appointments (workspace_id, start_at);
CREATE INDEX ON appointments (customer_id, start_at);

CREATE TYPE reminder_status AS ENUM ('scheduled', 'sent', 'skipped', 'manual');

CREATE TABLE appointment_reminders (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    appointment_id uuid NOT NULL,
    revision integer NOT NULL,
    lead_hours integer NOT NULL,
    due_at timestamptz NOT NULL,
    status reminder_status NOT NULL,
    message_id uuid,
    sent_at timestamptz,
    UNIQUE (appointment_id, revision, lead_hours),
    FOREIGN KEY (workspace_id, appointment_id) REFERENCES appointments (workspace_id, id) ON DELETE CASCADE
);

-- A workspace without a row has the default hours; a member without one has the workspace's.
CREATE TABLE working_hours (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    user_id uuid,
    -- An array of {weekday, start, end}.
    intervals jsonb NOT NULL,
    UNIQUE NULLS NOT DISTINCT (workspace_id, user_id),
    FOREIGN KEY (workspace_id, user_id) REFERENCES users (workspace_id, id) ON DELETE CASCADE
);

CREATE TABLE time_off (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    -- Null closes the whole workspace.
    user_id uuid,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL CHECK (end_at > start_at),
    note text NOT NULL,
    FOREIGN KEY (workspace_id, user_id) REFERENCES users (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON time_off (workspace_id, end_at);

CREATE TABLE booking_rules (
    catalog_item_id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    -- Empty means every member.
    performer_ids uuid[] NOT NULL,
    buffer_min integer NOT NULL CHECK (buffer_min BETWEEN 0 AND 120),
    FOREIGN KEY (workspace_id, catalog_item_id) REFERENCES catalog_items (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON booking_rules (workspace_id);
