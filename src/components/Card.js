import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import OptionalTouchable from './OptionalTouchable.js';
import { useTheme } from './ThemeContext.js';

/** `stripeColor` is a key of the theme's colors or a colour from the theme. */
export default function Card({ stripeColor, style, ...props }) {
  const { colors, cardShadow } = useTheme();
  return (
    <OptionalTouchable
      style={[
        styles.card,
        { backgroundColor: colors.card, boxShadow: cardShadow },
        stripeColor && [styles.striped, { borderStartColor: colors[stripeColor] ?? stripeColor }],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  striped: { borderStartWidth: 4 },
});
