// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from '../../domain/languages.js';
import ar from './ar/index.js';
import de from './de/index.js';
import en from './en/index.js';
import fr from './fr/index.js';
import nl from './nl/index.js';
import tr from './tr/index.js';

export const i18n = createInstance();

i18n.init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: {},
  initAsync: false,
  // React Native renders text, not markup. User text must not be expanded as a nested key either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// A deep merge, because each feature's file adds its own codes under `errors`.
for (const [language, bundles] of Object.entries({ en, ar, tr, nl, fr, de })) {
  for (const bundle of bundles) i18n.addResourceBundle(language, 'translation', bundle, true);
}
