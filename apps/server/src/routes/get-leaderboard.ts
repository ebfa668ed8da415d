import { LEADERBOARD_PERIODS, leaderboardSchema, testIdSchema } from '@benchmark/contracts';
import { getDailyChallenge } from '@benchmark/engine';
import { z } from 'zod';
import type { Context } from '../context';
import { readLeaderboard } from '../database/leaderboards';
import { ERROR_RESPONSES, TOKEN_OPTIONAL, type App } from '../http/route';

export function registerGetLeaderboard(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: "Get the top 100 of a test and the caller's exact rank",
    security: TOKEN_OPTIONAL,
    params: z.object({ test: testIdSchema }),
    querystring: z.object({ period: z.enum(LEADERBOARD_PERIODS).default('all-time') }),
    response: { 200: leaderboardSchema, ...ERROR_RESPONSES },
  };
  app.get('/leaderboards/:test', { schema, onRequest: guards.allowAnonymous }, ({ params, query, identityId }) => {
    const period = query.period === 'daily' ? getDailyChallenge(getNow()).date : query.period;
    return readLeaderboard(database, { test: params.test, period, callerId: identityId });
  });
}
