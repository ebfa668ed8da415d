import type { SubmitRunRequest } from '@benchmark/contracts';
import type { ScoredRunLog } from '@benchmark/engine';
import { randomBytes, randomUUID } from 'node:crypto';

const FREE_SEED_BYTE_COUNT = 16;

export function createFreeSeed(): string {
  return randomBytes(FREE_SEED_BYTE_COUNT).toString('hex');
}

/** The body that the phone sends for `log`: a free run, unless `overrides` says otherwise. */
export function createRunRequest(
  log: ScoredRunLog,
  startedAt: Date,
  overrides: Partial<SubmitRunRequest> = {},
): SubmitRunRequest {
  return {
    ...log,
    id: randomUUID(),
    mode: 'free',
    dailyDate: null,
    challengeId: null,
    isRepeatBoard: false,
    startedAt: startedAt.toISOString(),
    ...overrides,
  };
}
