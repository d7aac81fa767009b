import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { openTab } from '../../navigation/navigationRef.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { startNearbySearch } from '../../stores/searchStore.js';
import { getTint, RADIUS, SPACING } from '../../utils/theme.js';
import { SHORTCUTS } from '../search/shortcuts.js';

const TILES = [
  ...SHORTCUTS.map((shortcut) => ({
    ...shortcut,
    onPress() {
      startNearbySearch(shortcut.filters);
      openTab('Search');
    },
  })),
  {
    name: 'scanner',
    icon: 'barcode-scan',
    category: 'doctor',
    onPress: () => requireSignIn(() => openTab('Scanner')),
  },
];

export default function ShortcutTiles() {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  return (
    <Row style={styles.row}>
      {TILES.map(({ name, icon, category, onPress }) => (
        <Touchable key={name} onPress={onPress} style={styles.shortcut}>
          <View style={[styles.tile, { backgroundColor: getTint(categoryColors[category]) }]}>
            <Icon name={icon} size={28} color={categoryColors[category]} />
          </View>
          <AppText variant="badge" isCentered maxFontSizeMultiplier={1.3}>
            {t(`shortcut.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  shortcut: { flex: 1, gap: SPACING.xs },
  tile: {
    height: 58,
    borderRadius: RADIUS.headerCard,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
