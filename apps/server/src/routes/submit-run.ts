import { inputEventSchema, submitRunRequestSchema, submitRunResponseSchema } from '@benchmark/contracts';
import type { FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { getIdentityId } from '../http/guards';
import { ERROR_RESPONSES, TOKEN_REQUIRED, type App } from '../http/route';
import { submitRun } from '../runs/submit-run';

/** Compiled schemas validate a log more than ten times faster. */
export const compiledRequestSchema = z.compile(submitRunRequestSchema);
const compiledEventSchema = z.compile(inputEventSchema);

/** Zod builds an issue for every invalid element of an array, and 1 MB can hold 500,000 of them. */
function limitEventIssues({ body }: FastifyRequest, _reply: unknown, done: HookHandlerDoneFunction): void {
  const events = typeof body === 'object' && body !== null && 'events' in body ? body.events : null;
  if (Array.isArray(events)) {
    const firstInvalidIndex = events.findIndex((event) => !z.validate(compiledEventSchema, event));
    if (firstInvalidIndex !== -1) {
      // The request fails validation at this event, so the later ones are not needed.
      events.splice(firstInvalidIndex + 1);
    }
  }
  done();
}

export function registerSubmitRun(app: App, { database, getNow, guards }: Context): void {
  const schema = {
    summary: 'Replay a run and store the result, idempotently',
    security: TOKEN_REQUIRED,
    body: compiledRequestSchema,
    response: { 200: submitRunResponseSchema, ...ERROR_RESPONSES },
  };
  app.post('/submit-run', { schema, onRequest: guards.requireIdentity, preValidation: limitEventIssues }, (request) =>
    submitRun(database, getIdentityId(request), request.body, getNow()),
  );
}
