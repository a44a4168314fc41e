import { useEffect, useState } from 'react';

import { useIsOnline, useSession } from './useAccount';
import { readResponse } from '../api/client';
import { selectServerHits } from '../lib/search';
import type { SearchHit } from '../lib/searchIndex';

const DEBOUNCE_MS = 250;

export type ServerSearchStatus = 'offline' | 'loading' | 'failed' | 'truncated' | 'complete';

type Reply = { query: string; hits: SearchHit[]; isTruncated: boolean };

type ServerSearch = {
  status: ServerSearchStatus;
  /** The latest reply, which is for an earlier query until the current one is answered. */
  reply: Reply;
  retrySearch: () => void;
};

/** Searches on the server once query stops changing. onReply must be a stable function. */
export function useServerSearch(
  query: string,
  onReply: (query: string, hits: SearchHit[]) => void,
): ServerSearch {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const [reply, setReply] = useState<Reply>({ query: '', hits: [], isTruncated: false });
  const [failedQuery, setFailedQuery] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (query === '' || !isOnline) return;
    let isStale = false;

    async function sendQuery(): Promise<void> {
      setFailedQuery(null);
      try {
        const params = { query: { q: query } };
        const { groups } = await readResponse(api.GET('/search', { params }));
        if (isStale) return;
        const hits = selectServerHits(groups);
        const isTruncated = selectServerHits(groups.filter((group) => group.hasMore)).length > 0;
        setReply({ query, hits, isTruncated });
        onReply(query, hits);
      } catch {
        if (!isStale) setFailedQuery(query);
      }
    }

    const timer = setTimeout(sendQuery, DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [api, query, isOnline, onReply, retryCount]);

  function getStatus(): ServerSearchStatus {
    if (!isOnline) return 'offline';
    if (reply.query === query) return reply.isTruncated ? 'truncated' : 'complete';
    return failedQuery === query ? 'failed' : 'loading';
  }

  return { status: getStatus(), reply, retrySearch: () => setRetryCount(retryCount + 1) };
}
