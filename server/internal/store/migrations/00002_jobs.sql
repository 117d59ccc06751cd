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
-- Moves each trade to its own part of the plane, so that one point is the key for trade and position.
-- With trade as a separate GiST column, index pages overlap and a search takes over twice as long.
-- Two trades with the same shift would only be slower, because a query also compares the trade.
CREATE FUNCTION shift_by_trade(location point, trade text) RETURNS point
    IMMUTABLE PARALLEL SAFE RETURN location + point(360 * (hashtext(trade) % 1000), 0);
CREATE INDEX jobs_open_trade_location ON jobs USING gist (shift_by_trade(point(lng, lat), trade), daily_wage)
    WHERE status = 'open';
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
    -- worker_id is first, so that the lookups for one page of jobs read the same index pages.
    UNIQUE (worker_id, job_id)
);
CREATE INDEX applications_job ON applications (job_id);
CREATE INDEX applications_worker ON applications (worker_id, created_at, id);

CREATE TABLE blocks (
    worker_id   uuid NOT NULL REFERENCES users,
    employer_id uuid NOT NULL REFERENCES employers,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (worker_id, employer_id)
);

-- +goose Down
DROP TABLE blocks, applications, jobs, employers;
DROP FUNCTION shift_by_trade;
