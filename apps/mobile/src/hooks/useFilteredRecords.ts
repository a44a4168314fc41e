import { useMemo } from 'react';

import { useSyncState } from './useAccount';
import { useClock } from './useLocale';
import type { RecordByType } from '../api/types';
import { filterRecords, type WorkFilters } from '../lib/workFilters';
import type { WorkType } from '../navigation/types';

export function useFilteredRecords<Type extends WorkType>(
  type: Type,
  filters: WorkFilters,
): RecordByType[Type][] {
  const records = useSyncState((state) => state.records);
  const clock = useClock();
  return useMemo(
    () => filterRecords(records, type, filters, clock),
    [records, type, filters, clock],
  );
}
