import { foldLetters } from '../../../../domain/text.js';
import { memoizeByKey } from './memoizeByKey.js';

const HTML_MARKUP = /<\/?(?:span|b|i|u|strong|em)\b[^<>]{0,80}>|&(?:quot|lt|gt);/gi;
// Open Food Facts' _allergen_ marks, trademark signs, soft hyphens and direction marks.
const INVISIBLE_MARKS = /[_®™\p{Cf}]/gu;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
// Wide letter spacing reads as 'p o r k'.
const SPACED_LETTERS = /(?<![\p{L}\d'’])\p{L}(?: \p{L}){2,}(?![\p{L}\d'’])/gu;

// A comma is decimal after one or two digits, so that "100,120" stays a pair of E-numbers.
const NUMBER = String.raw`(?:\d{1,2}[.,٫]\d{1,4}|\d{1,6}(?:\.\d{1,4})?)`;
const MASS_UNIT = String.raw`(?:[mkμ]?g|gr|[mcd]l)(?!\p{L})`;
const UNIT = String.raw`(?:[%٪°]|${MASS_UNIT}|(?:kcal|kj|mm|ppm)(?!\p{L}))`;
const QUANTITY = String.raw`(?:${NUMBER} ?${UNIT}|[%٪] ?${NUMBER})`;
const ROMAN_SUFFIX = '(?:i{1,3}|iv|vi?)?';
// OCR reads E as a currency sign, 1 as l or I, 0 as O and 5 as S.
const E_PREFIX = String.raw`(?:e|ins|[إا]ي|هـ|[€£](?=\d{3}))`;
const E_DIGITS = String.raw`(?:\d[\dlio]{2}|[lis] ?\d[\dlio])\d?(?!\d)`;

const TOKEN_PATTERNS = {
  // A wine lists only grapes, so its strength of 1% or more is the one sign of alcohol.
  alcoholStrength: String.raw`[1-9]\d?(?:[.,]\d{1,2})? ?% ?(?:vol|abv)(?!\p{L})`,
  quantity: String.raw`[(\[] ?${QUANTITY} ?[)\]]|${QUANTITY}`,
  // "Vitamin E 120 mg" has no E-number.
  eNumber: String.raw`${E_PREFIX}(?! \d+ ?${MASS_UNIT})[ .\-–]{0,2}${E_DIGITS}(?:[a-h]?${ROMAN_SUFFIX}(?!\p{L}))?`,
  number: String.raw`\d{3,4}[a-f]${ROMAN_SUFFIX}(?!\p{L})|${NUMBER}`,
  word: String.raw`\p{L}[\p{L}\p{M}]*(?:\d\p{L}[\p{L}\p{M}]*)*|[&+/]`,
  open: String.raw`[(\[{]`,
  close: String.raw`[)\]}]`,
  colon: '[:=]',
  separator: '[,;،؛•·|]',
  dash: '[-‐–—]',
  stop: String.raw`[.!?؟]|\n ?\n`,
  lineBreak: String.raw`\n`,
  footnoteMark: String.raw`[*°†]+`,
};
const TOKEN_TYPES = Object.keys(TOKEN_PATTERNS);
const TOKEN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map((pattern) => `(${pattern})`)
    .join('|'),
  'giu',
);

const OCR_DIGITS = { l: '1', i: '1', o: '0', s: '5' };
const E_NUMBER_DIGITS = new RegExp(E_DIGITS, 'iu');
const SYMBOL_WORDS = { '&': 'and', '+': 'and', '/': 'or' };
// Without their accents these would read as the harmless "pâte" and "rose".
const ACCENTED_WORDS = [
  { pattern: /^p[aâ]tés?$/iu, word: 'pâté' },
  { pattern: /^rosés?$/iu, word: 'rosé' },
];
const ABBREVIATIONS = new Set(
  'min mind max ca approx env conc vit var spp ssp sp vol alc st bzw ggf incl no nr'.split(' '),
);

/** Returns the text without markup, with ASCII digits and with single spaces. */
export function cleanLabelText(text) {
  return text
    .replace(INVISIBLE_MARKS, '')
    .normalize('NFKC')
    .replace(HTML_MARKUP, '')
    .replace(/&amp;/g, '&')
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/(?<=\p{Ll})(?=E ?\d{3})/gu, ' ')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', ''))
    .trim();
}

const foldWord = memoizeByKey((spelling) => {
  const accentedWord = ACCENTED_WORDS.find(({ pattern }) => pattern.test(spelling));
  return accentedWord?.word ?? SYMBOL_WORDS[spelling[0]] ?? foldLetters(spelling);
});

/** 'E-160a(ii)' and 'El6Oa' both give 'e160': an E-number's letters share its rule. */
function foldENumber(spelling) {
  const digits = spelling.replace(/^ins/i, '').match(E_NUMBER_DIGITS)[0].toLowerCase();
  return `e${digits.replace(' ', '').replace(/[lios]/g, (letter) => OCR_DIGITS[letter])}`;
}

function isAbbreviation(token, periodIndex) {
  if (token?.type !== 'word' || token.end !== periodIndex) return false;
  return token.word.length === 1 || ABBREVIATIONS.has(token.word);
}

/** A list with one ingredient a line has fewer commas than line breaks. */
function isOneIngredientPerLine(text) {
  return (text.match(/[,;،]/g)?.length ?? 0) * 2 < (text.match(/\n/g)?.length ?? 0);
}

/**
 * Splits cleaned text into `{ type, word, start, end }` tokens. Words and numbers have a folded
 * `word`; an E-number is a word.
 */
export function tokenizeText(text) {
  const isLineBreakSeparator = isOneIngredientPerLine(text);
  const tokens = [];
  for (const match of text.matchAll(TOKEN)) {
    const spelling = match[0];
    const start = match.index;
    const previous = tokens.at(-1);
    let type = TOKEN_TYPES[match.indexOf(spelling, 1) - 1];
    let word = '';
    if (type === 'word') word = foldWord(spelling);
    else if (type === 'number') word = spelling.toLowerCase();
    else if (type === 'eNumber') [type, word] = ['word', foldENumber(spelling)];
    else if (type === 'alcoholStrength') [type, word] = ['word', 'abv'];
    else if (spelling === '.' && isAbbreviation(previous, start)) continue;
    else if (type === 'lineBreak') {
      if (!isLineBreakSeparator || previous?.type === 'dash') continue;
      type = 'separator';
    }
    tokens.push({ type, word, start, end: start + spelling.length });
  }
  return tokens;
}
