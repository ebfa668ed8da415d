import { act } from '@testing-library/react-native';
import { createFakeChallenge } from '../../dev/fakes/fake-challenge';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { useChallenge, useSentChallenges } from '../../src/queries/challenges';
import { useReceivedChallenge, useReceivedChallenges } from '../../src/queries/received-challenges';
import { flushPromises, renderSessionHook } from '../support/render';
import { createApiError } from '../support/sync';

const CHALLENGE = createFakeChallenge({ id: 'K7M2QX9P', creatorName: 'Sender', creatorScore: 240 });

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
});

describe('useChallenge', () => {
  function renderChallenge(id: string) {
    return renderSessionHook(() => ({ state: useChallenge(id), received: useReceivedChallenge(id).data }), {
      services,
    });
  }

  test('opens an id in lowercase and stores the challenge as received', async () => {
    services.apiClient.challenges = [CHALLENGE];

    const { result } = await renderChallenge('k7m2qx9p');

    expect(result.current).toMatchObject({
      state: { status: 'ready', challenge: CHALLENGE },
      received: { sender: { name: 'Sender', score: 240 }, attempt: { status: 'none' } },
    });
  });

  test('does not store the link of the player as received', async () => {
    services.apiClient.challenges = [{ ...CHALLENGE, isOwn: true }];

    const { result } = await renderChallenge(CHALLENGE.id);

    expect(result.current.received).toBeNull();
  });

  test('an unknown id is not found', async () => {
    const { result } = await renderChallenge(CHALLENGE.id);

    expect(result.current.state.status).toBe('notFound');
  });

  test('a malformed id is not found, without a request', async () => {
    services.apiClient.failures.all = 'hang';

    const { result } = await renderChallenge('../me');

    expect(result.current.state.status).toBe('notFound');
  });

  test('a server failure is unreachable, and retry opens the challenge', async () => {
    services.apiClient.challenges = [CHALLENGE];
    services.apiClient.failures.all = createApiError(503, 'unavailable');
    const { result } = await renderChallenge(CHALLENGE.id);
    const failedState = result.current.state;
    services.apiClient.failures = {};

    await act(() => failedState.retry());
    await flushPromises();

    expect([failedState.status, result.current.state.status]).toEqual(['unreachable', 'ready']);
  });
});

describe('a received challenge that the server no longer has', () => {
  async function renderReceivedChallenges({ isPlayed }: { isPlayed: boolean }) {
    const run = createFakeRun(services, { mode: 'challenge', challengeId: CHALLENGE.id, seed: CHALLENGE.seed });
    const options = { services, receivedChallenges: [CHALLENGE], runs: isPlayed ? [run] : [] };
    return renderSessionHook(() => useReceivedChallenges().data, options);
  }

  test('loses its sender and keeps the run, before its expiry', async () => {
    const { result } = await renderReceivedChallenges({ isPlayed: true });

    expect(result.current).toMatchObject([{ sender: null, attempt: { status: 'played' } }]);
  });

  test('leaves the list if it was never played', async () => {
    const { result } = await renderReceivedChallenges({ isPlayed: false });

    expect(result.current).toEqual([]);
  });

  test('keeps its sender after its expiry', async () => {
    services.clock.currentDate = new Date(CHALLENGE.expiresAt);

    const { result } = await renderReceivedChallenges({ isPlayed: true });

    expect(result.current).toMatchObject([{ sender: { name: 'Sender' } }]);
  });

  test('keeps its sender offline', async () => {
    services.network.setConnected(false);

    const { result } = await renderReceivedChallenges({ isPlayed: true });

    expect(result.current).toMatchObject([{ sender: { name: 'Sender' } }]);
  });
});

describe('useSentChallenges', () => {
  function setResultHours(hours: number[]) {
    const results = hours.map((hour) => ({
      runId: `run-${hour}`,
      displayName: 'Friend',
      score: 230,
      verifiedAt: `2027-03-14T${hour}:00:00.000Z`,
    }));
    services.apiClient.sentChallenges = [{ ...CHALLENGE, isOwn: true, resultCount: results.length, results }];
  }

  test('counts every result as unseen at first', async () => {
    setResultHours([11, 10]);

    const { result } = await renderSessionHook(useSentChallenges, { services });

    expect(result.current).toMatchObject({ unseenResultCount: 2, unseenCountByChallengeId: { K7M2QX9P: 2 } });
  });

  test('after markResultsSeen counts only a newer result, even if an older one was deleted', async () => {
    setResultHours([11, 10]);
    const { result } = await renderSessionHook(useSentChallenges, { services });
    await act(() => result.current.markResultsSeen());

    setResultHours([12, 11]);
    await act(() => result.current.refetch());

    expect(result.current.unseenResultCount).toBe(1);
  });
});
