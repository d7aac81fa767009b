import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import { useTheme } from '../components/ThemeContext.js';
import Touchable from '../components/Touchable.js';
import { RADIUS, SPACING } from '../utils/theme.js';
import { requireSignIn } from './signInFlow.js';

const TABS = {
  Home: { icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  Search: { icon: 'magnify', selectedIcon: 'magnify' },
  Prayer: { icon: 'clock-time-four-outline', selectedIcon: 'clock-time-four' },
  Scanner: { icon: 'barcode-scan', selectedIcon: 'barcode-scan', needsSignIn: true },
  Profile: { icon: 'account-circle-outline', selectedIcon: 'account-circle' },
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(name, key) {
    // Lets the open tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (TABS[name].needsSignIn) requireSignIn(() => navigation.navigate(name));
    else navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name, key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.successTint }]}>
              <Icon
                name={isSelected ? TABS[name].selectedIcon : TABS[name].icon}
                size={24}
                color={color}
              />
            </View>
            <AppText
              variant="badge"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: SPACING.sm, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
});
