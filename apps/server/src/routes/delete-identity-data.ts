import type { Context } from '../context';
import { deleteIdentityData } from '../database/deletions';
import { getIdentityId } from '../http/guards';
import { NO_CONTENT_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerDeleteIdentityData(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: "Delete the caller's runs, challenges and ranking entries",
    security: TOKEN_REQUIRED,
    response: NO_CONTENT_RESPONSES,
  };
  app.delete('/me', { schema, onRequest: guards.requireIdentity }, async (request, reply) => {
    await deleteIdentityData(database, getIdentityId(request), getNow());
    return reply.status(204).send(null);
  });
}
