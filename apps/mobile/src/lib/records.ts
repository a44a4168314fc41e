import type { LinkableType, RecordByType, RecordType, SyncedRecord } from '../api/types';

/** Every record of an account, by type and id. A map is replaced when one of its records changes. */
export type Records = { [Type in RecordType]: ReadonlyMap<string, RecordByType[Type]> };

/** The types whose records have a screen of their own. */
export type OpenableType = LinkableType | 'inbox_item';

export function getRecordTitle(record: Partial<SyncedRecord>): string {
  if ('subject' in record) return record.subject ?? '';
  if ('title' in record) return record.title ?? '';
  if ('fullName' in record) return record.fullName ?? '';
  if ('name' in record) return record.name ?? '';
  return '';
}

export function createEmptyRecords(): { [Type in RecordType]: Map<string, RecordByType[Type]> } {
  return {
    project: new Map(),
    task: new Map(),
    deal: new Map(),
    company: new Map(),
    contact: new Map(),
    link: new Map(),
    meeting: new Map(),
    summary: new Map(),
    next_step: new Map(),
    speaker: new Map(),
    inbox_item: new Map(),
    assistant_draft: new Map(),
    activity: new Map(),
  };
}
