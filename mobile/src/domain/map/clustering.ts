import Supercluster, { type PointFeature } from 'supercluster';

import { type Coordinates, getDistanceKm } from '../geo/geo';
import { getBounds, getRenderArea, MAX_ZOOM, type RenderArea } from './viewport';

export type PinKind = 'catch' | 'waypoint';

export interface Pin extends Coordinates {
  id: string;
}

export interface PinCluster extends Coordinates {
  /** Stable while the same pins form the cluster at the same zoom level. */
  key: string;
  catchCount: number;
  waypointCount: number;
  /** The zoom at which the cluster splits; null for one pin, or for pins that no zoom separates. */
  getExpansionZoom(): number | null;
  getPins(): Pin[];
}

export interface PinIndex {
  getClusters(area: RenderArea): PinCluster[];
  /** The cluster, of one pin or more, that holds `pin`; undefined if it is not indexed. */
  findCluster(pin: Pin, zoomLevel: number): PinCluster | undefined;
}

interface PinProperties {
  pin: Pin;
  waypointCount: number;
}

type ClusterProperties = Pick<PinProperties, 'waypointCount'>;

/** Positions this close count as one: about the error of a phone's GPS. */
export const SAME_POSITION_KM = 0.015;

/** In screen points: the diameter of a cluster marker with its halo. */
const CLUSTER_RADIUS = 62;
/** In screen points: a square around a pin that contains the center of its cluster. */
const SEARCH_SIZE = { width: 4 * CLUSTER_RADIUS, height: 4 * CLUSTER_RADIUS };

function toFeature(pin: Pin, waypointCount: number): PointFeature<PinProperties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    properties: { pin, waypointCount },
  };
}

export function countPins({ catchCount, waypointCount }: PinCluster): number {
  return catchCount + waypointCount;
}

/** Catches and waypoints cluster together, so that no marker of one kind covers the other. */
export function createPinIndex(catchPins: Pin[], waypoints: Pin[]): PinIndex {
  const index = new Supercluster<PinProperties, ClusterProperties>({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: ({ waypointCount }) => ({ waypointCount }),
    reduce(cluster, { waypointCount }) {
      cluster.waypointCount += waypointCount;
    },
  });
  index.load([
    ...catchPins.map((pin) => toFeature(pin, 0)),
    ...waypoints.map((pin) => toFeature(pin, 1)),
  ]);

  function getClusters(area: RenderArea): PinCluster[] {
    const { west, south, east, north } = getBounds(area);
    const features = index.getClusters([west, south, east, north], area.zoomLevel);
    return features.map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      const { waypointCount } = properties;
      if (!('cluster' in properties)) {
        return {
          key: properties.pin.id,
          lat,
          lon,
          catchCount: 1 - waypointCount,
          waypointCount,
          getExpansionZoom: () => null,
          getPins: () => [properties.pin],
        };
      }
      const { cluster_id: clusterId, point_count: pinCount } = properties;
      return {
        key: `${lat},${lon},${pinCount},${waypointCount}`,
        lat,
        lon,
        catchCount: pinCount - waypointCount,
        waypointCount,
        getExpansionZoom() {
          const zoom = index.getClusterExpansionZoom(clusterId);
          return zoom > MAX_ZOOM ? null : zoom;
        },
        getPins: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
      };
    });
  }

  function findCluster(pin: Pin, zoomLevel: number): PinCluster | undefined {
    return getClusters(getRenderArea({ center: pin, zoom: zoomLevel, ...SEARCH_SIZE }))
      .sort((first, second) => getDistanceKm(pin, first) - getDistanceKm(pin, second))
      .find((cluster) => cluster.getPins().some(({ id }) => id === pin.id));
  }

  return { getClusters, findCluster };
}

/** The lowest zoom from `minZoom` at which `pin` has its own marker; `minZoom` if there is none. */
export function findSeparationZoom(index: PinIndex, pin: Pin, minZoom: number): number {
  for (let zoom = minZoom; zoom <= MAX_ZOOM; zoom++) {
    const cluster = index.findCluster(pin, zoom);
    if (!cluster || countPins(cluster) === 1) return zoom;
  }
  return minZoom;
}
