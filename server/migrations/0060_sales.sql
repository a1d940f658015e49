CREATE TYPE deal_status AS ENUM ('open', 'won', 'lost');
CREATE TYPE deal_milestone AS ENUM ('opened', 'qualified', 'quoted', 'booked');
CREATE TYPE quote_status AS ENUM ('draft', 'sent', 'accepted', 'rejected');
CREATE TYPE payment_link_status AS ENUM ('created', 'paid', 'expired');

CREATE TABLE stages (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    sort_order integer NOT NULL,
    probability_pct integer NOT NULL CHECK (probability_pct BETWEEN 0 AND 100),
    -- A deal that reaches this milestone moves here, whatever the stage is called.
    milestone deal_milestone,
    UNIQUE (workspace_id, id),
    UNIQUE (workspace_id, milestone)
);

-- The stage of reached_milestone. If it was deleted, the stage of the nearest earlier milestone, else
-- the first stage, as for a null reached_milestone. The planner inlines the function.
CREATE FUNCTION find_milestone_stage(stage_workspace_id uuid, reached_milestone deal_milestone)
RETURNS SETOF stages LANGUAGE sql STABLE AS $$
    SELECT * FROM stages WHERE workspace_id = stage_workspace_id
    ORDER BY CASE WHEN milestone <= reached_milestone THEN milestone END DESC NULLS LAST, sort_order
    LIMIT 1
$$;

CREATE TABLE lost_reasons (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    sort_order integer NOT NULL,
    PRIMARY KEY (workspace_id, name)
);

CREATE TABLE deals (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    conversation_id uuid,
    -- The department at opening. Null once that department is deleted; it then counts as General.
    department_id uuid,
    title text NOT NULL,
    value numeric(14, 2) NOT NULL CHECK (value >= 0),
    -- A member or a quote set the title or value, so the assistant leaves them unchanged.
    has_manual_terms boolean NOT NULL DEFAULT false,
    stage_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    status deal_status NOT NULL DEFAULT 'open',
    lost_reason text CHECK ((lost_reason IS NOT NULL) = (status = 'lost')),
    closed_at timestamptz CHECK ((closed_at IS NULL) = (status = 'open')),
    opened_by_ai boolean NOT NULL DEFAULT false,
    -- The assistant opened it, and no person replied to the customer until it was won.
    won_by_ai boolean NOT NULL DEFAULT false CHECK (status = 'won' OR NOT won_by_ai),
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, conversation_id) REFERENCES conversations (workspace_id, id)
        ON DELETE SET NULL (conversation_id),
    FOREIGN KEY (workspace_id, department_id) REFERENCES departments (workspace_id, id)
        ON DELETE SET NULL (department_id),
    FOREIGN KEY (workspace_id, stage_id) REFERENCES stages (workspace_id, id) DEFERRABLE,
    FOREIGN KEY (workspace_id, owner_id) REFERENCES users (workspace_id, id) DEFERRABLE
);
CREATE INDEX ON deals (customer_id);
CREATE INDEX ON deals (conversation_id);
CREATE INDEX ON deals (workspace_id, stage_id, id) WHERE status = 'open';
CREATE INDEX ON deals (workspace_id, closed_at);

CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    deal_id uuid,
    language text NOT NULL,
    -- An array of {itemId?, label, qty, unitPrice}.
    lines jsonb NOT NULL,
    discount_pct numeric(6, 3) NOT NULL CHECK (discount_pct BETWEEN 0 AND 100),
    tax_pct numeric(6, 3) NOT NULL CHECK (tax_pct >= 0),
    total numeric(14, 2) NOT NULL,
    note text NOT NULL,
    validity_days integer NOT NULL,
    status quote_status NOT NULL DEFAULT 'draft',
    -- The unguessable last segment of the quote's URL.
    url_token text NOT NULL UNIQUE,
    -- The next four columns are set once, when the quote is sent.
    number text CHECK ((number IS NULL) = (status = 'draft')),
    -- {businessName, businessAddress, customerName}.
    parties jsonb,
    sent_at timestamptz,
    expires_at timestamptz,
    responded_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    UNIQUE (workspace_id, number),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, deal_id) REFERENCES deals (workspace_id, id) ON DELETE SET NULL (deal_id)
);
CREATE INDEX ON quotes (customer_id);
CREATE INDEX ON quotes (deal_id);

-- Separate from the documents, so that the number of an erased one is not issued again.
CREATE TABLE document_counters (
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    prefix text NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (workspace_id, prefix)
);

CREATE TABLE payment_links (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    quote_id uuid,
    deal_id uuid,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    description text NOT NULL,
    is_deposit boolean NOT NULL,
    language text NOT NULL,
    -- What the customer enters in a bank transfer.
    reference text NOT NULL,
    -- The unguessable last segment of the link's URL.
    url_token text NOT NULL UNIQUE,
    -- A `created` link reads as `expired` from expires_at on.
    status payment_link_status NOT NULL DEFAULT 'created',
    expires_at timestamptz NOT NULL,
    paid_at timestamptz CHECK ((paid_at IS NOT NULL) = (status = 'paid')),
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes (workspace_id, id) ON DELETE SET NULL (quote_id),
    FOREIGN KEY (workspace_id, deal_id) REFERENCES deals (workspace_id, id) ON DELETE SET NULL (deal_id)
);
CREATE INDEX ON payment_links (customer_id);
CREATE INDEX ON payment_links (deal_id);
CREATE INDEX ON payment_links (quote_id);

-- An empty string means that the method is not offered.
CREATE TABLE payment_methods (
    workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    payment_url text NOT NULL DEFAULT '',
    account_holder text NOT NULL DEFAULT '',
    iban text NOT NULL DEFAULT '',
    bic text NOT NULL DEFAULT '',
    pix_key text NOT NULL DEFAULT '',
    pix_city text NOT NULL DEFAULT '',
    -- The callback secret derives from SECRET_KEY, the workspace id and this number.
    callback_secret_version integer NOT NULL DEFAULT 0
);

CREATE TABLE business_logos (
    workspace_id uuid PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    -- Changes with each upload, so that the logo's URL can be cached indefinitely.
    id uuid NOT NULL UNIQUE
);
