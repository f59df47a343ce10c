import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/services/ServicesContext';

import { FIX_TIMEOUT_MS, usePositionRequest } from './usePositionRequest';

const POSITION = { lat: 59.9, lon: 10.7 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function requestPosition(getCurrentPosition, permission = 'granted') {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ location: { getCurrentPosition } }}>{children}</ServicesContext>
  );
  const { result } = renderHook(usePositionRequest, { wrapper });
  const onFix = jest.fn();
  await act(async () => void result.current.requestPosition(onFix, async () => permission));
  return { result, onFix };
}

const getLateFix = () =>
  new Promise((resolve) => setTimeout(resolve, 2 * FIX_TIMEOUT_MS, POSITION));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('the position is unavailable after the timeout', async () => {
  const { result } = await requestPosition(getLateFix);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(result.current.status).toBe('unavailable');
});

test('a fix after the timeout is still delivered', async () => {
  const { onFix } = await requestPosition(getLateFix);

  await advanceTime(2 * FIX_TIMEOUT_MS);

  expect(onFix).toHaveBeenCalledWith(POSITION);
});

test('the position is unavailable at once when location services are off', async () => {
  const { result } = await requestPosition(() => Promise.reject(new Error('Location is off.')));

  expect(result.current.status).toBe('unavailable');
});

test('no fix is requested without the permission', async () => {
  const getCurrentPosition = jest.fn();

  const { result } = await requestPosition(getCurrentPosition, 'denied');

  expect(result.current.status).toBe('denied');
  expect(getCurrentPosition).not.toHaveBeenCalled();
});
