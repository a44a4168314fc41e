import { use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../state/account';
import { AccountContext } from '../state/contexts';
import type { Session } from '../sync/session';
import type { SyncState } from '../sync/syncStore';

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext ancestor');
  return account;
}

export function useSession(): Session {
  return useAccount().session;
}

/** selector must return a value from the state or a primitive, never a new object. */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSession().store, selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}
