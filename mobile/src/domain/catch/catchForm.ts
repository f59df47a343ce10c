import { z } from 'zod';

import { getDistanceKm } from '../geo/geo';
import { type LocationInput, locationInputSchema, toLocationInput } from '../geo/locationInput';
import type { Photo } from '../photo/photo';
import { createTextSchema } from '../text';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import { findTimeZone } from '../time/timeZones';
import type { Units } from '../units/units';
import {
  type Catch,
  type CatchFields,
  type CatchSpecies,
  DISPOSITIONS,
  PRIVACY_LEVELS,
} from './catch';
import { type CatchTime, resolveTimeInput, type TimeInput, toTimeInput } from './catchTime';
import {
  createLengthSchema,
  createWeightSchema,
  toLengthInput,
  toWeightInput,
  type WeightInput,
} from './measurementInput';
import { isSmallEdit, type Snapshot } from './snapshot';

/** In characters; the server has the same limits. */
export const TEXT_LIMITS = { speciesText: 100, bait: 100, notes: 2000 } as const;
/** The server refuses an earlier `caughtAt`. */
export const MIN_CAUGHT_AT = Date.UTC(1900, 0, 1);
/** A photo's time and position within these of the form's are not worth a question. */
const PHOTO_TOLERANCE = { timeMs: 10 * MINUTE_MS, distanceKm: 0.2 };
/** The phone's position says nothing about a photo that is older than this. */
const MAX_NEARBY_PHOTO_AGE_MS = HOUR_MS;
const MIN_WEATHER_HISTORY_MS = 2 * DAY_MS;

/** At most one of `photoKey` and `newPhoto` is set. */
interface PhotoInput {
  photoKey: string | null;
  newPhoto: Photo | null;
  /** The values that `newPhoto`'s details replaced; empty if declined, null until answered. */
  replacedValues: Partial<Pick<CatchFormValues, 'time' | 'location'>> | null;
}

export interface CatchFormValues {
  photo: PhotoInput;
  /** Null until the angler chooses. */
  species: CatchSpecies | null;
  length: string;
  weight: WeightInput;
  bait: string;
  disposition: Catch['disposition'];
  time: TimeInput;
  /** `isInitialFix` marks the phone's position, which the angler has not chosen. */
  location: LocationInput & { isInitialFix?: boolean };
  notes: string;
  privacy: Catch['privacy'];
}

/** A valid form. `newPhoto` has yet to be stored and given a key. */
export interface CatchDraft {
  fields: CatchFields;
  newPhoto: Photo | null;
}

/** A form that is waiting for the camera or the gallery, during which Android may end the app. */
export interface SuspendedCatchForm {
  values: CatchFormValues;
  units: Units;
  /** What `values` are compared with to find the edits; sync may have changed the catch since. */
  original: Catch | null;
  photoSource: Photo['source'];
}

export interface CatchFormContext {
  units: Units;
  now: number;
  /** The catch as it was when the editor opened; null for a new one. */
  original: Catch | null;
}

export function toCatchFormValues({ units, now, original }: CatchFormContext): CatchFormValues {
  return {
    photo: { photoKey: original?.photoKey ?? null, newPhoto: null, replacedValues: null },
    species: original && { speciesId: original.speciesId, speciesText: original.speciesText },
    length: toLengthInput(original?.lengthCm ?? null, units),
    weight: toWeightInput(original?.weightKg ?? null, units),
    bait: original?.bait ?? '',
    disposition: original?.disposition ?? null,
    time: original ? { caughtAt: original.caughtAt, timeZone: original.timeZone } : now,
    location: toLocationInput(original),
    notes: original?.notes ?? '',
    privacy: original?.privacy ?? 'hidden',
  };
}

/** Until there is a position, the zone is the stored catch's, else the phone's. */
export function getFormTime(
  { time, location: { coordinates } }: Pick<CatchFormValues, 'time' | 'location'>,
  now: number,
): CatchTime {
  const storedZone = typeof time === 'object' && 'timeZone' in time ? time.timeZone : undefined;
  const timeZone = coordinates ? findTimeZone(coordinates) : storedZone;
  return { caughtAt: resolveTimeInput(time, timeZone, now), timeZone };
}

type PhotoValues = Pick<CatchFormValues, 'photo' | 'time' | 'location'>;

/** Null for a photo without a capture time. */
export function getPhotoTime(photo: Photo, location: LocationInput, now: number): CatchTime | null {
  if (!photo.captureTime) return null;
  const photoLocation = photo.position ? toLocationInput(photo.position) : location;
  return getFormTime({ time: toTimeInput(photo.captureTime), location: photoLocation }, now);
}

/** Whether the new photo's own time or position differs from the form's and awaits an answer. */
export function hasOpenPhotoOffer(values: PhotoValues, now: number): boolean {
  const { newPhoto, replacedValues } = values.photo;
  if (!newPhoto || replacedValues) return false;
  const photoTime = getPhotoTime(newPhoto, values.location, now);
  const timeDifferenceMs = photoTime ? photoTime.caughtAt - getFormTime(values, now).caughtAt : 0;
  if (Math.abs(timeDifferenceMs) > PHOTO_TOLERANCE.timeMs) return true;
  // A camera photo's position is the phone's last known one, which the form's fix supersedes.
  if (newPhoto.source === 'camera' || !newPhoto.position) return false;
  const { coordinates } = values.location;
  return !coordinates || getDistanceKm(coordinates, newPhoto.position) > PHOTO_TOLERANCE.distanceKm;
}

