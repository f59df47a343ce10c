import type { SpotFinder } from '@/domain/geo/spots';
import {
  annotateCatches,
  type AnnotatedCatch,
  type CatchStatisticsRow,
} from '@/domain/statistics/annotatedCatch';

import { createCatchFields } from './catchFields';

/** One catch for each item: that of `createCatchFields`, without weather, unless overridden. */
export function createAnnotatedCatches(
  overrideList: Partial<CatchStatisticsRow>[],
  findSpot: SpotFinder = () => null,
): AnnotatedCatch[] {
  const rows = overrideList.map((overrides, index) => ({
    ...createCatchFields(),
    id: String(index),
    timeZone: 'America/New_York',
    rejectionCode: null,
    pressureTrend: null,
    tideState: null,
    windKph: null,
    windDir: null,
    ...overrides,
  }));
  return annotateCatches(rows, findSpot);
}
