import { z } from 'zod';

import { type Coordinates, formatCoordinates } from './geo';
import { parseCoordinates } from './parseCoordinates';

/** A form's location. `coordinates` is unrounded, and null while `text` is not a valid position. */
export interface LocationInput {
  text: string;
  coordinates: Coordinates | null;
}

export function toLocationInput(position: Coordinates | null): LocationInput {
  if (!position) return { text: '', coordinates: null };
  return {
    text: formatCoordinates(position),
    coordinates: { lat: position.lat, lon: position.lon },
  };
}

export function parseLocationInput(text: string): LocationInput {
  const result = parseCoordinates(text);
  return { text, coordinates: result.isValid ? result.coordinates : null };
}

export const locationInputSchema = z
  .custom<LocationInput>()
  .transform(({ text, coordinates }, context) => {
    if (coordinates) return coordinates;
    const result = parseCoordinates(text);
    if (result.isValid) return result.coordinates;
    context.addIssue(text.trim() === '' ? 'Tap the map or enter coordinates' : result.message);
    return z.NEVER;
  });
