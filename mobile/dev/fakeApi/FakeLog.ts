import { getSnapshotRank, isSameSnapshotKey, isSmallEdit } from '@/domain/catch/snapshot';
import { FIELDS_BY_RECORD_TYPE, type RecordType } from '@/domain/syncStatus';
import { DAY_MS, MINUTE_MS } from '@/domain/time/dateTime';
import type { Schemas } from '@/services/api/client';

import { getEarlierTime, listSentFields, mergeFields, type VersionedValues } from './fakeMerge';
import { FakeApiError } from './types';

type Catch = Schemas['CatchRecord'];
type Snapshot = Schemas['SnapshotRecord'];
type Tombstone = Schemas['TombstoneRecord'];
type RejectionCode = Schemas['Rejection']['code'];
type Row =
  | { list: 'catches' | 'waypoints'; record: VersionedValues }
  | { list: 'tombstones'; record: Tombstone };
type Entry = (Row | { list: 'snapshots'; record: Snapshot }) & { revision: number };

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const LOST_PHOTO_LIFETIME_MS = 30 * DAY_MS;
const LISTS_BY_RECORD_TYPE = { catch: 'catches', waypoint: 'waypoints' } as const;

function toIsoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function toSnapshotKey({ caughtAt, lat, lon }: Catch | Snapshot) {
  return { caughtAt: Date.parse(caughtAt), lat, lon };
}

function getRank({ status, staleValues = null }: Snapshot): number {
  return getSnapshotRank({ status, staleValues });
}

function getMaxTime(stored: Row | undefined, now: number): string {
  return toIsoTime(Math.max(now, stored ? Date.parse(stored.record.updatedAt) + 1 : 0));
}

/** One account's records, merged by the rules in docs/sync.md. */
export class FakeLog {
  revision = 0;
  photos = new Map<string, ArrayBuffer>();
  /** By `<kind>/<id>`, in revision order. */
  private entries = new Map<string, Entry>();
  private lostPhotos: Schemas['LostPhotoRecord'][] = [];
  private issuedRevisions = new Set([0]);
  /** Survives a restore, as the server's clock does, so that no revision is issued twice. */
  private highestRevision = 0;

  /** Returns the function that restores the records and photos as they are now. */
  createBackup(): () => void {
    const backup = {
      revision: this.revision,
      lostPhotos: this.lostPhotos,
      photos: new Map(this.photos),
      entries: new Map(this.entries),
      issuedRevisions: new Set(this.issuedRevisions),
    };
    return () => Object.assign(this, backup);
  }

  listCatches(): Catch[] {
    return [...this.entries.values()].flatMap((entry) =>
      entry.list === 'catches' ? [entry.record as Catch] : [],
    );
  }

  sync(request: Schemas['SyncRequest'], now: number, pageSize: number): Schemas['SyncResponse'] {
    if (!this.issuedRevisions.has(request.cursor)) throw new FakeApiError(409, 'cursor_unknown');
    const { catches = [], snapshots = [], waypoints = [], tombstones = [] } = request;
    const rejections: Schemas['Rejection'][] = [];
    function addOutcome(kind: Schemas['Rejection']['kind'], id: string, code?: RejectionCode) {
      if (code) rejections.push({ kind, id, code, field: null, message: code });
    }
    for (const change of catches) addOutcome('catch', change.id, this.mergeCatch(change, now));
    for (const change of waypoints)
      addOutcome('waypoint', change.id, this.mergeChange('waypoint', change, now));
    for (const deletion of tombstones) this.mergeDeletion(deletion, now);
    for (const snapshot of snapshots)
      addOutcome('snapshot', snapshot.catchId, this.mergeSnapshot(snapshot));

    const pushedIds = new Set([
      ...[...catches, ...waypoints, ...tombstones].map(({ id }) => id),
      ...snapshots.map(({ catchId }) => catchId),
    ]);
    const supersedingEntries = [...pushedIds]
      .flatMap((id) => [`catch/${id}`, `waypoint/${id}`, `snapshot/${id}`])
      .flatMap((key) => this.entries.get(key) ?? [])
      .filter((entry) => entry.revision <= request.cursor);
    const changes = [...this.entries.values()].filter((entry) => entry.revision > request.cursor);
    const hasMore = changes.length > pageSize;
    this.lostPhotos = this.lostPhotos.filter(({ expiresAt }) => Date.parse(expiresAt) > now);
    const response: Schemas['SyncResponse'] = {
      cursor: hasMore ? changes[pageSize - 1].revision : this.revision,
      hasMore,
      serverTime: toIsoTime(now),
      catches: [],
      snapshots: [],
      waypoints: [],
      tombstones: [],
      rejections,
      missingPhotoKeys: [...this.listCatches(), ...this.lostPhotos].flatMap(({ photoKey }) =>
        photoKey && !this.photos.has(photoKey) ? [photoKey] : [],
      ),
      lostPhotos: this.lostPhotos,
    };
    for (const { list, record } of [...supersedingEntries, ...changes.slice(0, pageSize)])
      (response[list] as unknown[]).push(record);
    return response;
  }

  private writeEntry(key: string, entry: Omit<Entry, 'revision'>): void {
    this.revision = ++this.highestRevision;
    this.issuedRevisions.add(this.revision);
    this.entries.delete(key);
    this.entries.set(key, { ...entry, revision: this.revision } as Entry);
  }

