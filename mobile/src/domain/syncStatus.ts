/** How a row records its edits for sync. docs/sync.md describes the protocol. */

/**
 * `local`: the server may lack the row, so all of it is sent. `dirty`: some fields are unsent.
 * A deleted row is a tombstone.
 */
export type SyncState = 'local' | 'synced' | 'dirty';

export interface SyncStatus {
  syncState: SyncState;
  /** The server's reason for refusing this version of the row; an edit clears it. */
  rejectionCode: string | null;
}

/** The properties of each field. A field is the unit that one edit replaces. */
export type FieldProperties<Row> = Record<string, readonly (keyof Row)[]>;

export const CATCH_FIELDS = {
  species: ['speciesId', 'speciesText'],
  photoKey: ['photoKey'],
  lengthCm: ['lengthCm'],
  weightKg: ['weightKg'],
  bait: ['bait'],
  position: ['lat', 'lon', 'timeZone', 'approximateLat', 'approximateLon'],
  caughtAt: ['caughtAt'],
  notes: ['notes'],
  privacy: ['privacy'],
  disposition: ['disposition'],
} as const;

export const WAYPOINT_FIELDS = {
  name: ['name'],
  note: ['note'],
  position: ['lat', 'lon'],
  createdAt: ['createdAt'],
} as const;

export const FIELDS_BY_RECORD_TYPE = { catch: CATCH_FIELDS, waypoint: WAYPOINT_FIELDS };
export type RecordType = keyof typeof FIELDS_BY_RECORD_TYPE;

/** Epoch milliseconds by field name. */
export type FieldTimes = Partial<Record<string, number>>;

/** The version of a tombstone or a field whose record was deleted before its first push. */
export const NEVER_PUSHED_VERSION = 0;

export interface FieldVersions extends SyncStatus {
  updatedAt: number;
  /** On the server's clock: the version that was last pulled, or that is being pushed. */
  fieldUpdatedAt: FieldTimes;
  /** On this phone's clock: the edits that `correctEditTimes` has not converted yet. */
  fieldEditedAt: FieldTimes;
  /** The fields that the server has not acknowledged, while `syncState` is `dirty`. */
  unsentFields: string[];
}

export function listChangedFields<Row>(
  fields: FieldProperties<NoInfer<Row>>,
  previous: Row,
  next: Row,
): string[] {
  return Object.keys(fields).filter((field) =>
    fields[field].some((property) => next[property] !== previous[property]),
  );
}

export function pickFieldValues<Row>(
  fields: FieldProperties<NoInfer<Row>>,
  row: Row,
  fieldNames: string[],
): Partial<Row> {
  const values: Partial<Row> = {};
  for (const field of fieldNames)
    for (const property of fields[field]) values[property] = row[property];
  return values;
}

export function listUnsentFields(fields: object, row: FieldVersions): string[] {
  return row.syncState === 'local' ? Object.keys(fields) : row.unsentFields;
}

export function recordEdit<Row extends FieldVersions>(
  row: Row,
  editedFields: string[],
  editedAt: number,
): Row {
  return {
    ...row,
    updatedAt: Math.max(row.updatedAt + 1, editedAt),
    fieldEditedAt: {
      ...row.fieldEditedAt,
      ...Object.fromEntries(editedFields.map((field) => [field, editedAt])),
    },
    unsentFields: [...new Set([...row.unsentFields, ...editedFields])],
    syncState: row.syncState === 'local' ? 'local' : 'dirty',
    rejectionCode: null,
  };
}

/** Converts a time on this phone's clock to the server's. */
export type ToServerTime = (phoneTime: number) => number;

/** An edit follows the version that it replaced, also when the phone's clock was changed. */
export function getEditVersion(serverTime: number, replacedVersion = 0): number {
  return Math.max(serverTime, replacedVersion + 1);
}

/** Gives each unsent edit its version. That happens once, so a retry carries the same versions. */
export function correctEditTimes<Row extends FieldVersions>(
  fields: object,
  row: Row,
  toServerTime: ToServerTime,
): Row {
  const fieldUpdatedAt = { ...row.fieldUpdatedAt };
  for (const field of listUnsentFields(fields, row)) {
    const version = fieldUpdatedAt[field];
    // A field of a new row has neither an edit time nor a version.
    const editedAt = row.fieldEditedAt[field] ?? (version === undefined ? row.updatedAt : null);
    if (editedAt !== null) fieldUpdatedAt[field] = getEditVersion(toServerTime(editedAt), version);
  }
  return { ...row, fieldUpdatedAt, fieldEditedAt: {} };
}

/** `row` after the server's answer to `sent`. A field that was edited meanwhile stays unsent. */
export function acknowledgeFields<Row extends FieldVersions>(row: Row, sent: FieldVersions): Row {
  const unsentFields = row.unsentFields.filter(
    (field) =>
      field in row.fieldEditedAt || row.fieldUpdatedAt[field] !== sent.fieldUpdatedAt[field],
  );
  return { ...row, unsentFields, syncState: unsentFields.length > 0 ? 'dirty' : 'synced' };
}

/** Takes the fields of `pulled` for which `local` has no unsent edit. */
export function mergePulledFields<Row extends FieldVersions>(
  fields: FieldProperties<NoInfer<Row>>,
  local: Row | undefined,
  pulled: Row,
): Row {
  if (local === undefined || local.syncState === 'synced') return pulled;
  const unsentFields = listUnsentFields(fields, local);
  const pulledFields = Object.keys(fields).filter((field) => !unsentFields.includes(field));
  const fieldUpdatedAt = { ...local.fieldUpdatedAt };
  for (const field of pulledFields) fieldUpdatedAt[field] = pulled.fieldUpdatedAt[field];
  return { ...local, ...pickFieldValues(fields, pulled, pulledFields), fieldUpdatedAt };
}
