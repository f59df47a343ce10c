import type { Coordinates } from '../geo/geo';
import {
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINT_NOTE_LENGTH,
  type WaypointFields,
} from '../map/waypoint';
import { collapseWhiteSpace, joinNote, shortenText, warnAboutEncoding } from './importedText';
import {
  createIdGenerator,
  getWaypointKey,
  type ImportedWaypoint,
  type RowProblem,
  type WarnAboutRow,
} from './records';

/** A point as a file gives it; its texts are clean, but may be empty or of any length. */
export interface SourcePoint extends Coordinates {
  name: string;
  description: string;
  createdAt: number | null;
}

export interface WaypointReading {
  waypoints: ImportedWaypoint[];
  problems: RowProblem[];
}

function toWaypointFields(point: SourcePoint, warn: WarnAboutRow): WaypointFields {
  const { lat, lon, description } = point;
  warnAboutEncoding([point.name, description], warn);
  const fullName =
    collapseWhiteSpace(point.name || description.split('\n')[0]).trim() || 'Waypoint';
  const name = shortenText(fullName, MAX_WAYPOINT_NAME_LENGTH);
  const isNameKept = name === fullName || description.startsWith(fullName);
  const noteLines = [isNameKept ? '' : fullName, description === name ? '' : description];
  return { name, note: joinNote(noteLines, MAX_WAYPOINT_NOTE_LENGTH, warn), lat, lon };
}

/** Returns the function that turns each point of one file into a waypoint. */
export function createWaypointBuilder(
  now: number,
): (point: SourcePoint, warn: WarnAboutRow) => ImportedWaypoint {
  const generateId = createIdGenerator();
  return (point, warn) => {
    const fields = toWaypointFields(point, warn);
    // A plotter whose clock was never set writes 1970 or a year far ahead.
    const isPlausible = point.createdAt !== null && point.createdAt > 0 && point.createdAt <= now;
    return {
      ...fields,
      id: generateId(getWaypointKey(fields)),
      createdAt: isPlausible ? Number(point.createdAt) : now,
    };
  };
}
