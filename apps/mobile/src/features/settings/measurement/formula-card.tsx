import { getScoreScale, type TestId } from '@benchmark/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardCaption } from '../../../components/card';
import { Text } from '../../../components/text';
import { getTintColor } from '../../../theme/colors';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';
import { useScreenMetrics } from '../../../theme/use-screen-metrics';
import { SCORE_FORMULAS, type ExampleTerm } from './score-formulas';

function TermTile({ term, hue }: { term: ExampleTerm; hue: string }): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const { text, caption, isScore } = term;
  return (
    <View
      style={[
        styles.term,
        isScore
          ? { backgroundColor: getTintColor(palette, hue), borderColor: hue }
          : { backgroundColor: palette.surfaceElevated, borderColor: palette.surfaceElevated },
      ]}
    >
      <Text
        variant={isNarrow ? 'callout' : 'body'}
        weight="semibold"
        color={isScore ? hue : palette.text}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {text}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" isMuted>
          {caption}
        </Text>
      )}
    </View>
  );
}

export function FormulaCard({ test }: { test: TestId }): ReactElement {
  const palette = usePalette();
  const { formula, exampleTitle, exampleTerms, detail } = SCORE_FORMULAS[test];
  return (
    <Card>
      <Text role="heading" variant="heading">
        {formula}
      </Text>
      <CardCaption title={exampleTitle} />
      <View style={styles.terms}>
        {exampleTerms.map((term) => (
          <TermTile key={term.text} term={term} hue={palette.testHues[test]} />
        ))}
      </View>
      <Text variant="callout" isMuted>
        {detail} {getScoreScale(test).higherIsBetter ? 'Higher is better.' : 'Lower is better.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  term: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
});
