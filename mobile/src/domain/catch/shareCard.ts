import { formatCoordinates } from '../geo/geo';
import { formatDate, toLocalTime } from '../time/dateTime';
import { formatQuantity, formatWeight, type Units } from '../units/units';
import type { Catch, Privacy } from './catch';
import { getApproximatePoint } from './privacy';

/** All that a shared card says besides the species. It never holds a place name, a time or notes. */
export interface ShareCardContent {
  date: string;
  details: { label: string; value: string }[];
  privacy: Privacy;
  coordinates: string | null;
}

function getSharedCoordinates(record: Catch): string | null {
  const point = { hidden: null, approximate: getApproximatePoint(record), exact: record }[
    record.privacy
  ];
  return point && formatCoordinates(point);
}

/** Without premium the card has only species and date, whatever privacy the catch has stored. */
export function getShareCardContent(
  record: Catch,
  isPremium: boolean,
  units: Units,
): ShareCardContent {
  const local = toLocalTime(record.caughtAt, record.timeZone);
  const date = `${formatDate(local)} ${local.year}`;
  if (!isPremium) return { date, details: [], privacy: 'hidden', coordinates: null };

  const { lengthCm, weightKg, bait } = record;
  const details = [];
  if (lengthCm) details.push({ label: 'Length', value: formatQuantity('length', lengthCm, units) });
  if (weightKg) details.push({ label: 'Weight', value: formatWeight(weightKg, units) });
  if (bait) details.push({ label: 'Bait', value: bait });
  return { date, details, privacy: record.privacy, coordinates: getSharedCoordinates(record) };
}
