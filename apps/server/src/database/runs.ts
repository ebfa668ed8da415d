import type { RejectReason, SubmitRunRequest, SubmitRunResponse } from '@benchmark/contracts';
import { getElement } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from './connection';
import { encodeSortKey } from './sort-key';

export interface NewRun extends Omit<SubmitRunRequest, 'score' | 'startedAt'> {
  identityId: string;
  /** The replayed score; null if `rejectReason` is set. */
  score: number | null;
  rejectReason: RejectReason | null;
  startedAt: Date;
  receivedAt: Date;
}

interface StoreRunResult extends Omit<SubmitRunResponse, 'status'> {
  outcome: SubmitRunResponse['status'] | 'identityDeleted' | 'runDeleted' | 'runIdConflict';
}

/** Idempotent in `run.id`. Rejects a run whose seed, daily date or challenge is already taken. */
export async function storeRun(database: Database, run: NewRun): Promise<StoreRunResult> {
  const columns = {
    id: run.id,
    identity_id: run.identityId,
    test: run.test,
    seed: run.seed,
    engine_version: run.engineVersion,
    mode: run.mode,
    daily_date: run.dailyDate,
    challenge_id: run.challengeId,
    is_repeat_board: run.isRepeatBoard,
    reject_reason: run.rejectReason,
    score: run.score,
    sort_key: run.score === null ? null : encodeSortKey(run.test, run.score),
    started_at: run.startedAt,
    received_at: run.receivedAt,
  };
  const { rows } = await sql<StoreRunResult>`
    SELECT outcome, stored_score AS score, stored_reject_reason AS reject_reason
    FROM store_run(${JSON.stringify(columns)}, ${JSON.stringify(run.events)})
  `.execute(database);
  return getElement(rows, 0);
}
