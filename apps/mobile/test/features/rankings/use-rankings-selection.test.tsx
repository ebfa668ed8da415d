import { act, fireEvent, screen } from '@testing-library/react-native';
import { RankingsScreen } from '../../../src/features/rankings/rankings-screen';
import { flushPromises, renderScreen } from '../../support/render';
import { createEntry, createServices } from './leaderboards';

// The fake clock's date is 2027-03-14, whose daily test is Scan.

async function selectTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await flushPromises();
}

function getSelectedTabNames() {
  return screen.getAllByRole('tab', { selected: true }).map((tab) => tab.props.accessibilityLabel);
}

test('lists the leaderboard of the selected test and period', async () => {
  const services = createServices('filter:7-days', [createEntry({ test: 'filter', displayName: 'José' })]);
  await renderScreen('Rankings', RankingsScreen, { services });

  await selectTab('7 days');
  await selectTab('Filter');

  expect(screen.getByText('José')).toBeOnTheScreen();
});

test('switches to today’s test when Daily is selected', async () => {
  await renderScreen('Rankings', RankingsScreen);

  await selectTab('Daily');

  expect(getSelectedTabNames()).toEqual(['Scan', 'Daily']);
});

test('leaves Daily when another test is selected', async () => {
  await renderScreen('Rankings', RankingsScreen, { params: { period: 'daily' } });

  await selectTab('Filter');

  expect(getSelectedTabNames()).toEqual(['Filter', 'All time']);
});

test('stays in Daily when today’s test is selected again', async () => {
  await renderScreen('Rankings', RankingsScreen, { params: { period: 'daily' } });

  await selectTab('Scan');

  expect(getSelectedTabNames()).toEqual(['Scan', 'Daily']);
});

test('keeps today’s test when another period is selected', async () => {
  await renderScreen('Rankings', RankingsScreen, { params: { period: 'daily' } });

  await selectTab('7 days');

  expect(getSelectedTabNames()).toEqual(['Scan', '7 days']);
});

test('follows the daily test across 00:00 UTC', async () => {
  const { services } = await renderScreen('Rankings', RankingsScreen, { params: { period: 'daily' } });

  services.clock.currentDate = new Date('2027-03-15T00:00:01Z');
  await act(() => services.lifecycle.emitForeground());
  await flushPromises();

  expect(getSelectedTabNames()).toEqual(['Visual Memory', 'Daily']);
});
