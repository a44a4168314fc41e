import type { MutationQueue } from './mutationQueue';
import type { RecordCache } from './recordCache';
import type { SyncStore } from './syncStore';
import type { ApiClient } from '../api/client';

/** The parts of a session that pulling and replaying work on. */
export type SyncContext = {
  api: ApiClient;
  store: SyncStore;
  cache: RecordCache;
  queue: MutationQueue;
  /** Once aborted, the storage may belong to a newer session and must not be written. */
  signal: AbortSignal;
};
