import { computeChordMeters, toCartesianPoint } from '../../domain/distance.js';
import { computeOpenRanges, findOpenRange } from '../../domain/openingHours.js';
import {
  chooseRadiusMeters,
  SEARCH_PAGE_SIZE,
  WIDE_RADIUS_METERS,
} from '../../domain/searchRadius.js';
import { fromSnapshotPlace } from '../../domain/snapshotPlace.js';
import { createWordMatcher, parseSearchTerms } from '../../domain/textSearch.js';
import { createLocalTimeLookup } from '../../domain/timeZones.js';

function groupEntriesByWord(entries) {
  const entriesByWord = new Map();
  for (const entry of entries) {
    for (const word of entry.place.searchText.split(' ')) {
      const wordEntries = entriesByWord.get(word);
      if (wordEntries) wordEntries.push(entry);
      else entriesByWord.set(word, [entry]);
    }
  }
  return entriesByWord;
}

/** Ties are broken by id, as on the server. */
function compareByDistance(first, second) {
  return (
    first.distanceMeters - second.distanceMeters || (first.place.id < second.place.id ? -1 : 1)
  );
}

/** Answers the API's searches from the places of a snapshot, with the same domain rules. */
export function createSavedPlaceIndex(snapshotPlaces) {
  const entries = snapshotPlaces.map((place) => ({
    place,
    point: toCartesianPoint(place),
    openRanges: place.hours ? computeOpenRanges(place.hours) : [],
    distanceMeters: 0,
  }));
  const entriesByWord = groupEntriesByWord(entries);
  const words = [...entriesByWord.keys()];
  let sortedOriginKey = null;

  // The origin rarely changes while the user types, so the order is kept between searches.
  function sortEntriesByDistance(origin) {
    const originKey = `${origin.lat},${origin.lng}`;
    if (originKey === sortedOriginKey) return;
    const originPoint = toCartesianPoint(origin);
    for (const entry of entries)
      entry.distanceMeters = computeChordMeters(entry.point, originPoint);
    entries.sort(compareByDistance);
    sortedOriginKey = originKey;
  }

  function createTermPredicate(term) {
    const matchingEntries = new Set(
      words.filter(createWordMatcher(term)).flatMap((word) => entriesByWord.get(word)),
    );
    return (entry) => matchingEntries.has(entry) || term.categories.includes(entry.place.category);
  }

  function createFilterPredicate(
    { q = '', categories = [], language, openNow, hoursUnknown },
    now,
  ) {
    const lookUpLocalTime = createLocalTimeLookup(now);
    const predicates = [
      categories.length > 0 && (({ place }) => categories.includes(place.category)),
      language && (({ place }) => place.languages?.includes(language)),
      hoursUnknown && (({ place }) => !place.hours),
      ...parseSearchTerms(q).map(createTermPredicate),
      openNow &&
        (({ place, openRanges }) =>
          findOpenRange(openRanges, lookUpLocalTime(place.timeZone).minuteOfWeek)),
    ].filter(Boolean);
    return (entry) => predicates.every((predicate) => predicate(entry));
  }

  /** Returns the first `pageCount` pages of GET /places as `{ items, radiusMeters, hasMore }`. */
  function searchNearbyPlaces(origin, filters, now, pageCount = 1) {
    sortEntriesByDistance(origin);
    const itemCount = pageCount * SEARCH_PAGE_SIZE;
    const isMatch = createFilterPredicate(filters, now);
    const nearestMatches = [];
    for (const entry of entries) {
      if (entry.distanceMeters > WIDE_RADIUS_METERS || nearestMatches.length > itemCount) break;
      if (isMatch(entry)) nearestMatches.push(entry);
    }

    const radiusMeters = chooseRadiusMeters(nearestMatches);
    const matches = nearestMatches.filter((entry) => entry.distanceMeters <= radiusMeters);
    const items = matches.slice(0, itemCount).map(({ place, distanceMeters }) => ({
      ...fromSnapshotPlace(place),
      distanceMeters: Math.round(distanceMeters),
    }));
    return { items, radiusMeters, hasMore: matches.length > itemCount };
  }

  /** Returns every match as a snapshot place, for the map. */
  function filterPlaces(filters, now) {
    return entries.filter(createFilterPredicate(filters, now)).map((entry) => entry.place);
  }

  function findPlace(placeId) {
    const snapshotPlace = snapshotPlaces.find((place) => place.id === placeId);
    return snapshotPlace && fromSnapshotPlace(snapshotPlace);
  }

  return { searchNearbyPlaces, filterPlaces, findPlace };
}
