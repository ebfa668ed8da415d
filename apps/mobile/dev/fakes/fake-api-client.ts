import type {
  Challenge,
  Leaderboard,
  LeaderboardPeriod,
  SentChallenge,
  SubmitRunRequest,
  SubmitRunResponse,
} from '@benchmark/contracts';
import { replayRun, type Distribution, type TestId } from '@benchmark/engine';
import type { ApiClient } from '../../src/api/clients';
import { ApiError } from '../../src/api/errors';
import { createFakeChallenge } from './fake-challenge';
import { FakeEndpoints } from './fake-endpoints';

/** Verifies runs with the real engine, and serves whatever a scenario or a test assigns to its fields. */
export class FakeApiClient extends FakeEndpoints<ApiClient> implements ApiClient {
  distributions: Distribution[] = [];
  /** A missing entry is an empty leaderboard. */
  leaderboards: Partial<Record<`${TestId}:${LeaderboardPeriod}`, Leaderboard>> = {};
  /** The challenges that `getChallenge` finds. */
  challenges: Challenge[] = [];
  sentChallenges: SentChallenge[] = [];
  /** While set, every submitted run is rejected with it. */
  rejectReason: string | null = null;
  readonly verifiedRuns = new Map<string, SubmitRunRequest>();
  private readonly deletedRunIds = new Set<string>();

  submitRun(_token: string, run: SubmitRunRequest): Promise<SubmitRunResponse> {
    return this.respondWith('submitRun', () => {
      if (this.deletedRunIds.has(run.id)) {
        throw new ApiError(410, { code: 'run_deleted', message: 'The run was deleted' });
      }
      const result = replayRun(run);
      const rejectReason = result.status === 'rejected' ? result.rejectReason : this.rejectReason;
      if (rejectReason !== null) {
        return { status: 'rejected', score: null, rejectReason };
      }
      this.verifiedRuns.set(run.id, run);
      return { status: 'verified', score: run.score, rejectReason: null };
    });
  }

  deleteRun(_token: string, runId: string): Promise<void> {
    return this.respondWith('deleteRun', () => {
      this.verifiedRuns.delete(runId);
      this.deletedRunIds.add(runId);
    });
  }

  getDistributions(): Promise<Distribution[]> {
    return this.respondWith('getDistributions', () => this.distributions);
  }

  getLeaderboard(_token: string, test: TestId, period: LeaderboardPeriod): Promise<Leaderboard> {
    return this.respondWith(
      'getLeaderboard',
      () => this.leaderboards[`${test}:${period}`] ?? { entries: [], ownEntry: null, playerCount: 0 },
    );
  }

  createChallenge(_token: string, runId: string): Promise<Challenge> {
    return this.respondWith('createChallenge', () => {
      const run = this.verifiedRuns.get(runId);
      if (run === undefined) {
        throw new ApiError(404, { code: 'not_found', message: 'The run does not exist' });
      }
      return createFakeChallenge({ test: run.test, seed: run.seed, creatorScore: run.score, isOwn: true });
    });
  }

  getChallenge(_token: string, challengeId: string): Promise<Challenge> {
    return this.respondWith('getChallenge', () => {
      const challenge = this.challenges.find(({ id }) => id === challengeId);
      if (challenge === undefined) {
        throw new ApiError(404, { code: 'not_found', message: 'The challenge does not exist' });
      }
      return challenge;
    });
  }

  getSentChallenges(): Promise<SentChallenge[]> {
    return this.respondWith('getSentChallenges', () => this.sentChallenges);
  }
}
