import type { Coordinates } from '../geo/geo';
import type { SyncStatus } from '../syncStatus';
import { foldText } from '../text';

export const PRIVACY_LEVELS = ['hidden', 'approximate', 'exact'] as const;
export type Privacy = (typeof PRIVACY_LEVELS)[number];

/** The `speciesText` of a catch that was logged to be identified later. */
export const UNIDENTIFIED_SPECIES_TEXT = 'Unidentified fish';

/** At least one of the two is set. */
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
}

export interface Catch extends CatchFields, SyncStatus {
  id: string;
  /** The IANA zone at `lat`, `lon`. */
  timeZone: string;
  /** The shifted point that a shared card shows; set once `privacy` has been `approximate`. */
  approximateLat: number | null;
  approximateLon: number | null;
  /** The server has the photo when this equals `photoKey`. */
  uploadedPhotoKey: string | null;
  updatedAt: number;
}

export interface CatchPin extends Coordinates {
  id: string;
}

export function isUnidentified({ speciesId, speciesText }: CatchSpecies): boolean {
  return speciesId === null && speciesText === UNIDENTIFIED_SPECIES_TEXT;
}

/** Equal for spellings that differ only in case, accents or white space. */
export function getTextKey(text: string): string {
  return foldText(text).replace(/\s/g, '');
}

/** Equal for catches of one species, whether it is from the library or typed. */
export function getSpeciesKey({ speciesId, speciesText }: CatchSpecies): string {
  return speciesId ?? `text:${getTextKey(speciesText ?? '')}`;
}
