import type { ImportSummary } from '@/database/imports';
import { AppError } from '@/domain/errors';
import { ImportError } from '@/domain/import/importError';
import { describeError } from '@/services/errorDescriptions';

const NOUNS = {
  catch: ['catch', 'catches'],
  waypoint: ['waypoint', 'waypoints'],
  photo: ['photo', 'photos'],
  row: ['row', 'rows'],
} as const;

/** "1,154"; Hermes has no dependable `toLocaleString`. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 catch" or "1,154 catches". */
export function formatCount(count: number, noun: keyof typeof NOUNS): string {
  return `${formatInteger(count)} ${NOUNS[noun][count === 1 ? 0 : 1]}`;
}

/** "12 catches and 3 waypoints", without a kind of which there is none. */
export function formatRecordCounts({
  catchCount,
  waypointCount,
}: Pick<ImportSummary, 'catchCount' | 'waypointCount'>): string {
  if (waypointCount === 0) return formatCount(catchCount, 'catch');
  if (catchCount === 0) return formatCount(waypointCount, 'waypoint');
  return `${formatCount(catchCount, 'catch')} and ${formatCount(waypointCount, 'waypoint')}`;
}

/** Imports and exports use no network, so an error without a code comes from the storage. */
export function describeTransferError(error: Error): string {
  if (error instanceof ImportError) return error.message;
  return describeError(error instanceof AppError ? error : new AppError('storage_failed')).message;
}
