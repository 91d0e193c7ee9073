import Supercluster from 'supercluster';
import type { MapPin, MapRegion } from '../../adapters/types';

const MAX_SMALL_FLEET_SIZE = 40;
/** In pixels of a 512-pixel tile, which here is about the width of the screen. */
const CLUSTER_RADIUS = 70;
/** In a small fleet, only the pins that would cover each other are grouped. */
const SMALL_FLEET_RADIUS = 30;

/** Groups the pins in and near `region`, so that a large fleet needs only a few dozen markers. */
export function clusterPins(
  pins: MapPin[],
  { latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion,
): MapPin[][] {
  const radius = pins.length <= MAX_SMALL_FLEET_SIZE ? SMALL_FLEET_RADIUS : CLUSTER_RADIUS;

  const zoom = Math.max(0, Math.round(Math.log2(360 / longitudeDelta)));
  const index = new Supercluster<{ pin: MapPin }, object>({ radius, minZoom: zoom, maxZoom: zoom });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );
  return index
    .getClusters(
      [longitude - longitudeDelta, latitude - latitudeDelta, longitude + longitudeDelta, latitude + latitudeDelta],
      zoom,
    )
    .map(({ properties }) =>
      'pin' in properties
        ? [properties.pin]
        : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin),
    );
}
