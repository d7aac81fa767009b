import { readFileSync } from 'node:fs';
import { FALLBACK_LANGUAGE, UI_LANGUAGES } from '../../../domain/languages.js';

const TEXTS_BY_LANGUAGE = Object.fromEntries(
  UI_LANGUAGES.map((language) => [
    language,
    JSON.parse(readFileSync(new URL(`./${language}.json`, import.meta.url), 'utf8')),
  ]),
);

/** Returns the texts of mails and web pages, with the `language` and its `direction`. */
export function getTexts(language) {
  return { ...TEXTS_BY_LANGUAGE[language], language, direction: language === 'ar' ? 'rtl' : 'ltr' };
}

/** Returns the best UI language for the request's Accept-Language header. */
export function getAcceptedLanguage(request) {
  return request.acceptsLanguages(UI_LANGUAGES) || FALLBACK_LANGUAGE;
}
