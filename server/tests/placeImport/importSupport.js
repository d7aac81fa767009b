import { importPlaces } from '../../src/placeImport/importPlaces.js';
import { PLACE_COLUMNS } from '../../src/places/placeQueries.js';
import { AMSTERDAM, moveNorth } from '../support/positions.js';

export const MOSQUE_TAGS = { amenity: 'place_of_worship', religion: 'muslim' };
export const RESTAURANT_TAGS = {
  amenity: 'restaurant',
  'diet:halal': 'only',
  name: 'Sample grill',
};

export function createNode(id, tags, metersNorth = 0) {
  const { lat, lng } = moveNorth(AMSTERDAM, metersNorth);
  return { type: 'node', id, lat, lon: lng, tags };
}

export function createWay(id, tags, metersNorth = 0) {
  const { lat, lon } = createNode(id, tags, metersNorth);
  return { type: 'way', id, center: { lat, lon }, tags };
}

export function importElements({ database, clock }, elements) {
  const options = { now: clock.now(), reportProgress: () => {} };
  return importPlaces(database, JSON.stringify({ elements }), options);
}

export function listPlaces({ database }) {
  return database.queryRows(`SELECT ${PLACE_COLUMNS} FROM places ORDER BY lat, name`);
}
