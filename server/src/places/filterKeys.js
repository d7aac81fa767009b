import { listFragmentAlternatives, listFragmentKeys } from './wordFragments.js';

// Expresses the search filters as tsvector keys and a tsquery. The keys are part of the position
// index, so a search skips the places that do not match without reading their rows.
const HOURS_UNKNOWN_KEY = 'hoursUnknown';

const formatCategoryKey = (category) => `category-${category}`;
const formatLanguageKey = (language) => `language-${language}`;
// The hour of the day without the weekday keeps the index small; open_minutes has the exact times.
const formatOpenHourKey = (minuteOfWeek) => `open-${Math.floor(minuteOfWeek / 60) % 24}`;

function listOpenHourKeys(openRanges) {
  const keys = new Set();
  for (const [start, end] of openRanges) {
    for (let minute = start - (start % 60); minute < end; minute += 60) {
      keys.add(formatOpenHourKey(minute));
    }
  }
  return [...keys];
}

/** Returns the tsvector literal. `openRanges` is from computeOpenRanges, or null when unknown. */
export function formatFilterKeys({ category, languages, openRanges, searchWords }) {
  return [
    formatCategoryKey(category),
    ...languages.map(formatLanguageKey),
    ...(openRanges ? listOpenHourKeys(openRanges) : [HOURS_UNKNOWN_KEY]),
    ...searchWords.flatMap(listFragmentKeys),
  ].join(' ');
}

function listTermAlternatives(term) {
  const alternatives = listFragmentAlternatives(term);
  return alternatives ? [...alternatives, ...term.categories.map(formatCategoryKey)] : [];
}

/**
 * Returns the tsquery literal, which is empty without filters. It is exact for `category`,
 * `language` and `hoursUnknown`, and admits a few more places for `openMinutes` and `terms`.
 */
export function formatFilterQuery({ category = [], language, hoursUnknown, openMinutes, terms }) {
  return [
    category.map(formatCategoryKey),
    language ? [formatLanguageKey(language)] : [],
    hoursUnknown ? [HOURS_UNKNOWN_KEY] : [],
    [...new Set(openMinutes.map(formatOpenHourKey))],
    ...terms.map(listTermAlternatives),
  ]
    .filter((alternatives) => alternatives.length > 0)
    .map((alternatives) => `(${alternatives.join(' | ')})`)
    .join(' & ');
}
