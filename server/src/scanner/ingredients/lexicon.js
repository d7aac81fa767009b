import { isConcern } from './kindQueries.js';
import { RULES } from './ruleList.js';
import { KINDS } from './rules/kinds.js';
import { tokenizeText } from './tokenize.js';

const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Returns the folded words of a term as the term files spell it. */
export function splitTerm(term) {
  return tokenizeText(term)
    .map((token) => token.word)
    .filter(Boolean);
}

function listSpellings(term, language) {
  if (language !== 'de') return [term];
  const lowerCase = term.toLowerCase();
  return [...new Set([lowerCase, lowerCase.replace(/[äöü]/g, (vowel) => UMLAUT_SPELLINGS[vowel])])];
}

function createNode() {
  return { meanings: [], children: null };
}

function addMeaning(root, words, kind, language) {
  let node = root;
  for (const word of words) {
    node.children ??= new Map();
    if (!node.children.has(word)) node.children.set(word, createNode());
    node = node.children.get(word);
  }
  let meaning = node.meanings.find((candidate) => candidate.kind === kind);
  if (!meaning) {
    meaning = { kind, languages: [] };
    node.meanings.push(meaning);
    node.meanings.sort((first, second) => KINDS.indexOf(first.kind) - KINDS.indexOf(second.kind));
  }
  if (!meaning.languages.includes(language)) meaning.languages.push(language);
  return meaning;
}

function buildLexicon(rules) {
  const root = createNode();
  const stems = [];
  const concernWords = new Set();
  const headingWords = new Set();
  for (const { kind, terms } of rules) {
    for (const [language, languageTerms] of Object.entries(terms)) {
      for (const term of languageTerms.flatMap((listed) => listSpellings(listed, language))) {
        const words = splitTerm(term);
        const meaning = addMeaning(root, words, kind, language);
        const [word] = words;
        if (term.includes('*')) {
          stems.push({
            word,
            meaning,
            allowsPrefix: term.startsWith('*'),
            allowsSuffix: term.endsWith('*'),
          });
        }
        if (words.length === 1 && isConcern(meaning) && !/\d/.test(word)) concernWords.add(word);
        if (words.length === 1 && kind === 'heading') headingWords.add(word);
      }
    }
  }
  return {
    terms: root.children,
    stems,
    concernWords: [...concernWords],
    headingWords: [...headingWords],
  };
}

/**
 * `terms` is a trie of words whose nodes hold `{ kind, languages }` meanings. `stems` are the terms
 * marked with an asterisk. `concernWords` and `headingWords` are the one-word terms of those kinds.
 */
export const LEXICON = buildLexicon(RULES);
