const MEGABYTE = 1024 * 1024;

/** Applies to a CSV, GPX or KML file, and to the same file after it is unpacked from a ZIP. */
export const MAX_TEXT_BYTES = 20 * MEGABYTE;
export const MAX_ROW_COUNT = 50_000;

const MESSAGES = {
  empty_file: 'This file is empty. Export or save it again.',
  no_rows: 'This file has column names, but no rows below them.',
  file_too_large: 'This file holds more than 20 MB of text. Split it and import the parts.',
  too_many_rows: 'This file has more than 50,000 rows. Split it and import the parts.',
  archive_too_large: 'This ZIP file unpacks to more than Creel can take.',
  archive_damaged: 'This ZIP file is damaged, cut short or has a password. Copy it again.',
  archive_unknown:
    'This ZIP file isn’t a Creel backup and holds no CSV, GPX or KML file. If it is another app’s backup, export a CSV or GPX file from that app.',
  archive_ambiguous: 'This ZIP file holds several files. Unpack it and import them one by one.',
  backup_damaged: 'This backup is damaged, so nothing was restored. Make or copy it again.',
  backup_too_new: 'This backup was made by a newer Creel. Update the app to restore it.',
  workbook: 'This is a workbook. Open it in your spreadsheet app and save it as CSV.',
  plotter_format:
    'This is a chartplotter’s own format. Save your waypoints as GPX, on the plotter or in its app.',
  not_utf8: 'Creel can’t read this file as text. Save it as “CSV UTF-8” or GPX.',
  unknown_format: 'Creel reads CSV, GPX, KML and KMZ files, and its own backups. Save it as one.',
  xml_damaged: 'This file is damaged or cut short. Export it again.',
  xml_entities: 'This file defines its own XML entities, which Creel doesn’t read.',
  only_tracks: 'This file has only tracks, and no waypoints. Export your waypoints instead.',
  only_routes: 'This file has only routes, and no waypoints. Export your waypoints instead.',
  only_polygons: 'This file has only areas (polygons), and no waypoints. Creel imports points.',
  only_shapes: 'This file has only tracks, routes or areas, and no waypoints.',
  only_link:
    'This file is only a link to an online map. Export it again without “Keep data up to date”.',
  no_waypoints: 'This file has no waypoints.',
};

export type ImportErrorCode = keyof typeof MESSAGES;

/** Refuses a whole file. `message` is written for the user and names the cause. */
export class ImportError extends Error {
  constructor(readonly code: ImportErrorCode) {
    super(MESSAGES[code]);
  }
}
