import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import App from '../src/App.js';
import { i18n } from '../src/locales/i18n.js';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { storage } from '../src/platform/storage.js';
import { updateSettings } from '../src/stores/settingsStore.js';
import { getDevelopmentApiUrl } from './apiUrl.js';
import { createBrowserServices } from './standIns/browserServices.js';
import { createStandIns } from './standIns/index.js';

// Browser tests set previewOptions before the page loads and then drive the app through `preview`.
const { previewOptions } = globalThis;
const standIns = createStandIns(
  previewOptions ?? { apiUrl: getDevelopmentApiUrl(window.location.hostname) },
);
const services = {
  ...standIns,
  storage,
  secureStorage: storage,
  ...(!previewOptions && createBrowserServices(standIns)),
};
globalThis.preview = { i18n, navigationRef, services, updateSettings };

export default function BrowserApp() {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  // react-native-web mirrors start and end by the `dir` prop, not by the `direction` style.
  return (
    <View dir={i18n.dir(language)} lang={language} style={{ flex: 1 }}>
      {/* A phone draws no focus ring around a text field. */}
      <style>{'input, textarea { outline: none; }'}</style>
      <App services={services} />
    </View>
  );
}
