import { createTestNetwork } from './device/network';
import { createMemoryStorage } from './device/storage';
import { createTestSystem } from './device/system';
import { getTestServer, type TestAccount } from './server';
import { createSession, type Session } from '../../src/sync/session';

const openSessions: Session[] = [];

afterEach(() => openSessions.splice(0).forEach((session) => session.close()));

/** The app's sync layer without screens. It contacts the server only when a test tells it to. */
export function openSyncClient({ credentials }: TestAccount, storage = createMemoryStorage()) {
  const device = { network: createTestNetwork(), system: createTestSystem() };
  const onExpiry = jest.fn();
  const session = createSession({
    apiUrl: getTestServer().apiUrl,
    device,
    storage,
    user: credentials.user,
    tokens: credentials,
    onRefresh: jest.fn(),
    onExpiry,
  });
  openSessions.push(session);
  return { ...session, ...device, onExpiry, getState: session.store.getState };
}
