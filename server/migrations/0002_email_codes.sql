CREATE TABLE email_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Counted per account, so that requesting a new code grants no further guesses.
CREATE TABLE failed_code_attempts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    attempted_at timestamptz NOT NULL
);
CREATE INDEX ON failed_code_attempts (user_id, attempted_at);
