import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import OptionalTouchable from './OptionalTouchable.js';
import { useTheme } from './ThemeContext.js';

/** The translucent card inside a Header. */
export default function HeaderCard({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <OptionalTouchable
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
