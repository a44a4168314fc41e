import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useSession, useSyncState } from './useAccount';
import { useServerSearch, type ServerSearchStatus } from './useServerSearch';
import { createEmptyRecords, type Records } from '../lib/records';
import { removeDeletedHits, searchRecords, type SearchGroup } from '../lib/search';
import { buildSearchIndex } from '../lib/searchIndex';
import { containsAllTerms, splitSearchTerms } from '../lib/text';
import { createRecentSearchStore, findSearch } from '../state/recentSearchStore';

const NO_RECORDS: Records = createEmptyRecords();

export type Search = {
  terms: string[];
  groups: SearchGroup[];
  serverStatus: ServerSearchStatus;
  retrySearch: () => void;
  recentQueries: string[];
  /** Adds the current search to the recent ones. */
  saveSearch: () => void;
  clearSearches: () => void;
};

/** Searches the cache for text at once, and adds the server's hits when they are known. */
export function useSearch(text: string): Search {
  const { storage } = useSession();
  const [recentSearchStore] = useState(() => createRecentSearchStore(storage));
  const { searches, saveSearch, updateHits, clearSearches } = useStore(recentSearchStore);

  // The screen opens before the index is built, and a keystroke shows before its results.
  const currentRecords = useSyncState((state) => state.records);
  const records = useDeferredValue(currentRecords, NO_RECORDS);
  const query = useDeferredValue(text.trim());
  const index = useMemo(() => buildSearchIndex(records), [records]);
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  const { status, reply, retrySearch } = useServerSearch(query, updateHits);

  const serverHits = useMemo(() => {
    if (reply.query === query) return reply.hits;
    // Earlier hits that still match stay, so that they do not flicker with each keystroke.
    const earlierHits = reply.hits.filter((hit) => containsAllTerms(hit.details, terms));
    return findSearch(searches, query)?.serverHits ?? earlierHits;
  }, [reply, query, terms, searches]);

  const groups = useMemo(
    () => searchRecords(index, terms, removeDeletedHits(serverHits, records)),
    [index, terms, serverHits, records],
  );

  return {
    terms,
    groups,
    serverStatus: status,
    retrySearch,
    recentQueries: searches.map((search) => search.query),
    saveSearch() {
      if (terms.length > 0) saveSearch(query, serverHits);
    },
    clearSearches,
  };
}
