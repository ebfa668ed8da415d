import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { pressButton } from '../../support/press-button';
import { flushPromises } from '../../support/render';
import { HIDDEN } from './support/fake-phone';
import { startRunInApp } from './support/start-run';

/** React sets `display: 'none'` on the top views of a hidden `Activity`. */
function isIntroDisplayed() {
  let element = screen.getByLabelText('Demonstration of Scan', HIDDEN);
  while (element !== null && StyleSheet.flatten(element.props.style)?.display !== 'none') {
    element = element.parent;
  }
  return element === null;
}

test.each([
  [500, true],
  [2000, false],
])('%i ms after Begin, the intro below the runner is displayed: %s', async (elapsedMs, isExpectedDisplayed) => {
  const { phone } = await startRunInApp([/^Scan/, 'Begin']);

  await phone.advanceBy(elapsedMs);

  expect(isIntroDisplayed()).toBe(isExpectedDisplayed);
});

test('after Quit, the daily intro shows a date that began during the run', async () => {
  const { phone, services } = await startRunInApp(['Play', 'Begin']);
  await phone.advanceBy(2000);
  services.clock.currentDate = new Date('2027-03-15T00:00:10Z');

  await pressButton('Quit');
  await phone.advanceBy(20);
  await flushPromises();

  expect(screen.getByRole('heading', { name: /15 Mar/ })).toBeOnTheScreen();
});

test('after Quit, the daily intro shows that the board has been seen', async () => {
  const { phone } = await startRunInApp(['Play', 'Begin']);
  await phone.advanceBy(3500);

  await pressButton('Quit');

  expect(screen.getByRole('heading', { name: 'Your attempt is still open' })).toBeOnTheScreen();
});

test('after Quit, the challenge intro offers practice', async () => {
  const services = new FakeServices();
  const challenge = createFakeChallenge();
  services.apiClient.challenges = [challenge];
  services.links.initialUrl = challenge.url;
  const { phone } = await startRunInApp(['Begin'], { services });
  await phone.advanceBy(3500);

  await pressButton('Quit');

  expect(screen.getByRole('button', { name: 'Begin practice' })).toBeOnTheScreen();
});
