import { createArray } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '../../components/card';
import { Option } from '../../components/option';
import { Text } from '../../components/text';
import { BOARD_THEME_IDS, BOARD_THEMES, type BoardTheme, type BoardThemeId } from '../../theme/board-themes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';

const GRID_SIZE = 3;
const LIT_CELLS = [1, 3, 8];
const SWATCH_SIZE = 72;
const MAX_RING_SIZE = 96;
const CELL_SIZE = 15;
const CELL_PITCH = 18;
const GRID_INSET = (SWATCH_SIZE - CELL_SIZE - (GRID_SIZE - 1) * CELL_PITCH) / 2;

function Swatch({ theme }: { theme: BoardTheme }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}`}>
      <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} rx={RADIUS.field} fill={theme.screenBackground} />
      {createArray(GRID_SIZE * GRID_SIZE, (cell) => (
        <Rect
          key={cell}
          x={GRID_INSET + (cell % GRID_SIZE) * CELL_PITCH}
          y={GRID_INSET + Math.floor(cell / GRID_SIZE) * CELL_PITCH}
          width={CELL_SIZE}
          height={CELL_SIZE}
          rx={4}
          fill={LIT_CELLS.includes(cell) ? theme.stimulus : theme.background}
        />
      ))}
    </Svg>
  );
}

interface ThemePickerProps {
  selectedThemeId: BoardThemeId;
  onSelect: (themeId: BoardThemeId) => void;
}

export function ThemePicker({ selectedThemeId, onSelect }: ThemePickerProps): ReactElement {
  const palette = usePalette();
  const { hasLargeText } = useScreenMetrics();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Board theme" style={styles.options}>
        {BOARD_THEME_IDS.map((themeId) => {
          const theme = BOARD_THEMES[themeId];
          const isSelected = themeId === selectedThemeId;
          return (
            <Option
              key={themeId}
              role="radio"
              label={theme.name}
              isSelected={isSelected}
              onSelect={() => onSelect(themeId)}
              style={[styles.option, { width: hasLargeText ? '48%' : '24%' }]}
            >
              <View style={[styles.ring, { borderColor: isSelected ? palette.text : 'transparent' }]}>
                <Swatch theme={theme} />
              </View>
              <Text variant="caption" weight={isSelected ? 'semibold' : 'medium'} isMuted={!isSelected} isCentered>
                {theme.name}
              </Text>
            </Option>
          );
        })}
      </View>
      <Text variant="caption" isMuted style={styles.note}>
        Colour only. Every theme has the same 7:1 contrast.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.gap },
  option: { alignItems: 'center', gap: SPACING.tiny },
  ring: { width: '100%', maxWidth: MAX_RING_SIZE, aspectRatio: 1, padding: 2, borderWidth: 2, borderRadius: '29%' },
  note: { paddingHorizontal: SPACING.tiny, paddingBottom: SPACING.tiny },
});
