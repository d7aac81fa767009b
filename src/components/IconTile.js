import { StyleSheet, View } from 'react-native';
import { getTint } from '../utils/theme.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

export default function IconTile({ icon, color = 'primary', size = 44, style }) {
  const { colors } = useTheme();
  const iconColor = colors[color] ?? color;
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View
      style={[
        styles.tile,
        shape,
        { backgroundColor: colors[`${color}Tint`] ?? getTint(iconColor) },
        style,
      ]}
    >
      <Icon name={icon} color={iconColor} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
