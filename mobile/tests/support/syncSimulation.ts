/** Drives three phones of one account through random steps, against the fake or the real server. */
import fc from 'fast-check';

import { createCatch, deleteCatch, updateCatch } from '@/database/catchWrites';
import { fillSnapshots } from '@/database/snapshots';
import { createWaypoint, deleteWaypoint, updateWaypoint } from '@/database/waypoints';
import { PENDING_WEATHER } from '@/domain/catch/snapshot';
import type { Clock } from '@/domain/sources';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/dateTime';
import type { Transport } from '@/services/types';
import { syncLogbook } from '@/sync/synchronize';

import { createCatchFields } from './catchFields';
import { createPhone, type Phone } from './syncPhone';

const CATCH_PROPERTIES = ['notes', 'bait', 'weightKg', 'lat'] as const;
const WAYPOINT_PROPERTIES = ['name', 'note'] as const;
const SYNC_ACTIONS = ['sync', 'loseReply', 'restartDuringSync'] as const;
const OTHER_ACTIONS = ['add', 'delete', 'deleteWaypoint', 'approximate', 'fillSnapshot'] as const;

const actions = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...CATCH_PROPERTIES, ...WAYPOINT_PROPERTIES) },
  { weight: 3, arbitrary: fc.constantFrom(...SYNC_ACTIONS) },
  { weight: 2, arbitrary: fc.constantFrom(...OTHER_ACTIONS) },
);
const clockErrors = fc.constantFrom(0, 2 * MINUTE_MS, -HOUR_MS, HOUR_MS, -30 * DAY_MS);

export const scenarios = fc.record({
  clockErrorsMs: fc.tuple(clockErrors, clockErrors, clockErrors),
  steps: fc.array(fc.record({ phoneIndex: fc.nat(2), action: actions, rowIndex: fc.nat(2) }), {
    minLength: 25,
    maxLength: 50,
  }),
});

export type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];
type Rows = Awaited<ReturnType<Phone['readRows']>>;

/** One edit, whose `value` no other edit has. A deletion has the property `deleted`. */
interface Edit {
  id: string;
  property: string;
  value?: unknown;
  replacedValue?: unknown;
  /** On the true clock. */
  time: number;
}

export interface ScenarioResult {
  finalRows: Rows[];
  createdIds: string[];
  edits: Edit[];
  /** Edits this close may win in either order, since a time is only as exact as a step is short. */
  toleranceMs: number;
}

function isOneOf<Value extends string>(values: readonly Value[], value: string): value is Value {
  return (values as readonly string[]).includes(value);
}

class Simulation {
  readonly result: ScenarioResult = { finalRows: [], createdIds: [], edits: [], toleranceMs: 0 };
  onPushReply: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  async measureStep(step: () => Promise<void>): Promise<void> {
    const startedAt = this.clock.now();
    await step();
    const durationMs = this.clock.now() - startedAt;
    // Both of two compared edits have an error.
    this.result.toleranceMs = Math.max(this.result.toleranceMs, 2 * durationMs);
  }

  async addRecords(phone: Phone, index: number): Promise<void> {
    const fields = createCatchFields({ caughtAt: Date.UTC(2026, 0, 1 + index) });
    const waypoint = { name: 'New', note: '', lat: index, lon: 0 };
    this.result.createdIds.push(
      (await createCatch(phone, fields)).id,
      (await createWaypoint(phone, waypoint)).id,
    );
  }

  async runSync(phone: Phone, action: (typeof SYNC_ACTIONS)[number]): Promise<void> {
    // The engine keeps all of its state in the database, so an aborted run equals a restart.
    const controller = new AbortController();
    this.onPushReply = () => {
      if (action === 'loseReply') throw new TypeError('Network request failed');
      if (action === 'restartDuringSync') controller.abort();
    };
    await syncLogbook({ ...phone, signal: controller.signal }).catch((error: unknown) => {
      if (action !== 'loseReply') throw error;
    });
  }

  async syncPhones(phones: Phone[]): Promise<void> {
    for (const phone of phones) await this.measureStep(() => this.runSync(phone, 'sync'));
  }

