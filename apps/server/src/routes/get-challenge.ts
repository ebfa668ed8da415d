import { challengeSchema } from '@benchmark/contracts';
import { z } from 'zod';
import type { Context } from '../context';
import { findOpenChallenge } from '../database/challenges';
import { ApiError } from '../http/api-error';
import { createChallengeResponse } from '../http/challenge-response';
import { ERROR_RESPONSES, TOKEN_OPTIONAL, type App } from '../http/route';

export function registerGetChallenge(app: App, { config, database, getNow, guards }: Context): void {
  const schema = {
    summary: 'Get a challenge that has not expired',
    security: TOKEN_OPTIONAL,
    params: z.object({ id: z.string() }),
    response: { 200: challengeSchema, ...ERROR_RESPONSES },
  };
  app.get('/challenges/:id', { schema, onRequest: guards.allowAnonymous }, async (request) => {
    const challenge = await findOpenChallenge(database, request.params.id, getNow());
    if (challenge === undefined) {
      throw new ApiError('not_found', 'id does not identify an open challenge');
    }
    return createChallengeResponse(challenge, request, config);
  });
}
