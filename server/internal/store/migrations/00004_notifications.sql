-- +goose Up
CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    type       text NOT NULL,
    job_id     uuid REFERENCES jobs,
    report_id  uuid REFERENCES reports,
    created_at timestamptz NOT NULL,
    read_at    timestamptz
);
CREATE INDEX notifications_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_created_at ON notifications (created_at);

CREATE TABLE device_tokens (
    token      text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('android', 'ios')),
    updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_user ON device_tokens (user_id);

-- The transactional outbox: one row per push or mail that is not sent yet. session_id selects the
-- device. It has no foreign key, so that a concurrent sign-out cannot fail the inserting transaction.
CREATE TABLE deliveries (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind            text NOT NULL CHECK (kind IN ('push', 'job_alert', 'report_mail')),
    notification_id uuid REFERENCES notifications ON DELETE CASCADE,
    session_id      uuid,
    report_id       uuid REFERENCES reports ON DELETE CASCADE,
    enqueued_at     timestamptz
);
CREATE INDEX deliveries_enqueued_at ON deliveries (enqueued_at NULLS FIRST);
CREATE INDEX deliveries_notification ON deliveries (notification_id);

CREATE INDEX worker_profiles_job_alerts ON worker_profiles USING gist (trade, point(lng, lat));

-- +goose Down
DROP INDEX worker_profiles_job_alerts;
DROP TABLE deliveries, device_tokens, notifications;
