/** Gallery photos on their way to becoming catches. */
import type { CatchSpecies } from '../catch/catch';
import { MIN_CAUGHT_AT } from '../catch/catchForm';
import { type CatchTime, resolveTimeInput, type TimeInput, toTimeInput } from '../catch/catchTime';
import type { Photo } from '../photo/photo';
import { toEpochMs, toLocalTime } from '../time/dateTime';
import { toRowSpot } from './catchChoices';
import type { RowSpot } from './csv/catchRows';
import type { CalendarDate } from './csv/dateCell';
import { createContentId, type ImportedCatch, NEW_CATCH_DEFAULTS } from './records';

export interface PhotoDraft {
  /** The id of its catch; the same whenever this photo is picked. */
  id: string;
  uri: string;
  species: CatchSpecies;
  /** Null until the angler gives it: neither "now" nor "here" is assumed. */
  time: TimeInput | null;
  spot: RowSpot | null;
}

export function isPossibleCatchDate(date: CalendarDate, now: number): boolean {
  const startOfDay = toEpochMs({ ...date, hour: 0, minute: 0 });
  return startOfDay > MIN_CAUGHT_AT && startOfDay <= now;
}

/** Null without a time. Until the photo has a spot, its clock reading is taken in the phone's zone. */
export function getPhotoTime(
  { time, spot }: Pick<PhotoDraft, 'time' | 'spot'>,
  now: number,
): CatchTime | null {
  const timeZone = spot?.timeZone;
  return time === null ? null : { caughtAt: resolveTimeInput(time, timeZone, now), timeZone };
}

/** Keeps the photo's time of day; one without a time is set to noon. */
export function setPhotoDate(
  draft: PhotoDraft,
  { year, month, day }: CalendarDate,
  now: number,
): PhotoDraft {
  const time = getPhotoTime(draft, now);
  const { hour, minute } = time
    ? toLocalTime(time.caughtAt, time.timeZone)
    : { hour: 12, minute: 0 };
  return { ...draft, time: { year, month, day, hour, minute } };
}

/** A time from a camera whose clock was set wrongly is dropped, so that the angler is asked. */
export function createPhotoDraft(photo: Photo, digest: string, now: number): PhotoDraft {
  const spot = photo.position && toRowSpot(photo.position);
  const time = photo.captureTime && toTimeInput(photo.captureTime);
  const caughtAt = getPhotoTime({ time, spot }, now)?.caughtAt;
  const isPossible = caughtAt !== undefined && isPossibleCatchDate(toLocalTime(caughtAt), now);
  return {
    id: createContentId(`photo ${digest}`),
    uri: photo.uri,
    species: { speciesId: null, speciesText: null },
    time: isPossible ? time : null,
    spot,
  };
}

/** Oldest first, so that the photos of one trip stand together; those without a time come last. */
export function sortPhotoDrafts(drafts: PhotoDraft[], now: number): PhotoDraft[] {
  const getSortKey = (draft: PhotoDraft) =>
    getPhotoTime(draft, now)?.caughtAt ?? Number.MAX_SAFE_INTEGER;
  return [...drafts].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Leaves out the drafts that lack a time or a spot. `photoKey` holds the photo's URI. */
export function toPhotoCatches(drafts: PhotoDraft[], now: number): ImportedCatch[] {
  return drafts.flatMap(({ id, uri, species, time, spot }) => {
    if (time === null || spot === null) return [];
    const caughtAt = Math.min(resolveTimeInput(time, spot.timeZone, now), now);
    return { ...NEW_CATCH_DEFAULTS, id, ...species, ...spot, caughtAt, photoKey: uri };
  });
}
