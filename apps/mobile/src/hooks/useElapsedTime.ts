import { useSyncExternalStore } from 'react';

import { useDevice } from './useAppServices';
import { formatElapsedTime } from '../i18n/formatters';
import { getElapsedMs, type ActiveRecording } from '../state/recording/recordingStore';

// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 200;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the recorded duration as "24:18", and renders again when that text changes. */
export function useElapsedTime(active: ActiveRecording): string {
  const { system } = useDevice();
  return useSyncExternalStore(subscribeToTicks, () =>
    formatElapsedTime(getElapsedMs(active, system.getTimeMs())),
  );
}
