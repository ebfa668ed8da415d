import { screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { ResultScreen } from '../../../src/features/result/result-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';

const TODAY = '2027-03-14';
const YESTERDAY = '2027-03-13';

function renderResult(runOptions) {
  const services = new FakeServices();
  const run = createFakeRun(services, runOptions);
  return renderScreen('Result', ResultScreen, { services, runs: [run], params: { runId: run.id } });
}

test.each([
  ['Rankings', { test: 'precision' }, { name: 'Rankings', params: { test: 'precision', period: 'all-time' } }],
  ['Today’s rankings', { dailyDate: TODAY }, { name: 'Rankings', params: { test: 'scan', period: 'daily' } }],
  ['How scores are measured', { test: 'precision' }, { name: 'Measurement' }],
  ['Practice', { dailyDate: TODAY }, { name: 'DailyIntro' }],
])('"%s" on the result of %j opens %j', async (label, runOptions, expectedRoute) => {
  const { navigation } = await renderResult(runOptions);

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('an earlier daily offers no practice, because its board is closed', async () => {
  await renderResult({ dailyDate: YESTERDAY });
  await screen.findByRole('button', { name: 'Share result' });

  expect(screen.queryByRole('button', { name: 'Practice' })).toBeNull();
});

test('Close on an earlier daily returns to the last seven dailies', async () => {
  const services = new FakeServices();
  await renderApp({ services, runs: [createFakeRun(services, { dailyDate: YESTERDAY })] });
  await pressButton('Play');
  await pressButton(/^13 Mar/);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Last seven dailies' })).toBeOnTheScreen();
});
