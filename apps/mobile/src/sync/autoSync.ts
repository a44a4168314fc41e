import type { Session } from './session';
import { connectSocket } from '../api/socket';
import type { Device } from '../device/Device';

/** Sends the queue and reads the change feed now. Resolves to whether both succeeded. */
export async function synchronizeSession(session: Session): Promise<boolean> {
  const results = await Promise.all([session.replayMutations(), session.pullChanges()]);
  return results.every(Boolean);
}

/** Synchronizes session on every edit, socket event, reconnect and return to the foreground. */
export function startAutoSync(session: Session, device: Pick<Device, 'network' | 'system'>): void {
  const { apiUrl, authentication, store, signal } = session;
  const requestSync = () => void synchronizeSession(session);

  store.subscribe((state, previousState) => {
    // After a failed request, the retries of the pull are what detects the recovery.
    if (!state.isOnline && previousState.isOnline) void session.pullChanges();
    if (state.mutations !== previousState.mutations) void session.replayMutations();
  });
  device.network.watchConnection(requestSync, signal);
  device.system.watchForeground(requestSync, signal);
  connectSocket({
    apiUrl,
    getAccessToken: () => authentication.getTokens().accessToken,
    onChange: requestSync,
    signal,
  });
  requestSync();
}
