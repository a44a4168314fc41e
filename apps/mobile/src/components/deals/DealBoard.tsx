import { useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { COLUMN_WIDTH, StageColumn } from './StageColumn';
import { useSession } from '../../hooks/useAccount';
import { useFilteredRecords } from '../../hooks/useFilteredRecords';
import { useTheme } from '../../hooks/useTheme';
import { groupItems } from '../../lib/collections';
import { sortNamedRecords } from '../../lib/recordOrder';
import { DEAL_STAGES } from '../../lib/recordSchemas';
import type { WorkFilters } from '../../lib/workFilters';
import { ScrollContent } from '../ScrollContent';

type Props = { filters: WorkFilters; emptyState: ReactElement };

/** The deals that match filters, in one column for each stage that has any. */
export function DealBoard({ filters, emptyState }: Props) {
  const session = useSession();
  const { spacing } = useTheme();
  const deals = useFilteredRecords('deal', filters);
  const dealsByStage = useMemo(
    () => groupItems(sortNamedRecords(deals), (deal) => deal.stage),
    [deals],
  );
  // A phone shows one column at a time, so an empty one would look like an empty board.
  const stages = DEAL_STAGES.filter((stage) => dealsByStage.has(stage));

  if (deals.length === 0) {
    return <ScrollContent onRefresh={session.pullChanges}>{emptyState}</ScrollContent>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={COLUMN_WIDTH + spacing.md}
      decelerationRate="fast"
      contentContainerStyle={{
        gap: spacing.md,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.lg,
      }}
    >
      {stages.map((stage) => (
        <StageColumn key={stage} stage={stage} deals={dealsByStage.get(stage) ?? []} />
      ))}
    </ScrollView>
  );
}
