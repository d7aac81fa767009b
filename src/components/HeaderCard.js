import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

/** The translucent card inside a Header. */
export default function HeaderCard({ onPress, style, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
      style={[
        styles.card,
        { backgroundColor: colors.headerCard, borderColor: colors.headerControl },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.headerCard },
});
