/**
 * A tagged OpenStreetMap element. `osmId` looks like 'node/29040731', and is null when the file
 * gives none. `position` is null when the file has no valid coordinates for the element.
 *
 * @typedef {{ osmId: string | null, position: { lat: number, lng: number } | null,
 *   tags: Record<string, string> }} OsmElement
 */

const ELEMENT_TYPES = { n: 'node', w: 'way', r: 'relation' };
const OSM_ID = /^(node|way|relation)\/-?\d{1,18}$/;
// OpenStreetMap allows 255 characters. The margin is for files that other tools wrote.
const MAXIMUM_TAG_LENGTH = 1000;
// Control characters, which include NUL, and the characters that override the text direction.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

function cleanTags(tags) {
  const entries = Object.entries(tags ?? {})
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .map(([key, value]) => {
      const text = String(value).slice(0, MAXIMUM_TAG_LENGTH).toWellFormed().normalize('NFC');
      return [key, text.replace(UNPRINTABLE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim()];
    });
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

function isValidPoint(point) {
  const { lat, lon } = point ?? {};
  return (
    Number.isFinite(lat) && Number.isFinite(lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  );
}

/** Returns the centre of the points' bounding box, as Overpass's `out center` does. */
function computeCenter(points) {
  if (points.length === 0 || !points.every(isValidPoint)) return null;
  const computeMiddle = (axis) => {
    const values = points.map((point) => point[axis]).sort((first, second) => first - second);
    return Number(((values[0] + values.at(-1)) / 2).toFixed(7));
  };
  return { lat: computeMiddle('lat'), lng: computeMiddle('lon') };
}

function toArray(value) {
  return Array.isArray(value) ? value : [];
}

function toOsmId(text) {
  return OSM_ID.test(text) ? text : null;
}

function parseOverpass({ elements, remark }) {
  // Overpass answers a query that ran out of time or memory with part of the data and a remark.
  if (/error/i.test(remark)) throw new Error(`The Overpass result is incomplete: ${remark}`);

  const elementsById = new Map();
  for (const element of elements) {
    // `out skel` repeats tagged elements without their tags.
    const id = `${element?.type}/${element?.id}`;
    elementsById.set(id, { ...elementsById.get(id), ...element });
  }

  function listPoints(element) {
    if (element?.center) return [element.center];
    if (element?.type === 'node') return [element];
    if (element?.geometry) return toArray(element.geometry).filter(Boolean);
    if (element?.type === 'way') {
      return toArray(element.nodes).flatMap((id) => elementsById.get(`node/${id}`) ?? []);
    }
    return toArray(element?.members)
      .filter((member) => member?.type === 'node' || member?.type === 'way')
      .flatMap((member) => listPoints(elementsById.get(`${member.type}/${member.ref}`) ?? member));
  }

  return [...elementsById]
    .filter(([, element]) => element.tags)
    .map(([id, element]) => ({
      osmId: toOsmId(id),
      position: computeCenter(listPoints(element)),
      tags: cleanTags(element.tags),
    }));
}

/** Reads the id as Overpass turbo, `osmium export` and osmtogeojson write it. */
function readFeatureId(feature, properties) {
  const [, letter, digits] = /^([nwra])(\d{1,15})$/.exec(feature.id) ?? [];
  // osmium numbers an area 2n for way n, and 2n + 1 for relation n.
  if (letter === 'a') return `${digits % 2 ? 'relation' : 'way'}/${Math.floor(digits / 2)}`;
  if (letter) return `${ELEMENT_TYPES[letter]}/${digits}`;
  const spellings = [
    feature.id,
    properties['@id'],
    properties.id,
    `${properties['@type']}/${properties['@id']}`,
  ];
  return spellings.find((text) => typeof text === 'string' && toOsmId(text)) ?? null;
}

function listGeometryPoints(geometry) {
  const nestingDepths = { Point: 0, LineString: 1, Polygon: 2, MultiPolygon: 3 };
  if (!Object.hasOwn(nestingDepths, geometry?.type)) return [];
  const pairs = [geometry.coordinates].flat(nestingDepths[geometry.type]);
  return pairs.map((pair) => ({ lat: pair?.[1], lon: pair?.[0] }));
}

function parseGeoJson({ features }) {
  const elements = features
    .filter((feature) => feature?.properties)
    .map((feature) => ({
      osmId: readFeatureId(feature, feature.properties),
      position: computeCenter(listGeometryPoints(feature.geometry)),
      tags: cleanTags(feature.properties.tags ?? feature.properties),
    }));
  // osmium writes a closed way twice, as a line and as an area.
  return [...new Map(elements.map((element) => [element.osmId ?? element, element])).values()];
}

function parseDocument(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (cause) {
    throw new Error('The file is truncated or not JSON', { cause });
  }
  if (Array.isArray(document?.elements)) return parseOverpass(document);
  if (Array.isArray(document?.features)) return parseGeoJson(document);
  throw new Error('The file must be Overpass JSON with "elements" or GeoJSON with "features"');
}

/**
 * Returns the tagged elements of Overpass JSON or a GeoJSON FeatureCollection.
 *
 * @returns {OsmElement[]}
 */
export function parseOsmFile(text) {
  const elements = parseDocument(text);
  if (elements.length === 0) throw new Error('The file has no element with tags');
  if (!elements.some((element) => element.osmId)) {
    throw new Error('The file has no OpenStreetMap ids. With osmium, use --attributes=type,id.');
  }
  if (!elements.some((element) => element.position)) {
    throw new Error(
      'The file has no WGS 84 coordinates. End an Overpass query with "out center;".',
    );
  }
  return elements;
}
