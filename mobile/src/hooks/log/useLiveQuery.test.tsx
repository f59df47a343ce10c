import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { catches } from '@/database/schema';
import { createWaypoint } from '@/database/waypoints';
import { GUEST_OWNER_ID } from '@/stores/sessionStore';
import { completeUpload } from '@/sync/photoQueue';

import { createCatchFields } from '../../../tests/support/catchFields';
import { createTestServices } from '../../../tests/support/createTestServices';
import { ServicesContext } from '../useServices';
import { DatabaseProvider } from './useDatabase';
import { useLiveQuery } from './useLiveQuery';

const WRITES = {
  'a new catch': (context) => createCatch(context, createCatchFields()),
  'a new waypoint': (context) => createWaypoint(context, { name: 'Bay', note: '', lat: 0, lon: 0 }),
  'a photo upload': ({ database }) => completeUpload(database, 'photo.jpg'),
};

test.each([
  { tablesName: 'catches', tables: [catches], write: 'a new catch', readCount: 2 },
  { tablesName: 'catches', tables: [catches], write: 'a new waypoint', readCount: 1 },
  { tablesName: 'the default tables', write: 'a new waypoint', readCount: 2 },
  { tablesName: 'the default tables', write: 'a photo upload', readCount: 1 },
])('after $write, a query of $tablesName has run $readCount times', async (options) => {
  const services = createTestServices();
  const queryClient = new QueryClient();
  const read = jest.fn(async () => 'result');
  const { result } = renderHook(() => useLiveQuery(['key'], read, { tables: options.tables }), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <DatabaseProvider>{children}</DatabaseProvider>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current?.data).toBe('result'));
  const database = await getOwnerDatabase(services.openDatabase, GUEST_OWNER_ID);

  await act(() => WRITES[options.write]({ ...services, database }));

  expect(read).toHaveBeenCalledTimes(options.readCount);
});
