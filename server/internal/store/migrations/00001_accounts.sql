-- +goose Up

-- One row per phone number, keyed by an HMAC. It outlives account deletion and holds no user ID.
CREATE TABLE phone_records (
    phone_hash bytea PRIMARY KEY,
    app_kind   text NOT NULL CHECK (app_kind IN ('worker', 'professional', 'employer')),
    bonus_used boolean NOT NULL DEFAULT false,
    suspended  boolean NOT NULL DEFAULT false
);

CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    phone              text UNIQUE,
    phone_hash         bytea UNIQUE REFERENCES phone_records,
    app_kind           text NOT NULL CHECK (app_kind IN ('worker', 'professional', 'employer')),
    language           text NOT NULL DEFAULT 'en',
    status             text NOT NULL CHECK (status IN ('active', 'suspended', 'deleted')),
    invitations_paused boolean NOT NULL DEFAULT false,
    job_alerts_enabled boolean NOT NULL DEFAULT true,
    created_at         timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (phone IS NULL)),
    CHECK ((phone IS NULL) = (phone_hash IS NULL))
);

CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended';

CREATE TABLE sign_in_codes (
    phone_hash    bytea PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    bucket      text NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_bucket ON rate_limit_events (bucket, occurred_at);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE worker_profiles (
    user_id              uuid PRIMARY KEY REFERENCES users,
    name                 text NOT NULL,
    trade                text NOT NULL,
    trade_other          text,
    experience_years     integer NOT NULL CHECK (experience_years BETWEEN 0 AND 60),
    expected_wage        integer NOT NULL CHECK (expected_wage BETWEEN 100 AND 5000),
    lat                  double precision NOT NULL,
    lng                  double precision NOT NULL,
    locality             text NOT NULL,
    aadhaar_verified     boolean NOT NULL DEFAULT false,
    aadhaar_last4        text,
    aadhaar_reference    text,
    aadhaar_consented_at timestamptz,
    verified_at          timestamptz,
    invite_code          text NOT NULL UNIQUE,
    created_at           timestamptz NOT NULL
);

-- worker_id, referrer_id and referred_id are set to NULL when that account is deleted.
CREATE TABLE wallet_transactions (
    id         uuid PRIMARY KEY,
    worker_id  uuid REFERENCES users,
    type       text NOT NULL CHECK (type IN ('joining_bonus', 'referral')),
    amount     integer NOT NULL CHECK (amount > 0),
    created_at timestamptz NOT NULL
);
CREATE INDEX wallet_transactions_worker ON wallet_transactions (worker_id, created_at, id);
CREATE UNIQUE INDEX wallet_transactions_one_bonus ON wallet_transactions (worker_id)
    WHERE type = 'joining_bonus';

CREATE TABLE referrals (
    id          uuid PRIMARY KEY,
    referrer_id uuid REFERENCES users,
    referred_id uuid UNIQUE REFERENCES users,
    created_at  timestamptz NOT NULL
);
CREATE INDEX referrals_referrer ON referrals (referrer_id);

-- +goose Down
DROP TABLE referrals, wallet_transactions, worker_profiles, sessions, rate_limit_events,
    sign_in_codes, users, phone_records;
