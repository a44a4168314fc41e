import { sortItems } from './collections';
import { getRecordTitle, type Records } from './records';
import { foldText } from './text';
import type { RecordByType, Schemas } from '../api/types';

export type SearchType = Schemas['SearchGroup']['type'];

export type SearchHit = {
  type: SearchType;
  id: string;
  /** The searched text other than the title. */
  details: string;
  /** The start of the matching line, for a hit in a transcript. */
  startMs?: number;
};

/** foldedText includes the title. */
export type IndexEntry = SearchHit & { foldedTitle: string; foldedText: string };

type IndexedType = SearchType | 'summary';

/** The entries of each type, latest change first. A summary's entry refers to its meeting. */
export type SearchIndex = Record<IndexedType, IndexEntry[]>;

/** The server's SEARCH_COLUMNS, except that the cache has only the snippet of a mail body. */
const DETAIL_FIELDS: { [Type in IndexedType]: (keyof RecordByType[Type])[] } = {
  task: ['notes'],
  meeting: ['location', 'notes'],
  project: ['notes'],
  deal: ['notes'],
  company: ['domain', 'notes'],
  contact: ['email', 'phone', 'notes'],
  inbox_item: ['sender', 'senderAddress', 'snippet'],
  summary: ['text'],
};

// A change replaces the record object, so each version of a record is folded once.
const entriesByRecord = new WeakMap<object, IndexEntry>();

export function buildSearchIndex(records: Records): SearchIndex {
  return {
    task: listEntries(records, 'task'),
    meeting: listEntries(records, 'meeting'),
    project: listEntries(records, 'project'),
    deal: listEntries(records, 'deal'),
    company: listEntries(records, 'company'),
    contact: listEntries(records, 'contact'),
    inbox_item: listEntries(records, 'inbox_item'),
    summary: listEntries(records, 'summary'),
  };
}

function listEntries<Type extends IndexedType>(records: Records, type: Type): IndexEntry[] {
  const sortedRecords = sortItems(
    records[type].values(),
    (record) => record.updatedAt,
    'descending',
  );
  return sortedRecords.map((record) => {
    const entry = entriesByRecord.get(record) ?? buildEntry(type, record);
    entriesByRecord.set(record, entry);
    return entry;
  });
}

function buildEntry<Type extends IndexedType>(type: Type, record: RecordByType[Type]): IndexEntry {
  const detailValues = DETAIL_FIELDS[type].map((name) => record[name]).filter(Boolean);
  const foldedTitle = foldText(getRecordTitle(record));
  return {
    type: type === 'summary' ? 'meeting' : type,
    id: 'lines' in record ? record.meetingId : record.id,
    details: detailValues.join(' · '),
    foldedTitle,
    foldedText: [foldedTitle, foldText(detailValues.join(' '))].join(' '),
  };
}
