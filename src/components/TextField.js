import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { countCharacters } from '../../domain/text.js';
import { isolateLeftToRight } from '../utils/format.js';
import { FONTS, RADIUS, SPACING } from '../utils/theme.js';
import Field from './Field.js';
import { useTheme } from './ThemeContext.js';

/**
 * A labelled TextInput. `counterLimit` shows a character counter; `isLeftToRight` is for
 * addresses, numbers and codes, which keep their order in Arabic.
 */
export default function TextField({
  label,
  hint,
  error,
  counterLimit,
  isLeftToRight = false,
  value,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark, isRightToLeft } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const counter =
    counterLimit && isolateLeftToRight(`${countCharacters(value.trim())} / ${counterLimit}`);

  return (
    <Field label={label} hint={hint} error={error} counter={counter} style={style}>
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        // iOS keeps the caret above the keyboard only when the screen scrolls, not the field.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          // Unlike Text, TextInput does not mirror its alignment.
          isRightToLeft && !isLeftToRight ? styles.rightAligned : styles.leftAligned,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : idleBorderColor,
          },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  leftAligned: { textAlign: 'left' },
  rightAligned: { textAlign: 'right' },
});
