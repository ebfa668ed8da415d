import type { TestId } from '@benchmark/engine';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/use-palette';

const DIM_OPACITY = 0.2;
const GRID_CELLS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

interface GridGlyphProps {
  hue: string;
  litCells: number[];
  outlinedCells?: number[];
}

function GridGlyph({ hue, litCells, outlinedCells = [] }: GridGlyphProps): ReactElement {
  return (
    <G>
      {GRID_CELLS.map((cell) => {
        const x = 2 + (cell % 3) * 10;
        const y = 2 + Math.floor(cell / 3) * 10;
        return outlinedCells.includes(cell) ? (
          <Rect
            key={cell}
            x={x + 0.8}
            y={y + 0.8}
            width={6.4}
            height={6.4}
            rx={1.8}
            fill="none"
            stroke={hue}
            strokeWidth={1.6}
          />
        ) : (
          <Rect
            key={cell}
            x={x}
            y={y}
            width={8}
            height={8}
            rx={2.4}
            fill={hue}
            opacity={litCells.includes(cell) ? 1 : DIM_OPACITY}
          />
        );
      })}
    </G>
  );
}

/** Draws in a 32 × 32 view box. */
function TestGlyph({ test, hue }: { test: TestId; hue: string }): ReactElement {
  switch (test) {
    case 'reaction':
      return (
        <G fill={hue}>
          <Circle cx={16} cy={16} r={15} opacity={DIM_OPACITY} />
          <Path d="M17.8 6.5 9.8 17.6h5.3l-1 7.9 8.1-11.1h-5.4z" stroke={hue} strokeLinejoin="round" />
        </G>
      );
    case 'visual':
      return <GridGlyph hue={hue} litCells={[0, 5, 7]} />;
    case 'overdrive':
      return (
        <G fill={hue}>
          <Circle cx={16} cy={16} r={13} fill="none" stroke={hue} strokeWidth={3} opacity={DIM_OPACITY} />
          <Path d="M16 3a13 13 0 1 1-13 13" fill="none" stroke={hue} strokeWidth={3} strokeLinecap="round" />
          <Rect x={10} y={10} width={5.2} height={5.2} rx={1.6} />
          <Rect x={16.8} y={10} width={5.2} height={5.2} rx={1.6} opacity={DIM_OPACITY * 2} />
          <Rect x={10} y={16.8} width={5.2} height={5.2} rx={1.6} opacity={DIM_OPACITY * 2} />
          <Rect x={16.8} y={16.8} width={5.2} height={5.2} rx={1.6} />
        </G>
      );
    case 'precision':
      return (
        <G fill={hue}>
          <Circle cx={16} cy={16} r={15} opacity={DIM_OPACITY} />
          <Circle cx={16} cy={16} r={8.5} fill="none" stroke={hue} strokeWidth={1.8} />
          <Path d="M16 3v7M16 22v7M3 16h7M22 16h7" stroke={hue} strokeWidth={1.8} strokeLinecap="round" />
          <Circle cx={16} cy={16} r={2.6} />
        </G>
      );
    case 'filter':
      return (
        <G>
          <Path d="M10 1.5h12l8.5 8.5v12L22 30.5H10L1.5 22V10z" fill={hue} opacity={DIM_OPACITY} />
          <Path
            d="M9 16h14m-6-6 6 6-6 6"
            fill="none"
            stroke={hue}
            strokeWidth={2.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      );
    case 'scan':
      return <GridGlyph hue={hue} litCells={[1, 6]} outlinedCells={[5, 8]} />;
  }
}

/** Decorative: the test's name is always beside it. */
export function TestIcon({ test, size }: { test: TestId; size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <TestGlyph test={test} hue={palette.testHues[test]} />
    </Svg>
  );
}
