/** e2e/contract/sync.spec.ts runs the same scenarios against the real server. */
import fc from 'fast-check';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { findLostEdits, runScenario, scenarios } from '../../tests/support/syncSimulation';

const pageSizes = fc.constantFrom(1, 3, 1000);
let results;

beforeAll(async () => {
  results = [];
  const samples = fc.sample(fc.tuple(scenarios, pageSizes), {
    seed: 1,
    numRuns: 15,
  });
  for (const [scenario, pageSize] of samples) {
    let now = Date.parse('2027-05-11T12:00:00Z');
    const clock = { now: () => now };
    const api = createFakeApi(clock);
    api.logbook.setPageSize(pageSize);
    const { token } = api.accounts.createTestLogin('free');
    results.push(await runScenario(api.transport, token, clock, scenario, () => (now += 1000)));
  }
}, 180_000);

test('three phones converge despite clock errors, lost replies and restarts', () => {
  for (const { finalRows } of results)
    expect(finalRows.slice(1)).toEqual([finalRows[0], finalRows[0]]);
});

test('the latest edit of each field, or a later deletion, wins', () => {
  expect(results.flatMap(findLostEdits)).toEqual([]);
});

test('every approximate catch has an approximate point', () => {
  const catches = results.flatMap(({ finalRows }) => finalRows[0].catches);

  expect(catches).not.toContainEqual(
    expect.objectContaining({ privacy: 'approximate', approximateLat: null }),
  );
});
