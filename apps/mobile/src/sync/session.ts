import { createStore } from 'zustand/vanilla';

import { createMutationQueue, loadMutations } from './mutationQueue';
import { buildRecords } from './optimisticRecords';
import { pullChanges, saveServerRecord } from './pullChanges';
import { loadRecordCache } from './recordCache';
import { createRecordEditor, type RecordEditor } from './recordEditor';
import { replayMutations } from './replayMutations';
import { createServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import type { SyncState, SyncStore } from './syncStore';
import { createAuthentication, type Authentication } from '../api/authentication';
import { createApiClient, type ApiClient, type Fetch } from '../api/client';
import type { RecordByType, RecordType, Tokens, User } from '../api/types';
import type { Device } from '../device/Device';
import type { KeyValueStorage } from '../device/storage';
import { createRetryingRunner } from '../lib/retry';

const UNAVAILABLE_STATUSES = [502, 503, 504];

export type SessionOptions = {
  apiUrl: string;
  device: Pick<Device, 'network' | 'system'>;
  storage: KeyValueStorage;
  user: User;
  tokens: Tokens;
  onRefresh: (tokens: Tokens) => void;
  onExpiry: () => void;
};

/**
 * Owns the tokens, HTTP client, cache and queue of one signed-in account. After close() it sends
 * nothing, so no retry can carry another account's token.
 */
export type Session = RecordEditor & {
  apiUrl: string;
  api: ApiClient;
  /** Like api, for requests that need a longer timeout. */
  createApi: (timeoutMs: number) => ApiClient;
  authentication: Authentication;
  /** The account's own encrypted storage. */
  storage: KeyValueStorage;
  store: SyncStore;
  signal: AbortSignal;
  /** Both resolve to whether they succeeded, and retry with backoff when they did not. */
  pullChanges: () => Promise<boolean>;
  replayMutations: () => Promise<boolean>;
  saveServerRecord: <Type extends RecordType>(type: Type, record: RecordByType[Type]) => void;
  close: () => void;
};

/** Opens the account's cache and queue. startAutoSync connects them to the server. */
export function createSession(options: SessionOptions): Session {
  const { apiUrl, device, storage, user } = options;
  const abortController = new AbortController();
  const { signal } = abortController;

  const cache = loadRecordCache(storage);
  const mutations = loadMutations(storage);
  const store = createStore<SyncState>(() => ({
    user,
    records: buildRecords(cache, mutations),
    mutations,
    isOnline: true,
    isCacheComplete: cache.getPosition().isComplete,
  }));
  const serverClock = createServerClock(storage, device.system.getTimeMs);

  const fetch: Fetch = async (request, init) => {
    try {
      const response = await device.network.fetch(request, {
        signal: AbortSignal.any([init.signal, signal]),
      });
      serverClock.updateOffset(response);
      store.setState({ isOnline: !UNAVAILABLE_STATUSES.includes(response.status) });
      return response;
    } catch (error) {
      store.setState({ isOnline: false });
      throw error;
    }
  };
  const authentication = createAuthentication({
    apiUrl,
    fetch,
    tokens: options.tokens,
    onRefresh: (tokens) => {
      if (!signal.aborted) options.onRefresh(tokens);
    },
    onExpiry: () => {
      if (!signal.aborted) options.onExpiry();
    },
  });
  const api = createApiClient(apiUrl, authentication.fetch);
  const queue = createMutationQueue(storage, store, cache);
  const context: SyncContext = { api, store, cache, queue, signal };

  return {
    ...createRecordEditor(context, serverClock, device.system.generateId),
    apiUrl,
    api,
    createApi: (timeoutMs) => createApiClient(apiUrl, authentication.fetch, timeoutMs),
    authentication,
    storage,
    store,
    signal,
    pullChanges: createRetryingRunner(() => pullChanges(context), signal),
    replayMutations: createRetryingRunner(() => replayMutations(context), signal),
    saveServerRecord: (type, record) => saveServerRecord(context, type, record),
    close: () => abortController.abort(),
  };
}
