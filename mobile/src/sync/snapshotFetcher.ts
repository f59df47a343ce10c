import type { Database } from '@/database/database';
import { type FetchedWeather, fillSnapshots, listSnapshotsToFetch } from '@/database/snapshots';
import {
  PENDING_WEATHER,
  type Snapshot,
  type SnapshotKey,
  type SnapshotWeather,
} from '@/domain/catch/snapshot';
import { roundPosition } from '@/domain/forecast/forecastData';
import type { Clock } from '@/domain/sources';
import { type ApiClient, getResponseData } from '@/services/api/client';

import { FailureTracker } from './failureTracker';

const MAX_CONCURRENT_FETCHES = 12;
/** Bounds the requests of one periodic retry, however many snapshots are pending. */
const MAX_RETRIED_SNAPSHOTS = 4 * MAX_CONCURRENT_FETCHES;

function getRequestKey({ catchId, caughtAt, lat, lon }: Snapshot): string {
  return [catchId, caughtAt, lat, lon].join();
}

/** Fills pending and stale snapshots from `GET /weather`, newest catch first. */
export class SnapshotFetcher {
  /** The requests that the server answered with `pending`, oldest answer first. */
  private readonly deferredKeys = new Set<string>();
  private readonly failures = new FailureTracker();
  /**
   * The latest catch time that the server answered with `unavailable`. An earlier snapshot can gain
   * only a tide state, so it is left to the server's job once it is synced.
   */
  private latestUnavailableTime: number | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async fetchSnapshots(signal?: AbortSignal): Promise<void> {
    let batch = await this.listNextBatch();
    while (batch.length > 0) {
      this.failures.throwOnRepeatedFailures();
      const results = await this.fetchBatch(batch);
      if (signal?.aborted) return;
      if (results.length > 0) await fillSnapshots(this.database, results);
      batch = await this.listNextBatch();
    }
    this.failures.finishPass();
  }

  /** Makes the next run ask again for the snapshots that have waited longest. */
  releaseDeferredSnapshots(): void {
    for (const key of [...this.deferredKeys].slice(0, MAX_RETRIED_SNAPSHOTS))
      this.deferredKeys.delete(key);
  }

  private async listNextBatch(): Promise<Snapshot[]> {
    const skippedCount = this.deferredKeys.size + this.failures.failureCount;
    const snapshots = await listSnapshotsToFetch(
      this.database,
      skippedCount + MAX_CONCURRENT_FETCHES,
      this.latestUnavailableTime,
    );
    return snapshots
      .filter((snapshot) => {
        const key = getRequestKey(snapshot);
        return !this.deferredKeys.has(key) && !this.failures.hasFailed(key);
      })
      .slice(0, MAX_CONCURRENT_FETCHES);
  }

  private async fetchBatch(batch: Snapshot[]): Promise<FetchedWeather[]> {
    const results: FetchedWeather[] = [];
    await Promise.all(
      batch.map((requested) =>
        this.failures.attemptItem(getRequestKey(requested), async () => {
          const weather = await this.fetchWeather(requested);
          if (weather.status === 'unavailable')
            this.latestUnavailableTime = Math.max(
              requested.caughtAt,
              this.latestUnavailableTime ?? -Infinity,
            );
          // The tide state needs no weather data, so it is final in every status.
          if (weather.status === 'pending' && requested.staleValues !== 'tide')
            this.deferredKeys.add(getRequestKey(requested));
          else results.push({ requested, weather });
        }),
      ),
    );
    return results;
  }

  /** The weather at the catch's own time and position, however late it is requested. */
  private async fetchWeather({ caughtAt, lat, lon }: SnapshotKey): Promise<SnapshotWeather> {
    // The exact position of a guest's catch never leaves the phone.
    const query = { ...roundPosition({ lat, lon }), at: new Date(caughtAt).toISOString() };
    const { status, conditions, tideState } = await getResponseData(
      this.api.GET('/weather', { params: { query } }),
    );
    const outcome = { status, tideState, fetchedAt: this.clock.now() };
    if (status !== 'ok' || !conditions) return { ...PENDING_WEATHER, ...outcome };
    const { tempC, pressureMb, pressureTrend, windKph, windDir, cloudPct } = conditions;
    return { tempC, pressureMb, pressureTrend, windKph, windDir, cloudPct, ...outcome };
  }
}
