import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  plain: { track: 'muted', text: 'textSecondary', selection: 'primary', selectedText: 'onPrimary' },
  header: {
    track: 'headerCard',
    text: 'onHeader',
    selection: 'headerSelection',
    selectedText: 'onHeaderSelection',
  },
};

/** A choice among two or three `options`, each `{ value, label, icon }`. */
export default function SegmentedControl({
  label,
  options,
  value,
  variant = 'plain',
  isIconOnly = false,
  onChange,
}) {
  const { colors } = useTheme();
  const { track, text, selection, selectedText } = VARIANTS[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? selectedText : text;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors[selection] }]}>
              {option.icon && (
                <Icon name={option.icon} size={isIconOnly ? 20 : 16} color={foreground} />
              )}
              {!isIconOnly && (
                <AppText
                  variant="secondary"
                  weight="medium"
                  color={foreground}
                  isCentered
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: 10,
  },
  label: { flexShrink: 1 },
});
