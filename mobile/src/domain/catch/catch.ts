import type { Coordinates } from '../geo/geo';
import type { SyncStatus } from '../syncStatus';
import { foldText } from '../text';

export const PRIVACY_LEVELS = ['hidden', 'approximate', 'exact'] as const;
export type Privacy = (typeof PRIVACY_LEVELS)[number];

export const DISPOSITIONS = ['kept', 'released'] as const;
export type Disposition = (typeof DISPOSITIONS)[number];

/**
 * `speciesText` is a typed name or, beside `speciesId`, another name that the angler chose for that
 * species. Both are null for an unidentified catch.
 */
export interface CatchSpecies {
  speciesId: string | null;
  speciesText: string | null;
}

export interface CatchSize {
  lengthCm: number | null;
  weightKg: number | null;
}

/** What the angler enters. Instants are epoch milliseconds. */
export interface CatchFields extends CatchSpecies, CatchSize, Coordinates {
  /** `<uuid>.jpg`; never reused for other bytes. */
  photoKey: string | null;
  bait: string | null;
  caughtAt: number;
  notes: string;
  privacy: Privacy;
  disposition: Disposition | null;
}

export interface Catch extends CatchFields, SyncStatus {
  id: string;
  /** The IANA zone at `lat`, `lon`. */
  timeZone: string;
  /** The shifted point that a shared card shows; always set while `privacy` is `approximate`. */
  approximateLat: number | null;
  approximateLon: number | null;
  updatedAt: number;
}

/** What a row of a list shows. */
export type ListedCatch = CatchSpecies &
  CatchSize &
  Coordinates &
  Pick<
    Catch,
    'id' | 'photoKey' | 'bait' | 'caughtAt' | 'timeZone' | 'disposition' | 'rejectionCode'
  >;

export interface CatchPin extends Coordinates {
  id: string;
}

export function isUnidentified({ speciesId, speciesText }: CatchSpecies): boolean {
  return speciesId === null && speciesText === null;
}

/** Smaller values are displayed as 0, and like 0 they are not measurements. */
export const MIN_MEASURED_SIZE = { lengthCm: 0.1, weightKg: 0.001 };

export function hasLength<Size extends CatchSize>(size: Size): size is Size & { lengthCm: number } {
  return (size.lengthCm ?? 0) >= MIN_MEASURED_SIZE.lengthCm;
}

export function hasWeight<Size extends CatchSize>(size: Size): size is Size & { weightKg: number } {
  return (size.weightKg ?? 0) >= MIN_MEASURED_SIZE.weightKg;
}

/** Equal for spellings that differ only in case, accents or white space. */
export function getTextKey(text: string): string {
  return foldText(text).replace(/\s/g, '');
}

/** Equal for catches of one species, whether it is from the library or typed. */
export function getSpeciesKey({ speciesId, speciesText }: CatchSpecies): string {
  return speciesId ?? `text:${getTextKey(speciesText ?? '')}`;
}
