CREATE TYPE billing_store AS ENUM ('app_store', 'play_store');

-- The store purchase behind a workspace's plan.
CREATE TABLE subscriptions (
    workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    store billing_store NOT NULL,
    purchase_token text NOT NULL,
    will_renew boolean NOT NULL,
    -- Set while a downgrade waits for the renewal.
    renewal_seats integer,
    -- The owner's choice of who and what stays after that downgrade.
    retained_user_ids uuid[] NOT NULL DEFAULT '{}',
    retained_channel_ids uuid[] NOT NULL DEFAULT '{}',
    checked_at timestamptz NOT NULL,
    UNIQUE (store, purchase_token)
);
