import { LONG_TERM_LENGTH, WILDCARD } from '../../../domain/textSearch.js';

// Expresses the matching of domain/textSearch.js as tsvector keys and a tsquery, so that
// PostgreSQL answers it. Both are written as literals, which bypasses its locale-dependent
// parser. Normalized words hold only letters and digits, so they need no escaping.
const SUFFIX_MARKER = '~';
const TYPO_MARKER = '?';
const CATEGORY_MARKER = '#';

/** 'fatih' gives fatih, ~atih, and ?_atih, ?f_tih, ?fa_ih, ?fat_h, ?fati_. */
function listWordKeys(word) {
  const keys = [word];
  const letters = [...word];
  letters.forEach((_letter, index) => {
    const suffix = letters.slice(index).join('');
    if (index > 0 && suffix.length >= LONG_TERM_LENGTH) keys.push(SUFFIX_MARKER + suffix);
    if (word.length >= LONG_TERM_LENGTH) {
      keys.push(TYPO_MARKER + letters.with(index, WILDCARD).join(''));
    }
  });
  return keys;
}

/** Returns the tsvector literal for the words of listSearchWords and an optional category. */
export function formatSearchKeys(words, category) {
  const keys = words.flatMap(listWordKeys);
  if (category) keys.push(CATEGORY_MARKER + category);
  return keys.map((key) => `'${key}'`).join(' ');
}

function formatTerm({ text, typoPatterns, categories }) {
  const alternatives = [
    `'${text}':*`,
    ...(text.length >= LONG_TERM_LENGTH ? [`'${SUFFIX_MARKER}${text}':*`] : []),
    ...typoPatterns.map(
      (pattern) => `'${pattern.includes(WILDCARD) ? TYPO_MARKER : ''}${pattern}'`,
    ),
    ...categories.map((category) => `'${CATEGORY_MARKER}${category}'`),
  ];
  return `(${alternatives.join(' | ')})`;
}

/** Returns the tsquery literal for the terms of parseSearchTerms. */
export function formatSearchQuery(terms) {
  return terms.map(formatTerm).join(' & ');
}
