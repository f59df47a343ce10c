import fc from 'fast-check';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { runScenario, scenarios } from '../../tests/support/syncSimulation';

function runOnFakeApi(scenario, pageSize) {
  let now = Date.parse('2027-05-11T12:00:00Z');
  const clock = { now: () => (now += 1000) };
  const api = createFakeApi(clock);
  api.logbook.setPageSize(pageSize);
  return runScenario(api.transport, api.accounts.createTestLogin('free').token, clock, scenario);
}

const pageSizes = fc.constantFrom(1, 3, 1000);

test('three phones converge despite clock skew, lost replies and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, pageSizes, async (scenario, pageSize) => {
      const { finalRows } = await runOnFakeApi(scenario, pageSize);

      expect(finalRows.slice(1)).toEqual([finalRows[0], finalRows[0]]);
    }),
    { numRuns: 20 },
  );
});

test('no catch is lost unless a phone deleted it', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, pageSizes, async (scenario, pageSize) => {
      const { finalRows, neverDeletedIds } = await runOnFakeApi(scenario, pageSize);

      expect(finalRows[0].catches.map(({ id }) => id)).toEqual(
        expect.arrayContaining(neverDeletedIds),
      );
    }),
    { numRuns: 20 },
  );
});
