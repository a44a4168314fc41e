import { useMemo } from 'react';

import { useRecords } from './useRecords';
import type { LinkableType, RecordByType } from '../api/types';
import { sortItems } from '../lib/collections';
import { getRecordTitle } from '../lib/records';
import { foldText, splitSearchTerms } from '../lib/text';

/** Returns the records of type whose title contains every word of query, ordered by title. */
export function useMatchingRecords<Type extends LinkableType>(
  type: Type,
  query: string,
): RecordByType[Type][] {
  const records = useRecords(type);

  // The titles are folded once, and not on each keystroke.
  const sortedEntries = useMemo(() => {
    const entries = records.map((record) => ({ record, title: foldText(getRecordTitle(record)) }));
    return sortItems(entries, (entry) => entry.title);
  }, [records]);

  const terms = splitSearchTerms(query);
  return sortedEntries
    .filter(({ title }) => terms.every((term) => title.includes(term)))
    .map(({ record }) => record);
}
