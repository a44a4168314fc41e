import { useMemo, type ReactElement } from 'react';

import { useSession } from '../../hooks/useAccount';
import { useFilteredRecords } from '../../hooks/useFilteredRecords';
import { sortNamedRecords } from '../../lib/recordOrder';
import type { WorkFilters } from '../../lib/workFilters';
import type { WorkType } from '../../navigation/types';
import { RecordListItem } from '../records/RecordListItem';
import { SectionedList } from '../SectionedList';

type Props = { type: Exclude<WorkType, 'task'>; filters: WorkFilters; emptyState: ReactElement };

/** The records of type that match filters, in one card. */
export function RecordList({ type, filters, emptyState }: Props) {
  const session = useSession();
  const records = useFilteredRecords(type, filters);
  const sections = useMemo(() => [{ key: 'records', items: sortNamedRecords(records) }], [records]);

  return (
    <SectionedList
      sections={sections}
      renderItem={({ id }) => <RecordListItem type={type} id={id} />}
      onRefresh={session.pullChanges}
      ListEmptyComponent={emptyState}
    />
  );
}
