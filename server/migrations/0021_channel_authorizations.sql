-- A sign-in with Meta that is in progress.
CREATE TABLE channel_authorizations (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- The SHA-256 of the OAuth state; null once the callback has used it.
    state_hash bytea UNIQUE,
    platform platform NOT NULL,
    keeps_business_app boolean NOT NULL,
    -- The granted accounts with their tokens.
    encrypted_grants bytea,
    expires_at timestamptz NOT NULL
);
