import Supercluster from 'supercluster';

import type { Coordinates } from '../geo/geo';
import { getBounds, MAX_ZOOM, type RenderArea } from './viewport';

export interface Pin extends Coordinates {
  id: string;
}

export interface PinCluster<T extends Pin> extends Coordinates {
  /** Stable while the same pins form the cluster at the same zoom level. */
  key: string;
  count: number;
  /** The zoom at which the cluster splits; null for one pin, or for pins that no zoom separates. */
  getExpansionZoom(): number | null;
  getPins(): T[];
}

export interface PinIndex<T extends Pin> {
  getClusters(area: RenderArea): PinCluster<T>[];
}

/** Positions this close count as one: about the error of a phone's GPS. */
export const SAME_POSITION_KM = 0.015;

/** In screen points: the diameter of a cluster marker with its halo. */
const CLUSTER_RADIUS = 56;

export function createPinIndex<T extends Pin>(pins: T[]): PinIndex<T> {
  const index = new Supercluster<{ pin: T }>({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
      properties: { pin },
    })),
  );

  function getClusters(area: RenderArea): PinCluster<T>[] {
    const { west, south, east, north } = getBounds(area);
    return index.getClusters([west, south, east, north], area.zoomLevel).map((feature) => {
      const [lon, lat] = feature.geometry.coordinates;
      if (!('cluster' in feature.properties)) {
        const { pin } = feature.properties;
        return {
          key: pin.id,
          lat,
          lon,
          count: 1,
          getExpansionZoom: () => null,
          getPins: () => [pin],
        };
      }
      const { cluster_id: clusterId, point_count: count } = feature.properties;
      return {
        key: `${lat},${lon},${count}`,
        lat,
        lon,
        count,
        getExpansionZoom() {
          const zoom = index.getClusterExpansionZoom(clusterId);
          return zoom > MAX_ZOOM ? null : zoom;
        },
        getPins: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
      };
    });
  }

  return { getClusters };
}
