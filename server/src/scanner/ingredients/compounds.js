import { isOkSubstance, isSubstance } from './kindQueries.js';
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
const MIN_TRUNCATED_LENGTH = 5;
const MAX_COMPOUND_LENGTH = 50;

function findMeaning(word, language) {
  return LEXICON.terms
    .get(word)
    ?.meanings.find(
      (meaning) =>
        meaning.languages.includes(language) &&
        (isSubstance(meaning) || OTHER_MEMBER_KINDS.includes(meaning.kind)),
    );
}

function findMember(word, language) {
  const meaning = findMeaning(word, language);
  if (meaning || language !== 'de' || word.length < MIN_TRUNCATED_LENGTH) return meaning;
  // A German noun can drop its final e: Erdbeere gives Erdbeersaft.
  const truncated = findMeaning(`${word}e`, language);
  return truncated && isOkSubstance(truncated) ? truncated : undefined;
}

/** Prefers fewer members, then fewer linking letters: Blüte-n-honig, not Blut-en-honig. */
function compareSplits(first, second) {
  return first.members.length - second.members.length || first.linkLength - second.linkLength;
}

function splitInLanguage(word, language) {
  // splits[index] is the best split of word.slice(0, index).
  const splits = [{ members: [], linkLength: 0 }];
  for (let start = 0; start < word.length; start += 1) {
    if (!splits[start]) continue;
    for (let end = start + MIN_MEMBER_LENGTH; end <= word.length; end += 1) {
      const member = findMember(word.slice(start, end), language);
      if (!member) continue;
      const members = [...splits[start].members, { kind: member.kind, languages: [language] }];
      for (const letters of LINKING_LETTERS[language]) {
        if (!word.startsWith(letters, end)) continue;
        const split = { members, linkLength: splits[start].linkLength + letters.length };
        const rival = splits[end + letters.length];
        if (!rival || compareSplits(split, rival) < 0) splits[end + letters.length] = split;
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
    .sort(compareSplits)[0]?.members;
}
