import { LEADERBOARD_PERIODS, leaderboardSchema, testIdSchema } from '@benchmark/contracts';
import { z } from 'zod';
import type { Context } from '../context';
import { getPeriodKey, readLeaderboard } from '../database/leaderboards';
import { ERROR_RESPONSES, TOKEN_OPTIONAL, type App } from '../http/route';

export const LEADERBOARD_ROUTE_SCHEMA = {
  summary: "Get the top 100 of a test and the caller's exact rank",
  security: TOKEN_OPTIONAL,
  params: z.object({ test: testIdSchema }),
  querystring: z.object({ period: z.enum(LEADERBOARD_PERIODS).default('all-time') }),
  response: { 200: leaderboardSchema, ...ERROR_RESPONSES },
};

export function registerGetLeaderboard(app: App, { database, getNow, guards }: Context): void {
  const options = { schema: LEADERBOARD_ROUTE_SCHEMA, onRequest: guards.allowAnonymous };
  app.get('/leaderboards/:test', options, ({ params, query, identityId }) =>
    readLeaderboard(database, {
      test: params.test,
      period: getPeriodKey(query.period, getNow()),
      callerId: identityId,
    }),
  );
}
