import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { TestIntroScreen } from '../../../src/features/intro/test-intro-screen';
import { pressButton } from '../../support/press-button';
import { renderScreen } from '../../support/render';
import { FakePhone } from '../runner/support/fake-phone';

function renderIntro(test, options = {}) {
  return renderScreen('TestIntro', TestIntroScreen, { params: { test }, ...options });
}

/** Lists the layers that the Reaction Time demo shows over `durationMs`. */
async function watchDemo(phone: FakePhone, durationMs: number) {
  const layers = screen.getAllByTestId(/^layer-/, { includeHiddenElements: true });
  const visibleLayerIds = new Set();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await phone.advanceBy(100);
    visibleLayerIds.add(layers.find((layer) => getAnimatedStyle(layer).opacity === 1).props.testID);
  }
  return [...visibleLayerIds];
}

test.each([
  ['reaction', ['Score: Median of five trials', 'Ranking: Lower is better', 'Takes: About 30 seconds']],
  ['visual', ['Score: Most cells recalled in full', 'Ranking: Higher is better', 'Takes: About 2 minutes']],
])('explains the score, direction and duration of %s', async (test, expectedLabels) => {
  await renderIntro(test);

  expect(expectedLabels.filter((label) => screen.queryByLabelText(label) === null)).toEqual([]);
});

test('shows "Not taken yet" before the first run', async () => {
  await renderIntro('scan');

  expect(screen.getByLabelText('Your best: Not taken yet')).toBeOnTheScreen();
});

test('shows the personal best with its percentile', async () => {
  const services = new FakeServices();
  const buckets = [
    { lo: 200, hi: 200, count: 25 },
    { lo: 300, hi: 300, count: 75 },
  ];
  services.apiClient.distributions = [{ test: 'reaction', buckets, updatedAt: '2027-03-14T09:00:00.000Z' }];

  await renderIntro('reaction', { services, runs: [createFakeRun(services, { reactionTimesMs: Array(5).fill(230) })] });

  expect(await screen.findByLabelText('Your best: 230 ms · ahead of 75%')).toBeOnTheScreen();
});

test.each([
  ['Begin', 'Runner', { request: { kind: 'free', test: 'filter' } }],
  ['Try it first, unscored', 'Runner', { request: { kind: 'tutorial', test: 'filter' } }],
  ['History', 'History', { test: 'filter' }],
])('%s opens %s', async (buttonName, name, params) => {
  const { navigation } = await renderIntro('filter');

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

test('the demo goes through the phases of a trial', async () => {
  const phone = new FakePhone();
  await renderIntro('reaction');

  expect(await watchDemo(phone, 3000)).toEqual(['layer-red', 'layer-green', 'layer-idle']);
});

test('the demo stops while its screen is not focused', async () => {
  const phone = new FakePhone();
  const { navigation } = await renderIntro('reaction');

  await act(() => navigation.navigate('History'));

  expect(await watchDemo(phone, 3000)).toEqual(['layer-red']);
});
