import { z } from 'zod';

import type { Coordinates } from '../geo/geo';
import { locationInputSchema } from '../geo/locationInput';
import type { SyncStatus } from '../syncStatus';
import { createTextSchema } from '../text';

export interface WaypointFields extends Coordinates {
  name: string;
  note: string;
}

/** Instants are epoch milliseconds. */
export interface Waypoint extends WaypointFields, SyncStatus {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export const MAX_WAYPOINT_NAME_LENGTH = 60;
export const MAX_WAYPOINT_NOTE_LENGTH = 500;

export const waypointFormSchema = z
  .object({
    name: createTextSchema(MAX_WAYPOINT_NAME_LENGTH).min(1, 'Give the waypoint a name'),
    note: createTextSchema(MAX_WAYPOINT_NOTE_LENGTH),
    location: locationInputSchema,
  })
  .transform(({ name, note, location }): WaypointFields => ({ name, note, ...location }));

/** Saving only these keeps an edit that another phone made to the other fields meanwhile. */
export function getChangedFields(
  initial: WaypointFields,
  edited: WaypointFields,
): Partial<WaypointFields> {
  const hasMoved = edited.lat !== initial.lat || edited.lon !== initial.lon;
  return {
    ...(edited.name !== initial.name && { name: edited.name }),
    ...(edited.note !== initial.note && { note: edited.note }),
    ...(hasMoved && { lat: edited.lat, lon: edited.lon }),
  };
}
