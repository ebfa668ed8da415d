import { distributionsSchema } from '@benchmark/contracts';
import { TEST_IDS } from '@benchmark/engine';
import type { Context } from '../context';
import { ERROR_RESPONSES, type App } from '../http/route';

export function registerGetDistributions(app: App, { database, guards }: Context): void {
  const schema = {
    summary: "Get the distribution of players' latest scores in each test",
    response: { 200: distributionsSchema, ...ERROR_RESPONSES },
  };
  app.get('/distributions', { schema, onRequest: guards.limitByAddress }, async () => {
    const distributions = await database.selectFrom('distributions').selectAll().execute();
    return distributions
      .toSorted((first, second) => TEST_IDS.indexOf(first.test) - TEST_IDS.indexOf(second.test))
      .map(({ test, buckets, updatedAt }) => ({ test, buckets, updatedAt: updatedAt.toISOString() }));
  });
}
