import { createRecentSearchStore } from '../../src/state/recentSearchStore';
import { clearCache } from '../../src/sync/recordCache';
import { createMemoryStorage } from '../support/device/storage';

function saveQueries(queries: string[], storage = createMemoryStorage()): string[] {
  const store = createRecentSearchStore(storage);
  queries.forEach((query) => store.getState().saveSearch(query, []));
  return store.getState().searches.map((search) => search.query);
}

it('moves a repeated search to the top, ignoring case and accents', () => {
  expect(saveQueries(['joao', 'alder', 'João'])).toEqual(['João', 'alder']);
});

it('keeps the ten latest searches', () => {
  expect(saveQueries([...'abcdefghijk'])).toEqual([...'kjihgfedcb']);
});

it('is cleared with the cache at sign-out', () => {
  const storage = createMemoryStorage();
  saveQueries(['alder'], storage);

  clearCache(storage);

  expect(createRecentSearchStore(storage).getState().searches).toEqual([]);
});
