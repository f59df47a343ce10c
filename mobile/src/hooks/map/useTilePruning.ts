import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { MAX_VIEWED_TILE_BYTES, pruneViewedTiles } from '@/services/map/tileStore';
import { useOwnerId } from '@/stores/sessionStore';

import { useServices } from '../useServices';
import { type StoredValueDefinition, useStoredValue } from '../useStoredValue';
import { useMapCoverage } from './useMapCoverage';
import { useSavedAreas } from './useSavedAreas';

const TILE_VERSION: StoredValueDefinition<string | null> = {
  name: 'mapTileVersion.v1',
  defaultValue: null,
};

/** Bounds the viewed tiles, and deletes all of them when the server has a new map. */
export function useTilePruning(): void {
  const { files } = useServices();
  const ownerId = useOwnerId();
  const { version } = useMapCoverage();
  const savedAreas = useSavedAreas();
  const tileVersion = useStoredValue(TILE_VERSION);
  const areasRef = useRef(savedAreas.areas);
  useEffect(() => {
    areasRef.current = savedAreas.areas;
  });

  const { mutate: pruneTiles } = useMutation({
    async mutationFn(currentVersion: string) {
      const isOutdated = tileVersion.value !== null && tileVersion.value !== currentVersion;
      const maxBytes = isOutdated ? 0 : MAX_VIEWED_TILE_BYTES;
      await pruneViewedTiles(files, ownerId, () => areasRef.current, maxBytes);
      tileVersion.updateValue(() => currentVersion);
    },
  });

  const isLoaded = !savedAreas.isLoading && !tileVersion.isLoading;
  useEffect(() => {
    if (isLoaded && version) pruneTiles(version);
  }, [isLoaded, version, pruneTiles]);
}
