import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { planRun } from '../../../src/features/runner/run-plan';
import { openSeededSession } from '../../support/session';

const DATE = '2027-01-14';
const START = { id: 'run-id', date: new Date(`${DATE}T09:00:00Z`), freeSeed: 'f'.repeat(32) };
const CHALLENGE = createFakeChallenge();
const CHALLENGE_REQUEST = { kind: 'challenge', challengeId: CHALLENGE.id };

async function planRequest(request, options = {}) {
  const { session } = await openSeededSession(options);
  return planRun(session.database, request, START);
}

test('a free run takes the random seed and the time of Begin', async () => {
  expect(await planRequest({ kind: 'free', test: 'scan' })).toEqual({
    id: 'run-id',
    test: 'scan',
    seed: START.freeSeed,
    mode: 'free',
    dailyDate: null,
    challengeId: null,
    isRepeatBoard: false,
    startedAt: '2027-01-14T09:00:00.000Z',
  });
});

test('a first daily run takes the board of the UTC date', async () => {
  const plan = await planRequest({ kind: 'daily' });

  expect(plan).toMatchObject({ test: 'visual', seed: 'daily:2027-01-14', mode: 'daily', isRepeatBoard: false });
});

test.each([
  ['2027-01-14', 'practice'],
  ['2027-01-13', 'daily'],
])('after an attempt on %s, the daily of 14 January is a %s run', async (dailyDate, expectedMode) => {
  const runs = [createFakeRun(new FakeServices(), { dailyDate })];

  expect(await planRequest({ kind: 'daily' }, { runs })).toMatchObject({ mode: expectedMode, dailyDate: DATE });
});

test('a daily board that was already seen is still the attempt, marked as repeated', async () => {
  const plan = await planRequest({ kind: 'daily' }, { seenSeeds: ['daily:2027-01-14'] });

  expect(plan).toMatchObject({ mode: 'daily', isRepeatBoard: true });
});

test('a challenge on a board that was already seen is practice', async () => {
  const plan = await planRequest(CHALLENGE_REQUEST, { receivedChallenges: [CHALLENGE], seenSeeds: [CHALLENGE.seed] });

  expect(plan).toMatchObject({ mode: 'practice', challengeId: CHALLENGE.id, isRepeatBoard: true });
});

test('a challenge that was already played is practice', async () => {
  const runs = [
    createFakeRun(new FakeServices(), { mode: 'challenge', challengeId: CHALLENGE.id, seed: CHALLENGE.seed }),
  ];

  const plan = await planRequest(CHALLENGE_REQUEST, { receivedChallenges: [CHALLENGE], runs });

  expect(plan.mode).toBe('practice');
});

test("the player's own link is practice, even on a phone that has not seen its board", async () => {
  const plan = await planRequest({ ...CHALLENGE_REQUEST, ownBoard: { test: 'filter', seed: CHALLENGE.seed } });

  expect(plan).toMatchObject({ test: 'filter', seed: CHALLENGE.seed, mode: 'practice' });
});

test('a challenge that is neither received nor own is an error', async () => {
  await expect(planRequest(CHALLENGE_REQUEST)).rejects.toThrow('challengeId must name a received challenge');
});
