import { Linking } from 'react-native';
import { createLinks } from '../../src/native/links';

test('a launch without a link has a null initial URL', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(undefined);

  expect(await createLinks().getInitialUrl()).toBeNull();
});

test('passes the URL of a link event to the listener', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  createLinks().subscribe(listener);

  addEventListener.mock.lastCall[1]({ url: 'benchmark://c/K7M2QX9P' });

  expect(listener).toHaveBeenCalledWith('benchmark://c/K7M2QX9P');
});
