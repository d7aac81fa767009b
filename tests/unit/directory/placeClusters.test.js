import { createRegion } from '../../../src/utils/mapRegion.js';
import { createPlaceClusters } from '../../../src/utils/placeClusters.js';

const WIDTH = 390;
const FIRST = { id: 'first', lat: 52.374, lng: 4.89 };
const NEIGHBOUR = { id: 'neighbour', lat: 52.375, lng: 4.891 };
const CITY_REGION = createRegion(FIRST, 10_000);

it('groups close places into a cluster with their count', () => {
  const markers = createPlaceClusters([FIRST, NEIGHBOUR]).listMarkers(CITY_REGION, WIDTH);
  expect(markers).toMatchObject([{ placeCount: 2 }]);
});

it('expands a cluster to a region in which it splits', () => {
  const clusters = createPlaceClusters([FIRST, NEIGHBOUR]);
  const [cluster] = clusters.listMarkers(CITY_REGION, WIDTH);
  const { region } = clusters.expandMarker(cluster, CITY_REGION, WIDTH);
  expect(
    clusters
      .listMarkers(region, WIDTH)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['first', 'neighbour']);
});

it('keeps places on one position in a cluster at any zoom level', () => {
  const clusters = createPlaceClusters([FIRST, { ...FIRST, id: 'upstairs' }]);
  expect(clusters.listMarkers(createRegion(FIRST, 10), WIDTH)).toMatchObject([{ placeCount: 2 }]);
});
