/** Drives three phones of one account through random steps, against the fake or the real server. */
import fc from 'fast-check';

import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import { fillSnapshot } from '@/database/snapshots';
import { createWaypoint, deleteWaypoint, updateWaypoint } from '@/database/waypoints';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import type { Clock } from '@/domain/sources';
import { DAY_MS, HOUR_MS } from '@/domain/time/dateTime';
import type { Transport } from '@/services/types';
import { syncLogbook } from '@/sync/synchronize';

import { createCatchFields } from './catchFields';
import { createPhone } from './syncPhone';

const ACTIONS = [
  'add',
  'edit',
  'move',
  'delete',
  'fillSnapshot',
  'addWaypoint',
  'renameWaypoint',
  'deleteWaypoint',
  'sync',
  'sync',
  'loseReply',
  'restartDuringSync',
] as const;

const clockSkews = fc.constantFrom(0, -HOUR_MS, HOUR_MS, -30 * DAY_MS);

export const scenarios = fc.record({
  skewsMs: fc.tuple(clockSkews, clockSkews, clockSkews),
  steps: fc.array(
    fc.record({ phoneIndex: fc.nat(2), action: fc.constantFrom(...ACTIONS), rowIndex: fc.nat(3) }),
    { minLength: 15, maxLength: 50 },
  ),
});

type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;

export async function runScenario(
  transport: Transport,
  token: string,
  clock: Clock,
  { skewsMs, steps }: Scenario,
) {
  let onReply: (() => void) | undefined;
  const unreliableTransport: Transport = {
    ...transport,
    async fetch(request, init) {
      const response = await transport.fetch(request, init);
      onReply?.();
      return response;
    },
  };
  const phones = await Promise.all(
    skewsMs.map((skewMs) =>
      createPhone(unreliableTransport, token, { now: () => clock.now() + skewMs }),
    ),
  );
  const neverDeletedIds = new Set<string>();

  for (const [stepIndex, { phoneIndex, action, rowIndex }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const rows = await phone.readRows();
    const record = rows.catches.sort((first, second) => first.caughtAt - second.caughtAt)[
      rowIndex % rows.catches.length
    ];
    const waypoint = rows.waypoints.sort((first, second) => first.lat - second.lat)[
      rowIndex % rows.waypoints.length
    ];
    const text = `Step ${stepIndex}`;

    if (action === 'add') {
      const caughtAt = Date.UTC(2026, 0, 1 + stepIndex);
      neverDeletedIds.add((await createCatch(phone, createCatchFields({ caughtAt }))).id);
    } else if (action === 'addWaypoint') {
      await createWaypoint(phone, { name: text, note: '', lat: stepIndex, lon: 0 });
    } else if (action === 'sync') {
      await phone.synchronize();
    } else if (action === 'loseReply') {
      onReply = () => {
        throw new TypeError('Network request failed');
      };
      await phone.synchronize().catch(() => undefined);
    } else if (action === 'restartDuringSync') {
      // The engine keeps all of its state in the database, so an aborted run equals a restart.
      const controller = new AbortController();
      onReply = () => controller.abort();
      await syncLogbook({ ...phone, signal: controller.signal });
    } else if (record && action === 'edit') {
      await updateCatch(phone, record.id, { notes: text });
    } else if (record && action === 'move') {
      await updateCatch(phone, record.id, { lat: 30 + (stepIndex % 3) });
    } else if (record && action === 'delete') {
      neverDeletedIds.delete(record.id);
      await deleteCatch(phone, record.id);
    } else if (record && action === 'fillSnapshot') {
      await fillSnapshot(
        phone.database,
        { ...record, catchId: record.id },
        { ...PENDING_WEATHER, status: 'ok', pressureMb: 1000 + stepIndex },
      );
    } else if (waypoint && action === 'renameWaypoint') {
      await updateWaypoint(phone, waypoint.id, { name: text });
    } else if (waypoint && action === 'deleteWaypoint') {
      await deleteWaypoint(phone, waypoint.id);
    }
    onReply = undefined;
  }

  for (const phone of [...phones, ...phones]) await phone.synchronize();
  return {
    finalRows: await Promise.all(phones.map((phone) => phone.readRows())),
    neverDeletedIds: [...neverDeletedIds],
  };
}
