import {
  identitySchema,
  normalizeDisplayName,
  updateIdentityRequestSchema,
  validateDisplayName,
} from '@benchmark/contracts';
import type { Context } from '../context';
import { updateDisplayName } from '../database/identities';
import { sampleDefaultDisplayName } from '../display-name';
import { ApiError } from '../http/api-error';
import { getIdentityId } from '../http/guards';
import { ERROR_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';

export function registerUpdateIdentity(app: App, { database, guards }: Context): void {
  const schema = {
    summary: "Change the caller's display name; a blank one gives a default name",
    security: TOKEN_REQUIRED,
    body: updateIdentityRequestSchema,
    response: { 200: identitySchema, ...ERROR_RESPONSES },
  };
  app.patch('/me', { schema, onRequest: guards.requireIdentity }, (request) => {
    const input = normalizeDisplayName(request.body.displayName);
    const validation = validateDisplayName(input === '' ? sampleDefaultDisplayName() : input);
    if (!validation.isValid) {
      throw new ApiError('invalid_display_name', validation.message);
    }
    return updateDisplayName(database, getIdentityId(request), validation.displayName);
  });
}
