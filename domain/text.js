// Letters that Unicode decomposition leaves alone, and the form under which they are searched.
const LETTER_REPLACEMENTS = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Combining marks (accents, Arabic vowels and hamza), the Arabic tatweel, and apostrophes.
const IGNORED_CHARACTERS = /[\p{M}\u0640'’‘`ʻʼʾʿ]/gu;

/** Returns `text` in lower case, without accents or letter variants. */
export function foldLetters(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Returns folded words separated by single spaces. 'Köln' and 'Koeln' both give 'koln';
 * 'İSTANBUL' and 'ıstanbul' both give 'istanbul'.
 */
export function normalizeText(text) {
  return foldLetters(text)
    .replace(/([aou])e/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Counts Unicode code points, as JSON Schema's maxLength and PostgreSQL's char_length do. */
export function countCharacters(text) {
  return [...text].length;
}

/** Converts the digits of an Arabic or Persian keypad, whose code points end in their value. */
export function toWesternDigits(text) {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16);
}
