import { isPending, type Mutation, type MutationFields } from './mutations';
import { getRecordKey, type RecordCache } from './recordCache';
import type { CreatableType, RecordReference, RecordType, SyncedRecord } from '../api/types';
import { groupItems } from '../lib/collections';
import { RECORD_DEFAULTS } from '../lib/recordDefaults';
import { createEmptyRecords, type Records } from '../lib/records';

type MutableRecords = Record<RecordType, Map<string, SyncedRecord>>;

/** Returns the cached records with the pending mutations applied. */
export function buildRecords(cache: RecordCache, mutations: readonly Mutation[]): Records {
  const records: MutableRecords = createEmptyRecords();
  for (const { type, record } of cache.listEntries()) records[type].set(record.id, record);
  return rebuildRecords(records as Records, mutations, cache, mutations);
}

/** Like buildRecords, but computes only changedRecords and takes the rest from records. */
export function rebuildRecords(
  records: Records,
  changedRecords: readonly RecordReference<RecordType>[],
  cache: RecordCache,
  mutations: readonly Mutation[],
): Records {
  if (changedRecords.length === 0) return records;
  const mutationsByKey = groupItems(mutations.filter(isPending), getRecordKey);
  const changedMaps: Partial<MutableRecords> = {};
  for (const reference of changedRecords) {
    const { type, id } = reference;
    const recordMutations = mutationsByKey.get(getRecordKey(reference)) ?? [];
    const record = recordMutations.reduce(applyMutation, cache.getRecord(reference));

    changedMaps[type] ??= new Map<string, SyncedRecord>(records[type]);
    if (record) changedMaps[type].set(id, record);
    else changedMaps[type].delete(id);
  }
  return { ...records, ...changedMaps } as Records;
}

function applyMutation(
  record: SyncedRecord | undefined,
  mutation: Mutation,
): SyncedRecord | undefined {
  switch (mutation.action) {
    case 'create':
      return record ?? applyFields(createBlankRecord(mutation), mutation);
    case 'update':
      return record && applyFields(record, mutation);
    case 'delete':
      return undefined;
    case 'correct_segment':
      return record;
  }
}

function createBlankRecord({ type, id, updatedAt }: Mutation): SyncedRecord {
  const defaults = RECORD_DEFAULTS[type as CreatableType];
  return { ...defaults, id, ownerId: '', version: 0, createdAt: updatedAt, updatedAt };
}

function applyFields(record: SyncedRecord, mutation: Mutation): SyncedRecord {
  const updatedAt = mutation.updatedAt > record.updatedAt ? mutation.updatedAt : record.updatedAt;
  const derivedFields = mutation.type === 'task' ? deriveTaskFields(mutation) : {};
  return { ...record, ...derivedFields, ...mutation.fields, updatedAt };
}

/** Returns the fields that the server sets together with those of a task mutation. */
function deriveTaskFields({ fields, updatedAt }: Mutation): MutationFields {
  const hasDeadline = 'dueDate' in fields || 'dueAt' in fields;
  return {
    ...(hasDeadline && { dueDate: null, dueAt: null }),
    ...('status' in fields && { completedAt: fields.status === 'done' ? updatedAt : null }),
  };
}
