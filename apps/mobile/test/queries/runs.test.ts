import { act } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { useHasSeenBoard, useMarkBoardSeen } from '../../src/queries/boards';
import { useRecentDailies } from '../../src/queries/daily';
import { useDeleteRun, usePersonalBests, usePreviousBest, useRun, useSaveRun } from '../../src/queries/runs';
import { useSettings } from '../../src/session/use-settings';
import { flushPromises, renderSessionHook } from '../support/render';

let services: FakeServices;

beforeEach(() => {
  services = new FakeServices();
});

function createReactionRun(score: number, fields = {}) {
  return { ...createFakeRun(services, { reactionTimesMs: Array(5).fill(score) }), ...fields };
}

describe('useSaveRun', () => {
  async function renderSaveRun() {
    const run = createReactionRun(230, { refreshRateHz: 90 });
    const useHooks = () => ({ save: useSaveRun(), storedRun: useRun(run.id).data, settings: useSettings() });
    const { result } = await renderSessionHook(useHooks, { services });
    async function saveRun() {
      await act(() => result.current.save.mutate(run));
      await flushPromises();
    }
    return { result, saveRun };
  }

  test('the saved run becomes verified without further action', async () => {
    const { result, saveRun } = await renderSaveRun();

    await saveRun();

    expect(result.current.storedRun).toMatchObject({ score: 230, status: 'verified' });
  });

  test('remembers the refresh rate', async () => {
    const { result, saveRun } = await renderSaveRun();

    await saveRun();

    expect(result.current.settings.refreshRateHz).toBe(90);
  });

  test('a failed write is an error, and saving again stores the run', async () => {
    const { result, saveRun } = await renderSaveRun();
    services.databaseFile.failingSqlPattern = /^insert into "runs"/;
    await saveRun();
    const failedStatus = result.current.save.status;
    services.databaseFile.failingSqlPattern = null;

    await saveRun();

    expect([failedStatus, result.current.storedRun?.score]).toEqual(['error', 230]);
  });
});

describe('the personal best', () => {
  test('is the lowest time, including a run that has not synced', async () => {
    services.network.setConnected(false);
    const runs = [createReactionRun(250), createReactionRun(210, { status: 'local' }), createReactionRun(230)];

    const { result } = await renderSessionHook(usePersonalBests, { services, runs });

    expect(result.current.data).toMatchObject({ reaction: { score: 210 }, visual: null });
  });

  test('is the highest score where higher is better', async () => {
    const runs = [1, 2, 3, 4, 5, 6].map(() => createFakeRun(services, { test: 'visual' }));

    const { result } = await renderSessionHook(usePersonalBests, { services, runs });

    expect(result.current.data?.visual?.score).toBe(Math.max(...runs.map((run) => run.score)));
  });

  test.each([
    { mode: 'practice' },
    { mode: 'challenge', challengeId: 'K7M2QX9P' },
    { isRepeatBoard: true },
    { status: 'rejected', rejectReason: 'outdated version' },
  ])('excludes a run with %j', async (fields) => {
    const runs = [createReactionRun(250), createReactionRun(150, fields)];

    const { result } = await renderSessionHook(usePersonalBests, { services, runs });

    expect(result.current.data?.reaction?.score).toBe(250);
  });

  test('becomes the next best run after a deletion', async () => {
    const runs = [createReactionRun(210), createReactionRun(230)];
    const useHooks = () => ({ bests: usePersonalBests().data, deletion: useDeleteRun() });
    const { result } = await renderSessionHook(useHooks, { services, runs });

    await act(() => result.current.deletion.mutateAsync(runs[0].id));

    expect(result.current.bests?.reaction?.score).toBe(230);
  });

  test('before a run excludes that run and every later one', async () => {
    const runs = [260, 240, 220, 200].map((score) => createReactionRun(score));

    const { result } = await renderSessionHook(() => usePreviousBest(runs[2]), { services, runs });

    expect(result.current.data?.score).toBe(240);
  });
});

test('useRecentDailies lists seven dates across a month boundary, newest first', async () => {
  const runs = [createFakeRun(services, { dailyDate: '2027-02-28' })];

  const { result } = await renderSessionHook(() => useRecentDailies('2027-03-02'), { services, runs });

  expect(result.current.data?.map(({ date, attempt }) => `${date.slice(5)} ${attempt.status}`)).toEqual([
    '03-02 none',
    '03-01 none',
    '02-28 played',
    '02-27 none',
    '02-26 none',
    '02-25 none',
    '02-24 none',
  ]);
});

test('markBoardSeen updates useHasSeenBoard', async () => {
  const { result } = await renderSessionHook(() => ({
    markBoardSeen: useMarkBoardSeen(),
    isSeen: useHasSeenBoard('seed').data,
  }));
  const wasSeen = result.current.isSeen;

  await act(() => result.current.markBoardSeen('seed'));

  expect([wasSeen, result.current.isSeen]).toEqual([false, true]);
});
