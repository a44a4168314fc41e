import type { KeyValueStorage } from '../device/storage';
import { createStoredValue } from '../lib/storedValues';

// The Date header has whole seconds and arrives late, so a smaller offset is measurement error.
const MIN_OFFSET_MS = 2000;

/** The phone's clock, corrected by its last known offset to the server's. */
export type ServerClock = {
  getTimeMs: () => number;
  updateOffset: (response: Response) => void;
};

export function createServerClock(
  storage: KeyValueStorage,
  getDeviceTimeMs: () => number,
): ServerClock {
  const storedOffsetMs = createStoredValue<number>(storage, 'clockOffsetMs');
  let offsetMs = storedOffsetMs.read() ?? 0;

  return {
    getTimeMs: () => getDeviceTimeMs() + offsetMs,
    updateOffset(response) {
      const measuredOffsetMs = Date.parse(response.headers.get('Date') ?? '') - getDeviceTimeMs();
      if (Number.isNaN(measuredOffsetMs)) return;
      const newOffsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_MS ? 0 : measuredOffsetMs;
      if (newOffsetMs !== offsetMs) storedOffsetMs.write(newOffsetMs);
      offsetMs = newOffsetMs;
    },
  };
}
