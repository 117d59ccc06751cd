-- +goose Up

-- A verification between start and confirm. A success moves its values to worker_profiles.
CREATE TABLE aadhaar_challenges (
    user_id      uuid PRIMARY KEY REFERENCES worker_profiles ON DELETE CASCADE,
    reference    text NOT NULL,
    last4        text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
    consented_at timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE aadhaar_challenges;
