import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setFontScale } from '../support/font-scale';
import { renderScenario } from '../support/render-scenario';

/** The direction in which the nearest view that contains both texts lays them out. */
function getLayoutDirection(firstText: string | RegExp, secondText: string | RegExp) {
  let container = screen.getAllByText(firstText)[0].parent;
  while (within(container).queryAllByText(secondText).length === 0) {
    container = container.parent;
  }
  return StyleSheet.flatten(container.props.style)?.flexDirection ?? 'column';
}

describe.each([
  { fontScale: 1, expectedDirection: 'row' },
  { fontScale: 2, expectedDirection: 'column' },
])('at a font scale of $fontScale', ({ fontScale, expectedDirection }) => {
  test.each([
    ['home-new-player', 'Play', /^New board in/],
    ['home-waiting-to-sync', '6 runs waiting to sync', /^(Retry now|Sending…)$/],
    ['daily-intro-practice', '12 Mar', 'Not played'],
    ['result-reaction', /^Ahead of/, '12,408 players'],
    ['head-to-head-win', 'You', 'Player7310'],
    ['rankings-all-time', 'quickdraw', '127'],
    ['challenges-sent-filled', 'north_star', 'They won'],
  ])(`%s lays out %p and %p in a ${expectedDirection}`, async (scenarioName, firstText, secondText) => {
    setFontScale(fontScale);

    await renderScenario(scenarioName);

    expect(getLayoutDirection(firstText, secondText)).toBe(expectedDirection);
  });
});

test('Home gives each test card the full width at a font scale of 2', async () => {
  setFontScale(2);

  await renderScenario('home-new-player');

  expect(screen.getByRole('button', { name: /^Reaction Time/ }).parent).toHaveStyle({ width: '100%' });
});

test('a notice that is pinned in the footer limits its font scale', async () => {
  setFontScale(2);

  await renderScenario('settings-deletion-failed');

  expect(screen.getByText('Nothing on this phone was deleted.')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
