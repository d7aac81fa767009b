import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'primary' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    borderRadius: RADIUS.card,
  },
  filled: { minHeight: 48, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
});
