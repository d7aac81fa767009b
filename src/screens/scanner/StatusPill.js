import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

/** A line of text that stays readable over the camera or a photo. */
export default function StatusPill({ label, isBusy }) {
  const { colors } = useTheme();
  useAnnouncement(isBusy ? label : null);
  return (
    <Row style={[styles.pill, { backgroundColor: colors.viewer }]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      <AppText variant="secondary" weight="medium" color="onHeader" isCentered style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.headerCard,
    opacity: 0.85,
  },
  label: { flexShrink: 1 },
});
