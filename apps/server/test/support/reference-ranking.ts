import { compareScores, DAY_MS, getDailyChallenge } from '@benchmark/engine';

function isInPeriod(run, period: string, now: Date) {
  if (period === 'daily') {
    return run.dailyDate === getDailyChallenge(now).date;
  }
  const isRecent = Date.parse(run.startedAt) > now.getTime() - 7 * DAY_MS;
  return !run.isRepeatBoard && (period === 'all-time' || isRecent);
}

/** Ranks verified free and daily `runs` by sorting and counting. Each run has a `playerId`. */
export function rankRuns(runs, test, period: string, now: Date) {
  const sortedRuns = runs
    .filter((run) => run.test === test && isInPeriod(run, period, now))
    .sort(
      (first, second) =>
        compareScores(test, first.score, second.score) ||
        Date.parse(first.startedAt) - Date.parse(second.startedAt) ||
        (first.id < second.id ? -1 : 1),
    );
  const bestRuns = sortedRuns.filter((run) => sortedRuns.find(({ playerId }) => playerId === run.playerId) === run);
  return bestRuns.map((run) => ({
    ...run,
    rank: 1 + bestRuns.filter((other) => compareScores(test, other.score, run.score) < 0).length,
  }));
}

/** The fields of the response that `callerId` should receive, for use with `toMatchObject`. */
export function createExpectedLeaderboard(rankedRuns, callerId: string) {
  const entries = rankedRuns.map(({ id, score, rank, playerId, displayName }) => ({
    runId: id,
    score,
    rank,
    isOwn: playerId === callerId,
    displayName,
  }));
  return {
    entries: entries.slice(0, 100),
    ownEntry: entries.find((entry) => entry.isOwn) ?? null,
    playerCount: entries.length,
  };
}
