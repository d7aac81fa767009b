import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeContext.js';

const MIRRORED_NAMES = /^(arrow|chevron)-(left|right)$|^(logout|login|reply|send|undo)$/;

/** A decorative icon. `color` is a key of the theme's colors or a colour from the theme. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { colors, isRightToLeft } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={[isRightToLeft && MIRRORED_NAMES.test(name) && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
