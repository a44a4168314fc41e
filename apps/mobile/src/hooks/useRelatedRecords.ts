import { useMemo } from 'react';

import { useSyncState } from './useAccount';
import type { RecordReference } from '../api/types';
import { selectRelatedRecords, type RelatedRecords } from '../lib/relatedRecords';

export function useRelatedRecords({ type, id }: RecordReference): RelatedRecords {
  const records = useSyncState((state) => state.records);
  return useMemo(() => selectRelatedRecords(records, { type, id }), [records, type, id]);
}
