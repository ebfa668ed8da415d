import type { TestId } from '@benchmark/engine';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TEST_DESCRIPTIONS, TEST_DISPLAY_ORDER } from '../text/test-descriptions';
import { getTintColor } from '../theme/colors';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SIZE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { TestIcon } from './test-icon';
import { Option } from './option';
import { Text } from './text';

const ICON_SIZE = 22;

interface TestTabsProps {
  selectedTest: TestId;
  onSelect: (test: TestId) => void;
}

/** A full-width row of one tab for each test, which scrolls the selected tab to its centre. */
export function TestTabs({ selectedTest, onSelect }: TestTabsProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tabLayouts, setTabLayouts] = useState<Partial<Record<TestId, LayoutRectangle>>>({});
  const selectedLayout = tabLayouts[selectedTest];

  useEffect(() => {
    if (selectedLayout !== undefined && viewportWidth > 0) {
      const centeredOffset = selectedLayout.x + (selectedLayout.width - viewportWidth) / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset), animated: !isMotionReduced });
    }
  }, [selectedLayout, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {TEST_DISPLAY_ORDER.map((test) => {
        const { name } = TEST_DESCRIPTIONS[test];
        const hue = palette.testHues[test];
        const isSelected = test === selectedTest;
        return (
          <Option
            key={test}
            role="tab"
            label={name}
            isSelected={isSelected}
            onSelect={() => onSelect(test)}
            onLayout={({ nativeEvent: { layout } }) => setTabLayouts((layouts) => ({ ...layouts, [test]: layout }))}
            style={[
              styles.tab,
              isSelected
                ? { backgroundColor: getTintColor(palette, hue), borderColor: hue }
                : { backgroundColor: palette.surface, borderColor: palette.surface },
            ]}
          >
            <TestIcon test={test} size={ICON_SIZE} />
            <Text
              variant="callout"
              weight="medium"
              isMuted={!isSelected}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {name}
            </Text>
          </Option>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: SPACING.small, paddingHorizontal: SPACING.margin },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.margin,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
