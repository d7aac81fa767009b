import { Platform, StyleSheet, Text } from 'react-native';
import { FONTS, TYPOGRAPHY } from '../utils/theme.js';
import { useTheme } from './ThemeContext.js';

/** `variant` is a key of TYPOGRAPHY, `weight` of FONTS and `color` of the theme's colors. */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  style,
  ...props
}) {
  const { colors, direction } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        isCentered ? styles.centered : styles.start,
        { color: colors[color], writingDirection: direction },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // iOS follows the layout direction only with an explicit 'left', which it mirrors.
  start: Platform.select({ ios: { textAlign: 'left' }, default: {} }),
  centered: { textAlign: 'center' },
});
