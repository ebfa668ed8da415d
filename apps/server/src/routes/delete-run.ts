import { runIdSchema } from '@benchmark/contracts';
import { z } from 'zod';
import type { Context } from '../context';
import { deleteRun } from '../database/deletions';
import { getIdentityId } from '../http/guards';
import { NO_CONTENT_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerDeleteRun(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: "Delete one of the caller's runs and its challenge",
    security: TOKEN_REQUIRED,
    params: z.object({ id: runIdSchema }),
    response: NO_CONTENT_RESPONSES,
  };
  app.delete('/runs/:id', { schema, onRequest: guards.requireIdentity }, async (request, reply) => {
    await deleteRun(database, getIdentityId(request), request.params.id, getNow());
    return reply.status(204).send(null);
  });
}
