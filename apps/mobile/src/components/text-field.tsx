import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, RADIUS, SIZE, SPACING, TEXT_STYLES } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
  /** Shown at the right end of the field, such as a character count. */
  suffix?: string;
}

export function TextField({ label, errorMessage, suffix, style, ...props }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const validBorderColor = isFocused ? palette.mutedText : palette.border;
  return (
    <View style={styles.container}>
      <Text variant="caption" isMuted>
        {label}
      </Text>
      <View
        style={[
          styles.field,
          { backgroundColor: palette.surface, borderColor: errorMessage === null ? validBorderColor : palette.danger },
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.mutedText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }, style]}
          {...props}
        />
        {suffix !== undefined && (
          <Text variant="caption" isMuted isTabular>
            {suffix}
          </Text>
        )}
      </View>
      {errorMessage !== null && (
        <Text variant="caption" color={palette.danger}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  // A `lineHeight` would shift a single line off centre on iOS. The field's border replaces the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
