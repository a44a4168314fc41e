import { useEffect, useState } from 'react';

import { useIsOnline, useSession, useSyncState } from './useAccount';
import { readResponse } from '../api/client';
import type { Meeting } from '../api/types';
import type { Transcript } from '../lib/transcripts';
import { isPending } from '../sync/mutations';
import { getTranscriptCache } from '../sync/transcriptCache';

// Matches no transcriptRevision, so a corrected copy is reloaded once its corrections are sent.
const LOCAL_REVISION = -1;

export type TranscriptState = {
  transcript: Transcript | undefined;
  hasLoadFailed: boolean;
  retryLoad: () => void;
  correctSegment: (segmentIndex: number, text: string) => void;
};

/** Returns the cached transcript, and reloads it when it is stale. Key the caller by meeting.id. */
export function useTranscript({ id, transcriptRevision }: Meeting): TranscriptState {
  const session = useSession();
  const isOnline = useIsOnline();
  const [transcript, setTranscript] = useState(() => getTranscriptCache(session).read(id));
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const hasQueuedCorrection = useSyncState(({ mutations }) =>
    mutations.some(
      (mutation) =>
        mutation.id === id && mutation.action === 'correct_segment' && isPending(mutation),
    ),
  );
  const needsLoad =
    !transcript || (transcript.revision < transcriptRevision && !hasQueuedCorrection);

  useEffect(() => {
    if (!needsLoad) return;
    let isCurrent = true;
    readResponse(session.api.GET('/meetings/{id}/review', { params: { path: { id } } }))
      .then((review) => {
        if (!isCurrent || !review.transcript) return;
        getTranscriptCache(session).write(id, review.transcript);
        setTranscript(review.transcript);
      })
      .catch(() => {
        if (isCurrent) setHasLoadFailed(true);
      });
    return () => {
      isCurrent = false;
      setHasLoadFailed(false);
    };
  }, [session, id, needsLoad, transcriptRevision, isOnline, retryCount]);

  function correctSegment(segmentIndex: number, text: string): void {
    if (!transcript) return;
    session.correctSegment(id, segmentIndex, { text, transcriptId: transcript.id });
    const segments = transcript.segments.map((segment) =>
      segment.index === segmentIndex ? { ...segment, text } : segment,
    );
    const correctedTranscript = { ...transcript, revision: LOCAL_REVISION, segments };
    getTranscriptCache(session).write(id, correctedTranscript);
    setTranscript(correctedTranscript);
  }

  return {
    transcript,
    hasLoadFailed,
    retryLoad: () => setRetryCount(retryCount + 1),
    correctSegment,
  };
}
