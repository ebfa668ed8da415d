import type { ComponentProps, ReactElement } from 'react';
import { useHaptics } from '../session/use-haptics';
import { Touchable } from './touchable';

interface OptionProps extends Omit<ComponentProps<typeof Touchable>, 'role' | 'onPress'> {
  role: 'tab' | 'radio';
  isSelected: boolean;
  onSelect: () => void;
}

/** One of a set of exclusive choices. A haptic confirms a change of selection. */
export function Option({ role, isSelected, onSelect, ...props }: OptionProps): ReactElement {
  const playHaptic = useHaptics();

  function selectOption(): void {
    if (!isSelected) {
      playHaptic('selection');
      onSelect();
    }
  }

  const selectionState = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return <Touchable role={role} onPress={selectOption} {...selectionState} {...props} />;
}
