import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './render';

/** Waits for the button, presses it, and lets the work that it starts finish. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}
