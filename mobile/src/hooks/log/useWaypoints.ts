import type { UseQueryResult } from '@tanstack/react-query';

import { waypoints } from '@/database/schema';
import { listWaypoints } from '@/database/waypoints';
import type { Waypoint } from '@/domain/map/waypoint';

import { useLiveQuery } from './useLiveQuery';

export function useWaypoints(): UseQueryResult<Waypoint[]> {
  return useLiveQuery(['waypoints'], listWaypoints, { tables: [waypoints] });
}
