import { MINUTE_MS } from '@/domain/time/dateTime';
import type { Schemas } from '@/services/api/client';

import { FakeApiError } from './types';

type Catch = Schemas['CatchRecord'];
type Snapshot = Schemas['SnapshotRecord'];
type Row =
  | { list: 'catches'; record: Catch }
  | { list: 'waypoints'; record: Schemas['WaypointRecord'] }
  | { list: 'tombstones'; record: Schemas['TombstoneRecord'] };
type Entry = (Row | { list: 'snapshots'; record: Snapshot }) & { revision: number };

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const SNAPSHOT_STATUSES = ['pending', 'unavailable', 'ok'];

/** One account's records, merged by the rules in docs/sync.md. */
export class FakeLog {
  revision = 0;
  readonly photos = new Map<string, ArrayBuffer>();
  /** By `<kind>/<id>`, in revision order. */
  private entries = new Map<string, Entry>();
  private issuedRevisions = new Set([0]);
  /** Survives a restore, as the server's clock does, so that no revision is issued twice. */
  private highestRevision = 0;

  /** Returns the function that restores the records as they are now. */
  createBackup(): () => void {
    const { revision } = this;
    const entries = new Map(this.entries);
    const issuedRevisions = new Set(this.issuedRevisions);
    return () => Object.assign(this, { revision, entries, issuedRevisions });
  }

  listCatches(): Catch[] {
    return [...this.entries.values()].flatMap((entry) =>
      entry.list === 'catches' ? [entry.record] : [],
    );
  }

  sync(request: Schemas['SyncRequest'], now: number, pageSize: number): Schemas['SyncResponse'] {
    if (!this.issuedRevisions.has(request.cursor)) throw new FakeApiError(409, 'cursor_unknown');
    const { catches = [], snapshots = [], waypoints = [], tombstones = [] } = request;
    const rejections: Schemas['Rejection'][] = [];
    const rejectRecord = (
      kind: 'catch' | 'snapshot',
      id: string,
      code: Schemas['Rejection']['code'],
    ) => rejections.push({ kind, id, code, field: null, message: code });
    const pushedKeys: string[] = [];

    for (const record of catches) {
      if (Date.parse(record.caughtAt) > now + CLOCK_TOLERANCE_MS)
        rejectRecord('catch', record.id, 'caught_in_future');
      else if ((record.lengthCm ?? 0) > 500) rejectRecord('catch', record.id, 'invalid_record');
      else pushedKeys.push(this.mergeRow(`catch/${record.id}`, { list: 'catches', record }, now));
    }
    for (const record of waypoints)
      pushedKeys.push(this.mergeRow(`waypoint/${record.id}`, { list: 'waypoints', record }, now));
    for (const record of tombstones)
      pushedKeys.push(
        this.mergeRow(`${record.kind}/${record.id}`, { list: 'tombstones', record }, now),
      );
    for (const record of snapshots) {
      if (this.matchesCatch(record)) pushedKeys.push(this.mergeSnapshot(record));
      else rejectRecord('snapshot', record.catchId, 'snapshot_mismatch');
    }

    const changes = [...this.entries.values()].filter((entry) => entry.revision > request.cursor);
    const page = changes.slice(0, pageSize);
    const winners = pushedKeys
      .flatMap((key) => this.entries.get(key) ?? [])
      .filter((entry) => entry.revision <= request.cursor);
    const hasMore = changes.length > pageSize;
    const response: Schemas['SyncResponse'] = {
      cursor: hasMore ? page[pageSize - 1].revision : this.revision,
      hasMore,
      catches: [],
      snapshots: [],
      waypoints: [],
      tombstones: [],
      rejections,
      missingPhotoKeys: catches.flatMap(({ photoKey }) =>
        photoKey && !this.photos.has(photoKey) ? [photoKey] : [],
      ),
    };
    for (const { list, record } of [...winners, ...page])
      (response[list] as unknown[]).push(record);
    return response;
  }

  private writeEntry(key: string, entry: Omit<Entry, 'revision'>): void {
    this.revision = ++this.highestRevision;
    this.issuedRevisions.add(this.revision);
    this.entries.delete(key);
    this.entries.set(key, { ...entry, revision: this.revision } as Entry);
  }

  private matchesCatch({ catchId, caughtAt, lat, lon }: Snapshot): boolean {
    const entry = this.entries.get(`catch/${catchId}`);
    return (
      entry?.list === 'catches' &&
      entry.record.caughtAt === caughtAt &&
      entry.record.lat === lat &&
      entry.record.lon === lon
    );
  }

  private mergeRow(key: string, { list, record }: Row, now: number): string {
    const updatedAt = new Date(Math.min(Date.parse(record.updatedAt), now)).toISOString();
    const stored = this.entries.get(key) as Row | undefined;
    const winsTie = list === 'tombstones' && stored?.list !== 'tombstones';
    if (stored && updatedAt < stored.record.updatedAt) return key;
    if (stored && updatedAt === stored.record.updatedAt && !winsTie) return key;
    this.writeEntry(key, { list, record: { ...record, updatedAt } });

    const snapshotKey = `snapshot/${record.id}`;
    const snapshot = this.entries.get(snapshotKey);
    if (snapshot?.list === 'snapshots' && this.matchesCatch(snapshot.record))
      this.writeEntry(snapshotKey, snapshot);
    else this.entries.delete(snapshotKey);
    return key;
  }

  private mergeSnapshot(record: Snapshot): string {
    const key = `snapshot/${record.catchId}`;
    const stored = this.entries.get(key);
    const storedRank =
      stored?.list === 'snapshots' ? SNAPSHOT_STATUSES.indexOf(stored.record.status) : -1;
    if (SNAPSHOT_STATUSES.indexOf(record.status) > storedRank)
      this.writeEntry(key, { list: 'snapshots', record });
    return key;
  }
}
