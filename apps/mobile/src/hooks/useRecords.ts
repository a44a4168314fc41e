import { useMemo } from 'react';

import { useSyncState } from './useAccount';
import type { RecordByType, RecordType } from '../api/types';

export function useRecordMap<Type extends RecordType>(
  type: Type,
): ReadonlyMap<string, RecordByType[Type]> {
  return useSyncState((state) => state.records[type]);
}

/** Returns every record of type, in no particular order. */
export function useRecords<Type extends RecordType>(type: Type): RecordByType[Type][] {
  const recordMap = useRecordMap(type);
  return useMemo(() => Array.from(recordMap.values()), [recordMap]);
}

/** Returns undefined for a deleted record, to which others refer until the next sync. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordByType[Type] | undefined {
  return useSyncState((state) => (id ? state.records[type].get(id) : undefined));
}

/** Like useRecord, but returns undefined for parentId, whose own screen need not name it again. */
export function useOtherRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
  parentId: string | undefined,
): RecordByType[Type] | undefined {
  return useRecord(type, id === parentId ? null : id);
}
