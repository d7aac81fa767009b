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

/** Returns the keys from the start to each word, longest first: 'Leer (Ostfriesland)' ends in 'leer'. */
export function listLeadingNameKeys(name) {
  const words = normalizeText(name).split(' ');
  return words.map((_word, index) => words.slice(0, words.length - index).join(''));
}
