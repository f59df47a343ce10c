import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';
import {
  findStoredRectangles,
  isAreaCovered,
  isPositionCovered,
  MIN_DETAIL_ZOOM,
} from '@/domain/map/detail';
import { containsCoordinates, type WorldRectangle } from '@/domain/map/projection';
import { intersectView, listTiles } from '@/domain/map/tiles';
import { MAX_ZOOM, type RenderArea } from '@/domain/map/viewport';
import { getTileUrlTemplate } from '@/services/map/mapApi';
import type { MapTileLayer } from '@/services/map/mapSurface';
import { deleteInvalidTiles, getTileDirectory, getTilePath } from '@/services/map/tileStore';
import { useOwnerId } from '@/stores/sessionStore';

import { useServices } from '../useServices';
import { useColorScheme } from '../useTheme';
import { type CoverageState, useMapCoverage } from './useMapCoverage';

export type MissingDetailReason = 'uncovered' | 'offline' | 'unreachable';

export interface MapDetail {
  tileLayer: MapTileLayer;
  /** Where detail tiles show. Empty if that is nowhere in the render area. */
  rectangles: WorldRectangle[];
  /** Why the center has no detail; null if it has, or if none is expected at this zoom. */
  missingReason: MissingDetailReason | null;
}

const NO_RECTANGLES: WorldRectangle[] = [];

/** MapKit draws a tile pixel for pixel, so on a 3x screen it can use the next zoom level. */
function getHighestTileZoom({ zoomLevel }: RenderArea): number {
  return Platform.OS === 'ios' ? Math.min(zoomLevel + 1, MAX_ZOOM) : zoomLevel;
}

function getMissingReason(
  { rectangle, isKnown, connection }: CoverageState,
  center: Coordinates,
): MissingDetailReason | null {
  if (isKnown && !isPositionCovered(center, rectangle)) return 'uncovered';
  return connection === 'online' ? null : connection;
}

export function useMapDetail(area: RenderArea | null, center: Coordinates): MapDetail {
  const { files, transport } = useServices();
  const ownerId = useOwnerId();
  const theme = useColorScheme();
  const coverage = useMapCoverage({ isPolling: useIsFocused() });
  const { rectangle } = coverage;
  const isCovered = area !== null && rectangle !== null && isAreaCovered(area, rectangle);
  const isOnline = coverage.connection === 'online';

  const onlineRectangles = useMemo(() => (rectangle ? [rectangle] : NO_RECTANGLES), [rectangle]);
  const rectangles = useMemo(() => {
    if (!isCovered) return NO_RECTANGLES;
    if (isOnline) return onlineRectangles;
    return findStoredRectangles(area, rectangle, getHighestTileZoom(area), (tile) =>
      files.hasFile(getTilePath(ownerId, { ...tile, theme })),
    );
  }, [isCovered, isOnline, onlineRectangles, area, rectangle, files, ownerId, theme]);

  useEffect(() => {
    if (!isCovered || !isOnline || Platform.OS !== 'ios') return;
    const paths = [area.zoomLevel, getHighestTileZoom(area)]
      .flatMap((zoom) => intersectView(area, rectangle).flatMap((part) => listTiles(part, zoom)))
      .map((tile) => getTilePath(ownerId, { ...tile, theme }));
    // Runs when the map leaves the area. After a failure the next visit repeats it.
    return () => void deleteInvalidTiles(files, paths).catch(() => {});
  }, [isCovered, isOnline, area, rectangle, files, ownerId, theme]);

  const isDetailExpected = area !== null && area.zoomLevel >= MIN_DETAIL_ZOOM;
  const isDetailMissing = isDetailExpected && !containsCoordinates(rectangles, center);
  return {
    tileLayer: {
      urlTemplate: getTileUrlTemplate(transport, theme),
      cacheDirectory: getTileDirectory(ownerId, theme),
      isOffline: !isCovered || !isOnline,
    },
    rectangles,
    missingReason: isDetailMissing ? getMissingReason(coverage, center) : null,
  };
}
