import { rebuildRecords } from './optimisticRecords';
import type { SyncContext } from './syncContext';
import { readResponse } from '../api/client';
import type { RecordReference, RecordType, SyncedRecord } from '../api/types';

/** Reads the change feed from the stored cursor to its end. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, cache, signal } = context;
  let hasMore = true;
  while (hasMore) {
    const query = { cursor: cache.getPosition().cursor };
    const page = await readResponse(api.GET('/sync', { params: { query } }));
    if (signal.aborted) return;
    cache.saveFeedPage(page);
    publishCacheChanges(context, page.changes);
    hasMore = page.hasMore;
  }
}

/** Stores a record from the reply to a write, without waiting for the feed to deliver it. */
export function saveServerRecord(
  context: SyncContext,
  type: RecordType,
  record: SyncedRecord,
): void {
  if (context.signal.aborted) return;
  context.cache.saveRecord(type, record);
  publishCacheChanges(context, [{ type, id: record.id }]);
}

function publishCacheChanges(
  { store, cache }: SyncContext,
  changedRecords: RecordReference<RecordType>[],
): void {
  store.setState(({ records, mutations }) => ({
    records: rebuildRecords(records, changedRecords, cache, mutations),
    isCacheComplete: cache.getPosition().isComplete,
  }));
}
