import { readdirSync, readFileSync } from 'node:fs';
import { KINDS } from './rules/kinds.js';

const TERMS_DIRECTORY = new URL('./rules/terms/', import.meta.url);

/** The languages of a rule's columns, in order. */
export const TERM_LANGUAGES = ['en', 'nl', 'fr', 'de', 'tr', 'ar'];

/** Returns a term file's rules as `{ kind, terms, location }`, with `terms` by language. */
export function parseRules(source, fileName) {
  const rules = [];
  let kind = null;
  source.split('\n').forEach((sourceLine, lineIndex) => {
    const line = sourceLine.trim();
    const location = `${fileName}:${lineIndex + 1}`;
    if (line === '' || line.startsWith('#')) return;
    if (line.startsWith('[')) {
      kind = line.slice(1, -1);
      return;
    }
    if (!KINDS.includes(kind)) {
      throw new Error(`${location}: the section must be a kind from kinds.js, received ${kind}`);
    }
    const columns = line.split('|').map((column) => column.split(',').map((term) => term.trim()));
    if (columns.length !== TERM_LANGUAGES.length || columns.flat().includes('')) {
      throw new Error(`${location}: a rule needs terms for each of ${TERM_LANGUAGES.join(', ')}`);
    }
    const terms = Object.fromEntries(
      TERM_LANGUAGES.map((language, index) => [language, columns[index]]),
    );
    rules.push({ kind, terms, location });
  });
  return rules;
}

export const RULES = readdirSync(TERMS_DIRECTORY).flatMap((fileName) =>
  parseRules(readFileSync(new URL(fileName, TERMS_DIRECTORY), 'utf8'), fileName),
);
