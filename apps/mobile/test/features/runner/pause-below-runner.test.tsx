import { screen } from '@testing-library/react-native';
import { createFakeChallenge } from '../../../dev/fakes/fake-challenge';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { pressButton } from '../../support/press-button';
import { startRunInApp } from './support/start-run';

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
