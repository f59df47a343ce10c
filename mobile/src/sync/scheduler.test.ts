import { createScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests during a run are merged into one more run', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const scheduler = createScheduler(task, () => {});
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(50);

  void scheduler.requestRun();
  void scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run is retried until it succeeds', async () => {
  const error = new Error('offline');
  const task = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error)
    .mockResolvedValue(undefined);
  const onSettled = jest.fn();

  void createScheduler(task, onSettled).requestRun();
  await jest.runAllTimersAsync();

  expect(onSettled.mock.calls).toEqual([[error], [error], [null]]);
});

test('a stopped scheduler does not retry', async () => {
  const task = jest.fn().mockRejectedValue(new Error('offline'));
  const scheduler = createScheduler(task, () => {});
  await scheduler.requestRun();

  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
