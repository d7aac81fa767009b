import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

/** With `isSelected` it is a checkbox, with only `onPress` a button, and otherwise a label. */
export default function Chip({ label, icon, isSelected, onPress }) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const chip = (
    <View style={[styles.chip, surface]}>
      {(icon || isSelected) && <Icon name={icon ?? 'check'} size={18} color={foreground} />}
      <AppText variant="secondary" weight="medium" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return chip;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
