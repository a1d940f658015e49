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
    reminder_sent_at timestamptz,
    -- Null when the AI booked the appointment.
    booked_by_id uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, catalog_item_id) REFERENCES catalog_items (workspace_id, id)
        ON DELETE SET NULL (catalog_item_id),
    FOREIGN KEY (workspace_id, owner_id) REFERENCES users (workspace_id, id) DEFERRABLE,
    FOREIGN KEY (workspace_id, booked_by_id) REFERENCES users (workspace_id, id) DEFERRABLE,
    CONSTRAINT appointments_no_overlap
        EXCLUDE USING gist (owner_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status IN ('booked', 'rescheduled'))
);
CREATE INDEX ON appointments (workspace_id, start_at);
CREATE INDEX ON appointments (customer_id, start_at);
