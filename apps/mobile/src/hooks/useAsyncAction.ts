import { useRef, useState } from 'react';

import { useToast } from './useToast';

type AsyncAction<Arguments extends unknown[]> = {
  runAction: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
};

/** Runs action for a tap, ignoring taps while it runs. By default a failure shows as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  onError?: (error: unknown) => void,
): AsyncAction<Arguments> {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, when isRunning is still false.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      (onError ?? showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
