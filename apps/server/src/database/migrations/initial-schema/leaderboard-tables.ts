import { sql } from 'kysely';

export const CREATE_LEADERBOARD_TABLES = sql`
  -- The verified runs that compete in some period. A restarted daily entry is not ranked, and competes only on its date.
  CREATE VIEW leaderboard AS
    SELECT identity_id, test, id AS run_id, sort_key, score, is_repeat_board, started_at, received_at AS verified_at,
      is_ranked, daily_date
    FROM runs WHERE is_ranked OR daily_date IS NOT NULL;

  -- Each identity's best run for each test and period: 'all-time', '7-days' or the date of a daily challenge.
  CREATE TABLE leaderboard_entries (
    -- No cascade: only update_leaderboard_entries removes an entry, so that the counts stay exact.
    identity_id uuid NOT NULL REFERENCES identities,
    test test_id NOT NULL,
    period text COLLATE "C" NOT NULL,
    run_id uuid NOT NULL,
    sort_key integer NOT NULL,
    score double precision NOT NULL,
    is_repeat_board boolean NOT NULL,
    started_at timestamptz NOT NULL,
    verified_at timestamptz NOT NULL,
    expires_at timestamptz,
    PRIMARY KEY (identity_id, test, period)
  );
  CREATE INDEX leaderboard_entries_by_rank ON leaderboard_entries (test, period, sort_key, started_at, run_id);
  CREATE INDEX leaderboard_entries_by_expiry ON leaderboard_entries (test, expires_at) WHERE expires_at IS NOT NULL;

  -- The number of entries for which sort_key >> shift = prefix, at the shifts 0, 6 and 12: a radix tree of counts.
  -- The free space in each page keeps the frequent updates heap-only.
  CREATE TABLE leaderboard_counts (
    test test_id NOT NULL,
    period text COLLATE "C" NOT NULL,
    shift integer NOT NULL,
    prefix integer NOT NULL,
    player_count integer NOT NULL,
    PRIMARY KEY (test, period, shift, prefix)
  ) WITH (fillfactor = 70);
`;
