import { describe, expect, it } from 'vitest';
import { parseOsmFile } from '../../src/placeImport/osmFile.js';

const tags = { name: 'Sample' };
const CENTER = { lat: 52.001, lng: 4.001 };
const CORNERS = [
  { lat: 52, lon: 4 },
  { lat: 52.002, lon: 4.002 },
];
const CORNER_NODES = CORNERS.map((corner, index) => ({ type: 'node', id: index + 1, ...corner }));
const RING = CORNERS.map(({ lat, lon }) => [lon, lat]);

function parseElements(...elements) {
  return parseOsmFile(JSON.stringify({ elements }));
}

function parseFeature(overrides) {
  const geometry = { type: 'Point', coordinates: [4, 52] };
  const feature = { type: 'Feature', geometry, properties: tags, ...overrides };
  return parseOsmFile(JSON.stringify({ type: 'FeatureCollection', features: [feature] }))[0];
}

describe('Overpass JSON', () => {
  it.each([
    ['center', { center: { lat: 52.001, lon: 4.001 } }],
    ['node references', { nodes: [1, 2] }],
    ['geometry', { geometry: CORNERS }],
  ])('locates a way by its %s', (_description, location) => {
    const elements = parseElements({ type: 'way', id: 9, tags, ...location }, ...CORNER_NODES);
    expect(elements).toEqual([{ osmId: 'way/9', position: CENTER, tags }]);
  });

  it('locates a relation by its member ways', () => {
    const relation = { type: 'relation', id: 5, tags, members: [{ type: 'way', ref: 9 }] };
    const elements = parseElements(
      relation,
      { type: 'way', id: 9, nodes: [1, 2] },
      ...CORNER_NODES,
    );
    expect(elements).toEqual([{ osmId: 'relation/5', position: CENTER, tags }]);
  });

  it('keeps the tags of a node that is repeated without them', () => {
    expect(parseElements({ ...CORNER_NODES[0], tags }, CORNER_NODES[0])).toMatchObject([{ tags }]);
  });

  it('removes NUL and unpaired surrogates from tags', () => {
    const [element] = parseElements({ ...CORNER_NODES[0], tags: { name: ' A\0\nB\ud800' } });
    expect(element.tags.name).toBe('A B\ufffd');
  });
});

describe('GeoJSON', () => {
  it.each([
    ['Polygon', [RING]],
    ['MultiPolygon', [[RING]]],
  ])('locates a %s at its centre', (type, coordinates) => {
    expect(parseFeature({ id: 'way/9', geometry: { type, coordinates } }).position).toEqual(CENTER);
  });

  it.each([
    ['way/9', { id: 'way/9' }],
    ['way/9', { properties: { '@id': 'way/9' } }],
    ['way/9', { properties: { '@type': 'way', '@id': 9 } }],
    ['node/9', { id: 'n9' }],
    ['way/9', { id: 'a18' }],
    ['relation/9', { id: 'a19' }],
  ])('reads the id %s from %j', (expectedId, overrides) => {
    expect(parseFeature(overrides).osmId).toBe(expectedId);
  });

  it('rejects a file without ids', () => {
    expect(() => parseFeature({})).toThrow('no OpenStreetMap ids');
  });

  it('rejects projected coordinates', () => {
    const geometry = { type: 'Point', coordinates: [121_000, 487_000] };
    expect(() => parseFeature({ id: 'node/1', geometry })).toThrow('no WGS 84 coordinates');
  });
});

it.each([
  ['{"elements": [{"type": "no', 'truncated or not JSON'],
  ['<?xml version="1.0"?><osm/>', 'truncated or not JSON'],
  ['null', 'must be Overpass JSON'],
  ['{"products": []}', 'must be Overpass JSON'],
  ['{"elements": [null]}', 'no element with tags'],
  ['{"elements": [], "remark": "runtime error: Query timed out"}', 'Query timed out'],
])('rejects %s', (text, expectedMessage) => {
  expect(() => parseOsmFile(text)).toThrow(expectedMessage);
});
