import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { MeasurementScreen } from '../../../src/features/settings/measurement/measurement-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';

test('opens on the formula of the most recently played test', async () => {
  const services = new FakeServices();

  await renderScreen('Measurement', MeasurementScreen, {
    services,
    runs: [createFakeRun(services, { test: 'filter' })],
  });

  expect(await screen.findByRole('heading', { name: 'Median go time − mean stop delay' })).toBeOnTheScreen();
});

test('shows the formula of the selected test', async () => {
  await renderScreen('Measurement', MeasurementScreen);

  await fireEvent.press(screen.getByRole('tab', { name: 'Filter' }));

  expect(screen.getByRole('heading', { name: 'Median go time − mean stop delay' })).toBeOnTheScreen();
});

test.each([
  ['who the percentile compares against', /whose latest ranked run/],
  ['what Verified does not prove', /That a person played/],
  ['the device latency', /35–140 ms/],
])('states %s', async (_, expectedText) => {
  await renderScreen('Measurement', MeasurementScreen);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the timing check', async () => {
  const { navigation } = await renderScreen('Measurement', MeasurementScreen);

  await pressButton('Run the timing check');

  expect(navigation.getCurrentRoute().name).toBe('TimingCheck');
});
