import { computeDistanceMeters } from '../../../domain/distance.js';
import { isDistinctiveName, isSamePlace, SAME_PLACE_RANGE_DEGREES } from './samePlace.js';
import { createSpatialIndex } from './spatialIndex.js';

function isNodeId(osmId) {
  return osmId.startsWith('node/');
}

// Named elements found the groups, so that an unnamed building cannot join two mosques into one.
// Among equals a node ('node/' sorts first) leads, since mappers put the details on it.
function sortByPriority(candidates) {
  const [named, unnamed] = [true, false].map((isNamed) =>
    candidates
      .filter(({ place }) => isDistinctiveName(place.name) === isNamed)
      .sort((first, second) => (first.osmId < second.osmId ? -1 : 1)),
  );
  return [...named, ...unnamed];
}

/**
 * Returns one `{ storedPlace, candidates }` for each place that the candidates describe.
 * `storedPlace` is null for a new place. An element stays with the place it was first imported to.
 *
 * @param storedPlaces the places in the database, each with its `osmIds`
 */
export function groupCandidates(candidates, storedPlaces) {
  const groups = [];
  const groupsByOsmId = new Map();
  const groupIndex = createSpatialIndex(SAME_PLACE_RANGE_DEGREES);

  function addGroup({ name, category, address, lat, lng }, osmIds, storedPlace) {
    const isNode = osmIds.some(isNodeId);
    const isSuggested = storedPlace?.source === 'community';
    const group = {
      name,
      category,
      address,
      lat,
      lng,
      isNode,
      isSuggested,
      storedPlace,
      candidates: [],
    };
    groups.push(group);
    groupIndex.addItem(group);
    for (const osmId of osmIds) groupsByOsmId.set(osmId, group);
    return group;
  }

  function findNearestMatch({ osmId, place }) {
    const probe = { ...place, isNode: isNodeId(osmId) };
    return groupIndex
      .listNear(place)
      .filter((group) => isSamePlace(group, probe))
      .sort(
        (first, second) =>
          computeDistanceMeters(first, place) - computeDistanceMeters(second, place),
      )
      .at(0);
  }

  for (const storedPlace of storedPlaces) addGroup(storedPlace, storedPlace.osmIds, storedPlace);
  for (const candidate of sortByPriority(candidates)) {
    const group =
      groupsByOsmId.get(candidate.osmId) ??
      findNearestMatch(candidate) ??
      addGroup(candidate.place, [candidate.osmId], null);
    group.candidates.push(candidate);
    // A stored building takes the name of its first named node, so that a second node stays apart.
    if (!isDistinctiveName(group.name)) group.name = candidate.place.name ?? group.name;
    group.isNode ||= isNodeId(candidate.osmId);
  }
  return groups.filter((group) => group.candidates.length > 0);
}
