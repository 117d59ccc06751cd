-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE employers (
    id       uuid PRIMARY KEY REFERENCES users,
    name     text NOT NULL,
    verified boolean NOT NULL DEFAULT false
);

CREATE TABLE jobs (
    id             uuid PRIMARY KEY,
    employer_id    uuid NOT NULL REFERENCES employers,
    title          text NOT NULL,
    trade          text NOT NULL,
    description    text NOT NULL,
    daily_wage     integer NOT NULL CHECK (daily_wage > 0),
    lat            double precision NOT NULL,
    lng            double precision NOT NULL,
    locality       text NOT NULL,
    start_date     date NOT NULL,
    duration_days  integer NOT NULL CHECK (duration_days > 0),
    last_date      date NOT NULL GENERATED ALWAYS AS (start_date + duration_days - 1) STORED,
    site_address   text,
    reporting_time text,
    contact_phone  text,
    status         text NOT NULL CHECK (status IN ('open', 'filled', 'closed', 'removed')),
    -- Set when the job is closed (not filled) or removed before last_date has passed.
    cancelled      boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL
);
CREATE INDEX jobs_open_location ON jobs USING gist (point(lng, lat), daily_wage)
    WHERE status = 'open';
-- Only a query that filters by trade implies "trade IS NOT NULL". The planner would otherwise pick
-- this index for other queries too, at an equal estimated cost, and search it once per trade.
CREATE INDEX jobs_open_trade_location ON jobs USING gist (trade, point(lng, lat), daily_wage)
    WHERE status = 'open' AND trade IS NOT NULL;
CREATE INDEX jobs_open_last_date ON jobs (last_date) WHERE status = 'open';
CREATE INDEX jobs_employer ON jobs (employer_id, created_at, id);

CREATE TABLE applications (
    id          uuid PRIMARY KEY,
    job_id      uuid NOT NULL REFERENCES jobs,
    worker_id   uuid NOT NULL REFERENCES users,
    status      text NOT NULL CHECK (
        status IN ('applied', 'shortlisted', 'hired', 'rejected', 'withdrawn', 'job_closed')
    ),
    agreed_wage integer,
    created_at  timestamptz NOT NULL,
    UNIQUE (job_id, worker_id)
);
CREATE INDEX applications_worker ON applications (worker_id, created_at, id);

CREATE TABLE blocks (
    worker_id   uuid NOT NULL REFERENCES users,
    employer_id uuid NOT NULL REFERENCES employers,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (worker_id, employer_id)
);

-- +goose Down
DROP TABLE blocks, applications, jobs, employers;
