import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon: Icon, label, onPress }: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor: palette.surface }]}>
      <Icon color={palette.text} size={SIZE.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
