import { normalizeBarcode } from '../../../domain/barcode.js';
import { UI_LANGUAGES } from '../../../domain/languages.js';
import { LIMITS } from '../../../domain/limits.js';
import { countCharacters } from '../../../domain/text.js';

const MAX_NAME_LENGTH = 200;
// Drinks up to this percentage by volume are sold as alcohol-free.
const MAX_ALCOHOL_FREE_PERCENTAGE = 0.5;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

/** Returns the Open Food Facts tag for an ISO code or an English name: 'NL' gives 'en:netherlands'. */
export function toCountryTag(country) {
  const name = /^[a-z]{2}$/i.test(country) ? COUNTRY_NAMES.of(country.toUpperCase()) : country;
  return `en:${name.toLowerCase().replace(/^en:/, '').replaceAll(' ', '-')}`;
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function readText(value) {
  return typeof value === 'string' ? value.replaceAll('\0', ' ').toWellFormed().trim() : '';
}

/** Barcodes and amounts are strings in some records and numbers in others. */
function readDigits(value) {
  return typeof value === 'number' ? String(value) : readText(value).normalize('NFKC');
}

/** Tags are an array in JSONL and comma-separated in CSV. */
function readTags(value) {
  return Array.isArray(value) ? value : readText(value).split(',');
}

/** The rules know the app's languages, so a translation beats a main text in any other. */
function readTranslatedField(record, field) {
  const language = readText(record.lang);
  const mainFields = [field, `${field}_${language}`];
  const translatedFields = UI_LANGUAGES.map((translation) => `${field}_${translation}`);
  const fields =
    !language || UI_LANGUAGES.includes(language)
      ? [...mainFields, ...translatedFields]
      : [...translatedFields, ...mainFields];
  return fields.map((name) => readText(record[name])).find(Boolean) ?? '';
}

function readBarcode({ code }) {
  const text = readDigits(code);
  // A number or a spreadsheet drops leading zeros.
  return normalizeBarcode(text) ?? normalizeBarcode(text.padStart(13, '0'));
}

function isAlcoholic(record) {
  const percentage = readDigits(record.nutriments?.alcohol_100g ?? record.alcohol_100g);
  if (Number(percentage.replace(',', '.')) > MAX_ALCOHOL_FREE_PERCENTAGE) return true;
  const categories = readTags(record.categories_tags);
  return (
    categories.includes('en:alcoholic-beverages') &&
    !categories.includes('en:non-alcoholic-beverages')
  );
}

/** Returns `{ product }` for a record of either export format, or `{ skipReason }`. */
export function convertRecord(record, countryTags) {
  const isInCountries =
    countryTags.length === 0 ||
    readTags(record.countries_tags).some((tag) => countryTags.includes(tag));
  if (!isInCountries) return { skipReason: 'other country' };
  const barcode = readBarcode(record);
  if (!barcode) return { skipReason: 'invalid barcode' };

  const ingredientsText = readTranslatedField(record, 'ingredients_text');
  // Truncating the list could cut off the ingredient that matters.
  if (countCharacters(ingredientsText) > LIMITS.ingredientsTextLength) {
    return { skipReason: 'ingredient list too long' };
  }
  const fullName = readText(record.product_name) || readTranslatedField(record, 'product_name');
  const name = fullName.slice(0, MAX_NAME_LENGTH).toWellFormed();
  if (!name && !ingredientsText) return { skipReason: 'no name and no ingredients' };
  return { product: { barcode, name, ingredientsText, isAlcoholic: isAlcoholic(record) } };
}
