import type { UseQueryResult } from '@tanstack/react-query';

import { useLiveQuery } from '@/database/useLiveQuery';
import { listWaypoints } from '@/database/waypoints';
import type { Waypoint } from '@/domain/waypoint';

export function useWaypoints(): UseQueryResult<Waypoint[]> {
  return useLiveQuery(['waypoints'], listWaypoints);
}
