import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../device/storage';
import type { SearchHit } from '../lib/searchIndex';
import { createStoredValue, ignoreStorageError } from '../lib/storedValues';
import { splitSearchTerms } from '../lib/text';
import { CACHE_NAMESPACE } from '../sync/recordCache';

const MAX_SEARCH_COUNT = 10;

/** Only the server's hits are stored, because the cache finds the others again. */
type RecentSearch = { query: string; serverHits: SearchHit[] };

export type RecentSearchState = {
  /** Latest first. */
  searches: RecentSearch[];
  saveSearch: (query: string, serverHits: SearchHit[]) => void;
  /** Does nothing when query is not a recent search. */
  updateHits: (query: string, serverHits: SearchHit[]) => void;
  clearSearches: () => void;
};

export function findSearch(searches: RecentSearch[], query: string): RecentSearch | undefined {
  const getKey = (text: string) => splitSearchTerms(text).join(' ');
  return searches.find((search) => getKey(search.query) === getKey(query));
}

export function createRecentSearchStore(storage: KeyValueStorage): StoreApi<RecentSearchState> {
  const storedSearches = createStoredValue<RecentSearch[]>(storage, `${CACHE_NAMESPACE}/searches`);

  const store = createStore<RecentSearchState>((set, get) => ({
    searches: storedSearches.read() ?? [],
    saveSearch(query, serverHits) {
      const { searches } = get();
      const sameSearch = findSearch(searches, query);
      const otherSearches = searches.filter((search) => search !== sameSearch);
      set({ searches: [{ query, serverHits }, ...otherSearches].slice(0, MAX_SEARCH_COUNT) });
    },
    updateHits(query, serverHits) {
      const { searches, saveSearch } = get();
      if (findSearch(searches, query)) saveSearch(query, serverHits);
    },
    clearSearches: () => set({ searches: [] }),
  }));
  store.subscribe(({ searches }) => ignoreStorageError(() => storedSearches.write(searches)));
  return store;
}
