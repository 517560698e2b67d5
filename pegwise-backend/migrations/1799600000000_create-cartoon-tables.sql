-- Up Migration

-- UNLOGGED keeps the images out of the write-ahead log, and so out of its archives and of replicas.
-- A database crash empties the table; the app then gets 404 and refunds the job.
CREATE UNLOGGED TABLE cartoon_jobs (
    id uuid PRIMARY KEY,
    request_hash text UNIQUE,
    parameters jsonb NOT NULL,
    estimated_seconds integer NOT NULL,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'generating', 'succeeded', 'failed', 'cancelled')),
    error text,
    upload bytea,
    result bytea,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT upload_only_while_open CHECK ((upload IS NOT NULL) = (status IN ('pending', 'generating'))),
    CONSTRAINT result_only_on_success CHECK ((result IS NOT NULL) = (status = 'succeeded'))
);

-- The images are already compressed.
ALTER TABLE cartoon_jobs ALTER upload SET STORAGE EXTERNAL, ALTER result SET STORAGE EXTERNAL;

CREATE UNLOGGED TABLE cartoon_workers (
    id uuid PRIMARY KEY,
    heartbeat_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP TABLE cartoon_workers, cartoon_jobs;
