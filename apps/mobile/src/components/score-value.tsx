import { getScoreScale, type TestId } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatScore, formatScoreValue } from '../text/numbers';
import { TEXT_STYLES, type TextVariant } from '../theme/tokens';
import { Text } from './text';

type ScoreVariant = Exclude<TextVariant, 'callout' | 'caption'>;

const UNIT_VARIANTS: Record<ScoreVariant, TextVariant> = {
  score: 'heading',
  display: 'callout',
  title: 'callout',
  heading: 'caption',
  body: 'caption',
};

/** An upper bound on the mean advance of a score's characters in Geist SemiBold, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface ScoreValueProps {
  test: TestId;
  score: number;
  variant: ScoreVariant;
  /** Shrinks a long number, so that it is at most this wide without its unit. */
  maxNumberWidth?: number;
  isTabular?: boolean;
}

/** A score with its unit in smaller, muted text. */
export function ScoreValue({
  test,
  score,
  variant,
  maxNumberWidth = Infinity,
  isTabular,
}: ScoreValueProps): ReactElement {
  const value = formatScoreValue(test, score);
  const textStyle = TEXT_STYLES[variant];
  const scale = Math.min(1, maxNumberWidth / (value.length * CHARACTER_WIDTH_RATIO * textStyle.fontSize));
  const shrunkStyle = scale < 1 && {
    fontSize: textStyle.fontSize * scale,
    letterSpacing: 'letterSpacing' in textStyle ? textStyle.letterSpacing * scale : 0,
  };
  return (
    <View accessible aria-label={formatScore(test, score)} style={[styles.row, { columnGap: textStyle.fontSize / 10 }]}>
      <Text
        variant={variant}
        weight="semibold"
        isTabular={isTabular}
        style={[shrunkStyle, variant === 'score' && styles.overhang]}
      >
        {value}
      </Text>
      <Text variant={UNIT_VARIANTS[variant]} weight="medium" isMuted>
        {getScoreScale(test).unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  // Negative letter spacing also narrows the last digit's box, and both platforms clip what overhangs it.
  overhang: { paddingRight: -TEXT_STYLES.score.letterSpacing },
});
