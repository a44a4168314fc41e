import { CACHE_NAMESPACE } from './recordCache';
import type { Session } from './session';
import { createStoredCollection, type StoredCollection } from '../lib/storedValues';
import type { Transcript } from '../lib/transcripts';

/** The transcripts that were opened, by meeting id. The change feed does not carry them. */
export function getTranscriptCache({ storage }: Session): StoredCollection<Transcript> {
  return createStoredCollection(storage, `${CACHE_NAMESPACE}/transcripts`);
}

/** Removes the cached transcript of each meeting that is deleted, on this device or another. */
export function startTranscriptCleanup(session: Session): void {
  const cache = getTranscriptCache(session);
  session.store.subscribe(({ records }, { records: previousRecords }) => {
    if (records.meeting === previousRecords.meeting) return;
    for (const meetingId of previousRecords.meeting.keys()) {
      if (!records.meeting.has(meetingId)) cache.remove(meetingId);
    }
  });
}
