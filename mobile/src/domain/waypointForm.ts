import { z } from 'zod';

import { locationInputSchema } from './locationInput';
import type { WaypointFields } from './waypoint';

export const MAX_WAYPOINT_NAME_LENGTH = 60;
export const MAX_WAYPOINT_NOTE_LENGTH = 500;

/** Counts code points, as the server does; `length` would count an emoji twice. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}

export const waypointFormSchema = z
  .object({
    name: createTextSchema(MAX_WAYPOINT_NAME_LENGTH).min(1, 'Give the waypoint a name'),
    note: createTextSchema(MAX_WAYPOINT_NOTE_LENGTH),
    location: locationInputSchema,
  })
  .transform(({ name, note, location }): WaypointFields => ({ name, note, ...location }));
