import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

/** `stripeColor` is a key of the theme's colors or a colour from the theme. */
export default function Card({ stripeColor, onPress, style, ...props }) {
  const { colors, cardShadow } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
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
