import { randomUUID } from 'node:crypto';
import { insertPlaces, updatePlaces } from '../places/placeWrites.js';
import { readCandidates } from './candidates.js';
import { createCityLocator } from './cityLocator.js';
import { isTaggedNotHalal } from './classifyTags.js';
import { groupCandidates } from './groupCandidates.js';
import { countByReason, saveInBatches } from './importProgress.js';
import { linkElements, listStoredPlaces, lockImport, lockImportedPlaces } from './importQueries.js';
import { parseOsmFile } from './osmFile.js';
import { combinePlaces, computeChanges } from './placeChanges.js';

/** Returns why an import must leave a stored place alone, or null. */
function findProtectionReason(place) {
  if (place.mergedIntoId) return 'merged by a moderator';
  return place.source === 'community' ? 'already suggested by a member' : null;
}

/** Returns a function that gives a stored place's new record, or null when nothing changes. */
function createUpdater(elements, groups) {
  const candidatesByPlaceId = new Map(groups.map((group) => [group.placeId, group.candidates]));
  const notHalalIds = new Set(
    elements.filter(({ tags }) => isTaggedNotHalal(tags)).map(({ osmId }) => osmId),
  );

  return (place) => {
    if (findProtectionReason(place)) return null;
    const candidates = candidatesByPlaceId.get(place.id);
    const changes = candidates ? computeChanges(place, candidates) : {};
    // The place and its reviews stay, but its page must not say that the source lists it as halal.
    const isListingWithdrawn =
      !candidates && place.halalListing && place.osmIds.some((osmId) => notHalalIds.has(osmId));
    if (isListingWithdrawn) changes.halalListing = null;
    return Object.keys(changes).length > 0 ? { ...place, ...changes } : null;
  };
}

// Only the places that change are locked, so that members can write during an import. They are
// read again under the lock, in case an owner has edited one in the meantime.
async function lockUpdatedPlaces(transaction, storedPlaces, updatePlace) {
  const placeIds = storedPlaces.filter(updatePlace).map((place) => place.id);
  const lockedPlaces = await lockImportedPlaces(transaction, placeIds);
  return lockedPlaces.map(updatePlace).filter(Boolean);
}

function listNewPlaces(groups) {
  return groups
    .filter((group) => !group.storedPlace)
    .map(({ placeId, candidates }) => ({
      ...combinePlaces(candidates.map((candidate) => candidate.place)),
      id: placeId,
      source: 'openstreetmap',
    }));
}

function listNewLinks(groups) {
  return groups.flatMap(({ placeId, storedPlace, candidates }) =>
    candidates
      .filter(({ osmId }) => !storedPlace?.osmIds.includes(osmId))
      .map(({ osmId }) => ({ osmId, placeId })),
  );
}

function listGroupSkipReasons({ storedPlace, candidates }) {
  const protectionReason = storedPlace && findProtectionReason(storedPlace);
  return protectionReason
    ? candidates.map(() => protectionReason)
    : candidates.slice(1).map(() => 'same place as another element');
}

/** Imports the text of an OpenStreetMap file in one transaction and returns the counts. */
export async function importPlaces(database, text, { now, reportProgress }) {
  const elements = parseOsmFile(text);
  reportProgress(`Read ${elements.length} elements`);
  const cityLocator = await createCityLocator(database);
  const { candidates, skipReasons } = readCandidates(elements, cityLocator);
  reportProgress(`Selected ${candidates.length} elements`);

  return database.runTransaction(async (transaction) => {
    const saveAll = (label, items, save) =>
      saveInBatches(items, (batch) => save(transaction, batch, now), { label, reportProgress });

    await lockImport(transaction);
    const storedPlaces = await listStoredPlaces(transaction);
    const groups = groupCandidates(candidates, storedPlaces).map((group) => ({
      ...group,
      placeId: group.storedPlace?.id ?? randomUUID(),
    }));
    const newPlaces = listNewPlaces(groups);
    const updatePlace = createUpdater(elements, groups);
    const updatedPlaces = await lockUpdatedPlaces(transaction, storedPlaces, updatePlace);

    await saveAll('Updating places', updatedPlaces, updatePlaces);
    await saveAll('Creating places', newPlaces, insertPlaces);
    await saveAll('Linking elements', listNewLinks(groups), linkElements);
    // Searches are slow on a freshly filled table until the planner has statistics.
    if (newPlaces.length > 0) await transaction.queryRows('ANALYZE places, cities');

    const updatedIds = new Set(updatedPlaces.map((place) => place.id));
    const unchangedGroups = groups.filter(
      ({ storedPlace }) =>
        storedPlace && !findProtectionReason(storedPlace) && !updatedIds.has(storedPlace.id),
    );
    return {
      createdCount: newPlaces.length,
      updatedCount: updatedPlaces.length,
      unchangedCount: unchangedGroups.length,
      skippedCounts: countByReason([...skipReasons, ...groups.flatMap(listGroupSkipReasons)]),
      cityCounts: cityLocator.counts,
    };
  });
}
