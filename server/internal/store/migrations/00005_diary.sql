-- +goose Up
CREATE TABLE diary_entries (
    id            uuid PRIMARY KEY,
    worker_id     uuid NOT NULL REFERENCES users,
    job_id        uuid REFERENCES jobs,
    title         text NOT NULL,
    employer_name text NOT NULL,
    trade         text NOT NULL,
    daily_wage    integer NOT NULL CHECK (daily_wage > 0),
    created_at    timestamptz NOT NULL,
    UNIQUE (worker_id, job_id)
);
CREATE INDEX diary_entries_worker ON diary_entries (worker_id, created_at, id);

CREATE TABLE diary_days (
    entry_id uuid NOT NULL REFERENCES diary_entries ON DELETE CASCADE,
    date     date NOT NULL,
    portion  text NOT NULL CHECK (portion IN ('full', 'half')),
    PRIMARY KEY (entry_id, date)
);

CREATE TABLE diary_payments (
    entry_id uuid NOT NULL REFERENCES diary_entries ON DELETE CASCADE,
    id       uuid NOT NULL,
    kind     text NOT NULL CHECK (kind IN ('payment', 'advance')),
    amount   integer NOT NULL CHECK (amount > 0),
    date     date NOT NULL,
    PRIMARY KEY (entry_id, id)
);

-- +goose Down
DROP TABLE diary_payments, diary_days, diary_entries;
