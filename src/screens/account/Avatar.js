import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { useTheme } from '../../components/ThemeContext.js';
import { RADIUS } from '../../utils/theme.js';

/** The first letter of `name`, or a silhouette without one. */
export default function Avatar({ name }) {
  const { colors } = useTheme();
  const backgroundColor = name ? colors.accent : colors.headerControl;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      {name ? (
        <AppText variant="title" color="onAccent" isCentered maxFontSizeMultiplier={1.2}>
          {name.match(/\p{L}/u)?.[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="account-outline" size={30} color="onHeader" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
