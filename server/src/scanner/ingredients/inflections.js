// Affixes are folded like words: no accents, and the dotless i is an i.

const SUFFIXES = {
  en: ['s', 'es'],
  nl: ['s', 'e', 'n', 'en', 'je', 'jes'],
  fr: ['s', 'x', 'e', 'es'],
  de: ['e', 'n', 's', 'en', 'er', 'es', 'em'],
  tr: 'i u si su ler lar leri lari li lu in un nin nun den dan inden indan'.split(' '),
  ar: ['ه', 'ا', 'ي', 'يه', 'ات', 'يات'],
};
const ARABIC_PREFIXES = ['', 'ال', 'لل'];
// A Turkish suffix voices the consonant before it: şarap gives şarabı.
const TURKISH_VOICELESS_CONSONANTS = { b: 'p', d: 't', g: 'k' };
const MIN_BASE_LENGTH = 3;

function listSuffixBases(word, language) {
  const bases = SUFFIXES[language]
    .filter((suffix) => word.endsWith(suffix) && word.length - suffix.length >= MIN_BASE_LENGTH)
    .map((suffix) => word.slice(0, -suffix.length));
  if (language === 'en' && word.endsWith('ies')) bases.push(`${word.slice(0, -3)}y`);
  if (language !== 'tr') return bases;
  return bases.flatMap((base) => {
    const consonant = TURKISH_VOICELESS_CONSONANTS[base.at(-1)];
    return consonant ? [base, base.slice(0, -1) + consonant] : [base];
  });
}

function listArabicBases(word) {
  const stems = ARABIC_PREFIXES.filter((prefix) => word.startsWith(prefix)).map((prefix) =>
    word.slice(prefix.length),
  );
  return [...stems, ...stems.flatMap((stem) => listSuffixBases(stem, 'ar'))];
}

/** Returns the `{ base, language }` forms of which `word` could be an inflection, longest first. */
export function listBaseForms(word) {
  if (/\p{Script=Arabic}/u.test(word)) {
    return listArabicBases(word).map((base) => ({ base, language: 'ar' }));
  }
  return ['en', 'nl', 'fr', 'de', 'tr']
    .flatMap((language) => listSuffixBases(word, language).map((base) => ({ base, language })))
    .sort((first, second) => second.base.length - first.base.length);
}
