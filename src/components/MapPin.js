import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS, RADIUS } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

const PIN_SIZE = 44;

/** A category's icon, or with `placeCount` a cluster. The adapter centres it on its position. */
export default function MapPin({ category, placeCount, isSelected = false }) {
  const { colors, categoryColors } = useTheme();
  const size = isSelected || placeCount ? PIN_SIZE : 36;
  const appearance = {
    width: size,
    height: size,
    backgroundColor: placeCount ? colors.primary : categoryColors[category],
    borderColor: isSelected ? colors.text : colors.card,
  };
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pin, appearance]}>
        {placeCount ? (
          <AppText variant="secondary" weight="bold" color="onPrimary" maxFontSizeMultiplier={1}>
            {placeCount}
          </AppText>
        ) : (
          <Icon name={CATEGORY_ICONS[category]} size={isSelected ? 22 : 18} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    borderWidth: 3,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
