-- +goose Up
CREATE TABLE api_keys (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    role       text NOT NULL CHECK (role IN ('partner', 'moderator')),
    key_hash   bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz
);

-- The request that created a job, by which a retry is recognised.
CREATE TABLE job_postings (
    job_id          uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
    employer_id     uuid NOT NULL REFERENCES employers,
    idempotency_key text,
    content_hash    bytea NOT NULL,
    UNIQUE (employer_id, idempotency_key)
);
CREATE INDEX job_postings_content ON job_postings (content_hash);

-- Yields a trade's workers in ID order and filters them by position without reading the table.
CREATE INDEX worker_profiles_candidates ON worker_profiles (trade, user_id, lat, lng);

CREATE TABLE invitations (
    id           uuid PRIMARY KEY,
    job_id       uuid NOT NULL REFERENCES jobs,
    worker_id    uuid NOT NULL REFERENCES users,
    status       text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'expired')),
    agreed_wage  integer,
    sent_at      timestamptz NOT NULL,
    responded_at timestamptz,
    UNIQUE (job_id, worker_id)
);
CREATE INDEX invitations_worker ON invitations (worker_id, sent_at, id);
CREATE INDEX invitations_pending ON invitations (sent_at) WHERE status = 'pending';

-- Account deletion sets reporter_id to NULL and empties text.
CREATE TABLE reports (
    id              uuid PRIMARY KEY,
    reporter_id     uuid REFERENCES users,
    target_type     text NOT NULL CHECK (target_type IN ('job', 'user')),
    target_id       uuid NOT NULL,
    reason          text NOT NULL,
    text            text NOT NULL,
    status          text NOT NULL CHECK (status IN ('open', 'reviewed', 'actioned')),
    idempotency_key text,
    created_at      timestamptz NOT NULL,
    UNIQUE (reporter_id, idempotency_key)
);
CREATE UNIQUE INDEX reports_one_open ON reports (reporter_id, target_type, target_id)
    WHERE status = 'open';
CREATE INDEX reports_reporter ON reports (reporter_id, created_at, id);
CREATE INDEX reports_status ON reports (status, created_at, id);
CREATE INDEX reports_created_at ON reports (created_at, id);

CREATE TABLE moderation_actions (
    id          uuid PRIMARY KEY,
    api_key_id  uuid NOT NULL REFERENCES api_keys,
    target_type text NOT NULL CHECK (target_type IN ('report', 'job', 'user')),
    target_id   uuid NOT NULL,
    status      text NOT NULL,
    created_at  timestamptz NOT NULL
);

-- +goose Down
DROP INDEX worker_profiles_candidates;
DROP TABLE moderation_actions, reports, invitations, job_postings, api_keys;
