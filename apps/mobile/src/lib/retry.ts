const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that clients do not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Returns a function that starts operation now, and retries it with backoff until it succeeds or
 * signal aborts. Runs never overlap: calls during a run cause one more run after it. The returned
 * promise never rejects; it resolves to whether the last of those runs succeeded.
 */
export function createRetryingRunner(
  operation: () => Promise<void>,
  signal: AbortSignal,
): () => Promise<boolean> {
  let activeRun: Promise<boolean> | undefined;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<boolean> {
    while (isRequested && !signal.aborted) {
      isRequested = false;
      try {
        await operation();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    activeRun = undefined;
    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
    }
    return failureCount === 0;
  }

  function requestRun(): Promise<boolean> {
    clearTimeout(retryTimer);
    isRequested = true;
    // Starting in a microtask sets activeRun before operation can call requestRun again.
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}
