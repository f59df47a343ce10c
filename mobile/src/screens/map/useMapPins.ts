import type { CatchPin } from '@/domain/catch/catch';
import type { Coordinates } from '@/domain/geo/geo';
import type { Waypoint } from '@/domain/map/waypoint';
import { useCatch, useCatchPins } from '@/hooks/log/useCatches';
import { useWaypoints } from '@/hooks/log/useWaypoints';

/** One array for all empty results, so that the cluster index is not built again. */
export const NO_PINS: never[] = [];

export interface MapPins {
  catchPins: CatchPin[];
  waypoints: Waypoint[];
  newestPin: Coordinates | null;
  isLoading: boolean;
  /** Set when a read failed. */
  retry?: () => void;
}

export function useMapPins(): MapPins {
  const catchQuery = useCatchPins();
  const waypointQuery = useWaypoints();
  const catchPins: CatchPin[] = catchQuery.data ?? NO_PINS;
  const waypoints: Waypoint[] = waypointQuery.data ?? NO_PINS;
  const newestCatch = useCatch(catchPins[0]?.id ?? '').data;
  const newestWaypoint = waypoints.at(0);
  const isWaypointNewer =
    newestWaypoint && newestWaypoint.createdAt > (newestCatch?.caughtAt ?? -Infinity);
  const failedQuery = [catchQuery, waypointQuery].find((query) => query.isError);
  return {
    catchPins,
    waypoints,
    newestPin: isWaypointNewer ? newestWaypoint : (catchPins.at(0) ?? null),
    isLoading: catchQuery.isPending || waypointQuery.isPending,
    retry: failedQuery && (() => void failedQuery.refetch()),
  };
}
