const RESTAURANT_AMENITIES = ['restaurant', 'fast_food', 'cafe', 'food_court'];
const GROCERY_SHOPS = ['supermarket', 'convenience', 'grocery'];
const TURKISH_AND_ARABIC_ORIGINS = [
  'turkish',
  'arab',
  'arabic',
  'arabian',
  'algerian',
  'egyptian',
  'iraqi',
  'lebanese',
  'moroccan',
  'palestinian',
  'syrian',
  'tunisian',
];
const SPOKEN_VALUES = ['yes', 'main', 'only'];

/** Returns the lower-case values of a tag, which mappers separate with ';' or ','. */
function listValues(tag = '') {
  return tag.toLowerCase().split(/\s*[;,]\s*/);
}

export function hasValue(tag, expectedValues) {
  return listValues(tag).some((value) => expectedValues.includes(value));
}

export function isLanguageSpoken(tags, language) {
  return hasValue(tags[`language:${language}`], SPOKEN_VALUES);
}

export function isTaggedNotHalal(tags) {
  return hasValue(tags['diet:halal'] ?? tags.halal, ['no']);
}

/** Returns 'only' for a fully halal place, 'options' for one with halal options, or null. */
export function readHalalListing(tags) {
  if (isTaggedNotHalal(tags)) return null;
  const halalTag = tags['diet:halal'] ?? tags.halal;
  if (hasValue(halalTag, ['only'])) return 'only';
  const hasOptions =
    hasValue(halalTag, ['yes']) ||
    hasValue(tags.cuisine, ['halal']) ||
    hasValue(tags.butcher, ['halal']);
  return hasOptions ? 'options' : null;
}

// A mosque building without the amenity may have another use by now, and a room that several
// religions share is no mosque.
function isMosque({ amenity, religion, building }) {
  if (!hasValue(amenity, ['place_of_worship'])) return false;
  return religion ? religion.toLowerCase() === 'muslim' : building === 'mosque';
}

function findFoodCategory({ amenity, shop }) {
  if (hasValue(shop, ['butcher'])) return 'butcher';
  if (hasValue(shop, ['bakery', 'pastry'])) return 'bakery';
  return hasValue(amenity, RESTAURANT_AMENITIES) ? 'restaurant' : null;
}

function findServiceCategory({ amenity, shop, office, healthcare }) {
  if (hasValue(shop, ['hairdresser', 'barber'])) return 'barber';
  if (hasValue(amenity, ['doctors']) || hasValue(healthcare, ['doctor'])) return 'doctor';
  if (hasValue(office, ['lawyer'])) return 'lawyer';
  if (hasValue(office, ['translator', 'translation', 'interpreter'])) return 'translator';
  return hasValue(amenity, ['language_school', 'school']) ? 'arabic_school' : null;
}

function classifyGrocery(tags) {
  const halalListing = readHalalListing(tags);
  const isTurkishOrArabic = [tags.origin, tags.cuisine].some((tag) =>
    hasValue(tag, TURKISH_AND_ARABIC_ORIGINS),
  );
  if (halalListing === 'only' || isTurkishOrArabic) return { category: 'supermarket' };
  if (!halalListing) return { skipReason: 'supermarket that is not halal, Turkish or Arabic' };
  const isChain = tags.brand || tags['brand:wikidata'];
  return isChain ? { skipReason: 'supermarket chain' } : { category: 'supermarket' };
}

function classifyService(tags, category) {
  const languages = category === 'arabic_school' ? ['ar'] : ['ar', 'tr'];
  return languages.some((language) => isLanguageSpoken(tags, language))
    ? { category }
    : { skipReason: 'service without Arabic or Turkish' };
}

/** Returns `{ category }` for an element that belongs in the directory, or `{ skipReason }`. */
export function classifyTags(tags) {
  if (tags.landuse === 'cemetery' || tags.amenity === 'grave_yard')
    return { skipReason: 'cemetery' };
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return { skipReason: 'disused' };
  if (isMosque(tags)) return { category: 'mosque' };
  if (hasValue(tags.shop, GROCERY_SHOPS)) return classifyGrocery(tags);

  const foodCategory = findFoodCategory(tags);
  if (foodCategory) {
    return readHalalListing(tags)
      ? { category: foodCategory }
      : { skipReason: 'food that is not tagged halal' };
  }
  const serviceCategory = findServiceCategory(tags);
  return serviceCategory
    ? classifyService(tags, serviceCategory)
    : { skipReason: 'other kind of place' };
}
