CREATE TYPE lead_score AS ENUM ('hot', 'warm', 'cold');

CREATE TABLE customers (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    -- E.164.
    phone text,
    -- Null until a message reveals the language; the workspace default applies meanwhile.
    language text,
    -- The API path that serves the customer's picture.
    avatar_url text,
    lead_score lead_score NOT NULL DEFAULT 'warm',
    score_override boolean NOT NULL DEFAULT false,
    last_inbound_at timestamptz,
    last_buying_intent_at timestamptz,
    -- The customer's last message asked for no further business-initiated messages.
    is_opted_out boolean NOT NULL DEFAULT false,
    tags text[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id)
) WITH (fillfactor = 85);
CREATE INDEX ON customers (workspace_id, phone);
CREATE INDEX ON customers (workspace_id) WHERE tags <> '{}';

-- A customer's accounts on the platforms; the source of `Customer.handles`.
CREATE TABLE customer_identities (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    platform platform NOT NULL,
    -- The business account within which external_id is unique: channels.external_id.
    scope text NOT NULL,
    external_id text NOT NULL,
    -- WhatsApp's `wa_id`, unchanged; absent for a customer who hides the phone number.
    whatsapp_id text,
    handle text,
    UNIQUE (workspace_id, id),
    UNIQUE (workspace_id, platform, scope, external_id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON customer_identities (customer_id);
CREATE INDEX ON customer_identities (workspace_id, whatsapp_id);

CREATE TABLE notes (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    author_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, author_id) REFERENCES users (workspace_id, id) DEFERRABLE
);
CREATE INDEX ON notes (customer_id, created_at DESC);

-- The scoring rule: hot for 48 hours after a price, booking or payment request, cold after 7 days
-- without an inbound message, warm otherwise. A manual override stands. The last two parameters are
-- for activity that the row does not have yet.
CREATE FUNCTION compute_lead_score(customer customers, at_time timestamptz,
                                   inbound_at timestamptz DEFAULT NULL,
                                   buying_intent_at timestamptz DEFAULT NULL)
RETURNS lead_score LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN customer.score_override THEN customer.lead_score
        WHEN greatest(customer.last_buying_intent_at, buying_intent_at) > at_time - interval '48 hours'
            THEN 'hot'
        WHEN coalesce(greatest(customer.last_inbound_at, inbound_at), customer.created_at)
             > at_time - interval '168 hours'
            THEN 'warm'
        ELSE 'cold'
    END
$$;
