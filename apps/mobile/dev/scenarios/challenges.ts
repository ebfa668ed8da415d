import type { Challenge } from '@benchmark/contracts';
import type { TestId } from '@benchmark/engine';
import { NetworkError } from '../../src/api/errors';
import { createFakeChallenge } from '../fakes/fake-challenge';
import type { SeededRun } from '../fakes/seed-database';
import { createSampleRun, KEYBOARD_HEIGHT, LONGEST_DISPLAY_NAME } from './sample-data';
import type { Scenario, ScenarioContext, ScenarioSetup } from './scenario';

export function getFriendName({ hasLongestValues }: ScenarioContext): string {
  return hasLongestValues ? LONGEST_DISPLAY_NAME : 'Player7310';
}

/** A friend's challenge that the API client serves, and this player's run on it. */
export function createPlayedChallenge(
  context: ScenarioContext,
  test: TestId,
  /** The sender's score minus the player's. */
  scoreOffset: number,
  fields: Partial<Challenge> = {},
): { challenge: Challenge; run: SeededRun } {
  const run = createSampleRun(context, test, { mode: 'challenge' });
  const challenge = createFakeChallenge({
    test,
    seed: run.seed,
    creatorName: getFriendName(context),
    creatorScore: run.score + scoreOffset,
    ...fields,
  });
  context.services.apiClient.challenges.push(challenge);
  return { challenge, run: { ...run, challengeId: challenge.id } };
}

function prepareIntro(context: ScenarioContext, fields: Partial<Challenge> = {}): ScenarioSetup {
  const { challenge } = createPlayedChallenge(context, 'visual', 0, fields);
  return { routes: [{ name: 'ChallengeIntro', params: { challengeId: challenge.id } }] };
}

function prepareHeadToHead(
  context: ScenarioContext,
  test: TestId,
  scoreOffset: number,
  runFields: Partial<SeededRun> = {},
): ScenarioSetup {
  const { challenge, run } = createPlayedChallenge(context, test, scoreOffset);
  return {
    receivedChallenges: [challenge],
    runs: [{ ...run, ...runFields }],
    routes: [{ name: 'HeadToHead', params: { runId: run.id } }],
  };
}

function prepareEnterCode(): ScenarioSetup {
  return { routes: [{ name: 'EnterCode' }] };
}

export const CHALLENGE_SCENARIOS: Scenario[] = [
  {
    name: 'challenge-loading',
    prepare(context) {
      context.services.apiClient.failures.getChallenge = 'hang';
      return prepareIntro(context);
    },
  },
  { name: 'challenge-intro', prepare: (context) => prepareIntro(context) },
  {
    name: 'challenge-not-found',
    prepare: () => ({ routes: [{ name: 'ChallengeIntro', params: { challengeId: '' } }] }),
  },
  {
    name: 'challenge-offline',
    prepare(context) {
      context.services.network.setConnected(false);
      context.services.apiClient.failures.all = new NetworkError('The phone is offline');
      return prepareIntro(context);
    },
  },
  { name: 'challenge-own-link', prepare: (context) => prepareIntro(context, { isOwn: true }) },
  {
    name: 'challenge-already-played',
    prepare(context) {
      const { challenge, run } = createPlayedChallenge(context, 'precision', 0.43);
      return {
        receivedChallenges: [challenge],
        runs: [run],
        routes: [{ name: 'ChallengeIntro', params: { challengeId: challenge.id } }],
      };
    },
  },
  {
    name: 'challenge-board-seen',
    prepare: (context) => ({ ...prepareIntro(context, { seed: 'seen' }), seenSeeds: ['seen'] }),
  },
  { name: 'challenge-update-needed', prepare: (context) => prepareIntro(context, { engineVersion: '99.0.0' }) },
  { name: 'challenge-enter-code', prepare: prepareEnterCode, keyboardHeight: KEYBOARD_HEIGHT },
  {
    name: 'challenge-enter-code-error',
    prepare: prepareEnterCode,
    actions: [{ fill: 'Code or link', text: 'K7M2QX0' }, { press: 'Open challenge' }],
    keyboardHeight: KEYBOARD_HEIGHT,
  },
  { name: 'head-to-head-win', prepare: (context) => prepareHeadToHead(context, 'precision', 0.43) },
  { name: 'head-to-head-loss', prepare: (context) => prepareHeadToHead(context, 'overdrive', -2140) },
  { name: 'head-to-head-tie', prepare: (context) => prepareHeadToHead(context, 'scan', 0) },
  {
    name: 'head-to-head-practice',
    prepare: (context) => prepareHeadToHead(context, 'reaction', 12, { mode: 'practice' }),
  },
  {
    name: 'head-to-head-rejected',
    prepare: (context) =>
      prepareHeadToHead(context, 'filter', 12, { status: 'rejected', rejectReason: 'challenge expired' }),
  },
  {
    name: 'head-to-head-deleted',
    prepare(context) {
      const setup = prepareHeadToHead(context, 'visual', 1);
      context.services.apiClient.challenges = [];
      return setup;
    },
  },
];
