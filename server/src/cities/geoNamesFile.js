import { COUNTRIES } from '../../../domain/countries.js';
import { CITY_NAME_OVERRIDES } from './cityNameOverrides.js';
import { addNearbyCityNames } from './nearbyCityNames.js';

// The dump's columns in order, each with the pattern of its value where the import relies on it.
const COLUMNS = Object.entries({
  id: /^\d{1,9}$/,
  name: /^[^\0]{1,200}$/,
  asciiName: null,
  alternateNames: null,
  latitude: /^-?([1-8]?\d(\.\d+)?|90(\.0+)?)$/,
  longitude: /^-?((1[0-7]|[1-9])?\d(\.\d+)?|180(\.0+)?)$/,
  featureClass: /^[A-Z]?$/,
  featureCode: /^[A-Z0-9]*$/,
  countryCode: /^([A-Z]{2})?$/,
  otherCountryCodes: null,
  admin1Code: null,
  admin2Code: null,
  admin3Code: null,
  admin4Code: null,
  population: /^\d{0,9}$/,
  elevation: null,
  modelledElevation: null,
  timeZone: null,
  modificationDate: null,
});

const DISTRICT_CODE = 'PPLX';
// GeoNames lists the municipalities of Brussels and the districts of Antwerp as separate towns.
const DIVIDED_CITIES = [
  { id: '2800866', countryCode: 'BE', columnName: 'admin1Code', areaCode: 'BRU' },
  { id: '2803138', countryCode: 'BE', columnName: 'admin4Code', areaCode: '11002' },
];
// Historical, abandoned and destroyed settlements, and former capitals.
const UNINHABITED_CODES = ['PPLH', 'PPLQ', 'PPLW', 'PPLCH'];
const UI_SCRIPT_NAME = /^[\p{Script=Latin}\p{Script=Arabic}\P{L}]{1,200}$/u;
// Machine transliterations are all lower case ('ke long'), and airport codes all upper case.
const TRANSLITERATION_OR_CODE = /^([\p{Ll}\P{L}]+|[A-Z]{3})$/u;

// The format has no quoting: a name can hold a double quote, but never a tab or a line break.
function parseLine(line, lineNumber) {
  const values = line.split('\t');
  if (values.length !== COLUMNS.length) {
    throw new Error(
      `Line ${lineNumber} must have ${COLUMNS.length} tab-separated columns, found ` +
        `${values.length}. The file is truncated or not a GeoNames dump.`,
    );
  }
  const row = {};
  COLUMNS.forEach(([columnName, pattern], index) => {
    const value = values[index].trim();
    if (pattern && !pattern.test(value)) {
      throw new Error(
        `Line ${lineNumber} has an invalid ${columnName}: ${JSON.stringify(value.slice(0, 40))}`,
      );
    }
    row[columnName] = value;
  });
  return row;
}

function findSkipReason({ countryCode, featureClass, featureCode }) {
  if (!Object.hasOwn(COUNTRIES, countryCode)) return 'outside the covered countries';
  if (featureClass !== 'P' || UNINHABITED_CODES.includes(featureCode)) return 'not a settlement';
  return null;
}

function isDistrict(row) {
  const isPartOf = ({ id, countryCode, columnName, areaCode }) =>
    row.id !== id && row.countryCode === countryCode && row[columnName] === areaCode;
  return row.featureCode === DISTRICT_CODE || DIVIDED_CITIES.some(isPartOf);
}

function toCity(row) {
  const alternateNames = row.alternateNames
    .split(',')
    .filter((name) => UI_SCRIPT_NAME.test(name) && !TRANSLITERATION_OR_CODE.test(name));
  return {
    id: Number(row.id),
    name: row.name,
    alternateNames: [row.name, ...alternateNames],
    country: row.countryCode,
    lat: Number(row.latitude),
    lng: Number(row.longitude),
    timeZone: COUNTRIES[row.countryCode].timeZone,
    population: Number(row.population),
    isDistrict: isDistrict(row),
    ...CITY_NAME_OVERRIDES[row.id],
  };
}

/** Returns `{ cities, skipReasons }` for a GeoNames dump, with one reason per skipped line. */
export function parseGeoNames(text) {
  const citiesById = new Map();
  const skipReasons = [];
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    const row = parseLine(line, index + 1);
    const skipReason = citiesById.has(Number(row.id)) ? 'repeated id' : findSkipReason(row);
    if (skipReason) skipReasons.push(skipReason);
    else citiesById.set(Number(row.id), toCity(row));
  });
  if (citiesById.size === 0) {
    throw new Error(`The file has no settlement in ${Object.keys(COUNTRIES).join(', ')}`);
  }
  return { cities: addNearbyCityNames([...citiesById.values()]), skipReasons };
}
