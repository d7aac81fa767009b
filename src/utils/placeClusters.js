import Supercluster from 'supercluster';
import { getRegionBounds, getZoomLevel, scaleRegion } from './mapRegion.js';

// Places that still overlap at this zoom level share an address, and are listed instead.
const MAXIMUM_ZOOM = 18;
const MINIMUM_ZOOM = 3;
// Pins just outside the view are drawn too, so that a short pan shows no empty edge.
const VIEWPORT_MARGIN_FACTOR = 1.4;

/** Groups places into map markers, each `{ id, lat, lng }` with a `place` or a `placeCount`. */
export function createPlaceClusters(places) {
  const supercluster = new Supercluster({
    radius: 44,
    extent: 256,
    minZoom: MINIMUM_ZOOM,
    maxZoom: MAXIMUM_ZOOM,
  });
  supercluster.load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );

  function listMarkers(region, widthPixels) {
    const { west, south, east, north } = getRegionBounds(
      scaleRegion(region, VIEWPORT_MARGIN_FACTOR),
    );
    const zoom = Math.min(MAXIMUM_ZOOM, Math.round(getZoomLevel(region, widthPixels)));
    return supercluster
      .getClusters([west, south, east, north], zoom)
      .map(({ geometry, properties }) => {
        const [lng, lat] = geometry.coordinates;
        return properties.cluster
          ? {
              id: `cluster-${properties.cluster_id}`,
              lat,
              lng,
              clusterId: properties.cluster_id,
              placeCount: properties.point_count,
            }
          : { id: properties.place.id, lat, lng, place: properties.place };
      });
  }

  /** Returns the `region` that splits a tapped cluster, or the `places` to show for a tap. */
  function expandMarker(marker, region, widthPixels) {
    if (marker.place) return { places: [marker.place] };
    const expansionZoom = supercluster.getClusterExpansionZoom(marker.clusterId);
    if (expansionZoom > MAXIMUM_ZOOM) {
      return {
        places: supercluster
          .getLeaves(marker.clusterId, Infinity)
          .map((leaf) => leaf.properties.place),
      };
    }
    const factor = 2 ** (getZoomLevel(region, widthPixels) - expansionZoom);
    return { region: { ...scaleRegion(region, factor), lat: marker.lat, lng: marker.lng } };
  }

  return { listMarkers, expandMarker };
}
