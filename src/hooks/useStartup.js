import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FALLBACK_LANGUAGE, UI_LANGUAGES } from '../../domain/languages.js';
import { configureApiClient } from '../api/client.js';
import { i18n } from '../locales/i18n.js';
import { openSignIn } from '../navigation/signInFlow.js';
import { loadStores } from '../stores/createStore.js';
import { useSettingsStore } from '../stores/settingsStore.js';

const FONT_ASSETS = {
  ReadexPro_400Regular,
  ReadexPro_500Medium,
  ReadexPro_600SemiBold,
  ...MaterialCommunityIcons.font,
};

function applyLanguage(system) {
  const deviceLanguage = system.getLanguages().find((language) => UI_LANGUAGES.includes(language));
  const language = useSettingsStore.getState().language ?? deviceLanguage ?? FALLBACK_LANGUAGE;
  if (language !== i18n.language) i18n.changeLanguage(language);
}

/** Loads fonts and saved state, none of it from the network. Returns whether the app can render. */
export function useStartup(services, queryClient) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    configureApiClient({ ...services, onSessionExpired: openSignIn });
    const unsubscribe = useSettingsStore.subscribe(() => applyLanguage(services.system));
    loadStores(services).then(() => {
      // Settings that could not be read change nothing, and so notify no subscriber.
      applyLanguage(services.system);
      setAreStoresLoaded(true);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [services, queryClient]);

  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}
