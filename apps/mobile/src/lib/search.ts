import { groupItems } from './collections';
import type { Records } from './records';
import type { IndexEntry, SearchHit, SearchIndex, SearchType } from './searchIndex';
import type { Schemas } from '../api/types';

export const MAX_QUERY_LENGTH = 200;

const GROUP_TYPES: SearchType[] = [
  'task',
  'meeting',
  'project',
  'deal',
  'company',
  'contact',
  'inbox_item',
];

export type SearchGroup = { type: SearchType; hits: SearchHit[] };

/** Returns the hits in text that only the server has: transcripts and mail bodies. */
export function selectServerHits(groups: Schemas['SearchGroup'][]): SearchHit[] {
  return groups
    .flatMap(({ type, items }) =>
      items.map(({ id, snippet, startMs }) => ({ type, id, details: snippet, startMs })),
    )
    .filter((hit) => hit.type === 'inbox_item' || hit.startMs !== undefined);
}

export function removeDeletedHits(hits: SearchHit[], records: Records): SearchHit[] {
  return hits.filter(({ type, id }) => records[type].has(id));
}

/**
 * Returns a group for each type with a record that contains every one of terms, or is in
 * serverHits. A record has one hit: in its own fields, or else its transcript, or else its summary.
 */
export function searchRecords(
  index: SearchIndex,
  terms: string[],
  serverHits: SearchHit[],
): SearchGroup[] {
  if (terms.length === 0) return [];
  const otherHits = [...serverHits, ...findEntries(index.summary, terms)];
  const otherHitsByType = groupItems(otherHits, (hit) => hit.type);
  return GROUP_TYPES.map((type) => ({
    type,
    hits: mergeHits(findEntries(index[type], terms), otherHitsByType.get(type) ?? []),
  })).filter((group) => group.hits.length > 0);
}

/** Returns the matching entries, starting with those that match in the title. */
function findEntries(entries: IndexEntry[], terms: string[]): IndexEntry[] {
  const hasAllTerms = (foldedText: string) => terms.every((term) => foldedText.includes(term));
  const matches = entries.filter((entry) => hasAllTerms(entry.foldedText));
  const groups = groupItems(matches, (entry) => hasAllTerms(entry.foldedTitle));
  return [...(groups.get(true) ?? []), ...(groups.get(false) ?? [])];
}

function mergeHits(recordHits: SearchHit[], otherHits: SearchHit[]): SearchHit[] {
  if (otherHits.length === 0) return recordHits;
  const hitsById = new Map<string, SearchHit>();
  for (const hit of [...recordHits, ...otherHits]) {
    if (!hitsById.has(hit.id)) hitsById.set(hit.id, hit);
  }
  return [...hitsById.values()];
}
