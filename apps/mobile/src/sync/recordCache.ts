import type { Change, RecordReference, RecordType, SyncedRecord } from '../api/types';
import type { KeyValueStorage } from '../device/storage';
import { MS_PER_DAY } from '../lib/dates';
import { createStoredCollection, createStoredValue } from '../lib/storedValues';

/** Every storage key under this name holds a copy of server data, and is removed at sign-out. */
export const CACHE_NAMESPACE = 'cache';

// The server deletes activities at this age, and the feed does not report that.
const ACTIVITY_RETENTION_MS = 90 * MS_PER_DAY;

export type CacheEntry = { type: RecordType; record: SyncedRecord };
type FeedPosition = { cursor: number; isComplete: boolean };

/** The records as the server last sent them, in memory and in storage. */
export type RecordCache = {
  listEntries: () => Iterable<CacheEntry>;
  getRecord: (reference: RecordReference<RecordType>) => SyncedRecord | undefined;
  getPosition: () => FeedPosition;
  saveFeedPage: (page: { changes: Change[]; cursor: number; hasMore: boolean }) => void;
  saveRecord: (type: RecordType, record: SyncedRecord) => void;
  removeRecord: (reference: RecordReference<RecordType>) => void;
};

export function clearCache(storage: KeyValueStorage): void {
  createStoredCollection(storage, CACHE_NAMESPACE).clear();
}

export function getRecordKey({ type, id }: RecordReference<RecordType>): string {
  return `${type}/${id}`;
}

export function loadRecordCache(storage: KeyValueStorage): RecordCache {
  const storedEntries = createStoredCollection<CacheEntry>(storage, `${CACHE_NAMESPACE}/records`);
  const storedPosition = createStoredValue<FeedPosition>(storage, `${CACHE_NAMESPACE}/position`);
  const entries = new Map<string, CacheEntry>();
  // A feed page that was in flight during a deletion must not restore the record.
  const deletedKeys = new Set<string>();
  let position = storedPosition.read() ?? { cursor: 0, isComplete: false };

  const oldestActivityTime = new Date(Date.now() - ACTIVITY_RETENTION_MS).toISOString();
  for (const entry of storedEntries.readAll()) {
    const key = getRecordKey({ type: entry.type, id: entry.record.id });
    const isExpired = 'at' in entry.record && entry.record.at < oldestActivityTime;
    if (isExpired) storedEntries.remove(key);
    else entries.set(key, entry);
  }

  function saveRecord(type: RecordType, record: SyncedRecord): void {
    const key = getRecordKey({ type, id: record.id });
    // The feed has delivered everything up to the cursor, so a missing record at or below it
    // has been deleted since.
    const knownVersion = entries.get(key)?.record.version ?? position.cursor;
    if (record.version <= knownVersion || deletedKeys.has(key)) return;
    storedEntries.write(key, { type, record });
    entries.set(key, { type, record });
  }

  function removeRecord(reference: RecordReference<RecordType>): void {
    const key = getRecordKey(reference);
    storedEntries.remove(key);
    entries.delete(key);
    deletedKeys.add(key);
  }

  return {
    listEntries: () => entries.values(),
    getRecord: (reference) => entries.get(getRecordKey(reference))?.record,
    getPosition: () => position,
    saveRecord,
    removeRecord,
    saveFeedPage({ changes, cursor, hasMore }) {
      for (const change of changes) {
        if (change.record) saveRecord(change.type, change.record);
        else removeRecord(change);
      }
      // The cursor is stored last, so a crash repeats the page instead of skipping it.
      position = { cursor, isComplete: position.isComplete || !hasMore };
      storedPosition.write(position);
    },
  };
}
