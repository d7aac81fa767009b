import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../utils/theme.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  plain: { foreground: 'textSecondary' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
};

/** `label` is what a screen reader says. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
