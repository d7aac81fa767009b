/** Each UI language in its own words, so that a speaker finds it whatever the current language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  tr: 'Türkçe',
  nl: 'Nederlands',
  fr: 'Français',
  de: 'Deutsch',
};
