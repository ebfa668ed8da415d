import { Alert } from 'react-native';
import { createDialogs } from '../../src/native/dialogs';

test.each([
  ['the destructive button', true, (buttons) => buttons.find(({ style }) => style === 'destructive').onPress()],
  ['Cancel', false, (buttons) => buttons.find(({ text }) => text === 'Cancel').onPress()],
  ['a dismissal', false, (_buttons, options) => options.onDismiss()],
])('%s resolves to %s', async (_description, expected, respond) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => respond(buttons, options));

  const isConfirmed = await createDialogs().confirm({ title: 'Delete?', message: 'For good.', confirmLabel: 'Delete' });

  expect(isConfirmed).toBe(expected);
});
