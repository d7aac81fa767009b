import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

const TONES = {
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  info: { background: 'infoTint', foreground: 'info' },
  neutral: { background: 'muted', foreground: 'textSecondary' },
  solid: { background: 'success', foreground: 'onPrimary' },
  outline: { border: 'outline', foreground: 'textSecondary' },
};

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { background, border, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[background], borderColor: colors[border ?? background] },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
