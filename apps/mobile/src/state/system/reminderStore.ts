import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRetryingRunner } from '../../lib/retry';
import { createStoredValue } from '../../lib/storedValues';
import type { Session } from '../../sync/session';
import type { AppEnvironment } from '../appEnvironment';

const DEFAULT_LEAD_TIME_MIN = 10;

type ReminderState = {
  isEnabled: boolean;
  /** How long before a meeting its reminder is delivered. */
  leadTimeMin: number;
  /** Whether the system allows notifications. */
  isPermitted: boolean;
  /** Switching on asks for the permission. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  setLeadTime: (leadTimeMin: number) => void;
  requestPermission: () => Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(session: Session, { device }: AppEnvironment): ReminderStore {
  const storedIsEnabled = createStoredValue<boolean>(session.storage, 'areRemindersEnabled');
  const storedLeadTime = createStoredValue<number>(session.storage, 'reminderLeadTimeMin');

  const store = createStore<ReminderState>((set, get) => ({
    isEnabled: storedIsEnabled.read() ?? false,
    leadTimeMin: storedLeadTime.read() ?? DEFAULT_LEAD_TIME_MIN,
    isPermitted: false,
    async setEnabled(isEnabled) {
      if (isEnabled) await get().requestPermission();
      storedIsEnabled.write(isEnabled);
      set({ isEnabled });
    },
    setLeadTime(leadTimeMin) {
      storedLeadTime.write(leadTimeMin);
      set({ leadTimeMin });
    },
    async requestPermission() {
      set({ isPermitted: await device.notifications.requestPermission() });
    },
  }));

  const refreshPermission = createRetryingRunner(async () => {
    store.setState({ isPermitted: await device.notifications.hasPermission() });
  }, session.signal);
  device.system.watchForeground(refreshPermission, session.signal);
  void refreshPermission();
  return store;
}
