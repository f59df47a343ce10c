import { toRadians } from '../geo/geo';
import { KM_PER_MILE, METERS_PER_FOOT, type Units } from '../units/units';
import { getWorldSize } from './projection';
import type { MapCamera } from './viewport';

export const MAX_SCALE_BAR_WIDTH = 100;

const EQUATOR_METERS = 40_075_017;
const SCALE_UNITS = {
  km: { small: { symbol: 'm', meters: 1 }, large: { symbol: 'km', meters: 1000 } },
  mi: {
    small: { symbol: 'ft', meters: METERS_PER_FOOT },
    large: { symbol: 'mi', meters: KM_PER_MILE * 1000 },
  },
};

/** The longest round distance (1, 2 or 5 times a power of ten) that fits, and its width in points. */
export function getScaleBar(
  { center, zoom }: MapCamera,
  units: Units,
): { label: string; width: number } {
  const metersPerPoint = (EQUATOR_METERS * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);
  const maxMeters = metersPerPoint * MAX_SCALE_BAR_WIDTH;
  const { small, large } = SCALE_UNITS[units.distance];
  const unit = maxMeters >= large.meters ? large : small;
  const maxLength = maxMeters / unit.meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1) * magnitude;
  return { label: `${length} ${unit.symbol}`, width: (length * unit.meters) / metersPerPoint };
}
