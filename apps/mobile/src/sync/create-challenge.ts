import type { Challenge } from '@benchmark/contracts';
import { isPermanentError, isRequestError } from '../api/errors';
import { findRunSummary } from '../database/runs';
import { refreshServerQueries } from '../queries/query-client';
import { submitQueuedRun } from './submit-run';
import type { SyncContext } from './sync-context';

/** `notOnServer`: the run was deleted, or was verified under an identity that no longer exists. */
type ChallengeFailureReason = 'offline' | 'unreachable' | 'rejected' | 'practice' | 'notOnServer';

export type ChallengeCreation =
  { status: 'created'; challenge: Challenge } | { status: 'failed'; reason: ChallengeFailureReason };

async function submitAndCreateChallenge(context: SyncContext, runId: string): Promise<ChallengeCreation> {
  const { services, database, queryClient, identity } = context;
  const run = await findRunSummary(database, runId);
  if (run === null) {
    return { status: 'failed', reason: 'notOnServer' };
  }
  if (run.mode === 'practice') {
    return { status: 'failed', reason: 'practice' };
  }
  if (run.status !== 'verified' && run.status !== 'rejected') {
    await submitQueuedRun(context, runId);
  }
  if ((await findRunSummary(database, runId))?.status === 'rejected') {
    return { status: 'failed', reason: 'rejected' };
  }
  const challenge = await identity.sendAuthorizedRequest((token) => services.apiClient.createChallenge(token, runId));
  void refreshServerQueries(queryClient);
  return { status: 'created', challenge };
}

/** Submits the run first if it has no result yet. */
export async function createChallenge(context: SyncContext, runId: string): Promise<ChallengeCreation> {
  try {
    return await submitAndCreateChallenge(context, runId);
  } catch (error) {
    if (isPermanentError(error)) {
      return { status: 'failed', reason: 'notOnServer' };
    }
    if (isRequestError(error)) {
      return { status: 'failed', reason: context.gate.store.getState().isOnline === false ? 'offline' : 'unreachable' };
    }
    throw error;
  }
}
