import { useQuery } from '@tanstack/react-query';

import { FIX_TIMEOUT_MS } from '@/components/map/usePositionRequest';
import { MINUTE_MS } from '@/domain/dateTime';
import type { Coordinates } from '@/domain/geo';
import { useServices } from '@/services/ServicesContext';
import type { LocationService } from '@/services/types';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

/** Null when location is off or no fix arrives within FIX_TIMEOUT_MS. */
function requestFix(location: LocationService): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** The phone's last known position at once, replaced by a fresh fix when one arrives. */
export function useCurrentPosition(isEnabled: boolean) {
  const { location } = useServices();
  const lastKnown = useQuery({
    queryKey: ['forecastPosition', 'lastKnown'],
    queryFn: () => location.getLastKnownPosition(),
    enabled: isEnabled,
  });
  const fresh = useQuery({
    queryKey: ['forecastPosition', 'fresh'],
    queryFn: () => requestFix(location),
    enabled: isEnabled,
    staleTime: (query) => (query.state.data ? MAX_FIX_AGE_MS : 0),
  });
  return {
    position: fresh.data ?? lastKnown.data ?? undefined,
    isReadingLastKnown: lastKnown.isPending,
    isLocating: fresh.isPending || fresh.isFetching,
    requestPosition: () => void fresh.refetch(),
  };
}
