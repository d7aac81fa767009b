import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Share } from 'react-native';

export const system = {
  createUuid: randomUUID,
  getLanguages: () => getLocales().map((locale) => locale.languageCode),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),
  openSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),

  /** Resolves to whether an app could open `url`. */
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
