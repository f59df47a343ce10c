import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toCoverageRectangle } from '@/domain/map/detail';
import type { WorldRectangle } from '@/domain/map/projection';
import { MINUTE_MS } from '@/domain/time/dateTime';
import { fetchCoverage, type MapCoverage } from '@/services/map/mapApi';

import { useIsOnline } from '../useAppStatus';
import { useServices } from '../useServices';
import { type StoredValueDefinition, useStoredValue } from '../useStoredValue';

const STORED_COVERAGE: StoredValueDefinition<MapCoverage | null> = {
  name: 'mapCoverage.v1',
  defaultValue: null,
};

export interface CoverageState {
  /** Where the server has detail tiles, as last reported. */
  rectangle: WorldRectangle | null;
  version: string | null;
  /** False until the server has answered once on this phone. */
  isKnown: boolean;
  connection: 'online' | 'offline' | 'unreachable';
}

/** The tile layer reports no errors, so this request also tells whether the server answers. */
export function useMapCoverage({ isPolling = false } = {}): CoverageState {
  const { transport } = useServices();
  const isOnline = useIsOnline();
  const stored = useStoredValue(STORED_COVERAGE);
  const query = useQuery({
    queryKey: ['mapCoverage'],
    async queryFn() {
      const coverage = await fetchCoverage(transport);
      stored.updateValue(() => coverage);
      return coverage;
    },
    enabled: isOnline,
    staleTime: MINUTE_MS,
    refetchInterval: isPolling && MINUTE_MS,
  });
  const coverage = query.data ?? stored.value;
  const archive = coverage?.archive;
  const rectangle = useMemo(
    () => (archive ? toCoverageRectangle(archive.bounds) : null),
    [archive],
  );
  const onlineConnection = query.isError ? 'unreachable' : 'online';
  return {
    rectangle,
    version: archive?.version ?? null,
    isKnown: coverage !== null,
    connection: isOnline ? onlineConnection : 'offline',
  };
}
