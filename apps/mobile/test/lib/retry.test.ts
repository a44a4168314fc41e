import { createRetryingRunner } from '../../src/lib/retry';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries until the operation succeeds', async () => {
  const operation = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  await createRetryingRunner(operation, new AbortController().signal)();

  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(3);
});

it('combines the requests made during a run into one more run', async () => {
  const operation = jest.fn().mockImplementationOnce(async () => {
    void requestRun();
    void requestRun();
  });
  const requestRun = createRetryingRunner(operation, new AbortController().signal);

  await requestRun();

  expect(operation).toHaveBeenCalledTimes(2);
});

it('stops retrying when the signal aborts', async () => {
  const abortController = new AbortController();
  const operation = jest.fn().mockRejectedValue(new Error());
  await createRetryingRunner(operation, abortController.signal)();

  abortController.abort();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
