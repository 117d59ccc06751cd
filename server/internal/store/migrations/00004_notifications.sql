-- +goose Up
CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    type       text NOT NULL,
    job_id     uuid REFERENCES jobs,
    report_id  uuid REFERENCES reports,
    created_at timestamptz NOT NULL,
    read_at    timestamptz,
    pushed_at  timestamptz
);
CREATE INDEX notifications_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unpushed ON notifications (created_at) WHERE pushed_at IS NULL;

CREATE TABLE device_tokens (
    token      text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('android', 'ios')),
    updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_user ON device_tokens (user_id);

-- +goose Down
DROP TABLE device_tokens, notifications;
