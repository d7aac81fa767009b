import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../stores/settingsStore.js';
import { DARK_THEME, LIGHT_THEME } from '../utils/theme.js';
import { useReducedMotion } from './useReducedMotion.js';

/** Builds the value of ThemeContext from the settings and the system. */
export function useAppTheme() {
  const { i18n } = useTranslation();
  const systemScheme = useColorScheme();
  const themeMode = useSettingsStore((state) => state.themeMode);
  const isMotionReduced = useReducedMotion();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  const direction = i18n.language === 'ar' ? 'rtl' : 'ltr';

  return useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      direction,
      isRightToLeft: direction === 'rtl',
      isMotionReduced,
    }),
    [direction, isDark, isMotionReduced],
  );
}
