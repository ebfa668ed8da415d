import { challengeSchema, createChallengeRequestSchema } from '@benchmark/contracts';
import type { Context } from '../context';
import { createChallenge } from '../database/challenges';
import { createChallengeResponse } from '../http/challenge-response';
import { getIdentityId } from '../http/guards';
import { ERROR_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerCreateChallenge(app: App, { config, database, getNow, guards }: Context): void {
  const schema = {
    summary: "Create a challenge from one of the caller's verified runs, idempotently",
    security: TOKEN_REQUIRED,
    body: createChallengeRequestSchema,
    response: { 200: challengeSchema, ...ERROR_RESPONSES },
  };
  app.post('/create-challenge', { schema, onRequest: guards.requireIdentity }, async (request) => {
    const challenge = await createChallenge(database, getIdentityId(request), request.body.runId, getNow());
    return createChallengeResponse(challenge, request, config);
  });
}
