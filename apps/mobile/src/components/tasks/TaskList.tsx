import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskListItem } from './TaskListItem';
import { useSession } from '../../hooks/useAccount';
import { useFilteredRecords } from '../../hooks/useFilteredRecords';
import { useClock } from '../../hooks/useLocale';
import { groupTasks } from '../../lib/taskGroups';
import type { WorkFilters } from '../../lib/workFilters';
import { SectionedList } from '../SectionedList';

type Props = { filters: WorkFilters; emptyState: ReactElement };

/** The tasks that match filters, grouped by due date. */
export function TaskList({ filters, emptyState }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const clock = useClock();
  const tasks = useFilteredRecords('task', filters);

  const sections = useMemo(
    () =>
      groupTasks(tasks, clock).map((group) => ({
        key: `tasks-${group.name}`,
        title: t(`work.due.${group.name}`),
        items: group.tasks,
      })),
    [t, tasks, clock],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={(task) => <TaskListItem task={task} />}
      onRefresh={session.pullChanges}
      ListEmptyComponent={emptyState}
    />
  );
}
