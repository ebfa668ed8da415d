import type { ErrorCode } from '@benchmark/contracts';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun, type SeededRun } from '../../dev/fakes/seed-database';
import { ApiError } from '../../src/api/errors';
import { findRunSummary } from '../../src/database/runs';
import type { Session } from '../../src/session/session';
import { flushPromises } from './render';
import { openSeededSession } from './session';

export function createApiError(status: number, code: ErrorCode, retryAfterMs: number | null = null) {
  return new ApiError(status, { code, message: `Refused with ${code}` }, retryAfterMs);
}

export async function getRunStatus(session: Session, runId: string) {
  return (await findRunSummary(session.database, runId))?.status ?? 'deleted';
}

/** Launches the app with one stored run, unsent by default, and lets the first sync finish. */
export async function launchWithRun(services = new FakeServices(), overrides: Partial<SeededRun> = {}) {
  const run: SeededRun = { ...createFakeRun(services), status: 'local', ...overrides };
  const { session } = await openSeededSession({ services, runs: [run] });
  await flushPromises();
  return { services, session, run };
}

/** Requires fake timers. */
export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

/** Delays the next call of `method` until the returned function is called. */
export function delayNextCall<Target extends object>(target: Target, method: keyof Target & string) {
  const original = target[method].bind(target);
  const { promise, resolve } = Promise.withResolvers<undefined>();
  jest.spyOn(target, method).mockImplementationOnce((...parameters) => promise.then(() => original(...parameters)));
  return async () => {
    resolve(undefined);
    await flushPromises();
  };
}
