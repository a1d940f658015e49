CREATE TYPE catalog_item_kind AS ENUM ('service', 'package');

CREATE TABLE catalog_items (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    kind catalog_item_kind NOT NULL,
    -- Language tag to text.
    name jsonb NOT NULL,
    description jsonb NOT NULL DEFAULT '{}',
    other_names text[] NOT NULL DEFAULT '{}',
    price numeric(14, 2) NOT NULL CHECK (price >= 0),
    is_from_price boolean NOT NULL DEFAULT false,
    deposit numeric(14, 2) CONSTRAINT catalog_items_deposit CHECK (deposit > 0 AND deposit <= price),
    duration_min integer CHECK (duration_min BETWEEN 5 AND 480),
    active boolean NOT NULL DEFAULT true,
    UNIQUE (workspace_id, id)
);

CREATE TABLE package_contents (
    workspace_id uuid NOT NULL,
    package_id uuid NOT NULL,
    item_id uuid NOT NULL,
    qty integer NOT NULL CHECK (qty >= 1),
    sort_order integer NOT NULL,
    PRIMARY KEY (package_id, item_id),
    FOREIGN KEY (workspace_id, package_id) REFERENCES catalog_items (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, item_id) REFERENCES catalog_items (workspace_id, id) ON DELETE CASCADE
);
CREATE INDEX ON package_contents (item_id);
CREATE INDEX ON package_contents (workspace_id);
