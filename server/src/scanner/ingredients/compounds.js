import { isSubstance } from './kindQueries.js';
import { LEXICON } from './lexicon.js';
import { QUALIFIER_KINDS } from './rules/kinds.js';

// The letters that may follow a member of a compound. Turkish is listed for its suffix -sız.
const LINKING_LETTERS = {
  nl: ['', 's', 'e', 'n', 'en'],
  de: ['', 's', 'e', 'n', 'en', 'er', 'es'],
  tr: ['', 'i', 'u'],
};
const OTHER_MEMBER_KINDS = [...QUALIFIER_KINDS, 'modifier', 'negation_suffix'];
const MIN_MEMBER_LENGTH = 2;
const MAX_COMPOUND_LENGTH = 50;

function findMember(word, language) {
  return LEXICON.terms
    .get(word)
    ?.meanings.find(
      (meaning) =>
        meaning.languages.includes(language) &&
        (isSubstance(meaning) || OTHER_MEMBER_KINDS.includes(meaning.kind)),
    );
}

function splitInLanguage(word, language) {
  // splits[index] is the shortest list of members that covers word.slice(0, index).
  const splits = [[]];
  for (let start = 0; start < word.length; start += 1) {
    if (!splits[start]) continue;
    for (let end = start + MIN_MEMBER_LENGTH; end <= word.length; end += 1) {
      const member = findMember(word.slice(start, end), language);
      if (!member) continue;
      const split = [...splits[start], { kind: member.kind, languages: [language] }];
      for (const letters of LINKING_LETTERS[language]) {
        const nextStart = end + letters.length;
        const isShorter = !splits[nextStart] || split.length < splits[nextStart].length;
        if (isShorter && word.startsWith(letters, end)) splits[nextStart] = split;
      }
    }
  }
  return splits[word.length];
}

/**
 * Returns the meanings of the fewest terms of one language that make up all of `word`, or
 * undefined. 'weinsteinsaure' is Weinstein and Säure, so it has no member Wein.
 */
export function splitCompound(word) {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  return Object.keys(LINKING_LETTERS)
    .map((language) => splitInLanguage(word, language))
    .filter(Boolean)
    .sort((first, second) => first.length - second.length)[0];
}