/** Takes the new photo's time and position. An old photo without a position empties the location. */
export function acceptPhotoOffer({ photo, time, location }: PhotoValues, now: number): PhotoValues {
  const { newPhoto } = photo;
  if (!newPhoto) return { photo, time, location };
  const photoAgeMs = now - (getPhotoTime(newPhoto, location, now)?.caughtAt ?? now);
  const isLocationChosen = location.text !== '' && !location.isInitialFix;
  const replacesLocation =
    newPhoto.position !== null || (photoAgeMs > MAX_NEARBY_PHOTO_AGE_MS && !isLocationChosen);
  const replacedValues: PhotoInput['replacedValues'] = {};
  if (newPhoto.captureTime) replacedValues.time = time;
  if (replacesLocation) replacedValues.location = location;
  return {
    photo: { ...photo, replacedValues },
    time: newPhoto.captureTime ? toTimeInput(newPhoto.captureTime) : time,
    location: replacesLocation ? toLocationInput(newPhoto.position) : location,
  };
}

/** Whether the location was emptied for an old photo, so that the phone's fix must not fill it. */
export function isSpotRequested({ newPhoto, replacedValues }: PhotoInput): boolean {
  return replacedValues?.location !== undefined && !newPhoto?.position;
}

/** Sets or removes the photo, and restores the time and location that the previous one replaced. */
export function replacePhoto(
  { photo, time, location }: PhotoValues,
  newPhoto: Photo | null,
): PhotoValues {
  return {
    time,
    location,
    ...photo.replacedValues,
    photo: { photoKey: null, newPhoto, replacedValues: null },
  };
}

const speciesSchema = z
  .object({
    speciesId: z.string().nullable(),
    speciesText: createTextSchema(TEXT_LIMITS.speciesText).nullable(),
  })
  .nullable()
  .refine((species) => species !== null, 'Choose or name the species');

function createTimeSchema(values: CatchFormValues, { now, original }: CatchFormContext) {
  const { coordinates } = values.location;
  const isUnmoved = coordinates?.lat === original?.lat && coordinates?.lon === original?.lon;
  // The stored zone may come from another version of the zone lookup, so it is not looked up again.
  const isUntouched = isUnmoved && typeof values.time === 'object' && 'caughtAt' in values.time;
  return z
    .custom<TimeInput>()
    .transform(() => (original && isUntouched ? original : getFormTime(values, now)).caughtAt)
    .refine(
      (caughtAt) => caughtAt <= now || caughtAt === original?.caughtAt,
      'The time of a catch can’t be in the future',
    )
    .refine((caughtAt) => caughtAt >= MIN_CAUGHT_AT, 'The date must be in 1900 or later');
}

/**
 * The schema for the current `values`, which decide the spot's zone and which fields are
 * untouched. An untouched measurement keeps its stored value, not the rounded one in its field.
 */
export function createCatchSchema(
  values: CatchFormValues,
  context: CatchFormContext,
): z.ZodType<CatchDraft, CatchFormValues> {
  const { units, original, now } = context;
  const initial = toCatchFormValues(context);
  const isWeightUntouched =
    values.weight.amount === initial.weight.amount &&
    values.weight.ounces === initial.weight.ounces;
  return z
    .object({
      photo: z
        .custom<PhotoInput>()
        .refine(() => !hasOpenPhotoOffer(values, now), 'Answer this before you save'),
      species: speciesSchema,
      length:
        values.length === initial.length
          ? z.string().transform(() => original?.lengthCm ?? null)
          : createLengthSchema(units),
      weight: isWeightUntouched
        ? z.custom<WeightInput>().transform(() => original?.weightKg ?? null)
        : createWeightSchema(units),
      bait: createTextSchema(TEXT_LIMITS.bait),
      disposition: z.enum(DISPOSITIONS).nullable(),
      time: createTimeSchema(values, context),
      location: locationInputSchema,
      notes: createTextSchema(TEXT_LIMITS.notes),
      privacy: z.enum(PRIVACY_LEVELS),
    })
    .transform(({ photo, species, length, weight, bait, time, location, ...otherFields }) => ({
      newPhoto: photo.newPhoto,
      fields: {
        ...species,
        ...location,
        ...otherFields,
        photoKey: photo.photoKey,
        lengthCm: length,
        weightKg: weight,
        bait: bait === '' ? null : bait,
        caughtAt: time,
      },
    }));
}

/** Fields that only make sense together, so that a change to one of them writes all. */
const FIELD_GROUPS: (keyof CatchFields)[][] = [
  ['speciesId', 'speciesText'],
  ['lat', 'lon'],
  ['photoKey'],
  ['lengthCm'],
  ['weightKg'],
  ['bait'],
  ['disposition'],
  ['caughtAt'],
  ['notes'],
  ['privacy'],
];

/** Leaves out untouched fields, which sync may have changed while the editor was open. */
export function getChangedFields(original: CatchFields, edited: CatchFields): Partial<CatchFields> {
  const changedNames = FIELD_GROUPS.filter((names) =>
    names.some((name) => edited[name] !== original[name]),
  ).flat();
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}

/**
 * Whether saving `edited` discards recorded weather that may not be replaced. Saving does not ask
 * the server how much history it has, so only the last MIN_WEATHER_HISTORY_MS count as certain.
 */
export function mayLoseWeather(snapshot: Snapshot, edited: CatchFields, now: number): boolean {
  const isRefetchable = now - edited.caughtAt <= MIN_WEATHER_HISTORY_MS;
  return snapshot.status === 'ok' && !isSmallEdit(snapshot, edited) && !isRefetchable;
}
