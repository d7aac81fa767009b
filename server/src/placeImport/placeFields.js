import { parseWebsite } from '../../../domain/contactDetails.js';
import { SPOKEN_LANGUAGES, UI_LANGUAGES } from '../../../domain/languages.js';
import { LIMITS } from '../../../domain/limits.js';
import { parsePhone } from '../places/parsePhone.js';
import { hasValue, isLanguageSpoken, readHalalListing } from './classifyTags.js';

const NAME_KEYS = ['name', 'official_name', ...UI_LANGUAGES.map((language) => `name:${language}`)];
const PHONE_KEYS = ['phone', 'contact:phone', 'mobile', 'contact:mobile'];
const WEBSITE_KEYS = ['website', 'contact:website', 'url'];
const FACILITY_KEYS = {
  womens_area: ['female', 'prayer_room:female'],
  ablution_area: ['ablution', 'wudu'],
  parking: ['parking'],
  wheelchair_access: ['wheelchair'],
};
const PRESENT_VALUES = ['yes', 'designated', 'surface', 'underground', 'multi-storey', 'rooftop'];

export function truncateText(text, maximumLength) {
  return text ? [...text].slice(0, maximumLength).join('').trim() : null;
}

/** Returns the first value of the ';'-separated tags that `parseValue` accepts, or null. */
function readFirstValue(tags, keys, parseValue) {
  const values = keys.flatMap((key) => tags[key]?.split(';') ?? []);
  return values.map((value) => parseValue(value.trim())).find(Boolean) ?? null;
}

function readAddress(tags) {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const address = street ? `${street} ${tags['addr:housenumber'] ?? ''}` : tags['addr:full'];
  return truncateText(address, LIMITS.addressLength) ?? '';
}

export function readName(tags) {
  return truncateText(NAME_KEYS.map((key) => tags[key]).find(Boolean), LIMITS.placeNameLength);
}

/** Returns the fields of a place that come from its tags alone, except for the hours. */
export function readPlaceFields(tags, country) {
  return {
    name: readName(tags),
    nameAr: truncateText(tags['name:ar'], LIMITS.placeNameLength),
    address: readAddress(tags),
    phone: readFirstValue(tags, PHONE_KEYS, (text) => parsePhone(text.split(',')[0], country)),
    website: readFirstValue(tags, WEBSITE_KEYS, parseWebsite),
    languages: SPOKEN_LANGUAGES.filter((language) => isLanguageSpoken(tags, language)),
    facilities: Object.keys(FACILITY_KEYS).filter((facility) =>
      FACILITY_KEYS[facility].some((key) => hasValue(tags[key], PRESENT_VALUES)),
    ),
    halalListing: readHalalListing(tags),
  };
}
