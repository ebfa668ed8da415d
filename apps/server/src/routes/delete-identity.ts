import type { Context } from '../context';
import { deleteIdentity } from '../database/deletions';
import { getIdentityId } from '../http/guards';
import { NO_CONTENT_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerDeleteIdentity(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: "Delete the caller's identity, its token and all of its data",
    security: TOKEN_REQUIRED,
    response: NO_CONTENT_RESPONSES,
  };
  app.delete('/identity', { schema, onRequest: guards.requireIdentity }, async (request, reply) => {
    await deleteIdentity(database, getIdentityId(request), getNow());
    return reply.status(204).send(null);
  });
}
