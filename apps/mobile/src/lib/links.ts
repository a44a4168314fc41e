import type { Records } from './records';
import type { CreateFieldsByType, RecordReference } from '../api/types';

/** A link as seen from one of its two records. */
export type RecordLink = { id: string; target: RecordReference };

/** Returns the links, in either direction, from the records sourceIds to an existing record. */
export function selectLinks(records: Records, sourceIds: ReadonlySet<string>): RecordLink[] {
  const links: RecordLink[] = [];
  for (const { id, fromType, fromId, toType, toId } of records.link.values()) {
    if (sourceIds.has(fromId)) links.push({ id, target: { type: toType, id: toId } });
    if (sourceIds.has(toId)) links.push({ id, target: { type: fromType, id: fromId } });
  }
  // The links of a deleted record stay in the cache until the next sync.
  return links.filter(({ target }) => records[target.type].has(target.id));
}

export function selectLinkedIds(records: Records, sourceIds: Iterable<string>): Set<string> {
  return new Set(selectLinks(records, new Set(sourceIds)).map((link) => link.target.id));
}

export function buildLinkFields(
  source: RecordReference,
  target: RecordReference,
): CreateFieldsByType['link'] {
  return { fromType: source.type, fromId: source.id, toType: target.type, toId: target.id };
}
