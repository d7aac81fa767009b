import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../utils/theme.js';
import AppText from './AppText.js';
import { useTheme } from './ThemeContext.js';

/** A decorative disc with the first character of a member's display name. */
export default function InitialAvatar({ name }) {
  const { colors } = useTheme();
  const [initial] = name;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
      <AppText weight="bold" color="primary" isCentered allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
