import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS, usePosition } from './usePosition';
import { ServicesContext } from './useServices';

const POSITION = { lat: 59.9, lon: 10.7 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function requestPosition(getCurrentPosition, permission = 'granted') {
  const location = { getCurrentPosition, getPermission: async () => permission };
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ location }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(usePosition, { wrapper });
  const onFix = jest.fn();
  await act(async () => void result.current.requestPosition(onFix, location.getPermission));
  return { result, onFix };
}

const getLateFix = () =>
  new Promise((resolve) => setTimeout(resolve, 2 * FIX_TIMEOUT_MS, POSITION));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('the position is unavailable after the timeout', async () => {
  const { result } = await requestPosition(getLateFix);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(result.current.requestStatus).toBe('unavailable');
});

test('a fix after the timeout is still delivered', async () => {
  const { onFix } = await requestPosition(getLateFix);

  await advanceTime(2 * FIX_TIMEOUT_MS);

  expect(onFix).toHaveBeenCalledWith(POSITION);
});

test('the position is unavailable at once when location services are off', async () => {
  const { result } = await requestPosition(() => Promise.reject(new Error('Location is off.')));

  expect(result.current.requestStatus).toBe('unavailable');
});

test('no fix is requested without the permission', async () => {
  const getCurrentPosition = jest.fn();

  const { result } = await requestPosition(getCurrentPosition, 'denied');

  expect(result.current.requestStatus).toBe('denied');
  expect(getCurrentPosition).not.toHaveBeenCalled();
});
