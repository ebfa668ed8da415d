import { fireEvent, screen } from '@testing-library/react-native';
import { Option } from '../../src/components/option';
import { renderWithSession } from '../support/render';

test.each([
  ['an unselected option plays the selection haptic', { isSelected: false, haptics: true }, ['selection']],
  ['the selected option plays no haptic', { isSelected: true, haptics: true }, []],
  ['an option with haptics off plays no haptic', { isSelected: false, haptics: false }, []],
])('pressing %s', async (_, { isSelected, haptics }, expectedKinds) => {
  const { services } = await renderWithSession(
    <Option role="tab" label="Daily" isSelected={isSelected} onSelect={() => undefined}>
      {null}
    </Option>,
    { settings: { haptics } },
  );

  await fireEvent.press(screen.getByRole('tab', { name: 'Daily' }));

  expect(services.haptics.playedKinds).toEqual(expectedKinds);
});
