import { z } from 'zod';
import { renderChallengePage, renderUnavailablePage } from '../challenge-page/pages';
import type { Context } from '../context';
import { findOpenChallenge } from '../database/challenges';
import { getChallengeUrl } from '../http/challenge-response';
import type { App } from '../http/route';

export function registerGetChallengePage(app: App, { config, database, getNow, guards }: Context): void {
  const schema = { hide: true, params: z.object({ id: z.string() }) };
  app.get('/c/:id', { schema, onRequest: guards.limitByAddress }, async (request, reply) => {
    const challenge = await findOpenChallenge(database, request.params.id, getNow());
    reply.type('text/html; charset=utf-8');
    if (challenge === undefined) {
      return reply.status(404).send(renderUnavailablePage(config));
    }
    return renderChallengePage(challenge, getChallengeUrl(challenge.id, request, config), config);
  });
}
