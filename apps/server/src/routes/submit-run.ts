import { submitRunRequestSchema, submitRunResponseSchema } from '@benchmark/contracts';
import { MAX_EVENT_COUNT } from '@benchmark/engine';
import type { FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { getIdentityId } from '../http/guards';
import { ERROR_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';
import { submitRun } from '../runs/submit-run';

/** Zod validates every element before an array's length, and 1 MB can hold 500,000 invalid elements. */
function checkEventCount({ body }: FastifyRequest, _reply: unknown, done: HookHandlerDoneFunction): void {
  const events = typeof body === 'object' && body !== null && 'events' in body ? body.events : null;
  if (Array.isArray(events) && events.length > MAX_EVENT_COUNT) {
    const message = `body/events: length must be at most ${MAX_EVENT_COUNT}, received ${events.length}`;
    throw new ApiError('invalid_request', message);
  }
  done();
}

export function registerSubmitRun(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: 'Replay a run and store the result, idempotently',
    security: TOKEN_REQUIRED,
    body: submitRunRequestSchema,
    response: { 200: submitRunResponseSchema, ...ERROR_RESPONSES },
  };
  app.post('/submit-run', { schema, onRequest: guards.requireIdentity, preValidation: checkEventCount }, (request) =>
    submitRun(database, getIdentityId(request), request.body, getNow()),
  );
}
