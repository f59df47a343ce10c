import { z } from 'zod';

import { type Coordinates, formatCoordinates } from './geo';
import { type HemisphereQuestion, parseCoordinates } from './parseCoordinates';

/** A form's location. `coordinates` is unrounded, and null while `text` is not a valid position. */
export interface LocationInput {
  text: string;
  coordinates: Coordinates | null;
  /** Why typed `text` is not a position. */
  problem?: { message: string; question?: HemisphereQuestion };
}

export function toLocationInput(position: Coordinates | null): LocationInput {
  if (!position) return { text: '', coordinates: null };
  return {
    text: formatCoordinates(position),
    coordinates: { lat: position.lat, lon: position.lon },
  };
}

/** `reference` is a position near the angler, by which a missing S or W is noticed. */
export function parseLocationInput(
  text: string,
  reference: Coordinates | null = null,
): LocationInput {
  if (text.trim() === '') return { text, coordinates: null };
  const result = parseCoordinates(text, reference);
  return result.isValid
    ? { text, coordinates: result.coordinates }
    : { text, coordinates: null, problem: result };
}

export const locationInputSchema = z
  .custom<LocationInput>()
  .transform(({ coordinates, problem }, context) => {
    if (coordinates) return coordinates;
    context.addIssue(problem?.message ?? 'Choose the spot or enter coordinates');
    return z.NEVER;
  });
