CREATE TABLE locations (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    address text NOT NULL,
    -- A URL or a pair of coordinates, as it was entered.
    map_link text NOT NULL
);
CREATE INDEX ON locations (workspace_id);

-- The files are in object storage, at `stickers/<id>.webp` and `stickers/<id>.png`.
CREATE TABLE stickers (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE
);
CREATE INDEX ON stickers (workspace_id);
