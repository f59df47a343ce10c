/** The conflict rules of docs/sync.md for one catch or waypoint. Times are ISO 8601 text. */
import type { FieldProperties } from '@/domain/syncStatus';

export interface VersionedValues {
  [property: string]: unknown;
  id: string;
  updatedAt: string;
  fieldUpdatedAt?: Record<string, string>;
}

type Fields = FieldProperties<Record<string, unknown>>;

export function getEarlierTime(first: string, second: string): string {
  return first < second ? first : second;
}

function getFieldTime(record: VersionedValues, field: string): string {
  return record.fieldUpdatedAt?.[field] ?? record.updatedAt;
}

export function listSentFields(fields: Fields, change: VersionedValues): string[] {
  return Object.keys(fields).filter((field) => fields[field][0] in change);
}

/** Returns `stored` itself if no field of `change` is later. */
export function mergeFields(
  fields: Fields,
  stored: VersionedValues | undefined,
  change: VersionedValues,
  maxTime: string,
): VersionedValues {
  const getEditTime = (field: string) => getEarlierTime(getFieldTime(change, field), maxTime);
  const newerFields = listSentFields(fields, change).filter(
    (field) => !stored || getEditTime(field) > getFieldTime(stored, field),
  );
  if (stored && newerFields.length === 0) return stored;

  const values: Record<string, unknown> = {};
  const times: [string, string][] = [];
  for (const [field, properties] of Object.entries(fields)) {
    const source = stored && !newerFields.includes(field) ? stored : change;
    for (const property of properties) values[property] = source[property] ?? null;
    times.push([field, source === change ? getEditTime(field) : getFieldTime(source, field)]);
  }
  const updatedAt = times.map(([, time]) => time).sort()[times.length - 1];
  const fieldUpdatedAt = Object.fromEntries(times.filter(([, time]) => time < updatedAt));
  return { ...values, id: change.id, updatedAt, fieldUpdatedAt };
}
