import { sentChallengesSchema } from '@benchmark/contracts';
import type { Context } from '../context';
import { listChallengeResults, listSentChallenges } from '../database/challenges';
import { createChallengeResponse } from '../http/challenge-response';
import { getIdentityId } from '../http/guards';
import { ERROR_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerGetSentChallenges(app: App, { config, database, guards }: Context): void {
  const schema = {
    summary: "List the caller's challenges with each friend's result",
    security: TOKEN_REQUIRED,
    response: { 200: sentChallengesSchema, ...ERROR_RESPONSES },
  };
  app.get('/me/challenges', { schema, onRequest: guards.requireIdentity }, async (request) => {
    const challenges = await listSentChallenges(database, getIdentityId(request));
    const challengeIds = challenges.map((challenge) => challenge.id);
    const allResults = await listChallengeResults(database, challengeIds);
    const resultsByChallengeId = Map.groupBy(allResults, (result) => result.challengeId);
    return challenges.map((challenge) => {
      const results = resultsByChallengeId.get(challenge.id) ?? [];
      return {
        ...createChallengeResponse(challenge, request, config),
        resultCount: results[0]?.resultCount ?? 0,
        results: results.map(({ runId, displayName, score, verifiedAt }) => ({
          runId,
          displayName,
          score,
          verifiedAt: verifiedAt.toISOString(),
        })),
      };
    });
  });
}
