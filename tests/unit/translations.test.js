import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { UI_LANGUAGES } from '../../domain/languages.js';
import { i18n } from '../../src/locales/i18n.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function readStrings(language) {
  return Object.fromEntries(flattenStrings(i18n.getResourceBundle(language, 'translation')));
}

function readSources(...directories) {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}

function listBaseKeys(strings) {
  return [...new Set(Object.keys(strings).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** A plural form may spell its number out, so `count` is optional. */
function listPlaceholders(text) {
  return listMatches(text, /{{(\w+)}}/g)
    .filter((name) => name !== 'count')
    .sort();
}

const english = readStrings('en');
const keys = listBaseKeys(english);
const appSource = readSources('src');
const serverSource = readSources('server/src', 'domain');

describe.each(UI_LANGUAGES)('%s', (language) => {
  const strings = readStrings(language);

  it('has exactly the English keys', () => {
    expect(listBaseKeys(strings)).toEqual(keys);
  });

  it('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter((key) => `${key}_other` in english)
      .flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));
    expect(expectedKeys.filter((key) => !strings[key])).toEqual([]);
  });

  it('has the English placeholders in every string', () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const englishText = english[key.replace(PLURAL_SUFFIX, '_other')];
      return String(listPlaceholders(strings[key])) !== String(listPlaceholders(englishText));
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

it('picks the Arabic dual without a native Intl.PluralRules', () => {
  expect(i18n.t('cityPicker.placeCount', { count: 2, lng: 'ar' })).toBe('مكانان');
});

it('defines every key that the app names', () => {
  expect(
    listMatches(appSource, /\bt\(\s*'([\w.]+)'/g).filter((key) => !keys.includes(key)),
  ).toEqual([]);
});

it('uses every key', () => {
  // A template such as `category.${value}` uses a key when each ${} can stand for one of its parts.
  const templates = listMatches(appSource, /`(\w+\.[\w.]*\$\{[^`]*)`/g)
    .filter((template) => !template.startsWith('errors.'))
    .map((template) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`));
  const isUsed = (key) =>
    appSource.includes(`'${key}'`) ||
    templates.some((template) => template.test(key)) ||
    (key.startsWith('errors.') &&
      (appSource + serverSource).includes(`'${key.slice('errors.'.length)}'`));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

it('translates every error code of the server', () => {
  const codes = listMatches(serverSource, /new \w+Error\(\s*'([a-z_]+)',/g);
  expect(codes.length).toBeGreaterThan(10);
  expect(codes.filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});
