import type { StoreApi } from 'zustand/vanilla';

import type { Mutation } from './mutations';
import type { User } from '../api/types';
import type { Records } from '../lib/records';

export type SyncState = {
  user: User;
  /** The server's records with the pending mutations applied on top. */
  records: Records;
  /** Pending and rejected mutations, oldest first. */
  mutations: readonly Mutation[];
  /** Whether the server answered the latest request. */
  isOnline: boolean;
  /** Whether the change feed was read to its end at least once since sign-in. */
  isCacheComplete: boolean;
};

export type SyncStore = StoreApi<SyncState>;
