import { EARTH_RADIUS_METERS } from '../../../domain/distance.js';

export const AMSTERDAM = { lat: 52.374, lng: 4.89 };

export function moveNorth({ lat, lng }, meters) {
  return { lat: lat + (meters / EARTH_RADIUS_METERS) * (180 / Math.PI), lng };
}
