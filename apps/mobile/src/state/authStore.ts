import { createStore, type StoreApi } from 'zustand/vanilla';

import { startAccount, type Account } from './account';
import { requestAccountDeletion } from './accountDeletion';
import type { AppEnvironment } from './appEnvironment';
import { buildBearerHeader, readResponse } from '../api/client';
import type { Schemas, Tokens, User } from '../api/types';
import { createStoredValue } from '../lib/storedValues';
import { clearCache } from '../sync/recordCache';
import { createSession } from '../sync/session';

type AuthState = {
  account: Account | null;
  /** The address of the account whose login the server ended. */
  expiredEmail: string | null;
  /** Whether the last login ended with the deletion of its account. */
  isAccountDeleted: boolean;
  signIn: (credentials: Schemas['Credentials']) => void;
  /** Keeps the account's queued edits and recordings for its next sign-in. */
  signOut: () => void;
  /** Deletes the account on the server, and then everything of it on the phone. */
  deleteAccount: (password: string) => Promise<void>;
};

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(environment: AppEnvironment): AuthStore {
  const { apiUrl, publicApi, device, storage, signal } = environment;
  const storedUser = createStoredValue<User>(storage, 'user');
  const storedTokens = createStoredValue<Tokens>(device.storage.secrets, 'tokens');
  const openAccountStorage = (user: User) => device.storage.openStorage(`account-${user.id}`);
  let isDeletingAccount = false;

  function openAccount(user: User, tokens: Tokens): Account {
    const session = createSession({
      apiUrl,
      device,
      storage: openAccountStorage(user),
      user,
      tokens,
      onRefresh: storedTokens.write,
      onExpiry: () => closeAccount(isDeletingAccount ? null : user.email),
    });
    session.store.subscribe((state, previousState) => {
      if (state.user !== previousState.user && !session.signal.aborted)
        storedUser.write(state.user);
    });
    return startAccount(session, environment);
  }

  function closeAccount(expiredEmail: string | null): void {
    const session = store.getState().account?.session;
    if (!session) return;
    session.close();
    storedUser.remove();
    storedTokens.remove();
    clearCache(session.storage);
    store.setState({ account: null, expiredEmail });
    device.sharing.deleteSharedFiles();
  }

  function restoreAccount(): Account | null {
    const user = storedUser.read();
    const tokens = storedTokens.read();
    return user && tokens ? openAccount(user, tokens) : null;
  }

  const store: AuthStore = createStore((set, get) => ({
    account: restoreAccount(),
    expiredEmail: null,
    isAccountDeleted: false,
    signIn({ user, ...tokens }) {
      closeAccount(null);
      // The server may have been restored from a backup, which invalidates an earlier cursor.
      clearCache(openAccountStorage(user));
      storedTokens.write(tokens);
      storedUser.write(user);
      set({ account: openAccount(user, tokens), expiredEmail: null, isAccountDeleted: false });
    },
    signOut() {
      const tokens = get().account?.session.authentication.getTokens();
      if (!tokens) return;
      closeAccount(null);
      const headers = buildBearerHeader(tokens.refreshToken);
      // Offline, the login expires on the server instead; its tokens are already deleted here.
      readResponse(publicApi.POST('/auth/logout', { headers })).catch(() => undefined);
    },
    async deleteAccount(password) {
      const { account } = get();
      if (!account) return;
      isDeletingAccount = true;
      try {
        await requestAccountDeletion(account.session, environment, password);
      } finally {
        isDeletingAccount = false;
      }
      // The socket may have ended the session early, and another account may be signed in by now.
      if (get().account === account) closeAccount(null);
      await account.recording.deleteAll();
      await account.assistant.voiceStore.getState().discardClip();
      account.session.storage.clearAll();
      set({ isAccountDeleted: get().account === null });
    },
  }));

  signal.addEventListener('abort', () => store.getState().account?.session.close());
  return store;
}
