import type { Side } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNAL_COLORS } from '../../../theme/board-themes';
import { useBoardEnvironment } from './board-context';

const ARROW_PATHS: Record<Side, string> = {
  left: 'M72 50H29M47 32L29 50L47 68',
  right: 'M28 50H71M53 32L71 50L53 68',
};
const OCTAGON_PATH = 'M31 4H69L96 31V69L69 96H31L4 69V31Z';

interface FilterSignalProps {
  side: Side;
  size: number;
  /** Turns the arrow red and adds an octagon, so that colour is not the only cue. */
  isStopSignal?: boolean;
}

export function FilterSignal({ side, size, isStopSignal }: FilterSignalProps): ReactElement {
  const { theme } = useBoardEnvironment();
  const color = isStopSignal ? SIGNAL_COLORS.stop : theme.stimulus;
  return (
    <View testID={`${isStopSignal ? 'stop' : 'arrow'}-${side}`}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={ARROW_PATHS[side]} stroke={color} strokeWidth={9} />
        {isStopSignal && <Path testID="octagon" d={OCTAGON_PATH} stroke={color} strokeWidth={4} />}
      </Svg>
    </View>
  );
}
