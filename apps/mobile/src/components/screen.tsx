import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { BottomFade } from './bottom-fade';
import { MaxFontScaleContext } from './text';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The bottom padding of scrolling content on a screen without a footer. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.margin;
}

/** The frame of a screen whose `children` scroll by themselves, such as a list. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
    // The keyboard covers the bottom inset, which the negative offset removes from that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: palette.background, paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.screen}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
          <BottomFade />
          <MaxFontScaleContext value={MAX_CONTROL_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen whose `children` form one scrolling column. */
export function ScrollScreen({
  header,
  footer,
  refreshControl,
  children,
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.margin : bottomPadding }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.margin, paddingTop: SPACING.tiny },
  footer: { gap: SPACING.gap, paddingHorizontal: SPACING.margin },
});
