import { z } from 'zod';

import { locationInputSchema } from './locationInput';
import { createTextSchema } from './textInput';
import type { WaypointFields } from './waypoint';

const MAX_WAYPOINT_NAME_LENGTH = 60;
const MAX_WAYPOINT_NOTE_LENGTH = 500;

export const waypointFormSchema = z
  .object({
    name: createTextSchema(MAX_WAYPOINT_NAME_LENGTH).min(1, 'Give the waypoint a name'),
    note: createTextSchema(MAX_WAYPOINT_NOTE_LENGTH),
    location: locationInputSchema,
  })
  .transform(({ name, note, location }): WaypointFields => ({ name, note, ...location }));
