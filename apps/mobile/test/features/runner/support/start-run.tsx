import type { TestId } from '@benchmark/engine';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FakeServices } from '../../../../dev/fakes/fake-services';
import { seedDatabase } from '../../../../dev/fakes/seed-database';
import { App } from '../../../../src/app';
import { findRun } from '../../../../src/database/runs';
import { RunnerScreen } from '../../../../src/features/runner/runner-screen';
import type { RunRequest } from '../../../../src/navigation/routes';
import { pressButton } from '../../../support/press-button';
import { flushPromises, renderScreen } from '../../../support/render';
import type { SessionOptions } from '../../../support/session';
import { FakePhone, type PhoneOptions } from './fake-phone';
import { RUN_END_MS } from './players';

/** Opens the runner above an empty Home. A test id stands for a free run of that test. */
export async function startRun(testOrRequest: TestId | RunRequest, options: PhoneOptions & SessionOptions = {}) {
  const request: RunRequest = typeof testOrRequest === 'string' ? { kind: 'free', test: testOrRequest } : testOrRequest;
  const phone = new FakePhone(options);
  const view = await renderScreen('Runner', RunnerScreen, { ...options, params: { request } });
  phone.observeLayers();

  async function readStoredRuns() {
    const rows = await view.session.database.selectFrom('runs').select('id').execute();
    return Promise.all(rows.map(({ id }) => findRun(view.session.database, id)));
  }

  /** Waits for the end of the run, and returns the last stored run. */
  async function finishRun() {
    await phone.advanceBy(RUN_END_MS);
    await flushPromises();
    return (await readStoredRuns()).at(-1);
  }

  return { ...view, phone, readStoredRuns, finishRun };
}

/** Opens the whole app on Home, presses the buttons named by `buttonNames`, and records every React commit. */
export async function startRunInApp(
  buttonNames: (string | RegExp)[],
  { services = new FakeServices(), ...options }: PhoneOptions & SessionOptions = {},
) {
  const phone = new FakePhone(options);
  const commitTimesMs: number[] = [];
  await seedDatabase(services, options);
  await render(
    <Profiler id="app" onRender={() => commitTimesMs.push(performance.now())}>
      <App services={services} />
    </Profiler>,
  );
  await flushPromises();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  phone.observeLayers();
  return { phone, services, commitTimesMs };
}