  private getCatch(id: string): Catch | undefined {
    const entry = this.entries.get(`catch/${id}`);
    return entry?.list === 'catches' ? (entry.record as Catch) : undefined;
  }

  private getSnapshot(catchId: string): Snapshot | undefined {
    return this.entries.get(`snapshot/${catchId}`)?.record as Snapshot | undefined;
  }

  private mergeChange(
    kind: RecordType,
    change: VersionedValues,
    now: number,
  ): RejectionCode | undefined {
    const key = `${kind}/${change.id}`;
    const fields = FIELDS_BY_RECORD_TYPE[kind];
    const row = this.entries.get(key) as Row | undefined;
    const maxTime = getMaxTime(row, now);
    if (row?.list === 'tombstones' && change.updatedAt <= row.record.updatedAt) return;
    const stored = row?.list === 'tombstones' ? undefined : row?.record;
    if (!stored && listSentFields(fields, change).length < Object.keys(fields).length)
      return 'record_incomplete';
    const record = mergeFields(fields, stored, change, maxTime);
    if (record !== stored) this.writeEntry(key, { list: LISTS_BY_RECORD_TYPE[kind], record });
  }

  private mergeCatch(change: Schemas['CatchChange'], now: number): RejectionCode | undefined {
    if (change.caughtAt && Date.parse(change.caughtAt) > now + CLOCK_TOLERANCE_MS)
      return 'caught_in_future';
    if ((change.lengthCm ?? 0) > 500) return 'invalid_record';
    const previous = this.getCatch(change.id);
    const rejectionCode = this.mergeChange('catch', change, now);
    if (rejectionCode) return rejectionCode;
    const current = this.getCatch(change.id);
    if (current && current !== previous) this.adaptSnapshot(current);
    if (change.photoKey !== undefined)
      this.updateLostPhotos(change, previous?.photoKey, current?.photoKey, now);
  }

  private updateLostPhotos(
    { id, photoKey: pushedKey, basePhotoKey }: Schemas['CatchChange'],
    previousKey: string | null | undefined,
    currentKey: string | null | undefined,
    now: number,
  ): void {
    const wasPreviousSeen = previousKey === basePhotoKey && this.photos.has(previousKey ?? '');
    if (pushedKey && pushedKey !== basePhotoKey) this.keepLostPhoto(pushedKey, id, now);
    if (previousKey && !wasPreviousSeen) this.keepLostPhoto(previousKey, id, now);
    this.lostPhotos = this.lostPhotos.filter(({ photoKey }) => photoKey !== currentKey);
  }

  private keepLostPhoto(photoKey: string, catchId: string, now: number): void {
    if (this.lostPhotos.some((lost) => lost.photoKey === photoKey)) return;
    const expiresAt = toIsoTime(now + LOST_PHOTO_LIFETIME_MS);
    this.lostPhotos = [...this.lostPhotos, { photoKey, catchId, expiresAt }];
  }

  private mergeDeletion({ seenPhotoKeys, ...tombstone }: Schemas['Deletion'], now: number): void {
    const previous = this.getCatch(tombstone.id);
    this.mergeTombstone(tombstone, now);
    if (this.getCatch(tombstone.id)) return;
    if (previous?.photoKey) this.keepLostPhoto(previous.photoKey, tombstone.id, now);
    const isSeen = (photoKey: string) => seenPhotoKeys?.includes(photoKey) ?? Boolean(previous);
    this.lostPhotos = this.lostPhotos.filter(
      ({ catchId, photoKey }) => catchId !== tombstone.id || !isSeen(photoKey),
    );
  }

  private mergeTombstone(tombstone: Tombstone, now: number): void {
    const key = `${tombstone.kind}/${tombstone.id}`;
    const row = this.entries.get(key) as Row | undefined;
    const updatedAt = getEarlierTime(tombstone.updatedAt, getMaxTime(row, now));
    if (row && updatedAt < row.record.updatedAt) return;
    if (row?.list === 'tombstones' && updatedAt === row.record.updatedAt) return;
    this.writeEntry(key, { list: 'tombstones', record: { ...tombstone, updatedAt } });
    this.entries.delete(`snapshot/${tombstone.id}`);
  }

  private adaptSnapshot(record: Catch): void {
    const key = `snapshot/${record.id}`;
    const snapshot = this.getSnapshot(record.id);
    if (!snapshot) return;
    const [before, after] = [toSnapshotKey(snapshot), toSnapshotKey(record)];
    const { caughtAt, lat, lon } = record;
    const kept: Snapshot = { ...snapshot, caughtAt, lat, lon, staleValues: 'all' };
    if (isSameSnapshotKey(before, after))
      this.writeEntry(key, { list: 'snapshots', record: snapshot });
    else if (snapshot.status === 'ok' && isSmallEdit(before, after))
      this.writeEntry(key, { list: 'snapshots', record: kept });
    else this.entries.delete(key);
  }

  private mergeSnapshot(snapshot: Snapshot): RejectionCode | undefined {
    const record = this.getCatch(snapshot.catchId);
    if (!record || !isSameSnapshotKey(toSnapshotKey(record), toSnapshotKey(snapshot)))
      return 'snapshot_mismatch';
    const stored = this.getSnapshot(snapshot.catchId);
    if (!stored || getRank(snapshot) > getRank(stored))
      this.writeEntry(`snapshot/${snapshot.catchId}`, { list: 'snapshots', record: snapshot });
  }
}
