import type { LiveActivity } from '../../src/device/liveActivity';

export const browserLiveActivity: LiveActivity = {
  startActivity: () => null,
  updateActivity: () => {},
  endActivity: () => {},
};
