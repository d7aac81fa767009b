import { describe, expect, it } from 'vitest';
import { UI_LANGUAGES } from '../../../../domain/languages.js';
import { isConcern, isSubstance } from '../../../src/scanner/ingredients/kindQueries.js';
import { splitTerm } from '../../../src/scanner/ingredients/lexicon.js';
import {
  getReasonText,
  getVerdict,
  REASON_CODES,
} from '../../../src/scanner/ingredients/reasons.js';
import { parseRules, RULES } from '../../../src/scanner/ingredients/ruleList.js';
import { SUBSTANCE_KINDS } from '../../../src/scanner/ingredients/rules/kinds.js';
import { listItemValues } from './labelQueries.js';

const TERMS = RULES.flatMap(({ kind, terms, location }) =>
  Object.entries(terms).flatMap(([language, spellings]) =>
    spellings.map((spelling) => ({
      kind,
      language,
      spelling,
      location,
      key: splitTerm(spelling).join(' '),
    })),
  ),
);

// The E-numbers of Annex II to Regulation (EC) No 1333/2008, as single numbers and ranges.
const EU_E_NUMBERS = `100-102 104 110 120 122-124 127 129 131-133 140-142 150 151 153 155 160-163
  170-175 180 200 202 210-215 218-224 226-228 234 235 239 242 243 246 249-252 260-263 267 270
  280-285 290 296 297 300-302 304 306-310 315 316 319-322 325-327 330-341 343 350-357 363 380 385
  392 400-407 410 412-418 420-423 425-427 431-436 440 442 444 445 450-452 456 459-466 468-477 479
  481-483 491-495 499-501 503 504 507-509 511-517 520-530 534-536 538 541 551-555 570 574-579 585
  586 620-635 640 641 650 900-905 907 914 920 927 938 939 941-944 948-955 957 959-962 964-969 999
  1103 1105 1200-1210 1404 1410 1412-1414 1420 1422 1440 1442 1450-1452 1505 1517-1521`
  .split(/\s+/)
  .flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, offset) => `E${first + offset}`);
  });

function formatTerms(terms) {
  return terms.map(({ location, spelling }) => `${location} ${spelling}`);
}

describe('the rule list', () => {
  it('gives a term one kind in each language', () => {
    const kinds = new Map(TERMS.map(({ language, key, kind }) => [`${language} ${key}`, kind]));
    const conflicts = TERMS.filter(
      ({ language, key, kind }) => kinds.get(`${language} ${key}`) !== kind,
    );
    expect(formatTerms(conflicts)).toEqual([]);
  });

  it('gives no pork, alcohol, gelatin or carmine term a harmless meaning in any language', () => {
    const isGrave = ({ kind }) => SUBSTANCE_KINDS[kind]?.concernGroups?.some((g) => g !== 'meat');
    const graveKeys = new Set(TERMS.filter(isGrave).map(({ key }) => key));
    const conflicts = TERMS.filter((term) => graveKeys.has(term.key) && !isGrave(term));
    expect(formatTerms(conflicts)).toEqual([]);
  });

  it('classifies each substance term with the verdict of its kind', () => {
    const kindsByKey = new Map();
    for (const { key, kind } of TERMS) kindsByKey.set(key, new Set(kindsByKey.get(key)).add(kind));
    const mismatches = TERMS.filter(isSubstance).filter(({ kind, key, spelling }) => {
      if (kindsByKey.get(key).size > 1) return false;
      const verdicts = listItemValues(spelling.replaceAll('*', ''), 'verdict');
      return verdicts.join() !== getVerdict(SUBSTANCE_KINDS[kind].reasonCode);
    });
    expect(formatTerms(mismatches)).toEqual([]);
  });

  it('has Arabic script in the Arabic column only', () => {
    const misplaced = TERMS.filter(
      ({ language, spelling }) => /\p{Script=Arabic}/u.test(spelling) !== (language === 'ar'),
    );
    expect(formatTerms(misplaced)).toEqual([]);
  });

  it('marks only single words of concerns and vinegar as stems', () => {
    const invalidStems = TERMS.filter(({ spelling }) => spelling.includes('*')).filter(
      (term) => term.key.includes(' ') || !(isConcern(term) || term.kind === 'vinegar'),
    );
    expect(formatTerms(invalidStems)).toEqual([]);
  });

  it('covers the E-numbers that the EU permits', () => {
    const keys = new Set(TERMS.map(({ key }) => key));
    expect(EU_E_NUMBERS.filter((eNumber) => !keys.has(eNumber.toLowerCase()))).toEqual([]);
  });

  it('names at least 600 substances in English', () => {
    const names = TERMS.filter(
      (term) => isSubstance(term) && term.language === 'en' && !/^e\d/.test(term.key),
    );
    expect(names.length).toBeGreaterThanOrEqual(600);
  });
});

describe('parseRules', () => {
  it('rejects a rule that lacks a language', () => {
    expect(() => parseRules('[plant]\nfig | vijg', 'plants.txt')).toThrow(/^plants.txt:2: /);
  });

  it('rejects an unknown kind', () => {
    expect(() => parseRules('[tree]\na|b|c|d|e|f', 'plants.txt')).toThrow(/received tree$/);
  });
});

describe.each(UI_LANGUAGES)('the reasons in %s', (language) => {
  const texts = REASON_CODES.map((reasonCode) => getReasonText(reasonCode, language));

  it('are translated', () => {
    const englishTexts = REASON_CODES.map((reasonCode) => getReasonText(reasonCode, 'en'));
    const untranslatedCount = texts.filter((text) => englishTexts.includes(text)).length;
    expect(untranslatedCount).toBe(language === 'en' ? texts.length : 0);
  });

  it('never call anything halal', () => {
    expect(texts.filter((text) => /h[ae]lal|حلال/i.test(text))).toEqual([]);
  });
});