  async runStep(phone: Phone, { action, rowIndex }: Step, stepIndex: number): Promise<void> {
    if (isOneOf(SYNC_ACTIONS, action)) return this.runSync(phone, action);
    if (action === 'add') return this.addRecords(phone, stepIndex + 1);

    const { catches, waypoints } = await phone.readRows();
    catches.sort((first, second) => first.caughtAt - second.caughtAt);
    waypoints.sort((first, second) => first.lat - second.lat);
    const record = catches[rowIndex % catches.length];
    const waypoint = waypoints[rowIndex % waypoints.length];
    const text = `Step ${stepIndex}`;
    const addEdit = (edit: Omit<Edit, 'time'>) =>
      this.result.edits.push({ ...edit, time: this.clock.now() });

    if (record && isOneOf(CATCH_PROPERTIES, action)) {
      const value = action === 'notes' || action === 'bait' ? text : 32 + stepIndex / 100;
      await updateCatch(phone, record.id, { [action]: value });
      addEdit({ id: record.id, property: action, value, replacedValue: record[action] });
    } else if (record && action === 'approximate' && record.privacy !== 'approximate') {
      await updateCatch(phone, record.id, { privacy: 'approximate' });
      addEdit({ id: record.id, property: 'privacy', value: 'approximate' });
    } else if (record && action === 'delete') {
      await deleteCatch(phone, record.id);
      addEdit({ id: record.id, property: 'deleted' });
    } else if (record && action === 'fillSnapshot') {
      const weather = { ...PENDING_WEATHER, status: 'ok', pressureMb: 1000 + stepIndex } as const;
      await fillSnapshots(phone.database, [
        { requested: { ...record, catchId: record.id }, weather },
      ]);
    } else if (waypoint && isOneOf(WAYPOINT_PROPERTIES, action)) {
      await updateWaypoint(phone, waypoint.id, { [action]: text });
      addEdit({ id: waypoint.id, property: action, value: text, replacedValue: waypoint[action] });
    } else if (waypoint && action === 'deleteWaypoint') {
      await deleteWaypoint(phone, waypoint.id);
      addEdit({ id: waypoint.id, property: 'deleted' });
    }
  }
}

async function isPush(request: Request): Promise<boolean> {
  const { cursor, ...batches } = await request.clone().json();
  return Object.values(batches).flat().length > 0;
}

/** `advanceClock` is called before each step. */
export async function runScenario(
  transport: Transport,
  token: string,
  clock: Clock,
  { clockErrorsMs, steps }: Scenario,
  advanceClock?: () => void,
): Promise<ScenarioResult> {
  const simulation = new Simulation(clock);
  const unreliableTransport: Transport = {
    ...transport,
    async fetch(request, init) {
      const hasChanges = await isPush(request);
      const response = await transport.fetch(request, init);
      if (hasChanges) simulation.onPushReply?.();
      return response;
    },
  };
  const phones = await Promise.all(
    clockErrorsMs.map((errorMs) =>
      createPhone(unreliableTransport, token, { now: () => clock.now() + errorMs }),
    ),
  );
  await simulation.addRecords(phones[0], 0);
  await simulation.syncPhones(phones);

  for (const [stepIndex, step] of steps.entries()) {
    advanceClock?.();
    await simulation.measureStep(() =>
      simulation.runStep(phones[step.phoneIndex], step, stepIndex),
    );
  }

  advanceClock?.();
  await simulation.syncPhones([...phones, ...phones, ...phones]);
  const finalRows = await Promise.all(phones.map((phone) => phone.readRows()));
  return { ...simulation.result, finalRows };
}

/** The edits that no other edit has certainly replaced: by sight, or by being clearly later. */
function listPossibleWinners(edits: Edit[], toleranceMs: number): Edit[] {
  const latestTime = Math.max(...edits.map(({ time }) => time));
  return edits.filter(
    ({ value, time }) =>
      time >= latestTime - toleranceMs &&
      !edits.some((other) => value !== undefined && other.replacedValue === value),
  );
}

/** Describes each way in which the first phone's final rows contradict the edits. */
export function findLostEdits({
  finalRows: [{ catches, waypoints }],
  createdIds,
  edits,
  toleranceMs,
}: ScenarioResult): string[] {
  const rows: Record<string, unknown>[] = [...catches, ...waypoints];
  return createdIds.flatMap((id) => {
    const row = rows.find((candidate) => candidate.id === id);
    const recordEdits = edits.filter((edit) => edit.id === id);
    const isDeletion = (edit: Edit) => edit.property === 'deleted';
    if (recordEdits.some(isDeletion)) {
      const winners = listPossibleWinners(recordEdits, toleranceMs);
      const isPossible = winners.some((edit) => isDeletion(edit) === (row === undefined));
      return isPossible ? [] : [`${id} is ${row ? 'restored' : 'deleted'} by an earlier edit`];
    }
    if (!row) return [`${id} is missing`];
    return [...new Set(recordEdits.map(({ property }) => property))].flatMap((property) => {
      const propertyEdits = recordEdits.filter((edit) => edit.property === property);
      const winners = listPossibleWinners(propertyEdits, toleranceMs);
      const isPossible = winners.some(({ value }) => value === row[property]);
      return isPossible ? [] : [`${property} of ${id} is ${row[property]}`];
    });
  });
}
