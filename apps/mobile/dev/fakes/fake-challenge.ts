import type { Challenge } from '@benchmark/contracts';
import { DAY_MS, ENGINE_VERSION } from '@benchmark/engine';
import { FAKE_CURRENT_TIME } from './fake-device';

const CHALLENGE_LIFETIME_MS = 30 * DAY_MS;

/** By default, another player's Reaction Time challenge that was created at the fake clock's initial time. */
export function createFakeChallenge(overrides: Partial<Challenge> = {}): Challenge {
  const { id = 'K7M2QX9P', createdAt = FAKE_CURRENT_TIME } = overrides;
  return {
    id,
    url: `https://benchmark.example/c/${id}`,
    test: 'reaction',
    seed: 'c'.repeat(32),
    engineVersion: ENGINE_VERSION,
    creatorName: 'Player4821',
    creatorScore: 240,
    isOwn: false,
    createdAt,
    expiresAt: new Date(Date.parse(createdAt) + CHALLENGE_LIFETIME_MS).toISOString(),
    ...overrides,
  };
}
