export const UI_LANGUAGES = ['en', 'ar', 'tr', 'nl', 'fr', 'de'];
export const FALLBACK_LANGUAGE = 'en';

/** ISO 639 codes of the languages that a place can list as spoken. */
export const SPOKEN_LANGUAGES = [
  'ar',
  'tr',
  'nl',
  'fr',
  'de',
  'en',
  'ber',
  'ku',
  'fa',
  'ur',
  'so',
  'bs',
  'sq',
  'id',
];
