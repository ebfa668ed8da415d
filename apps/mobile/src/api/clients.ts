import type {
  Challenge,
  CreatedIdentity,
  Identity,
  Leaderboard,
  LeaderboardPeriod,
  SentChallenge,
  SubmitRunRequest,
  SubmitRunResponse,
} from '@benchmark/contracts';
import type { Distribution, TestId } from '@benchmark/engine';

/** Each method rejects with an `ApiError` or a `NetworkError`. */
export interface IdentityClient {
  createIdentity: () => Promise<CreatedIdentity>;
  updateDisplayName: (token: string, displayName: string) => Promise<Identity>;
  /** Deletes every row of the identity, and keeps the identity and its token. */
  deleteData: (token: string) => Promise<void>;
  deleteIdentity: (token: string) => Promise<void>;
}

/** Each method rejects with an `ApiError` or a `NetworkError`. */
export interface ApiClient {
  submitRun: (token: string, run: SubmitRunRequest) => Promise<SubmitRunResponse>;
  deleteRun: (token: string, runId: string) => Promise<void>;
  getDistributions: (token: string) => Promise<Distribution[]>;
  getLeaderboard: (token: string, test: TestId, period: LeaderboardPeriod) => Promise<Leaderboard>;
  createChallenge: (token: string, runId: string) => Promise<Challenge>;
  getChallenge: (token: string, challengeId: string) => Promise<Challenge>;
  getSentChallenges: (token: string) => Promise<SentChallenge[]>;
}
