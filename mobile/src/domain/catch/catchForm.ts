import { z } from 'zod';

import { type LocationInput, locationInputSchema, toLocationInput } from '../geo/locationInput';
import type { Photo } from '../photo/photo';
import { createTextSchema } from '../text';
import { findTimeZone } from '../time/timeZones';
import type { Units } from '../units/units';
import { type Catch, type CatchFields, type CatchSpecies, PRIVACY_LEVELS } from './catch';
import { resolveTimeInput, type TimeInput } from './catchTime';
import {
  createLengthSchema,
  createWeightSchema,
  toLengthInput,
  toWeightInput,
  type WeightInput,
} from './measurementInput';

/** In characters; the server has the same limits. */
const TEXT_LIMITS = { speciesText: 100, bait: 100, notes: 2000 } as const;

/** At most one of the two is set. */
interface PhotoInput {
  photoKey: string | null;
  newPhoto: Photo | null;
}

export interface CatchFormValues {
  photo: PhotoInput;
  /** Null until the angler chooses. */
  species: CatchSpecies | null;
  length: string;
  weight: WeightInput;
  bait: string;
  time: TimeInput;
  location: LocationInput;
  notes: string;
  privacy: Catch['privacy'];
}

/** A valid form. `newPhoto` has yet to be stored and given a key. */
export interface CatchDraft {
  fields: CatchFields;
  newPhoto: Photo | null;
}

export interface CatchFormContext {
  units: Units;
  now: number;
  /** The catch as it was when the editor opened; null for a new one. */
  original: Catch | null;
}

export function toCatchFormValues({ units, now, original }: CatchFormContext): CatchFormValues {
  return {
    photo: { photoKey: original?.photoKey ?? null, newPhoto: null },
    species: original && { speciesId: original.speciesId, speciesText: original.speciesText },
    length: toLengthInput(original?.lengthCm ?? null, units),
    weight: toWeightInput(original?.weightKg ?? null, units),
    bait: original?.bait ?? '',
    time: original?.caughtAt ?? now,
    location: toLocationInput(original),
    notes: original?.notes ?? '',
    privacy: original?.privacy ?? 'hidden',
  };
}

/** Undefined, which means the phone's zone, until there is a position. */
export function getFormTimeZone({ coordinates }: LocationInput): string | undefined {
  return coordinates ? findTimeZone(coordinates) : undefined;
}

const speciesSchema = z
  .object({
    speciesId: z.string().nullable(),
    speciesText: createTextSchema(TEXT_LIMITS.speciesText).nullable(),
  })
  .nullable()
  .refine((species) => species !== null, 'Choose or name the species');

function createTimeSchema(timeZone: string | undefined, { now, original }: CatchFormContext) {
  return z
    .custom<TimeInput>()
    .transform((time) => resolveTimeInput(time, timeZone))
    .refine(
      (caughtAt) => caughtAt <= now || caughtAt === original?.caughtAt,
      'The time of a catch can’t be in the future',
    );
}

/**
 * The schema for the current `values`, which decide the spot's zone and which fields are
 * untouched. An untouched measurement keeps its stored value, not the rounded one in its field.
 */
export function createCatchSchema(
  values: CatchFormValues,
  context: CatchFormContext,
): z.ZodType<CatchDraft, CatchFormValues> {
  const { units, original } = context;
  const initial = toCatchFormValues(context);
  const isWeightUntouched =
    values.weight.amount === initial.weight.amount &&
    values.weight.ounces === initial.weight.ounces;
  return z
    .object({
      photo: z.custom<PhotoInput>(),
      species: speciesSchema,
      length:
        values.length === initial.length
          ? z.string().transform(() => original?.lengthCm ?? null)
          : createLengthSchema(units),
      weight: isWeightUntouched
        ? z.custom<WeightInput>().transform(() => original?.weightKg ?? null)
        : createWeightSchema(units),
      bait: createTextSchema(TEXT_LIMITS.bait),
      time: createTimeSchema(getFormTimeZone(values.location), context),
      location: locationInputSchema,
      notes: createTextSchema(TEXT_LIMITS.notes),
      privacy: z.enum(PRIVACY_LEVELS),
    })
    .transform(({ photo, species, length, weight, bait, time, location, notes, privacy }) => ({
      newPhoto: photo.newPhoto,
      fields: {
        ...species,
        ...location,
        photoKey: photo.photoKey,
        lengthCm: length,
        weightKg: weight,
        bait: bait === '' ? null : bait,
        caughtAt: time,
        notes,
        privacy,
        disposition: original?.disposition ?? null,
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
  ['caughtAt'],
  ['notes'],
  ['privacy'],
  ['disposition'],
];

/** Leaves out untouched fields, which sync may have changed while the editor was open. */
export function getChangedFields(original: CatchFields, edited: CatchFields): Partial<CatchFields> {
  const changedNames = FIELD_GROUPS.filter((names) =>
    names.some((name) => edited[name] !== original[name]),
  ).flat();
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]]));
}
