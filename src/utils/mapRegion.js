// A region is `{ lat, lng, latSpan, lngSpan }`: the centre of the map and the degrees in view.

const TILE_SIZE = 256;
const METERS_PER_DEGREE = 111_195;

export function createRegion({ lat, lng }, widthMeters) {
  const latSpan = widthMeters / METERS_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / Math.cos((lat * Math.PI) / 180) };
}

/** Returns the area in view, rounded outwards to about 100 m like every position sent. */
export function getRegionBounds({ lat, lng, latSpan, lngSpan }) {
  const roundDown = (degrees) => Math.floor(degrees * 1000) / 1000;
  const roundUp = (degrees) => Math.ceil(degrees * 1000) / 1000;
  return {
    south: Math.max(-90, roundDown(lat - latSpan / 2)),
    west: Math.max(-180, roundDown(lng - lngSpan / 2)),
    north: Math.min(90, roundUp(lat + latSpan / 2)),
    east: Math.min(180, roundUp(lng + lngSpan / 2)),
  };
}

export function scaleRegion(region, factor) {
  return { ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor };
}

/** Returns the Web Mercator zoom level at which `region` fills `widthPixels`. */
export function getZoomLevel(region, widthPixels) {
  return Math.log2((360 * widthPixels) / (TILE_SIZE * region.lngSpan));
}

/** Ignores the small corrections that the map makes to a region to fit its own proportions. */
export function isSameView(first, second) {
  const tolerance = first.lngSpan * 0.05;
  return (
    Math.abs(first.lat - second.lat) < tolerance &&
    Math.abs(first.lng - second.lng) < tolerance &&
    Math.abs(first.lngSpan - second.lngSpan) < 3 * tolerance
  );
}
