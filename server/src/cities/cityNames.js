import { normalizeText } from '../../../domain/text.js';

/** Returns the form under which city names are compared: 'Den Haag' gives 'denhaag'. */
export function toNameKey(name) {
  return normalizeText(name).replaceAll(' ', '');
}

/** Returns the keys from each word to the end: 'Bad Homburg' gives 'badhomburg' and 'homburg'. */
export function listTrailingNameKeys(name) {
  const words = normalizeText(name).split(' ');
  return words.map((_word, index) => words.slice(index).join(''));
}
