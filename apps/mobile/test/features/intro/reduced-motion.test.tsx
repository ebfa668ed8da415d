import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { TestIntroScreen } from '../../../src/features/intro/test-intro-screen';
import { renderScreen } from '../../support/render';
import { FakePhone, HIDDEN } from '../runner/support/fake-phone';

// Reanimated reads the system's setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

test('under reduced motion the demo stays on the flash', async () => {
  const phone = new FakePhone();
  await renderScreen('TestIntro', TestIntroScreen, { params: { test: 'visual' } });

  await phone.advanceBy(2200);

  expect(getAnimatedStyle(screen.getByTestId('layer-flash', HIDDEN)).opacity).toBe(1);
});
