import type { LiveActivity } from '../../../src/device/liveActivity';

/** A phone without live activities. Their own tests use the real adapter. */
export function createTestLiveActivity(): LiveActivity {
  return { startActivity: () => null, updateActivity: () => {}, endActivity: () => {} };
}
