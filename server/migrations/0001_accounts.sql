CREATE TYPE plan_status AS ENUM ('active', 'grace', 'expired');
CREATE TYPE user_role AS ENUM ('owner', 'manager', 'agent');

CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    default_lang text NOT NULL,
    address text NOT NULL DEFAULT '',
    -- ISO 3166-1 alpha-2; the default region of national phone numbers.
    country text,
    plan_seats integer NOT NULL DEFAULT 0 CHECK (plan_seats IN (0, 1, 3, 5, 10)),
    plan_status plan_status NOT NULL DEFAULT 'expired',
    plan_renews_at timestamptz,
    -- The end of access if no renewal arrives; includes the grace period.
    plan_expires_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Null between registration and creating or joining a workspace.
    workspace_id uuid REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    email text NOT NULL UNIQUE,
    email_verified boolean NOT NULL DEFAULT false,
    password_hash text,
    -- The `sub` claim of the linked Google account.
    google_subject text UNIQUE,
    role user_role NOT NULL DEFAULT 'agent',
    active boolean NOT NULL DEFAULT true,
    -- The row remains, without an address or credentials, as the author of records.
    is_deleted boolean NOT NULL DEFAULT false CHECK (NOT (is_deleted AND active)),
    push_enabled boolean NOT NULL DEFAULT true,
    last_active_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (workspace_id, id)
);
CREATE UNIQUE INDEX users_one_owner ON users (workspace_id) WHERE role = 'owner';

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE departments (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    -- "General": receives the conversations that have no other department.
    is_default boolean NOT NULL DEFAULT false,
    view_all_conversations boolean NOT NULL DEFAULT false,
    edit_catalog boolean NOT NULL DEFAULT false,
    view_reports boolean NOT NULL DEFAULT false,
    edit_pipeline boolean NOT NULL DEFAULT false,
    UNIQUE (workspace_id, id)
);
CREATE UNIQUE INDEX departments_one_default ON departments (workspace_id) WHERE is_default;
CREATE UNIQUE INDEX departments_unique_name ON departments (workspace_id, lower(name));

CREATE TABLE department_members (
    workspace_id uuid NOT NULL,
    user_id uuid NOT NULL,
    department_id uuid NOT NULL,
    PRIMARY KEY (user_id, department_id),
    FOREIGN KEY (workspace_id, user_id) REFERENCES users (workspace_id, id) ON DELETE CASCADE,
    FOREIGN KEY (workspace_id, department_id) REFERENCES departments (workspace_id, id) ON DELETE CASCADE
);

-- The visibility rule: one row for each department whose conversations a member may see.
CREATE VIEW visible_departments AS
SELECT users.workspace_id, users.id AS user_id, departments.id AS department_id
FROM users
JOIN departments USING (workspace_id)
WHERE users.active AND (
    users.role = 'owner' OR EXISTS (
        SELECT FROM department_members
        JOIN departments AS own_department ON own_department.id = department_members.department_id
        WHERE department_members.user_id = users.id
          AND (own_department.id = departments.id OR own_department.view_all_conversations)
    )
);
