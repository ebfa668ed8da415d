import { sql } from 'kysely';

export const CREATE_TABLES = sql`
  CREATE DOMAIN test_id AS text COLLATE "C";

  CREATE TABLE identities (
    id uuid PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    display_name text NOT NULL,
    created_at timestamptz NOT NULL
  );

  -- A rejected run keeps only what a resubmission needs: no score, events, daily date or challenge.
  CREATE TABLE runs (
    id uuid PRIMARY KEY,
    identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
    test test_id NOT NULL,
    seed text COLLATE "C" NOT NULL,
    engine_version text NOT NULL,
    mode text NOT NULL,
    daily_date date,
    -- No foreign key: a run outlives its challenge, and a deletion never locks another identity's rows.
    challenge_id text,
    is_repeat_board boolean NOT NULL,
    status text NOT NULL,
    reject_reason text,
    score double precision,
    -- The score as an integer, negated if higher is better, so that lower is better in every test.
    sort_key integer,
    started_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    is_ranked boolean NOT NULL
      GENERATED ALWAYS AS (status = 'verified' AND mode IN ('free', 'daily') AND NOT is_repeat_board) STORED,
    events json
  );
  CREATE INDEX runs_by_identity ON runs (identity_id, test, is_ranked, sort_key, started_at, id);
  CREATE UNIQUE INDEX runs_by_free_seed ON runs (seed) WHERE mode = 'free' AND status = 'verified';
  CREATE UNIQUE INDEX runs_by_daily_date ON runs (identity_id, daily_date) WHERE daily_date IS NOT NULL;
  CREATE UNIQUE INDEX runs_by_challenge ON runs (challenge_id, identity_id) WHERE challenge_id IS NOT NULL;

  CREATE TABLE run_tombstones (
    identity_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
    run_id uuid NOT NULL,
    daily_date date,
    PRIMARY KEY (identity_id, run_id)
  );

  CREATE TABLE challenges (
    id text PRIMARY KEY,
    run_id uuid NOT NULL REFERENCES runs ON DELETE CASCADE,
    creator_id uuid NOT NULL REFERENCES identities ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX challenges_by_run ON challenges (run_id);
  CREATE INDEX challenges_by_creator ON challenges (creator_id, created_at);

  CREATE TABLE distributions (
    test test_id PRIMARY KEY,
    buckets json NOT NULL DEFAULT '[]',
    updated_at timestamptz NOT NULL DEFAULT now()
  );
  INSERT INTO distributions (test) VALUES ('visual'), ('overdrive'), ('reaction'), ('precision'), ('filter'), ('scan');

  -- The columns are those of rate-limiter-flexible. Unlogged, so that counting a request needs no WAL flush.
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
