import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { createApiClient } from './api/client';
import { fetchSnapshotWeather } from './snapshots';

test('the request holds the position rounded to two decimals', async () => {
  const clock = { now: () => Date.parse('2027-05-11T14:00:00Z') };
  const api = createFakeApi(clock);
  let query;
  api.setInterceptor((request, respond) => {
    query = Object.fromEntries(new URL(request.url).searchParams);
    return respond();
  });

  await fetchSnapshotWeather(createApiClient(api.transport), clock, {
    caughtAt: clock.now(),
    lat: 32.7712,
    lon: -79.8946,
  });

  expect(query).toMatchObject({ lat: '32.77', lon: '-79.89' });
});
