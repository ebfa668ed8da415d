import { screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { saveRun } from '../../src/database/save-run';
import { useTotalRunCount } from '../../src/queries/history';
import { refreshLocalQueries } from '../../src/queries/query-client';
import { flushPromises, renderWithSession } from '../support/render';
import { advanceTime } from '../support/sync';

function RunCount() {
  return <Text>{useTotalRunCount().data} runs</Text>;
}

function createActivity(mode: 'visible' | 'hidden') {
  return (
    <Activity mode={mode}>
      <RunCount />
    </Activity>
  );
}

test('a screen that was hidden during a write shows the change when it is visible again', async () => {
  jest.useFakeTimers();
  const { rerender, services, session } = await renderWithSession(createActivity('visible'));
  await rerender(createActivity('hidden'));
  await advanceTime(1000);
  await saveRun(session.database, createFakeRun(services));
  await refreshLocalQueries(session.queryClient);

  await rerender(createActivity('visible'));
  await flushPromises();

  expect(screen.getByText('1 runs')).toBeOnTheScreen();
});

test('a failed read reaches the error boundary instead of showing an empty state', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = new FakeServices();
  services.databaseFile.failingSqlPattern = /from "runCounts"/;

  await renderWithSession(
    <ErrorBoundary fallback={<Text>Failure</Text>}>
      <RunCount />
    </ErrorBoundary>,
    { services },
  );

  expect(screen.getByText('Failure')).toBeOnTheScreen();
});
