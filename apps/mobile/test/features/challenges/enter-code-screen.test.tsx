import { screen, userEvent } from '@testing-library/react-native';
import { EnterCodeScreen } from '../../../src/features/challenges/enter-code-screen';
import { renderScreen } from '../../support/render';

const INTRO_ROUTE = { name: 'ChallengeIntro', params: { challengeId: 'K7M2QX9P' } };

async function submitText(text: string) {
  await userEvent.paste(screen.getByLabelText('Code or link'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Open challenge' }));
}

test.each(['K7M2QX9P', ' k7m2 qx9p ', 'https://benchmark.example/c/K7M2QX9P'])(
  'opens the challenge for "%s"',
  async (text) => {
    const { navigation } = await renderScreen('EnterCode', EnterCodeScreen);

    await submitText(text);

    expect(navigation.getCurrentRoute()).toMatchObject(INTRO_ROUTE);
  },
);

test('shows an inline error for a malformed code', async () => {
  await renderScreen('EnterCode', EnterCodeScreen);

  await submitText('K7M2');

  expect(screen.getByText(/A code has 8 letters and digits/)).toBeOnTheScreen();
});

test('keeps a malformed code in the field', async () => {
  await renderScreen('EnterCode', EnterCodeScreen);

  await submitText('K7M2');

  expect(screen.getByLabelText('Code or link')).toHaveDisplayValue('K7M2');
});

test('clears the error when the text changes', async () => {
  await renderScreen('EnterCode', EnterCodeScreen);
  await submitText('K7M2');

  await userEvent.type(screen.getByLabelText('Code or link'), 'Q');

  expect(screen.queryByText(/A code has/)).toBeNull();
});

test('Paste opens the challenge in a copied message', async () => {
  const { navigation, services } = await renderScreen('EnterCode', EnterCodeScreen);
  services.clipboard.text = 'Same board, your turn:\nhttps://benchmark.example/c/K7M2QX9P';

  await userEvent.press(screen.getByRole('button', { name: 'Paste' }));

  expect(navigation.getCurrentRoute()).toMatchObject(INTRO_ROUTE);
});

test('Paste says so if the clipboard is empty', async () => {
  await renderScreen('EnterCode', EnterCodeScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Paste' }));

  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
});
