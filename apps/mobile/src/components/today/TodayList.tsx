import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NextMeetingCard } from './NextMeetingCard';
import type { Activity, Task } from '../../api/types';
import { useAccount } from '../../hooks/useAccount';
import { useClock } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecords } from '../../hooks/useRecords';
import {
  selectActivitiesSinceYesterday,
  selectDueTasks,
  selectPriorityTasks,
} from '../../lib/today';
import { synchronizeSession } from '../../sync/autoSync';
import { ActivityListItem } from '../activity/ActivityListItem';
import { ListItem } from '../ListItem';
import { SectionedList, type ListSection } from '../SectionedList';
import { TaskListItem } from '../tasks/TaskListItem';

export function TodayList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, calendarStore } = useAccount();
  const { openForm } = useRecordNavigation();
  const clock = useClock();
  const tasks = useRecords('task');
  const activities = useRecords('activity');
  const priorityTasks = useMemo(() => selectPriorityTasks(tasks), [tasks]);
  const dueTasks = useMemo(() => selectDueTasks(tasks, clock), [tasks, clock]);
  const recentActivities = useMemo(
    () => selectActivitiesSinceYesterday(activities, clock),
    [activities, clock],
  );

  const seeAllAction = {
    label: t('today.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Work', params: { type: 'task' } }),
  };

  // The initial values make the new task appear in the section that it was added from.
  const buildAddAction = (sectionTitle: string, initialValues: Partial<Task>) => ({
    label: t('records.add.task'),
    accessibilityLabel: `${t('records.add.task')}: ${sectionTitle}`,
    onPress: () => openForm('task', { initialValues }),
  });

  const sections: ListSection<Task | Activity>[] = [
    {
      key: 'priorities',
      title: t('today.priorities'),
      action: buildAddAction(t('today.priorities'), { priority: 'high' }),
      items: priorityTasks,
      emptyRow: <ListItem title={t('today.noPriorities')} subtitle={t('today.noPrioritiesHint')} />,
    },
    {
      key: 'due',
      title: t('today.due'),
      action:
        dueTasks.length > 0
          ? seeAllAction
          : buildAddAction(t('today.due'), { dueDate: clock.today }),
      items: dueTasks,
      emptyRow: <ListItem title={t('today.nothingDue')} subtitle={t('today.nothingDueHint')} />,
    },
    {
      key: 'since-yesterday',
      title: t('today.sinceYesterday'),
      items: recentActivities,
      emptyRow: <ListItem title={t('today.noChanges')} subtitle={t('today.noChangesHint')} />,
    },
  ];

  return (
    <SectionedList
      sections={sections}
      renderItem={(item) =>
        'verb' in item ? <ActivityListItem activity={item} /> : <TaskListItem task={item} />
      }
      onRefresh={() =>
        Promise.all([synchronizeSession(session), calendarStore.getState().refreshEvents()])
      }
      ListHeaderComponent={NextMeetingCard}
    />
  );
}
