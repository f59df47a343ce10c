import { formatCoordinates } from '../geo/geo';
import { formatDate, toLocalTime } from '../time/dateTime';
import type { Units } from '../units/units';
import type { Catch, Privacy } from './catch';
import { formatSizes, type SizeLabel } from './catchSize';
import { getApproximatePoint } from './privacy';

/** All that a shared card says besides the species. It never holds a place name, a time or notes. */
export interface ShareCardContent {
  date: string;
  sizes: SizeLabel[];
  bait: string | null;
  isPersonalBest: boolean;
  privacy: Privacy;
  coordinates: string | null;
}

interface ShareCardOptions {
  isPremium: boolean;
  isPersonalBest: boolean;
  units: Units;
}

function getSharedCoordinates(record: Catch): string | null {
  if (record.privacy === 'hidden') return null;
  const point = record.privacy === 'exact' ? record : getApproximatePoint(record);
  return point && formatCoordinates(point);
}

/** Without premium the card has only species and date, whatever privacy the catch has stored. */
export function getShareCardContent(
  record: Catch,
  { isPremium, isPersonalBest, units }: ShareCardOptions,
): ShareCardContent {
  const local = toLocalTime(record.caughtAt, record.timeZone);
  const date = `${formatDate(local)} ${local.year}`;
  if (!isPremium) {
    return {
      date,
      sizes: [],
      bait: null,
      isPersonalBest: false,
      privacy: 'hidden',
      coordinates: null,
    };
  }

  return {
    date,
    sizes: formatSizes(record, units),
    bait: record.bait,
    isPersonalBest,
    privacy: record.privacy,
    coordinates: getSharedCoordinates(record),
  };
}
