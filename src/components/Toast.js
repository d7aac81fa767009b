import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import EnterTransition from './EnterTransition.js';
import Icon from './Icon.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

export default function Toast({ message, isError = false }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <EnterTransition offset={SPACING.lg} style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}>
      <Row gap="md" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="background" />
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACING.lg, padding: SPACING.md, borderRadius: RADIUS.card },
  message: { flex: 1 },
});
