CREATE TYPE deal_status AS ENUM ('open', 'won', 'lost');
CREATE TYPE quote_status AS ENUM ('draft', 'sent', 'accepted', 'rejected');
CREATE TYPE payment_link_status AS ENUM ('created', 'paid', 'expired');

CREATE TABLE stages (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    sort_order integer NOT NULL,
    probability_pct integer NOT NULL CHECK (probability_pct BETWEEN 0 AND 100),
    UNIQUE (workspace_id, id)
);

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
    title text NOT NULL,
    value numeric(14, 2) NOT NULL CHECK (value >= 0),
    stage_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    status deal_status NOT NULL DEFAULT 'open',
    lost_reason text CHECK ((lost_reason IS NOT NULL) = (status = 'lost')),
    closed_at timestamptz CHECK ((closed_at IS NULL) = (status = 'open')),
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, stage_id) REFERENCES stages (workspace_id, id) DEFERRABLE,
    FOREIGN KEY (workspace_id, owner_id) REFERENCES users (workspace_id, id) DEFERRABLE
);
CREATE INDEX ON deals (customer_id);

CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    deal_id uuid,
    language text NOT NULL,
    -- An array of {itemId?, label, qty, unitPrice}.
    lines jsonb NOT NULL,
    discount_pct numeric(5, 2) NOT NULL CHECK (discount_pct BETWEEN 0 AND 100),
    tax_pct numeric(6, 3) NOT NULL CHECK (tax_pct >= 0),
    total numeric(14, 2) NOT NULL,
    status quote_status NOT NULL DEFAULT 'draft',
    sent_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id),
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, deal_id) REFERENCES deals (workspace_id, id) ON DELETE SET NULL (deal_id)
);
CREATE INDEX ON quotes (customer_id);

CREATE TABLE payment_links (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    customer_id uuid NOT NULL,
    quote_id uuid,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    currency text NOT NULL,
    -- The unguessable last segment of the link's URL.
    url_token text NOT NULL UNIQUE,
    status payment_link_status NOT NULL DEFAULT 'created',
    created_at timestamptz NOT NULL,
    FOREIGN KEY (workspace_id, customer_id) REFERENCES customers (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes (workspace_id, id) ON DELETE SET NULL (quote_id)
);
CREATE INDEX ON payment_links (customer_id);
