CREATE TYPE catalog_item_kind AS ENUM ('service', 'package');

CREATE TABLE catalog_items (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    kind catalog_item_kind NOT NULL,
    -- Language tag to text.
    name jsonb NOT NULL,
    description jsonb NOT NULL DEFAULT '{}',
    price numeric(14, 2) NOT NULL CHECK (price >= 0),
    duration_min integer CHECK (duration_min BETWEEN 5 AND 480),
    active boolean NOT NULL DEFAULT true,
    UNIQUE (workspace_id, id)
);
