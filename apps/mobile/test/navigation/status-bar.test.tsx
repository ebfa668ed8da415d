import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../support/press-button';
import { startRunInApp } from '../features/runner/support/start-run';

/** The prop that the top native screen receives. The test presets use the light palette. */
function getStatusBarStyle() {
  return screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1).props.statusBarStyle;
}

test('the status bar is light over the board', async () => {
  await startRunInApp([/^Scan/, 'Begin']);

  expect(getStatusBarStyle()).toBe('light');
});

test('the status bar is dark over "Run interrupted"', async () => {
  const { services } = await startRunInApp([/^Scan/, 'Begin']);

  await act(() => services.lifecycle.emitInterruption('background'));

  expect(getStatusBarStyle()).toBe('dark');
});

test('the status bar is dark again after Quit', async () => {
  await startRunInApp([/^Scan/, 'Begin']);

  await pressButton('Quit');

  expect(getStatusBarStyle()).toBe('dark');
});
