import { createdIdentitySchema } from '@benchmark/contracts';
import type { Context } from '../context';
import { insertIdentity } from '../database/identities';
import { sampleDefaultDisplayName } from '../display-name';
import { ERROR_RESPONSES, type App } from '../http/route';

export function registerCreateIdentity(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: 'Create an anonymous identity with a default display name',
    response: { 200: createdIdentitySchema, ...ERROR_RESPONSES },
  };
  app.post('/identity', { schema, onRequest: guards.limitIdentityCreation }, () =>
    insertIdentity(database, sampleDefaultDisplayName(), getNow()),
  );
}
