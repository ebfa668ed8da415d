import { sql } from 'kysely';

/** One call is one transaction, so the row locks on the shared counts are never held across a network round trip. */
export const CREATE_STORE_RUN_FUNCTION = sql`
  -- The reject reason for a replayed run that stored rows rule out, or NULL.
  CREATE FUNCTION find_run_conflict(run runs) RETURNS text LANGUAGE plpgsql AS $$
  BEGIN
    IF run.mode = 'free' THEN
      IF EXISTS (SELECT FROM runs WHERE seed = run.seed AND mode = 'free' AND status = 'verified') THEN
        RETURN 'seed already used';
      END IF;
    ELSIF run.daily_date IS NOT NULL THEN
      IF EXISTS (SELECT FROM runs WHERE identity_id = run.identity_id AND daily_date = run.daily_date)
        OR EXISTS (SELECT FROM run_tombstones WHERE identity_id = run.identity_id AND daily_date = run.daily_date) THEN
        RETURN 'daily already played';
      END IF;
    ELSIF EXISTS (SELECT FROM runs WHERE challenge_id = run.challenge_id AND identity_id = run.identity_id) THEN
      RETURN 'challenge already played';
    END IF;
    RETURN NULL;
  END $$;

  -- run_columns holds a row of runs without its events. outcome is 'verified' or 'rejected' for a run that is now
  -- stored, or was already; otherwise it is 'identityDeleted', 'runDeleted' or 'runIdConflict'.
  CREATE FUNCTION store_run(
    run_columns json, run_events json, OUT outcome text, OUT stored_score double precision, OUT stored_reject_reason text
  ) LANGUAGE plpgsql AS $$
  DECLARE
    run runs := json_populate_record(NULL::runs, run_columns);
  BEGIN
    PERFORM FROM identities WHERE id = run.identity_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN
      outcome := 'identityDeleted';
      RETURN;
    END IF;
    IF EXISTS (SELECT FROM run_tombstones WHERE identity_id = run.identity_id AND run_id = run.id) THEN
      outcome := 'runDeleted';
      RETURN;
    END IF;

    -- The loop repeats only if another identity stores the same run id or seed concurrently.
    LOOP
      SELECT CASE WHEN identity_id = run.identity_id THEN status ELSE 'runIdConflict' END, score, reject_reason
      INTO outcome, stored_score, stored_reject_reason FROM runs WHERE id = run.id;
      IF FOUND THEN
        RETURN;
      END IF;

      run.reject_reason := coalesce(run.reject_reason, find_run_conflict(run));
      IF run.reject_reason IS NULL THEN
        INSERT INTO runs (id, identity_id, test, seed, engine_version, mode, is_repeat_board, started_at, received_at,
          status, daily_date, challenge_id, score, sort_key, events)
        VALUES (run.id, run.identity_id, run.test, run.seed, run.engine_version, run.mode, run.is_repeat_board,
          run.started_at, run.received_at, 'verified', run.daily_date, run.challenge_id, run.score, run.sort_key, run_events)
        ON CONFLICT DO NOTHING RETURNING status, score INTO outcome, stored_score;
      ELSE
        INSERT INTO runs (id, identity_id, test, seed, engine_version, mode, is_repeat_board, started_at, received_at,
          status, reject_reason)
        VALUES (run.id, run.identity_id, run.test, run.seed, run.engine_version, run.mode, run.is_repeat_board,
          run.started_at, run.received_at, 'rejected', run.reject_reason)
        ON CONFLICT DO NOTHING RETURNING status, reject_reason INTO outcome, stored_reject_reason;
      END IF;
      EXIT WHEN FOUND;
    END LOOP;

    IF outcome = 'verified' THEN
      PERFORM update_leaderboard_entries(ARRAY[run.identity_id], run.test, run.received_at);
    END IF;
  END $$;
`;
